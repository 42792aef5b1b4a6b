import { expect, test } from 'vitest';
import { createRequest } from '../support/letters';
import { createModerator, createProfileCase, reportTarget } from '../support/moderation';
import { listAllItems } from '../support/paging';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);

async function listCaseIds(filters = {}) {
  const cases = await listAllItems(moderator, 'listCases', filters);
  return cases.map(({ id }) => id);
}

async function createCases(count, reason) {
  const caseIds = [];
  while (caseIds.length < count) caseIds.push((await createProfileCase(server, { reason })).caseId);
  return caseIds;
}

test('the queue pages through underage cases first, then the oldest', async () => {
  const spamCaseIds = await createCases(22, 'spam');
  const expectedIds = [...(await createCases(21, 'underage')), ...spamCaseIds];

  expect((await listCaseIds()).filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
});

test('the queue filters by target type and by reason', async () => {
  const { recipient, letter } = await createRequest(server);
  const letterCaseId = await reportTarget(server, recipient, 'letter', letter.id);
  const scamCaseIds = await createCases(1, 'scam');

  expect(await listCaseIds({ targetType: 'letter' })).toEqual([letterCaseId]);
  expect(await listCaseIds({ reason: 'scam' })).toEqual(scamCaseIds);
  expect(await listCaseIds({ targetType: 'letter', reason: 'scam' })).toEqual([]);
});

test('closed cases list the latest decision first', async () => {
  const [olderId, newerId] = await createCases(2, 'other');
  await moderator.decideCase(newerId, 'hide');
  await moderator.decideCase(olderId, 'dismiss');

  expect(await listCaseIds({ status: 'closed' })).toEqual([olderId, newerId]);
});

test.each(['nonsense', '7:', '1:nonsense'])('the cursor %j is refused', async (cursor) => {
  expect(await getOutcome(moderator.call('listCases', { cursor }))).toBe('invalid_input');
});
