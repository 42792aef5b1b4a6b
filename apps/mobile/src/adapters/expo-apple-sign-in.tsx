import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { Platform, useColorScheme } from 'react-native';
import type { AppleSignIn } from '../services/apple-sign-in';
import { radius } from '../ui/theme';

function AppleButton({ onPress }: { onPress: () => void }) {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      accessibilityLabel="Continue with Apple"
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useColorScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={radius.control}
      style={{ height: 48 }}
      onPress={onPress}
    />
  );
}

async function requestCredential(nonce: string) {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error("Apple's credential has no identityToken or no authorizationCode");
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Undefined on Android. Every iOS version that the app supports has Sign in with Apple. */
export function createExpoAppleSignIn(): AppleSignIn | undefined {
  return Platform.OS === 'ios' ? { Button: AppleButton, requestCredential } : undefined;
}
