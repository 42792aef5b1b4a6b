import { envelopeStyles, limits, stationeryStyles, type OwnMember } from '@penpal/contract';
import { useLocalSearchParams } from 'expo-router';
import InfinityGlyph from 'lucide-react-native/icons/infinity';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Stamp from 'lucide-react-native/icons/stamp';
import { useServiceInfo } from '../../api/use-service-info';
import { formatMoment } from '../../ui/dates';
import { Icon, type Glyph } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { useOwnMember } from '../accounts/use-own-member';
import type { PaywallReason } from './open-paywall';
import { StyleShowcase } from './style-showcase';

const stationeryCount = stationeryStyles.filter((style) => style.isPremium).length;
const envelopeCount = envelopeStyles.filter((style) => style.isPremium).length;

function explainPaywall(reason: PaywallReason | undefined, member: OwnMember) {
  if (member.isPremium) {
    return { title: 'You have Premium', message: 'Everything on the desk is yours to use.' };
  }
  if (reason === 'limit' && member.quota.lettersLeft === 0) {
    return {
      title: `You've sent today's ${limits.freeLettersPerDay} free letters`,
      message: `They come back ${formatMoment(member.quota.resetsAt)}, and your draft is saved. With Premium you can send it now.`,
    };
  }
  switch (reason) {
    case 'style':
      return {
        title: 'That style is part of Premium',
        message: 'Send letters that people want to keep.',
      };
    case 'ideas':
      return {
        title: 'Ideas is part of Premium',
        message: 'For the days when the page stays blank.',
      };
    default:
      return {
        title: 'The whole writing desk',
        message: 'For people who would rather write than scroll.',
      };
  }
}

function Benefit({ glyph, text }: { glyph: Glyph; text: string }) {
  return (
    <Row>
      <Icon glyph={glyph} color="wax" />
      <Text style={layoutStyles.fill}>{text}</Text>
    </Row>
  );
}

/** Why the Paywall opened, and what Premium includes. */
export function PaywallPitch() {
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  const { title, message } = explainPaywall(reason, useOwnMember());
  const hasIdeas = useServiceInfo()?.ideasProviderName !== null;
  return (
    <Column gap="lg">
      <Column gap="xs">
        <Heading variant="title">{title}</Heading>
        <Text color="pencil">{message}</Text>
      </Column>
      <StyleShowcase />
      <Column gap="sm">
        <Benefit glyph={InfinityGlyph} text="Unlimited letters, every day" />
        <Benefit
          glyph={Stamp}
          text={`${stationeryCount} more papers and ${envelopeCount} more envelopes`}
        />
        {hasIdeas && <Benefit glyph={Lightbulb} text="Topics and opening lines from Ideas" />}
      </Column>
    </Column>
  );
}
