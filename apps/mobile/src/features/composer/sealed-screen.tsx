import type { Output } from '@penpal/contract';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../ui/button';
import { formatDay } from '../../ui/dates';
import { Column } from '../../ui/layout';
import { goBack } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { EntryLayout } from '../accounts/entry-layout';
import { useOwnMember } from '../accounts/use-own-member';
import { useRequestPushPermission } from '../push/use-request-push-permission';
import { SealingAnimation } from '../styles/sealing-animation';

const title = 'Sealed and sent';

function describeDelivery({ letter, connection }: Output<'sendLetter'>): string {
  const name = connection.member.displayName;
  if (connection.state === 'pending') return `If ${name} accepts, you will be pen pals.`;
  if (letter.body === null) return `It reaches ${name} on ${formatDay(letter.arrivesAt)}.`;
  return `It is waiting for ${name}.`;
}

export function SealedScreen({ result }: { result: Output<'sendLetter'> }) {
  const { letter, connection } = result;
  const { country } = useOwnMember();
  const width = Math.min(useWindowDimensions().width - 2 * space.xl, 320);
  useAnnouncement(title);

  // On leaving, so that the system's prompt does not cover the sealing.
  const requestPushPermission = useEffectEvent(useRequestPushPermission());
  useEffect(() => () => void requestPushPermission(), []);

  return (
    <EntryLayout>
      <Column gap="xl" style={{ alignItems: 'center' }}>
        <SealingAnimation
          envelopeId={letter.envelopeId}
          stationeryId={letter.stationeryId}
          addressee={connection.member.displayName}
          postmark={{ country, sentAt: letter.createdAt }}
          width={width}
        />
        <Column role="alert" gap="xs">
          <Heading level={1} variant="title" isCentered>
            {title}
          </Heading>
          <Text color="pencil" isCentered>
            {describeDelivery(result)}
          </Text>
        </Column>
      </Column>
      <Button label="Done" onPress={() => goBack(`/letters/${connection.id}`)} />
    </EntryLayout>
  );
}
