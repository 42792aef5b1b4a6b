import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { callApi } from '../../api/call-api';
import { useApiMutation } from '../../api/queries';
import { tokenDelivery } from '../../api/refresh-token-store';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Spinner } from '../../ui/spinner';
import { Heading, Text } from '../../ui/text';
import { AirmailCard } from './airmail-card';
import { EntryLayout } from './entry-layout';
import { completeSignIn, describeSignInError, readAttempt } from './sign-in';

async function previewLink(token: string) {
  const { attemptId, email } = await callApi('previewSignInLink', { token });
  return { email, isOwnAttempt: (await readAttempt())?.attemptId === attemptId };
}

/** Mail scanners open links, so only the app that asked for this one spends it without a tap. */
export function SignInLinkScreen() {
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const preview = useQuery({
    queryKey: ['previewSignInLink', token],
    queryFn: () => previewLink(token),
    networkMode: 'always',
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  const {
    mutate: signIn,
    isPending,
    error,
  } = useApiMutation('signInWithLink', {
    async onSuccess(session) {
      await completeSignIn(session);
      router.replace('/');
    },
  });
  const shouldSignInAtOnce = preview.data?.isOwnAttempt === true;
  useEffect(() => {
    if (shouldSignInAtOnce) signIn({ token, tokenDelivery });
  }, [shouldSignInAtOnce, signIn, token]);

  const errorMessage = describeSignInError(error ?? preview.error);
  return (
    <EntryLayout>
      <AirmailCard>
        <Heading level={1} variant="title">
          Sign in to Pen Pal Letter
        </Heading>
        {preview.isPending && <Spinner />}
        {preview.data && (
          <Text>
            This link signs you in as <Text variant="label">{preview.data.email}</Text>.
          </Text>
        )}
        {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
        {preview.data && (
          <Button
            label="Sign in"
            isBusy={isPending}
            onPress={() => signIn({ token, tokenDelivery })}
          />
        )}
        <Button label="Go to the start" variant="secondary" onPress={() => router.replace('/')} />
      </AirmailCard>
    </EntryLayout>
  );
}
