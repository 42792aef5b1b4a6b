import {
  callEndpoint,
  endpoints,
  isRefusal,
  Refusal,
  UnreachableError,
  type EndpointName,
  type Output,
  type RequestInput,
} from '@penpal/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { probeServer } from './connectivity';
import { readRefreshToken } from './refresh-token-store';
import { serverUrl } from './server-url';
import { endSession, startSession, useSession } from './session';
import { withTimeout } from './with-timeout';

const requestTimeoutMs = 30_000;
const retryIdKey = 'session/refresh-retry-id';

async function sendRequest<Name extends EndpointName>(name: Name, input: RequestInput<Name>) {
  const { accountId, accessToken } = useSession.getState();
  try {
    return await withTimeout(requestTimeoutMs, (signal) =>
      callEndpoint(name, input, { baseUrl: serverUrl, accessToken, signal }),
    );
  } catch (error) {
    if (error instanceof UnreachableError) void probeServer();
    const isCurrentAccount = accountId !== null && accountId === useSession.getState().accountId;
    if (isRefusal(error, 'session_ended') && isCurrentAccount) await endSession('expired');
    throw error;
  }
}

async function requestNewTokens(): Promise<void> {
  const retryId = (await AsyncStorage.getItem(retryIdKey)) ?? randomUUID();
  await AsyncStorage.setItem(retryIdKey, retryId);
  const refreshToken = await readRefreshToken();
  await startSession(await sendRequest('refreshSession', { refreshToken, retryId }));
  await AsyncStorage.removeItem(retryIdKey);
}

let pendingRefresh: Promise<void> | null = null;

function refreshAccessToken(): Promise<void> {
  pendingRefresh ??= requestNewTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

/** Neither the input nor the response may cross a change of account. */
async function sendAsAccount<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
  accountId: string | null,
) {
  const assertSameAccount = () => {
    if (!accountId || accountId !== useSession.getState().accountId)
      throw new Refusal('session_ended');
  };
  assertSameAccount();
  if (!useSession.getState().accessToken) throw new Refusal('unauthenticated');
  const response = await sendRequest(name, input);
  assertSameAccount();
  return response;
}

/** Calls an endpoint as the signed-in account. With an expired token, refreshes and retries once. */
export async function callApi<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
  accountId = useSession.getState().accountId,
): Promise<Output<Name>> {
  if (endpoints[name].access === 'public') return sendRequest(name, input);
  try {
    return await sendAsAccount(name, input, accountId);
  } catch (error) {
    if (!isRefusal(error, 'unauthenticated')) throw error;
  }
  await refreshAccessToken();
  return sendAsAccount(name, input, accountId);
}
