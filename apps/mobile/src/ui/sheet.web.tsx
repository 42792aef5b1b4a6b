import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SheetHeader, sheetStyles, type SheetProps } from './sheet-header';
import { createStyles, radius, space, useIsWideLayout } from './theme';

const useStyles = createStyles((colors) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  wideOverlay: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    paddingTop: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  widePanel: { borderRadius: radius.sheet },
}));

/** A browser needs the dialog role, a focus trap and Escape, all of which Modal provides. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const isWide = useIsWideLayout();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.overlay, isWide && styles.wideOverlay]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.panel, isWide && styles.widePanel]}>
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView contentContainerStyle={sheetStyles.body}>{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}
