import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardScrollView } from '../../ui/keyboard';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/theme';

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
});

/** The narrow, centred column of the screens before Profile setup. */
export function EntryLayout({ children }: { children: ReactNode }) {
  return (
    <Screen>
      <KeyboardScrollView contentContainerStyle={styles.column}>{children}</KeyboardScrollView>
    </Screen>
  );
}
