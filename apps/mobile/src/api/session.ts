import type { Session } from '@penpal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { writeRefreshToken } from './refresh-token-store';

const accountIdKey = 'session/account-id';

export type SessionEndReason =
  'signed-out' | 'expired' | 'underage' | 'deleted' | 'deletion-unconfirmed';

interface SessionState {
  isRestored: boolean;
  accountId: string | null;
  /** Held in memory only. Null after a restart, until the first refresh. */
  accessToken: string | null;
  /** Why the last session ended, for the Welcome screen to explain. */
  endReason: SessionEndReason | null;
}

export const useSession = create<SessionState>(() => ({
  isRestored: false,
  accountId: null,
  accessToken: null,
  endReason: null,
}));

/** Takes the account from the device, so that the app opens without waiting for the server. */
export async function restoreSession(): Promise<void> {
  const accountId = await AsyncStorage.getItem(accountIdKey);
  const session = useSession.getState();
  if (session.isRestored && session.accountId === accountId) return;
  useSession.setState({ isRestored: true, accountId, accessToken: null });
}

export async function startSession({
  accountId,
  accessToken,
  refreshToken,
}: Session): Promise<void> {
  await writeRefreshToken(refreshToken);
  await AsyncStorage.setItem(accountIdKey, accountId);
  useSession.setState({ accountId, accessToken, endReason: null });
}

/** Forgets the session and its cache. Drafts stay: `useLeaveAccount` is what deletes them. */
export async function endSession(endReason: SessionEndReason): Promise<void> {
  const { accountId } = useSession.getState();
  useSession.setState({ accountId: null, accessToken: null, endReason });
  // Another browser tab may have signed in to a different account since.
  if ((await AsyncStorage.getItem(accountIdKey)) !== accountId) return;
  await AsyncStorage.removeItem(accountIdKey);
  await writeRefreshToken(undefined);
}
