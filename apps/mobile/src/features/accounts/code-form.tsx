import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, limits } from '@penpal/contract';
import { useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/queries';
import { tokenDelivery } from '../../api/refresh-token-store';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { fonts } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useRequestSignIn } from './email-form';
import { completeSignIn, describeSignInError, type SignInAttempt } from './sign-in';

interface CodeFormProps {
  attempt: SignInAttempt;
  onRequested: (attempt: SignInAttempt) => void;
  onChangeEmail: () => void;
}

const codeFormSchema = endpoints.signInWithCode.input.pick({ code: true });
const codeStyle = {
  fontFamily: fonts.postmark,
  fontSize: 26,
  letterSpacing: 6,
  textAlign: 'center',
} as const;

export function CodeForm({ attempt, onRequested, onChangeEmail }: CodeFormProps) {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const onError = (error: Error) => form.setError('code', { message: describeSignInError(error) });
  const signIn = useApiMutation('signInWithCode', { onSuccess: completeSignIn, onError });
  const requestNewCode = useRequestSignIn((newAttempt) => {
    form.reset();
    onRequested(newAttempt);
    showToast('A new code is on its way.');
  });
  const submitForm = form.handleSubmit(({ code }) =>
    signIn.mutate({ attemptId: attempt.attemptId, code, tokenDelivery }),
  );

  return (
    <>
      <Column gap="sm">
        <Heading level={1} variant="title">
          Check your email
        </Heading>
        <Text color="pencil">
          We sent a link and a code to <Text variant="label">{attempt.email}</Text>. Use either
          within {limits.signInMinutes} minutes.
        </Text>
      </Column>
      <Column>
        <FormTextField
          control={form.control}
          name="code"
          label="Six-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={codeStyle}
          onSubmitEditing={() => void submitForm()}
        />
        <Button label="Sign in" isBusy={signIn.isPending} onPress={() => void submitForm()} />
      </Column>
      <Column gap="xs">
        <Button
          label="Send a new code"
          variant="quiet"
          isBusy={requestNewCode.isPending}
          onPress={() => requestNewCode.mutate({ email: attempt.email }, { onError })}
        />
        <Button label="Use another address" variant="quiet" onPress={onChangeEmail} />
      </Column>
    </>
  );
}
