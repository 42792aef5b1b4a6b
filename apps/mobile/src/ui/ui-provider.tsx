import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useHasOpenSheet } from './open-sheets';
import { layoutStyles } from './theme';

/** Keeps VoiceOver and TalkBack out of the screen behind a sheet. */
function ScreenLayer({ children }: { children: ReactNode }) {
  return (
    // Not collapsable, or each change of aria-hidden would re-parent the native screens.
    <View aria-hidden={useHasOpenSheet()} collapsable={false} style={layoutStyles.fill}>
      {children}
    </View>
  );
}

export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>
          <ScreenLayer>{children}</ScreenLayer>
        </BottomSheetModalProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
