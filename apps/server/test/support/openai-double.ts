import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type Responder = (response: ServerResponse, path: string) => void;

const moderationCategories = [
  'harassment',
  'harassment/threatening',
  'hate',
  'hate/threatening',
  'illicit',
  'illicit/violent',
  'self-harm',
  'self-harm/instructions',
  'self-harm/intent',
  'sexual',
  'sexual/minors',
  'violence',
  'violence/graphic',
];

export const defaultSuggestions = ['First question?', 'Second question?', 'Third question?'];

export function buildModeration(flaggedCategories: string[] = []) {
  const categories = Object.fromEntries(
    moderationCategories.map((category) => [category, flaggedCategories.includes(category)]),
  );
  return { results: [{ flagged: flaggedCategories.length > 0, categories }] };
}

export function buildCompletion(message: object, finishReason = 'stop') {
  const fullMessage = { role: 'assistant', content: null, refusal: null, ...message };
  return { choices: [{ index: 0, finish_reason: finishReason, message: fullMessage }] };
}

export function buildSuggestions(suggestions: unknown[]) {
  return buildCompletion({ content: JSON.stringify({ suggestions }) });
}

export function respondWithText(text: string, status = 200): Responder {
  return (response) => response.writeHead(status, { 'content-type': 'application/json' }).end(text);
}

export function respondWithJson(body: unknown, status = 200): Responder {
  return respondWithText(JSON.stringify(body), status);
}

/** Sends the headers and the start of a body, then nothing more. */
export const respondWithStalledBody: Responder = (response) => {
  response.writeHead(200, { 'content-type': 'application/json' }).write('{"id":');
};

/** Passes every text, and suggests `defaultSuggestions`. */
export const respondNormally: Responder = (response, path) => {
  const body =
    path === '/v1/moderations' ? buildModeration() : buildSuggestions(defaultSuggestions);
  respondWithJson(body)(response, path);
};

/** An OpenAI-compatible server on loopback. Assign `responder` to change its responses. */
export async function startOpenAiDouble(port = 0) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');

  const double = {
    settings: {
      baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      apiKey: 'test-api-key',
      model: 'test-model',
      providerName: 'Example AI',
    },
    requests: [] as { path: string; authorization?: string; body: unknown }[],
    responder: respondNormally,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  server.on('request', (request, response) => {
    const path = request.url ?? '';
    json(request).then(
      (body) => {
        double.requests.push({ path, authorization: request.headers.authorization, body });
        double.responder(response, path);
      },
      () => response.destroy(),
    );
  });
  return double;
}
