import { limits, UnreachableError, type Session } from '@penpal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { describeError } from '../../api/error-messages';
import { startSession } from '../../api/session';

const attemptKey = 'session/sign-in-attempt';

export interface SignInAttempt {
  attemptId: string;
  email: string;
}

/** Remembers the attempt, so that a restart returns to its code and its link needs no tap. */
export function storeAttempt(attempt: SignInAttempt): Promise<void> {
  const expiresAt = Date.now() + limits.signInMinutes * 60_000;
  return AsyncStorage.setItem(attemptKey, JSON.stringify({ attempt, expiresAt }));
}

export function deleteAttempt(): Promise<void> {
  return AsyncStorage.removeItem(attemptKey);
}

export async function readAttempt(): Promise<SignInAttempt | null> {
  const json = await AsyncStorage.getItem(attemptKey);
  if (json === null) return null;
  const { attempt, expiresAt } = JSON.parse(json) as { attempt: SignInAttempt; expiresAt: number };
  if (expiresAt > Date.now()) return attempt;
  await deleteAttempt();
  return null;
}

export async function completeSignIn(session: Session): Promise<void> {
  await deleteAttempt();
  await startSession(session);
}

export function describeSignInError(error: unknown): string | undefined {
  if (!error) return undefined;
  if (error instanceof UnreachableError)
    return "Can't sign in now. Check your connection and try again.";
  return describeError(error);
}
