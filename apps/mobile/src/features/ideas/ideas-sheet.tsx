import { useEffect, useEffectEvent } from 'react';
import { describeRefusal } from '../../api/error-messages';
import { useServiceInfo } from '../../api/use-service-info';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { useOwnMember } from '../accounts/use-own-member';
import { openPaywall } from '../premium/open-paywall';
import { IdeasConsent } from './ideas-consent';
import { SuggestionList, type SuggestionListProps } from './suggestion-list';

interface IdeasSheetProps extends SuggestionListProps {
  onClose: () => void;
}

function PaywallRedirect({ onClose }: { onClose: () => void }) {
  const redirect = useEffectEvent(() => {
    onClose();
    openPaywall('ideas');
  });
  useEffect(() => redirect(), []);
  return null;
}

/** Closes after an insertion. For a free member, it closes at once and opens the Paywall. */
export function IdeasSheet({ recipientId, draft, onInsert, onClose }: IdeasSheetProps) {
  const { isPremium, aiConsentAt } = useOwnMember();
  const isIdeasOff = useServiceInfo()?.ideasProviderName === null;

  function insertAndClose(text: string) {
    onInsert(text);
    onClose();
  }

  if (isIdeasOff) {
    return (
      <Sheet title="Ideas" onClose={onClose}>
        <Notice message={describeRefusal('ideas_unavailable')} />
      </Sheet>
    );
  }
  if (!isPremium) return <PaywallRedirect onClose={onClose} />;
  return (
    <Sheet title="Ideas" onClose={onClose}>
      {aiConsentAt ? (
        <SuggestionList recipientId={recipientId} draft={draft} onInsert={insertAndClose} />
      ) : (
        <IdeasConsent onDecline={onClose} />
      )}
    </Sheet>
  );
}
