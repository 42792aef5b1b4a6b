import { buildRequest, endpoints, listPathParameters } from '@penpal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createModerator, reportTarget } from '../support/moderation';
import { setUpServer } from '../support/set-up-server';
import { listEndpointCases } from './endpoint-cases';
import { createScenario } from './scenario';

const server = await setUpServer();
const scenario = await createScenario(server);
const moderator = await createModerator(server);
const caseIds = [await reportTarget(server, scenario.stranger, 'user', scenario.owner.id)];
const endpointCases = Object.entries(listEndpointCases({ ...scenario, caseIds }));

const nilId = '00000000-0000-0000-0000-000000000000';
const boundaryValues = [
  ...[undefined, null, true, 0, -1, 2 ** 31, 1e308, 0.5, [], [null], ['\0'], {}, { length: 9 }],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\u200B',
    '\\',
    '%',
    "'",
    '{}',
    'constructor',
    '9'.repeat(19),
    'é'.repeat(5001),
  ],
  ...['0000-01-01', '9999-12-31', '+23:59', `99999999999999_${nilId}`, `0_${nilId}`],
  ...[nilId, scenario.penPal.id, scenario.owner.id.toUpperCase(), `a${'\u0301'.repeat(6000)}b`],
];

async function fetchStatus(endpointName, input) {
  const endpoint = endpoints[endpointName];
  const { path, method, headers, body } = buildRequest(endpoint, input);
  const token =
    endpoint.access === 'staff'
      ? await moderator.createAccessToken()
      : scenario.penPal.getAccessToken();
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: { ...headers, authorization: `Bearer ${token}` },
  });
  await response.arrayBuffer();
  // A limit would hide the handler from later inputs.
  if (response.status === 429) await server.db.deleteFrom('rateLimits').execute();
  return response.status;
}

test.each(endpointCases)(
  '%s never fails on ill-formed input',
  async (endpointName, validInputs) => {
    const endpoint = endpoints[endpointName];
    const fieldNames = [...Object.keys(endpoint.input.shape), 'unknownField'];
    // JSON can carry a lone surrogate; a URL cannot.
    const isInUrl = (name) =>
      endpoint.method === 'GET' ||
      endpoint.method === 'DELETE' ||
      listPathParameters(endpoint).includes(name);
    const examples = fieldNames
      .slice(0, -1)
      .flatMap((name) =>
        [...boundaryValues, ...(isInUrl(name) ? [] : ['a\uD800'.repeat(30)])].map((value) => [
          name,
          value,
        ]),
      );
    const valueArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.integer(),
      fc.array(fc.string()),
      fc.uuid(),
    );

    const property = fc.asyncProperty(
      fc.constantFrom(...fieldNames),
      valueArbitrary,
      async (fieldName, value) => {
        expect(
          await fetchStatus(endpointName, { ...validInputs.at(-1), [fieldName]: value }),
        ).toBeLessThan(500);
      },
    );
    await fc.assert(property, {
      seed: 1,
      examples,
      numRuns: examples.length + 10,
      endOnFailure: true,
    });
  },
);
