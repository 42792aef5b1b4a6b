import { useApiMutation } from '../../api/queries';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/notice';
import { useLeaveAccount } from './use-leave-account';

/** Needs the server: only it can end the session and stop this device's notifications. */
export function useSignOut() {
  const leaveAccount = useLeaveAccount();
  return useApiMutation('signOut', { onSuccess: () => leaveAccount('signed-out') });
}

/** For an account without a profile, which has no drafts to warn about. */
export function SignOutButton() {
  const signOut = useSignOut();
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
