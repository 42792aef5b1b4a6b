import { limits, type OwnMember, type RenewalStatus } from '@penpal/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Stamp from 'lucide-react-native/icons/stamp';
import { Linking } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { formatDate } from '../../ui/dates';
import { ListRow } from '../../ui/list-row';
import { useOwnMember } from '../accounts/use-own-member';
import { openPaywall } from './open-paywall';

export function openSubscriptionManagement(): void {
  void Linking.openURL('https://apps.apple.com/account/subscriptions');
}

function describeSubscription(member: OwnMember, renewalStatus: RenewalStatus): string {
  if (!member.premiumUntil) return `${limits.freeLettersPerDay} letters a day. See Premium.`;
  const date = formatDate(member.premiumUntil);
  if (!member.isPremium) return `Premium ended on ${date}`;
  const descriptionsByStatus: Record<RenewalStatus, string> = {
    on: `Renews on ${date}`,
    off: `Ends on ${date}`,
    payment_failed: `Apple couldn't take your payment. Update it by ${date} to keep Premium.`,
    unknown: `Active until ${date}`,
  };
  return descriptionsByStatus[renewalStatus];
}

/** Rows for a RowGroup in Settings. */
export function SubscriptionRows() {
  const member = useOwnMember();
  const subscription = useApiQuery('getSubscription', {}, { enabled: member.isPremium }).data;
  return (
    <>
      <ListRow
        label={member.isPremium ? 'Premium' : 'Free plan'}
        detail={describeSubscription(member, subscription?.renewalStatus ?? 'unknown')}
        glyph={Stamp}
        onPress={() => openPaywall('settings')}
      />
      {member.premiumUntil !== null && (
        <ListRow
          label="Manage subscription"
          detail="Change or cancel it in the App Store"
          glyph={ExternalLink}
          onPress={openSubscriptionManagement}
        />
      )}
    </>
  );
}
