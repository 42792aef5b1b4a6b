import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { callApi } from '../../api/call-api';
import { queryClient } from '../../api/query-client';
import { Button } from '../../ui/button';
import { SingleFieldForm } from '../../ui/single-field-form';
import { EntryLayout } from './entry-layout';
import { sessionQuery } from './session-query';

function CodeForm({ attemptId }: { attemptId: string }) {
  const signIn = useMutation({
    mutationFn: (code: string) =>
      callApi('signInStaffWithCode', { attemptId, code, tokenDelivery: 'cookie' }),
    onSuccess: () => queryClient.invalidateQueries(sessionQuery),
  });
  return (
    <SingleFieldForm
      label="Six-digit code"
      submitLabel="Sign in"
      inputProps={{ inputMode: 'numeric', autoComplete: 'one-time-code' }}
      error={signIn.error}
      isPending={signIn.isPending}
      onSubmit={signIn.mutate}
    />
  );
}

/** Shown in place of the requested page, which then opens at its own URL. */
export function SignInPage({ hasSessionExpired }: { hasSessionExpired: boolean }) {
  const [email, setEmail] = useState('');
  const requestCode = useMutation({
    mutationFn: (email: string) => callApi('requestStaffSignIn', { email }),
    onMutate: (email) => setEmail(email.trim()),
  });

  if (requestCode.data) {
    return (
      <EntryLayout title="Check your email">
        <p>
          If <strong>{email}</strong> belongs to a moderator, a code is on its way.
        </p>
        <CodeForm attemptId={requestCode.data.attemptId} />
        <Button onClick={requestCode.reset}>Ask for a new code</Button>
      </EntryLayout>
    );
  }
  return (
    <EntryLayout title="Staff sign-in">
      {hasSessionExpired && (
        <p role="alert" className="error">
          Your session has ended. Sign in to continue where you were. A decision made after it ended
          was not saved.
        </p>
      )}
      <SingleFieldForm
        label="Email address"
        submitLabel="Send a code"
        initialValue={email}
        inputProps={{ type: 'email', autoComplete: 'email' }}
        error={requestCode.error}
        isPending={requestCode.isPending}
        onSubmit={requestCode.mutate}
      />
      <p className="muted">Everything you open is recorded in the audit log.</p>
    </EntryLayout>
  );
}
