import { apiPrefix, hasRequestBody, listPathParameters, type Endpoint } from './endpoint';
import { endpoints, type EndpointName, type Output, type RequestInput } from './endpoints';
import { Refusal, refusalKinds, type RefusalCode, type RefusalDetails } from './refusals';

export interface CallOptions {
  baseUrl: string;
  accessToken?: string | null;
  signal?: AbortSignal;
}

/** The API gave no usable response: a network error, a timeout, a proxy's page or a crash. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

/** Splits an endpoint's input into URL path, query string and body. */
export function buildRequest(endpoint: Endpoint, input: Record<string, unknown>) {
  const { method } = endpoint;
  const path =
    apiPrefix +
    endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(input[name])));
  const pathParameters = listPathParameters(endpoint);
  const fields = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !pathParameters.includes(name),
  );

  if (endpoint.isUpload) {
    const body = input.bytes as Uint8Array<ArrayBuffer>;
    return { method, path, headers: { 'content-type': 'application/octet-stream' }, body };
  }
  if (hasRequestBody(endpoint)) {
    const body = JSON.stringify(Object.fromEntries(fields));
    return { method, path, headers: { 'content-type': 'application/json' }, body };
  }
  const query = new URLSearchParams();
  for (const [name, value] of fields) query.set(name, String(value));
  return { method, path: fields.length > 0 ? `${path}?${query.toString()}` : path };
}

function isRefusalBody(body: unknown): body is RefusalDetails & { code: RefusalCode } {
  return body instanceof Object && 'code' in body && String(body.code) in refusalKinds;
}

/** Calls one endpoint. Rejects with `Refusal` or `UnreachableError`. */
export async function callEndpoint<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
  { baseUrl, accessToken, signal }: CallOptions,
): Promise<Output<Name>> {
  const { method, path, headers, body } = buildRequest(endpoints[name], input);
  const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : undefined;

  let response: Response;
  let responseBody: unknown;
  try {
    response = await fetch(baseUrl + path, {
      method,
      headers: { ...headers, ...authorization },
      body,
      signal,
    });
    responseBody = await response.json();
  } catch (cause) {
    throw new UnreachableError(`${name} returned no JSON response`, { cause });
  }

  if (response.ok) return responseBody as Output<Name>;
  if (isRefusalBody(responseBody)) {
    const { code, ...details } = responseBody;
    throw new Refusal(code, details);
  }
  throw new UnreachableError(`${name} failed with HTTP status ${response.status}`);
}
