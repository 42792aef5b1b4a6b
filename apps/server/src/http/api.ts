import {
  apiPrefix,
  endpoints,
  limits,
  Refusal,
  type Endpoint,
  type EndpointName,
} from '@penpal/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { authenticateCaller } from './authenticate';
import { sendRefusal } from './errors';
import { assertNotOverloaded } from './health';
import { registerOpenApi } from './openapi';
import { buildRouteSchema } from './route-schema';
import { handlers } from './routes';

declare module 'fastify' {
  interface FastifyRequest {
    caller: unknown;
  }
  interface FastifyContextConfig {
    isUpload?: boolean;
  }
}

// `handlers` is type-checked for each endpoint; the loop that registers them cannot be.
type AnyHandler = (
  context: Context,
  caller: unknown,
  input: unknown,
  reply: FastifyReply,
) => unknown;

// A browser never renders these responses, so they need none of a page's other security headers.
const apiHeaders = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

function parseInput(endpoint: Endpoint, request: FastifyRequest): unknown {
  const body = endpoint.isUpload ? { bytes: request.body } : (request.body ?? {});
  if (typeof body !== 'object' || Array.isArray(body)) {
    throw new Refusal('invalid_input', { fieldErrors: { request: 'Send a JSON object.' } });
  }
  const result = endpoint.input.safeParse({
    ...(request.query as object),
    ...body,
    ...(request.params as object),
  });
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fieldErrors[String(issue.path[0] ?? 'request')] ??= issue.message;
  }
  throw new Refusal('invalid_input', { fieldErrors });
}

function registerBodyParser(scope: FastifyInstance, endpoint: Endpoint): void {
  scope.removeAllContentTypeParsers();
  if (endpoint.isUpload) {
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
      done(null, bytes),
    );
    return;
  }
  // Many clients send a JSON content type with no body, which the default parser refuses.
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => parseJson(request, text || '{}', done),
  );
}

function registerEndpoint(scope: FastifyInstance, context: Context, name: EndpointName): void {
  const endpoint: Endpoint = endpoints[name];
  const handler = handlers[name] as AnyHandler;
  registerBodyParser(scope, endpoint);
  scope.route({
    method: endpoint.method,
    url: apiPrefix + endpoint.path,
    config: { isUpload: endpoint.isUpload },
    bodyLimit: endpoint.isUpload ? limits.photoBytes : limits.jsonBodyBytes,
    schema: { operationId: name, ...buildRouteSchema(endpoint) },
    validatorCompiler: () => () => true,
    // Before the body is read, so that only members can make the server buffer an upload.
    async onRequest(request, reply) {
      reply.headers(apiHeaders);
      assertNotOverloaded(context);
      request.caller = await authenticateCaller(context, request, endpoint.access);
    },
    handler: (request, reply) =>
      handler(context, request.caller, parseInput(endpoint, request), reply),
  });
}

export async function registerApi(app: FastifyInstance, context: Context): Promise<void> {
  await registerOpenApi(app);
  app.decorateRequest('caller');
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    app.register((scope, _options, done) => {
      registerEndpoint(scope, context, name);
      done();
    });
  }
  app.all('/api/*', (_request, reply) => sendRefusal(reply, new Refusal('not_found')));
}
