import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, limits } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { invalidateEndpoints, useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form';
import { FormSheet } from '../../ui/form-sheet';
import { ErrorNotice } from '../../ui/notice';
import { showToast } from '../../ui/toast';

export function AppealSheet({ noticeId, onClose }: { noticeId: string; onClose: () => void }) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(endpoints.appealNotice.input),
    defaultValues: { id: noticeId, text: '' },
  });
  const appeal = useApiMutation('appealNotice', {
    onSuccess() {
      showToast('Your appeal is sent.');
      onClose();
    },
    onSettled: () => invalidateEndpoints(queryClient, ['listNotices']),
  });

  return (
    <FormSheet title="Appeal" hasText={form.formState.isDirty} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="text"
        label="What should we know?"
        hint="You can appeal once, so tell us everything that matters."
        multiline
        lengthRange={limits.appealText}
      />
      <ErrorNotice error={appeal.error} />
      <Button
        label="Send appeal"
        isBusy={appeal.isPending}
        onPress={() => void form.handleSubmit((input) => appeal.mutate(input))()}
      />
    </FormSheet>
  );
}
