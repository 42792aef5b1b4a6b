import { describe, expect, test } from 'vitest';
import { runCleanUps } from '../../src/worker/clean-ups';
import { createPenPals, createRequest, listConnectionIds, sendLetter } from '../support/letters';
import { createAccount, createMember, createMembers } from '../support/members';
import {
  appealLatestNotice,
  createModerator,
  createProfileCase,
  listNoticeKinds,
  reportTarget,
} from '../support/moderation';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);

const listRows = (table, column, value) =>
  server.db.selectFrom(table).selectAll().where(column, '=', value).execute();

async function signUpAgain(member) {
  await member.call('deleteAccount');
  return createMember(server, { email: member.email });
}

describe('deleting an account', () => {
  test('works before the age gate, and ends the session', async () => {
    const account = await createAccount(server);
    await account.call('deleteAccount');
    expect(await getOutcome(account.call('getMe'))).toBe('session_ended');
  });

  test('removes pending requests in both directions', async () => {
    const [leaver, sender, recipient] = await createMembers(server, 3);
    await sendLetter(sender, leaver);
    await sendLetter(leaver, recipient);
    await leaver.call('deleteAccount');

    expect(await listConnectionIds(sender, 'sent')).toEqual([]);
    expect(await listConnectionIds(recipient, 'requests')).toEqual([]);
  });

  test.each(['acceptRequest', 'declineRequest'])(
    'leaves the letters read-only from "Former member" after %s',
    async (answer) => {
      const { requester, recipient, connectionId, letter } = await createRequest(server);
      await recipient.call(answer, { id: connectionId });
      await requester.call('deleteAccount');

      expect(await recipient.call('readThread', { id: connectionId })).toMatchObject({
        connection: { member: { displayName: 'Former member', country: null }, actions: [] },
        items: [{ body: letter.body }],
      });
    },
  );

  test('removes the letters when both members leave at the same time', async () => {
    const { requester, recipient, connectionId } = await createPenPals(server);
    await recipient.call('blockMember', { memberId: requester.id });
    await Promise.all([requester.call('deleteAccount'), recipient.call('deleteAccount')]);

    expect(await listRows('letters', 'connectionId', connectionId)).toEqual([]);
    expect(await listRows('blocks', 'blockerId', recipient.id)).toEqual([]);
  });

  test("keeps a blocked member's letters hidden, and erases the name in the blocked list", async () => {
    const { requester, recipient, connectionId } = await createPenPals(server);
    await recipient.call('blockMember', { memberId: requester.id });
    await requester.call('deleteAccount');

    expect(await getOutcome(recipient.call('readThread', { id: connectionId }))).toBe('not_found');
    expect((await recipient.call('listBlocks')).items).toMatchObject([
      { displayName: 'Former member' },
    ]);
  });

  test('keeps the evidence of an open report', async () => {
    const { requester, recipient, letter } = await createRequest(server);
    const caseId = await reportTarget(server, recipient, 'letter', letter.id);
    await requester.call('deleteAccount');
    await recipient.call('deleteAccount');

    expect(await moderator.call('getCase', { id: caseId })).toMatchObject({
      author: { isFormer: true, age: null },
      evidence: [{ content: { text: letter.body } }],
    });
  });
});

describe('signing up again with the same address', () => {
  test('inherits a suspension once, however often it is repeated', async () => {
    const { author, caseId } = await createProfileCase(server);
    await moderator.decideCase(caseId, 'suspend');
    const thirdMember = await signUpAgain(await signUpAgain(author));

    expect(await listNoticeKinds(thirdMember)).toEqual(['suspended']);
  });

  test('gives no second appeal', async () => {
    const { author, caseId } = await createProfileCase(server);
    await moderator.decideCase(caseId, 'suspend');
    await appealLatestNotice(author);
    await moderator.decideCase(caseId, 'reject_appeal');

    expect(await getOutcome(appealLatestNotice(await signUpAgain(author)))).toBe(
      'already_appealed',
    );
  });

  test.each([
    ['dismiss', []],
    ['suspend', ['suspended']],
  ])(
    'inherits an underage review, and %s then applies to the new member',
    async (action, expectedKinds) => {
      const { author, caseId } = await createProfileCase(server, { reason: 'underage' });
      const newMember = await signUpAgain(author);
      expect(await listNoticeKinds(newMember)).toEqual(['underage_review']);

      await moderator.decideCase(caseId, action);
      expect(await listNoticeKinds(newMember)).toEqual(expectedKinds);
    },
  );

  test('inherits a suspension that was decided after the deletion', async () => {
    const { author, caseId } = await createProfileCase(server);
    await author.call('deleteAccount');
    await moderator.decideCase(caseId, 'suspend');
    await runCleanUps(server.context);

    expect(await listNoticeKinds(await createMember(server, { email: author.email }))).toEqual([
      'suspended',
    ]);
  });

  test('is not recognised once the case is dismissed', async () => {
    const { author, caseId } = await createProfileCase(server);
    await author.call('deleteAccount');
    expect(await listRows('formerIdentities', 'memberId', author.id)).toHaveLength(1);

    await moderator.decideCase(caseId, 'dismiss');
    await runCleanUps(server.context);
    expect(await listRows('formerIdentities', 'memberId', author.id)).toEqual([]);
  });
});
