import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentType } from 'react';
import { BackHandler, Keyboard, View, type TextInputProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHeader, sheetStyles, type SheetProps } from './sheet-header';
import { TextInputContext } from './text-field';
import { radius, space, useColors } from './theme';

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // onDismiss also fires after an unmount, when onClose would close the next sheet.
      onDismiss={() => modalRef.current && onClose()}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + space.xl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.paper, borderRadius: radius.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
    >
      <BottomSheetScrollView
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <SheetHeader title={title} onClose={onClose} />
        <TextInputContext value={BottomSheetTextInput as ComponentType<TextInputProps>}>
          <View style={sheetStyles.body}>{children}</View>
        </TextInputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
