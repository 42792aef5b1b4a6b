import { inspect } from 'node:util';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createOpenAiModerationEngine } from '../../src/adapters/openai-moderation-engine';
import { letterFactory, listConnectionIds, sendLetter } from '../support/letters';
import { createMembers } from '../support/members';
import {
  buildModeration,
  respondNormally,
  respondWithJson,
  respondWithStalledBody,
  respondWithText,
  startOpenAiDouble,
} from '../support/openai-double';
import { getOutcome, getRefusalDetails } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const provider = await startOpenAiDouble();
const engine = createOpenAiModerationEngine(provider.settings);
let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await createMembers(server, 2);
  server.services.moderationEngine = engine;
  provider.requests = [];
  provider.responder = respondNormally;
});
afterAll(() => provider.stop());

test('the request holds only the model and the text', async () => {
  const { body } = letterFactory.build();

  await sendLetter(sender, recipient, { body });

  expect(provider.requests).toEqual([
    {
      path: '/v1/moderations',
      authorization: 'Bearer test-api-key',
      body: { model: 'test-model', input: body },
    },
  ]);
});

test.each([
  [['hate'], ['hate']],
  [
    ['hate', 'hate/threatening'],
    ['hate', 'threat'],
  ],
  [['harassment'], ['harassment']],
  [['harassment/threatening', 'violence'], ['threat']],
  [['sexual'], ['sexual']],
  [['sexual/minors'], ['sexual']],
  [['harassment', 'self-harm/instructions'], ['harassment']],
])('the categories %j refuse a letter as %j', async (providerCategories, categories) => {
  provider.responder = respondWithJson(buildModeration(providerCategories));

  const refusal = await getRefusalDetails(sendLetter(sender, recipient));

  expect(refusal).toMatchObject({ code: 'text_flagged', categories });
});

test.each(['self-harm', 'self-harm/intent', 'violence', 'violence/graphic', 'illicit'])(
  'the category %s alone does not refuse a letter',
  async (providerCategory) => {
    provider.responder = respondWithJson(buildModeration([providerCategory]));

    expect(await getOutcome(sendLetter(sender, recipient))).toBe('ok');
  },
);

test('null in a category that never refuses is accepted', async () => {
  const moderation = buildModeration();
  moderation.results[0].categories.illicit = null;
  provider.responder = respondWithJson(moderation);

  expect(await getOutcome(sendLetter(sender, recipient))).toBe('ok');
});

test.each([
  ['a refusal', respondWithJson({ error: { message: 'Request refused' } }, 403)],
  ['an empty body', respondWithText('')],
  ['no results', respondWithJson({ results: [] })],
  ['a result without categories', respondWithJson({ results: [{ flagged: false }] })],
  ['missing categories', respondWithJson({ results: [{ categories: { hate: false } }] })],
  ['a cut-off body', respondWithText('{"results":[{"flagged":fal')],
  ['status 429', respondWithJson({ error: { message: 'Rate limit reached' } }, 429)],
  ['status 500', respondWithJson({ error: { message: 'Server error' } }, 500)],
  ['a closed connection', (response) => response.destroy()],
  ['a body that stalls', respondWithStalledBody],
])('%s makes screening unavailable, and the letter is not sent', async (_name, responder) => {
  provider.responder = responder;

  expect(await getOutcome(sendLetter(sender, recipient))).toBe('screening_unavailable');
  expect(await listConnectionIds(recipient, 'requests')).toEqual([]);
});

test.each([
  ['http_400', respondWithJson({ error: { message: 'Invalid input: my secret' } }, 400)],
  ['malformed_response', respondWithText('my secret')],
])('an error with code %s does not quote the text', async (expectedCode, responder) => {
  provider.responder = responder;

  const error = await engine
    .check('my secret', new AbortController().signal)
    .catch((error) => error);

  expect(error.code).toBe(expectedCode);
  expect(inspect(error, { depth: null })).not.toContain('my secret');
});
