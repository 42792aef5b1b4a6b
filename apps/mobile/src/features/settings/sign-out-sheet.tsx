import { useEffect } from 'react';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Notice } from '../../ui/notice';
import { useLeaveMutation } from '../accounts/use-leave-account';
import { useDeviceDraftCount } from '../drafts/device-draft';
import { hasUnsyncedChange } from '../drafts/draft';
import { useDraftStore, useDraftsWithText } from '../drafts/draft-store';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const signOut = useLeaveMutation('signOut');
  const { loadDrafts } = useDraftStore();
  useEffect(() => void loadDrafts(), [loadDrafts]);
  const letterDraftCount = useDraftsWithText().filter(hasUnsyncedChange).length;
  const unsyncedDraftCount = letterDraftCount + useDeviceDraftCount();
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
