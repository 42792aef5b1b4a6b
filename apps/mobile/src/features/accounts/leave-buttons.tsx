import { useState } from 'react';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { useLeaveMutation } from './use-leave-account';

/** Sign out and Delete account, for an account without a profile, which cannot open Settings. */
export function LeaveButtons({ hasUnsavedProfile = false }: { hasUnsavedProfile?: boolean }) {
  const signOut = useLeaveMutation('signOut');
  const deletion = useLeaveMutation('deleteAccount');
  const [openSheet, setOpenSheet] = useState<'sign-out' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ErrorNotice error={signOut.error} />
      <Row gap="sm" isWrapping style={{ justifyContent: 'center' }}>
        <Button
          label="Sign out"
          variant="quiet"
          isBusy={signOut.isPending}
          onPress={() => (hasUnsavedProfile ? setOpenSheet('sign-out') : signOut.mutate({}))}
        />
        <Button label="Delete account" variant="quiet" onPress={() => setOpenSheet('delete')} />
      </Row>
      {openSheet === 'sign-out' && (
        <ConfirmSheet
          title="Sign out?"
          message="What you have filled in will be lost."
          confirmLabel="Sign out"
          mutation={signOut}
          onConfirm={() => signOut.mutate({})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete your account?"
          message="We delete your email address and anything else you have told us."
          confirmLabel="Delete my account"
          cancelLabel="Keep my account"
          mutation={deletion}
          onConfirm={() => deletion.mutate({})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
