import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Notice } from '../../ui/notice';
import { useSignOut } from '../accounts/sign-out-button';
import { hasUnsyncedChange } from '../drafts/draft';
import { useDraftsWithText } from '../drafts/draft-store';
import { useStoredPostDraft } from '../square/post-draft';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const signOut = useSignOut();
  const letterDraftCount = useDraftsWithText().filter(hasUnsyncedChange).length;
  const postDraftCount = useStoredPostDraft() ? 1 : 0;
  const unsyncedDraftCount = letterDraftCount + postDraftCount;
  const subject =
    unsyncedDraftCount === 1 ? 'One draft exists' : `${unsyncedDraftCount} drafts exist`;
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Your letters are removed from this device. They come back when you sign in again."
      confirmLabel="Sign out"
      mutation={signOut}
      onConfirm={() => signOut.mutate({})}
      onClose={onClose}
    >
      {unsyncedDraftCount > 0 && (
        <Notice tone="warning" message={`${subject} only on this device and will be lost.`} />
      )}
    </ConfirmSheet>
  );
}
