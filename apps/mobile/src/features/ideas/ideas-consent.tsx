import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { Heading, Text } from '../../ui/text';
import { updateOwnMember } from '../accounts/use-own-member';

interface IdeasConsentProps {
  onAccepted?: () => void;
  onDecline: () => void;
}

/** The content of a sheet that asks for consent, naming the provider. */
export function IdeasConsent({ onAccepted, onDecline }: IdeasConsentProps) {
  const queryClient = useQueryClient();
  const serviceQuery = useApiQuery('getServiceInfo', {});
  const grantConsent = useApiMutation('grantAiConsent', {
    onSuccess(consent) {
      updateOwnMember(queryClient, consent);
      onAccepted?.();
    },
  });

  if (!serviceQuery.data) return <QueryPlaceholder query={serviceQuery} />;
  return (
    <>
      <Heading level={3} variant="postmark" color="pencil">
        Before you use Ideas
      </Heading>
      <Text>
        Each time you ask for ideas, your letter draft and the interests and bio from the
        recipient&apos;s public profile are sent to our AI provider,{' '}
        {serviceQuery.data.ideasProviderName}.
      </Text>
      <Text>
        Nothing else is sent: not your profile, and no earlier letters. You can withdraw your
        consent in Settings at any time.
      </Text>
      <ErrorNotice error={grantConsent.error} />
      <Column gap="sm">
        <Button
          label="Accept"
          isBusy={grantConsent.isPending}
          onPress={() => grantConsent.mutate({})}
        />
        <Button label="Decline" variant="secondary" onPress={onDecline} />
      </Column>
    </>
  );
}
