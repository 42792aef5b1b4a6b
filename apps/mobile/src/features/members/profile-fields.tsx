import { countries, lifestyleTags, limits } from '@penpal/contract';
import { Controller, useWatch } from 'react-hook-form';
import { ChipGroup } from '../../ui/chip';
import { Field } from '../../ui/field';
import { FormTextField } from '../../ui/form';
import { SelectField } from '../../ui/select-field';
import { InterestsField } from './interests-field';
import { PhotoField } from './photo-field';
import type { ProfileForm } from './use-profile-form';

/** The fields that sign-up asks for. */
export function ProfileFields({ form }: { form: ProfileForm }) {
  const { control } = form;
  const displayName = useWatch({ control, name: 'displayName' });
  return (
    <>
      <PhotoField
        member={{ id: form.memberId, displayName: displayName.trim(), photoUrl: form.photoUrl }}
        onChange={form.setPhoto}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="A first name or a pen name."
        autoComplete="nickname"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="country"
        render={({ field, fieldState }) => (
          <SelectField
            label="Country"
            options={countries}
            selectedIds={[field.value]}
            onChange={([id]) => field.onChange(id)}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="interests"
        render={({ field, fieldState }) => (
          <InterestsField
            label="Interests"
            hint={`Up to ${limits.interests.max}. Your daily picks share them.`}
            maxCount={limits.interests.max}
            selectedIds={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="bio"
        label="About you"
        hint="What would you like someone to write to you about?"
        multiline
        lengthRange={limits.bio}
      />
      <Controller
        control={control}
        name="lifestyleTags"
        render={({ field }) => (
          <Field label="Your way of life" hint="Optional. Choose any that fit.">
            <ChipGroup
              options={lifestyleTags}
              selectedIds={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </>
  );
}
