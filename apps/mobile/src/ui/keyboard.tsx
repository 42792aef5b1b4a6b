import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Leaves room for a KeyboardFooter between the caret and the keyboard. */
const caretClearance = 150;

/** A ScrollView that keeps the caret above the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={caretClearance}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

/** Moves up with the keyboard. */
export function KeyboardFooter({ children }: { children: ReactNode }) {
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      {children}
    </KeyboardStickyView>
  );
}
