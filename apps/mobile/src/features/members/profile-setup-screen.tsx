import { useController } from 'react-hook-form';
import { useServiceInfo } from '../../api/use-service-info';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { FieldError } from '../../ui/field';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { LeaveButtons } from '../accounts/leave-buttons';
import { PolicyLinks } from '../accounts/policy-links';
import { ProfileFields } from './profile-fields';
import { useProfileForm, type ProfileForm } from './use-profile-form';

function TermsAgreement({ form }: { form: ProfileForm }) {
  const service = useServiceInfo();
  const { field, fieldState } = useController({ control: form.control, name: 'acceptsTerms' });
  return (
    <Card>
      <Heading>Before you join</Heading>
      <Text>This is a place for friendship. It is not a dating app.</Text>
      <Text>
        Letters, posts and profiles are checked automatically for abuse by{' '}
        {service?.moderationProviderName ?? 'the provider named in the privacy notice'}.
      </Text>
      <Text>
        When someone asks for ideas while writing to you, your bio and interests may be sent to{' '}
        {service?.ideasProviderName ?? 'our Ideas provider'}.
      </Text>
      <PolicyLinks />
      <Checkbox
        label="I agree to the community rules and privacy notice"
        isChecked={field.value === true}
        onPress={() => field.onChange(!field.value)}
      />
      <FieldError error={fieldState.error?.message} />
    </Card>
  );
}

export function ProfileSetupScreen() {
  const form = useProfileForm(null);
  return (
    <Screen>
      <ScreenHeader title="Introduce yourself" />
      <ScreenBody>
        <ProfileFields form={form} />
        <TermsAgreement form={form} />
        <LeaveButtons hasUnsavedProfile={form.hasChanges} />
      </ScreenBody>
      <ScreenFooter>
        {form.errorMessage !== undefined && <Notice tone="error" message={form.errorMessage} />}
        <Button
          label="Save and see today's picks"
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
