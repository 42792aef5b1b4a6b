import { UnreachableError } from '@penpal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { describeError } from '../../api/error-messages';

const attemptIdKey = 'session/sign-in-attempt-id';

/** Remembers that this app asked for the attempt, so that its link signs in without a tap. */
export function storeAttemptId(attemptId: string): Promise<void> {
  return AsyncStorage.setItem(attemptIdKey, attemptId);
}

export async function isOwnAttempt(attemptId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(attemptIdKey)) === attemptId;
}

export function describeSignInError(error: unknown): string | undefined {
  if (!error) return undefined;
  if (error instanceof UnreachableError)
    return "Can't sign in now. Check your connection and try again.";
  return describeError(error);
}
