import { formerMemberName } from '@penpal/contract';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useLeaveMutation } from '../accounts/use-leave-account';
import { useOwnMember } from '../accounts/use-own-member';
import { openSubscriptionManagement } from '../premium/subscription-rows';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const hasSubscribed = useOwnMember().premiumUntil !== null;
  const deletion = useLeaveMutation('deleteAccount');
  return (
    <ConfirmSheet
      title="Delete your account?"
      message="Your profile, photo, posts, drafts, notes and waiting requests are deleted, and you lose your letters. This can't be undone."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      mutation={deletion}
      onConfirm={() => deletion.mutate({})}
      onClose={onClose}
    >
      <Text>Your pen pals keep the letters you sent them, signed “{formerMemberName}”.</Text>
      <Notice
        tone="warning"
        message="Deleting your account does not cancel a subscription. Store billing continues until you cancel it there."
      >
        {hasSubscribed && (
          <Button
            label="Manage subscription"
            variant="secondary"
            onPress={openSubscriptionManagement}
          />
        )}
      </Notice>
    </ConfirmSheet>
  );
}
