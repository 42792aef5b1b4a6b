import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Disclosure } from '../../ui/disclosure';
import { InertView } from '../../ui/inert-view';
import { useKeyboardHeight } from '../../ui/keyboard';
import { FixedBar } from '../../ui/text';
import { createStyles, layoutStyles, space, useIsWideLayout } from '../../ui/theme';
import { TheirLetters, type TheirLettersProps } from './their-letters';

interface ReferencePanelProps extends TheirLettersProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** The panel's share of the height above the keyboard. */
const maxHeightShare = 0.42;

const useStyles = createStyles((colors) => ({
  sidePanel: { flex: 0.85 },
  topPanel: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  // Stays mounted, so that the reader finds their place again.
  collapsed: { height: 0, overflow: 'hidden' },
  letters: { paddingBottom: space.lg },
}));

/** Their letters: beside the draft in the wide layout, and in a pull-down panel above it otherwise. */
export function ReferencePanel({ isOpen, onOpenChange, ...props }: ReferencePanelProps) {
  const styles = useStyles();
  const visibleHeight =
    useWindowDimensions().height - useSafeAreaInsets().top - useKeyboardHeight();
  const [hasBeenOpened, setHasBeenOpened] = useState(isOpen);
  if (isOpen && !hasBeenOpened) setHasBeenOpened(true);
  const letters = (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.content, styles.letters]}
    >
      <TheirLetters {...props} />
    </ScrollView>
  );

  if (useIsWideLayout()) return <View style={styles.sidePanel}>{letters}</View>;
  return (
    <View style={[styles.topPanel, { maxHeight: maxHeightShare * visibleHeight }]}>
      {hasBeenOpened && (
        <InertView isInert={!isOpen} style={isOpen ? layoutStyles.shrink : styles.collapsed}>
          {letters}
        </InertView>
      )}
      <FixedBar>
        <Disclosure
          label={isOpen ? 'Put their letter away' : 'Show their letter'}
          isOpen={isOpen}
          onChange={onOpenChange}
        />
      </FixedBar>
    </View>
  );
}
