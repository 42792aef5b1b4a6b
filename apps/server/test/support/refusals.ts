import { isRefusal } from '@penpal/contract';

/** Resolves to the call's refusal code, or to 'ok' if it succeeds. */
export async function getOutcome(call: Promise<unknown>) {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (isRefusal(error)) return error.code;
    throw error;
  }
}

/** Counts the outcomes of concurrent calls, as in `{ ok: 3, quota_exceeded: 17 }`. */
export async function countOutcomes(calls: Promise<unknown>[]) {
  const countsByOutcome = {};
  for (const outcome of await Promise.all(calls.map(getOutcome))) {
    countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
  }
  return countsByOutcome;
}

/** Resolves to the details of the call's refusal. Rejects if the call succeeds. */
export async function getRefusalDetails(call: Promise<unknown>) {
  try {
    await call;
  } catch (error) {
    if (isRefusal(error)) return { code: error.code, ...error.details };
    throw error;
  }
  throw new Error('expected a refusal, but the call succeeded');
}
