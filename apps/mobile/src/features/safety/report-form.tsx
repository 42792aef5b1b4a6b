import { zodResolver } from '@hookform/resolvers/zod';
import {
  endpoints,
  limits,
  reportReasons,
  type ReportReason,
  type ReportTargetType,
} from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { invalidateEndpoints, useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form';
import { Column } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { reasonLabels } from './report-reasons';

export interface ReportTarget {
  type: ReportTargetType;
  id: string;
}

const reasonQuestion = "What's wrong?";

export function useReportForm(target: ReportTarget, initialReason?: ReportReason) {
  return useForm({
    resolver: zodResolver(endpoints.createReport.input),
    defaultValues: {
      targetType: target.type,
      targetId: target.id,
      reason: initialReason,
      note: '',
    },
  });
}

interface ReportFormProps {
  form: ReturnType<typeof useReportForm>;
  canBlock: boolean;
  onReported: (result: { isBlocked: boolean }) => unknown;
}

export function ReportForm({ form, canBlock, onReported }: ReportFormProps) {
  const reason = useController({ control: form.control, name: 'reason' });
  const queryClient = useQueryClient();
  const report = useApiMutation('createReport', {
    onSuccess: (_, { alsoBlock = false }) => onReported({ isBlocked: alsoBlock }),
    onSettled: () => invalidateEndpoints(queryClient, ['listHiddenLetters']),
  });

  function submitReport(alsoBlock: boolean) {
    void form.handleSubmit((input) => report.mutate({ ...input, alsoBlock }))();
  }

  return (
    <>
      <Field
        label={reasonQuestion}
        hint="A moderator will read what you report. The member is never told who reported them."
        error={reason.fieldState.error?.message}
      >
        <View role="radiogroup" aria-label={reasonQuestion}>
          {reportReasons.map((option) => (
            <Checkbox
              key={option}
              role="radio"
              label={reasonLabels[option]}
              isChecked={reason.field.value === option}
              onPress={() => reason.field.onChange(option)}
            />
          ))}
        </View>
      </Field>
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        multiline
        lengthRange={limits.reportNote}
        style={{ minHeight: 76 }}
      />
      <ErrorNotice error={report.error} />
      <Column gap="sm">
        {canBlock && (
          <Button
            label="Report and block"
            isBusy={report.isPending && report.variables.alsoBlock}
            onPress={() => submitReport(true)}
          />
        )}
        <Button
          label="Report"
          variant={canBlock ? 'secondary' : 'primary'}
          isBusy={report.isPending && !report.variables.alsoBlock}
          onPress={() => submitReport(false)}
        />
      </Column>
    </>
  );
}
