import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles, layoutStyles, minTargetSize, space, useIsWideLayout } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { TheirLetters, type TheirLettersProps } from './their-letters';

const useStyles = createStyles((colors) => ({
  sidePanel: { flex: 0.85 },
  topPanel: { maxHeight: '48%', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  handle: {
    minHeight: minTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  letters: { paddingBottom: space.lg },
}));

/** Their letters: beside the draft in the wide layout, and in a pull-down panel above it otherwise. */
export function ReferencePanel(props: TheirLettersProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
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
    <View style={styles.topPanel}>
      {isOpen && letters}
      <Touchable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text variant="label" color="airmail">
          {isOpen ? 'Put their letter away' : 'Show their letter'}
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="airmail" />
      </Touchable>
    </View>
  );
}
