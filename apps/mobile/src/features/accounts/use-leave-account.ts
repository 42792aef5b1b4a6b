import { isRefusal, UnreachableError } from '@penpal/contract';
import { useAccountStorage } from '../../api/account-storage';
import { useApiMutation } from '../../api/queries';
import { endSession, type SessionEndReason } from '../../api/session';

/** Returns a function that deletes the account's data from this device and shows Welcome. */
export function useLeaveAccount() {
  const storage = useAccountStorage();
  return async (endReason: Exclude<SessionEndReason, 'expired'>) => {
    await storage.deleteAllItems();
    await endSession(endReason);
  };
}

/** Needs the server: only it can end the session and stop this device's notifications. */
export function useLeaveMutation(name: 'signOut' | 'deleteAccount') {
  const leaveAccount = useLeaveAccount();
  return useApiMutation(name, {
    // If only the response was lost, the retry finds that the session has ended.
    retry: (failureCount, error) => failureCount === 0 && error instanceof UnreachableError,
    onSuccess: () => leaveAccount(name === 'signOut' ? 'signed-out' : 'deleted'),
    async onError(error) {
      if (!isRefusal(error, 'session_ended')) return;
      await leaveAccount(name === 'signOut' ? 'signed-out' : 'deletion-unconfirmed');
    },
  });
}
