import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { callApi } from '../../api/call-api';
import { startSession } from '../../api/session';
import { useServiceInfo } from '../../api/use-service-info';
import type { AppleSignIn } from '../../services/apple-sign-in';
import { Notice } from '../../ui/notice';
import { useColors } from '../../ui/theme';
import { describeSignInError } from './sign-in';

const mutationKey = ['signInWithApple'];

/** Shows nothing unless the server offers Apple sign-in too. */
export function AppleSignInButton({ appleSignIn }: { appleSignIn: AppleSignIn }) {
  const colors = useColors();
  const serviceInfo = useServiceInfo();
  const queryClient = useQueryClient();
  const signIn = useMutation({
    mutationKey,
    async mutationFn() {
      const { nonce } = await callApi('createAppleNonce', {});
      const credential = await appleSignIn.requestCredential(nonce);
      if (credential) await startSession(await callApi('signInWithApple', credential));
    },
  });
  if (!serviceInfo?.hasAppleSignIn) return null;

  function startSignIn() {
    // The system's button cannot be disabled, and a second press can come before the next render.
    if (queryClient.isMutating({ mutationKey }) === 0) signIn.mutate();
  }

  const errorMessage = describeSignInError(signIn.error);
  return (
    <>
      <appleSignIn.Button onPress={startSignIn} />
      {signIn.isPending && <ActivityIndicator aria-label="Signing in" color={colors.pencil} />}
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </>
  );
}
