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

function getFailureCode(error: unknown, signal: AbortSignal): string {
  if (signal.aborted) return 'timeout';
  if (error instanceof APIError) return error.status ? `http_${error.status}` : 'connection_error';
  return 'malformed_response';
}

/**
 * A failure that is safe to log. It has no `cause`, because a provider's error body and a JSON
 * syntax error can both quote a member's text.
 */
export class AiProviderError extends Error {
  override readonly name = 'AiProviderError';
  readonly code: string;

  constructor(error: unknown, signal: AbortSignal) {
    const code = getFailureCode(error, signal);
    super(`AI provider request failed: ${code}`);
    this.code = code;
  }
}
