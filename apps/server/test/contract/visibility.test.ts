import { endpoints, isRefusal } from '@penpal/contract';
import { beforeEach, expect, test } from 'vitest';
import { restrictMember } from '../support/members';
import { createModerator, reportTarget } from '../support/moderation';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';
import { listEndpointCases } from './endpoint-cases';
import { createScenario } from './scenario';

const server = await setUpServer();

beforeEach(() => {
  // Echoes the bio, so that a bio sent to the provider shows up in the response.
  server.services.topicEngine = {
    providerName: 'Echo',
    suggestTopics: async ({ bio }) => ({ topics: [bio, bio, bio] }),
    suggestOpeningLines: async ({ bio }) => ({ lines: [bio, bio, bio] }),
  };
});

function readRefusalDetails(error) {
  if (!isRefusal(error) || error.code === 'invalid_input') throw error;
  return error.details;
}

/** Calls every endpoint as `caller`, and returns the names of the markers in any response. */
async function listSeenMarkers(caller, scenario) {
  let responseText = '';
  for (const [endpointName, inputs] of Object.entries(listEndpointCases(scenario))) {
    for (const input of inputs) {
      responseText += JSON.stringify(
        await caller.call(endpointName, input).catch(readRefusalDetails),
      );
    }
  }
  return Object.keys(scenario.markers).filter((name) =>
    responseText.includes(scenario.markers[name]),
  );
}

test('every endpoint of the contract has a case', async () => {
  const cases = listEndpointCases(await createScenario(server));

  const namesWithCases = Object.keys(cases).filter((name) => cases[name].length > 0);

  expect(namesWithCases.sort()).toEqual(Object.keys(endpoints).sort());
});

const changesByState = {
  active: () => {},
  blocking: (owner, viewer) => owner.call('blockMember', { memberId: viewer.id }),
  blocked: (owner, viewer) => viewer.call('blockMember', { memberId: owner.id }),
  async 'no longer blocking'(owner, viewer) {
    await owner.call('blockMember', { memberId: viewer.id });
    await owner.call('unblockMember', { memberId: viewer.id });
  },
  deleted: (owner) => owner.call('deleteAccount'),
  suspended: (owner) => restrictMember(server, owner, 'suspended'),
  hidden: (owner) => restrictMember(server, owner, 'hidden'),
  'under age review': (owner) => restrictMember(server, owner, 'underage_review'),
};

// A blocker keeps the name in their blocked list.
test.each([
  ['stranger', 'active', ['name', 'bio', 'post']],
  ['stranger', 'blocking', []],
  ['stranger', 'blocked', ['name']],
  ['stranger', 'deleted', []],
  ['stranger', 'suspended', []],
  ['stranger', 'hidden', []],
  ['stranger', 'under age review', ['name', 'bio', 'post']],
  ['penPal', 'active', ['name', 'bio', 'post', 'letter', 'photo']],
  ['penPal', 'blocking', []],
  ['penPal', 'blocked', ['name']],
  ['penPal', 'no longer blocking', ['name', 'bio', 'post', 'letter']],
  ['penPal', 'deleted', ['letter']],
  ['penPal', 'suspended', ['name', 'letter']],
  ['penPal', 'hidden', ['name', 'letter']],
  ['penPal', 'under age review', ['name', 'bio', 'post', 'letter', 'photo']],
])('a %s of a member who is %s sees only %o', async (role, state, expectedMarkers) => {
  const scenario = await createScenario(server);

  await changesByState[state](scenario.owner, scenario[role]);

  expect(await listSeenMarkers(scenario[role], scenario)).toEqual(expectedMarkers);
});

test.each([
  [{ days: 6, hours: 23, minutes: 58 }, false],
  [{ days: 7 }, true],
])("after %o, the text of a week's letter is out: %s", async (duration, isExpected) => {
  const scenario = await createScenario(server);
  server.clock.advance(duration);

  const seenMarkers = await listSeenMarkers(scenario.penPal, scenario);

  expect(seenMarkers.includes('transit')).toBe(isExpected);
});

test('a letter in transit cannot be reported, which would copy its text', async () => {
  const { penPal, letterIds } = await createScenario(server);

  const report = penPal.call('createReport', {
    targetType: 'letter',
    targetId: letterIds[1],
    reason: 'spam',
  });

  expect(await getOutcome(report)).toBe('not_found');
});

test('a moderator sees no draft, note or unreported letter of a reported member', async () => {
  const scenario = await createScenario(server);
  const caseId = await reportTarget(server, scenario.penPal, 'user', scenario.owner.id);

  const seenMarkers = await listSeenMarkers(await createModerator(server), {
    ...scenario,
    caseIds: [caseId],
  });

  expect(seenMarkers).toEqual(['name', 'bio']);
});
