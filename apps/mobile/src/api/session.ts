import type { Session } from '@penpal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { writeRefreshToken } from './refresh-token-store';

const accountIdKey = 'session/account-id';

export type SessionEndReason = 'signed-out' | 'expired' | 'underage' | 'deleted';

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

/** Trusts the device at launch, so that the app opens without waiting for the server. */
export async function restoreSession(): Promise<void> {
  useSession.setState({ isRestored: true, accountId: await AsyncStorage.getItem(accountIdKey) });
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

/** Forgets the session and its cache. Drafts stay: `useLeaveAccount` is what wipes them. */
export async function endSession(endReason: SessionEndReason): Promise<void> {
  useSession.setState({ accountId: null, accessToken: null, endReason });
  await AsyncStorage.removeItem(accountIdKey);
  await writeRefreshToken(undefined);
}
