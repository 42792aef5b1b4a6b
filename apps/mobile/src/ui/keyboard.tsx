import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { space } from './theme';

/** The KeyboardFooter of the screen in front. Its height grows with notices and the text size. */
const useFooter = create(() => ({ height: 0 }));

/** A ScrollView that keeps the caret above the keyboard and any KeyboardFooter. */
export function KeyboardScrollView(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={useFooter().height + space.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

/** Moves up with the keyboard. */
export function KeyboardFooter({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (!isFocused) return;
    useFooter.setState({ height });
    return () => useFooter.setState({ height: 0 });
  }, [isFocused, height]);

  return (
    <KeyboardStickyView
      offset={{ opened: useSafeAreaInsets().bottom }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </KeyboardStickyView>
  );
}

/** How much of the window the keyboard covers. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
