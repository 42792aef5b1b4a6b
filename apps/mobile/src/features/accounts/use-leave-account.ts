import { useAccountStorage } from '../../api/account-storage';
import { endSession, type SessionEndReason } from '../../api/session';

/** Returns a function that wipes the account's data from this device and shows Welcome. */
export function useLeaveAccount() {
  const storage = useAccountStorage();
  return async (endReason: Exclude<SessionEndReason, 'expired'>) => {
    await storage.wipeItems();
    await endSession(endReason);
  };
}
