/** Hermes has no AbortSignal.timeout. */
export async function withTimeout<Result>(
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await sendRequest(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
