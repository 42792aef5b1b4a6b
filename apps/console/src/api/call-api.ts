import {
  callEndpoint,
  isRefusal,
  type EndpointName,
  type Output,
  type RequestInput,
} from '@penpal/contract';
import { endSession } from './query-client';

const requestTimeoutMs = 20_000;

/** Calls the API with the session cookie. An ended session brings up the sign-in page. */
export async function callApi<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
): Promise<Output<Name>> {
  try {
    return await callEndpoint(name, input, {
      baseUrl: '',
      signal: AbortSignal.timeout(requestTimeoutMs),
    });
  } catch (error) {
    if (isRefusal(error, 'unauthenticated')) endSession('expired');
    throw error;
  }
}
