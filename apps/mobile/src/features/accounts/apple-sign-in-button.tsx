import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { callApi } from '../../api/call-api';
import { startSession } from '../../api/session';
import type { AppleSignIn } from '../../services/apple-sign-in';
import { Notice } from '../../ui/notice';
import { useColors } from '../../ui/theme';
import { describeSignInError } from './sign-in';
import { useServiceInfo } from './use-me';

/** Shows nothing unless the server offers Apple sign-in too. */
export function AppleSignInButton({ appleSignIn }: { appleSignIn: AppleSignIn }) {
  const colors = useColors();
  const serviceInfo = useServiceInfo();
  const signIn = useMutation({
    async mutationFn() {
      const { nonce } = await callApi('createAppleNonce', {});
      const credential = await appleSignIn.requestCredential(nonce);
      if (credential) await startSession(await callApi('signInWithApple', credential));
    },
  });
  if (!serviceInfo?.hasAppleSignIn) return null;

  const errorMessage = describeSignInError(signIn.error);
  return (
    <>
      <appleSignIn.Button
        onPress={() => {
          if (!signIn.isPending) signIn.mutate();
        }}
      />
      {signIn.isPending && <ActivityIndicator aria-label="Signing in" color={colors.pencil} />}
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </>
  );
}
