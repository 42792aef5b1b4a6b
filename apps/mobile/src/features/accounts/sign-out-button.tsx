import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import { useLeaveMutation } from './use-leave-account';

/** For an account without a profile, which has no drafts to warn about. */
export function SignOutButton() {
  const signOut = useLeaveMutation('signOut');
  return (
    <>
      <ErrorNotice error={signOut.error} />
      <Button
        label="Sign out"
        variant="quiet"
        isBusy={signOut.isPending}
        onPress={() => signOut.mutate({})}
      />
    </>
  );
}
