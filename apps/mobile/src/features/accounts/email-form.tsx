import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@penpal/contract';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form';
import { Column } from '../../ui/layout';
import { describeSignInError, storeAttempt, type SignInAttempt } from './sign-in';

export function useRequestSignIn(onRequested: (attempt: SignInAttempt) => void) {
  return useApiMutation('requestSignIn', {
    async onSuccess({ attemptId }, { email }) {
      await storeAttempt({ attemptId, email });
      onRequested({ attemptId, email });
    },
  });
}

export function EmailForm({
  initialEmail,
  onRequested,
}: {
  initialEmail: string;
  onRequested: (attempt: SignInAttempt) => void;
}) {
  const form = useForm({
    resolver: zodResolver(endpoints.requestSignIn.input),
    defaultValues: { email: initialEmail },
  });
  const requestSignIn = useRequestSignIn(onRequested);
  const submitForm = form.handleSubmit((input) =>
    requestSignIn.mutate(input, {
      onError: (error) => form.setError('email', { message: describeSignInError(error) }),
    }),
  );

  return (
    <Column>
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Continue with email"
        isBusy={requestSignIn.isPending}
        onPress={() => void submitForm()}
      />
    </Column>
  );
}
