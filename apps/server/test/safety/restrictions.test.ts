import { describe, expect, test } from 'vitest';
import { createPenPals, createRequest, listConnectionIds, sendLetter } from '../support/letters';
import { createAccount, createMember, restrictMember } from '../support/members';
import { createModerator, reportTarget } from '../support/moderation';
import { createPost } from '../support/posts';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);

describe('a hidden member', () => {
  test('can reply to a pen pal', async () => {
    const { requester, recipient } = await createPenPals(server);
    await restrictMember(server, recipient, 'hidden');

    expect(await getOutcome(sendLetter(recipient, requester))).toBe('ok');
  });

  test('cannot send a request', async () => {
    const member = await createMember(server);
    await restrictMember(server, member, 'hidden');

    expect(await getOutcome(sendLetter(member, await createMember(server)))).toBe('account_hidden');
  });

  test('cannot accept a request', async () => {
    const { recipient, connectionId } = await createRequest(server);
    await restrictMember(server, recipient, 'hidden');

    expect(await getOutcome(recipient.call('acceptRequest', { id: connectionId }))).toBe(
      'account_hidden',
    );
  });

  test('is not told to accept a request that arrived first', async () => {
    const { requester, recipient } = await createRequest(server);
    await restrictMember(server, recipient, 'hidden');

    expect(await getOutcome(sendLetter(recipient, requester))).toBe('account_hidden');
  });

  test('leaves a declined request readable', async () => {
    const { requester, recipient, connectionId } = await createRequest(server);
    await recipient.call('declineRequest', { id: connectionId });

    await restrictMember(server, requester, 'hidden');

    expect(await listConnectionIds(recipient, 'closed-requests')).toEqual([connectionId]);
  });
});

test('a suspended member can sign in and export their letters', async () => {
  const { recipient, letter } = await createPenPals(server);
  await restrictMember(server, recipient, 'suspended');

  const newSession = await createAccount(server, recipient.email);

  const { items } = await newSession.call('exportData', { section: 'letters' });
  expect(items).toMatchObject([{ body: letter.body }]);
});

describe('a request whose letter a moderator has hidden', () => {
  async function createHiddenRequest() {
    const request = await createRequest(server);
    const caseId = await reportTarget(server, request.recipient, 'letter', request.letter.id);
    await moderator.decideCase(caseId, 'hide');
    return request;
  }

  test('leaves Requests and its badge', async () => {
    const { recipient } = await createHiddenRequest();

    expect(await listConnectionIds(recipient, 'requests')).toEqual([]);
    expect(await recipient.call('getMailboxBadges')).toMatchObject({ requestCount: 0 });
  });

  test('does not count towards the cap', async () => {
    const { recipient } = await createHiddenRequest();
    await recipient.call('updateLetterbox', { requestCap: 1 });

    expect(await getOutcome(sendLetter(await createMember(server), recipient))).toBe('ok');
  });

  test("is not quoted in its sender's notice", async () => {
    const { requester } = await createHiddenRequest();

    expect((await requester.call('listNotices')).items).toMatchObject([
      { kind: 'letter_hidden', postText: null },
    ]);
  });
});

test('the notice about a hidden post quotes it', async () => {
  const author = await createMember(server);
  const post = await createPost(author);
  const caseId = await reportTarget(server, await createMember(server), 'post', post.id);

  await moderator.decideCase(caseId, 'hide');

  expect((await author.call('listNotices')).items).toMatchObject([{ postText: post.text }]);
});
