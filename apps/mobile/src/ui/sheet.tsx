import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from './open-sheets';
import { SheetHeader, sheetStyles, type SheetProps } from './sheet-header';
import { SheetTextInput } from './sheet-text-input';
import { TextInputContext } from './text-field';
import { radius, space, useColors } from './theme';

// The sheet's container starts below the status bar, which the backdrop must dim too.
const styles = StyleSheet.create({ backdrop: { top: '-100%' } });

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.backdrop]}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function ModalSheet({ title, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Without this, a sheet that unmounts before its opening animation stays on screen.
    return () => modal?.dismiss();
  }, []);

  // Subscribed once, because Android's back button goes to the newest subscription.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // onDismiss also fires after an unmount, when onClose would close the next sheet.
      onDismiss={() => modalRef.current && onClose()}
      accessible={false}
      stackBehavior="push"
      topInset={space.xl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.paper, borderRadius: radius.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <SheetHeader title={title} onClose={onClose} />
        <TextInputContext value={SheetTextInput}>
          <View style={sheetStyles.body}>{children}</View>
        </TextInputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet that is open for as long as it is mounted and its screen is in front. */
export function Sheet(props: SheetProps) {
  // Sheets are drawn above the navigator, so this one would cover a screen opened over its own.
  return useIsFocused() ? <ModalSheet {...props} /> : null;
}
