import { router } from 'expo-router';
import { useEffect } from 'react';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { UnsavedChangesGuard } from '../../ui/unsaved-changes-guard';
import { useOwnMember } from '../accounts/use-own-member';
import { ProfileFields } from './profile-fields';
import { useProfileForm } from './use-profile-form';
import { WritingHabitFields } from './writing-habit-fields';

export function EditProfileScreen() {
  const form = useProfileForm(useOwnMember());
  // In an effect, so that the guard below is already off when the screen closes.
  useEffect(() => {
    if (!form.isSaved) return;
    showToast('Your profile is saved.');
    router.dismissTo('/picks');
  }, [form.isSaved]);

  return (
    <Screen>
      <ScreenHeader title="Edit profile" backHref="/settings" />
      <ScreenBody>
        <ProfileFields form={form} />
        <Heading>Help people write to you</Heading>
        <WritingHabitFields form={form} />
      </ScreenBody>
      <ScreenFooter>
        {form.errorMessage !== undefined && <Notice tone="error" message={form.errorMessage} />}
        <Button label="Save" isBusy={form.isSaving} onPress={form.submitForm} />
      </ScreenFooter>
      <UnsavedChangesGuard
        hasChanges={form.hasChanges && !form.isSaved}
        onDiscard={form.clearDraft}
      />
    </Screen>
  );
}
