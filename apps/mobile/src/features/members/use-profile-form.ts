import { zodResolver } from '@hookform/resolvers/zod';
import { profileInputSchema, type OwnMember, type RequestInput } from '@penpal/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { callApi } from '../../api/call-api';
import { describeError, getFieldErrors } from '../../api/error-messages';
import { invalidateEndpoints, updateCachedResponses } from '../../api/queries';
import { showFieldErrors } from '../../ui/form';
import { formatList } from '../../ui/format-list';
import { useFormDraft } from '../drafts/use-form-draft';
import type { PickedPhoto } from './picked-photo';

type ProfileInput = RequestInput<'saveProfile'>;

export type ProfileForm = ReturnType<typeof useProfileForm>;

const fieldDescriptions: Record<string, string> = {
  displayName: 'your name',
  country: 'your country',
  interests: 'your interests',
  bio: '“About you”',
  firstLetterQuestion: 'your question',
  acceptsTerms: 'the agreement',
};

function getDefaultValues(member: OwnMember | null): ProfileInput {
  return {
    displayName: member?.displayName ?? '',
    country: member?.country ?? '',
    interests: member?.interests ?? [],
    lifestyleTags: member?.lifestyleTags ?? [],
    bio: member?.bio ?? '',
    languages: member?.languages ?? [],
    letterLength: member?.letterLength ?? null,
    replyRhythm: member?.replyRhythm ?? null,
    firstLetterQuestion: member?.firstLetterQuestion ?? '',
    acceptsTerms: member !== null,
  };
}

/** `photo` is undefined to keep the stored photo, and null to remove it. */
async function saveProfile(
  input: ProfileInput,
  photo: PickedPhoto | null | undefined,
): Promise<OwnMember> {
  const member = await callApi('saveProfile', input);
  if (photo === undefined) return member;
  if (photo) return { ...member, ...(await callApi('uploadPhoto', { bytes: photo.bytes })) };
  await callApi('deletePhoto', {});
  return { ...member, photoUrl: null };
}

/** The form behind Profile setup, where `member` is null, and Edit profile. */
export function useProfileForm(member: OwnMember | null) {
  const queryClient = useQueryClient();
  const [photo, setPhoto] = useState<PickedPhoto | null>();
  const form = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: getDefaultValues(member),
  });
  const clearDraft = useFormDraft(member ? 'profile' : 'profile-setup', form);

  const mutation = useMutation({
    mutationFn: (input: ProfileInput) => saveProfile(input, photo),
    async onSuccess(savedMember) {
      await clearDraft();
      updateCachedResponses(queryClient, 'getMe', {}, (me) => ({ ...me, member: savedMember }));
      void queryClient.invalidateQueries({ refetchType: 'none' });
      invalidateEndpoints(queryClient, ['listPicks', 'getMember']);
    },
    onError: (error) => showFieldErrors(form.setError, error),
  });

  const { errors, isDirty } = form.formState;
  let errorMessage: string | undefined;
  const invalidFields = Object.keys(errors).map(
    (name) => fieldDescriptions[name] ?? 'the marked field',
  );
  if (invalidFields.length > 0) errorMessage = `Please check ${formatList(invalidFields)}.`;
  else if (mutation.error && Object.keys(getFieldErrors(mutation.error)).length === 0)
    errorMessage = describeError(mutation.error);

  return {
    control: form.control,
    memberId: member?.id ?? '',
    photoUrl: (photo === undefined ? member?.photoUrl : photo?.uri) ?? null,
    setPhoto,
    clearDraft,
    hasChanges: isDirty || photo !== undefined,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    errorMessage,
    submitForm: () => void form.handleSubmit((input) => mutation.mutate(input))(),
  };
}
