import { expect, test } from 'vitest';
import { createPenPals } from '../support/letters';
import { createMember } from '../support/members';
import { createModerator, reportTarget } from '../support/moderation';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function suspendPenPal(reason) {
  const { requester: offender, recipient, connectionId } = await createPenPals(server);
  const moderator = await createModerator(server);
  const caseId = await reportTarget(server, await createMember(server), 'user', offender.id);
  await moderator.decideCase(caseId, 'suspend', reason);
  const hasScamWarning = async () =>
    (await recipient.call('readThread', { id: connectionId })).connection.hasScamWarning;
  return { offender, moderator, caseId, hasScamWarning };
}

test.each([
  ['scam', true],
  ['spam', false],
])('a suspension for %s warns pen pals: %s', async (reason, isExpected) => {
  const { hasScamWarning } = await suspendPenPal(reason);

  expect(await hasScamWarning()).toBe(isExpected);
});

test('the warning stays after the scammer deletes their account', async () => {
  const { offender, hasScamWarning } = await suspendPenPal('scam');

  await offender.call('deleteAccount');

  expect(await hasScamWarning()).toBe(true);
});

test('the warning goes when the suspension is lifted', async () => {
  const { moderator, caseId, hasScamWarning } = await suspendPenPal('scam');

  await moderator.decideCase(caseId, 'unsuspend');

  expect(await hasScamWarning()).toBe(false);
});

test('the warning reaches old threads when the scammer signed up again before review', async () => {
  const { requester: offender, recipient, connectionId: id } = await createPenPals(server);
  const caseId = await reportTarget(server, recipient, 'user', offender.id);
  await offender.call('deleteAccount');
  await createMember(server, { email: offender.email });

  await (await createModerator(server)).decideCase(caseId, 'suspend', 'scam');

  expect((await recipient.call('readThread', { id })).connection.hasScamWarning).toBe(true);
});
