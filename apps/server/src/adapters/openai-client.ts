import OpenAI, { APIError } from 'openai';

export interface OpenAiSettings {
  /** The root of an OpenAI-compatible API, such as `https://api.openai.com/v1`. */
  baseUrl: string;
  apiKey: string;
  model: string;
  /** The provider's name as members see it. */
  providerName: string;
}

export function createOpenAiClient({ baseUrl, apiKey }: OpenAiSettings): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    apiKey,
    // A retry would sleep for the whole Retry-After interval while a member waits.
    maxRetries: 0,
    // OPENAI_LOG=debug would otherwise print request bodies.
    logLevel: 'off',
  });
}

function describeFailure(error: unknown, signal: AbortSignal): string {
  if (signal.aborted) return 'timeout';
  if (error instanceof APIError) {
    return error.status ? `HTTP status ${error.status}` : 'connection error';
  }
  return 'malformed response';
}

/**
 * An error that is safe to log. It has no `cause`, because a provider's error body and a JSON
 * syntax error can both quote a member's text.
 */
export function createRedactedError(operation: string, error: unknown, signal: AbortSignal): Error {
  return new Error(`${operation} failed: ${describeFailure(error, signal)}`);
}
