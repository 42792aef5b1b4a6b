import { languages, limits, type CatalogueItem } from '@penpal/contract';
import { Controller, useController } from 'react-hook-form';
import { ChipGroup } from '../../ui/chip';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form';
import { SelectField } from '../../ui/select-field';
import type { ProfileForm } from './use-profile-form';
import { letterLengthOptions, replyRhythmOptions } from './writing-habits';

interface OptionalChoiceProps {
  control: ProfileForm['control'];
  name: 'letterLength' | 'replyRhythm';
  label: string;
  options: CatalogueItem[];
}

function OptionalChoice({ control, name, label, options }: OptionalChoiceProps) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Field label={label}>
      <ChipGroup
        options={options}
        selectedIds={value ? [value] : []}
        onChange={(ids) => onChange(ids.at(-1) ?? null)}
      />
    </Field>
  );
}

/** The optional fields that help someone write a first letter. Sign-up leaves them out. */
export function WritingHabitFields({ form: { control } }: { form: ProfileForm }) {
  return (
    <>
      <Controller
        control={control}
        name="languages"
        render={({ field, fieldState }) => (
          <SelectField
            label="Languages you write in"
            options={languages}
            maxCount={limits.maxLanguages}
            selectedIds={field.value ?? []}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <OptionalChoice
        control={control}
        name="letterLength"
        label="Letters you like"
        options={letterLengthOptions}
      />
      <OptionalChoice
        control={control}
        name="replyRhythm"
        label="You usually reply"
        options={replyRhythmOptions}
      />
      <FormTextField
        control={control}
        name="firstLetterQuestion"
        label="A question for a first letter"
        hint="Shown to anyone who starts writing to you."
        multiline
        style={{ minHeight: 76 }}
        lengthRange={limits.firstLetterQuestion}
      />
    </>
  );
}
