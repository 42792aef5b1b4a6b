import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Disclosure } from '../../ui/disclosure';
import { FixedBar } from '../../ui/text';
import { createStyles, layoutStyles, space, useIsWideLayout } from '../../ui/theme';
import { TheirLetters, type TheirLettersProps } from './their-letters';

const useStyles = createStyles((colors) => ({
  sidePanel: { flex: 0.85 },
  topPanel: { maxHeight: '48%', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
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
      <FixedBar>
        <Disclosure
          label={isOpen ? 'Put their letter away' : 'Show their letter'}
          isOpen={isOpen}
          onChange={setIsOpen}
        />
      </FixedBar>
    </View>
  );
}
