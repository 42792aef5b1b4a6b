import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createPenPals, createRequest, listConnectionIds, sendLetter } from '../support/letters';
import { createMember, createMembers, profileFactory, restrictMember } from '../support/members';
import { listAllItems } from '../support/paging';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

const blockMember = (blocker, member) => blocker.call('blockMember', { memberId: member.id });
const unblockMember = (blocker, member) => blocker.call('unblockMember', { memberId: member.id });

test('a block hides the profile and the thread in both directions', async () => {
  const { requester, recipient, connectionId } = await createPenPals(server);
  await blockMember(recipient, requester);

  for (const [viewer, other] of [
    [requester, recipient],
    [recipient, requester],
  ]) {
    expect(await getOutcome(viewer.call('getMember', { id: other.id }))).toBe('not_found');
    expect(await getOutcome(viewer.call('readThread', { id: connectionId }))).toBe('not_found');
    expect(await getOutcome(sendLetter(viewer, other))).toBe('not_found');
  }
});

test('after an unblock the letters are readable and the connection stays closed', async () => {
  const { requester, recipient, connectionId, letter } = await createPenPals(server);
  await blockMember(recipient, requester);
  await unblockMember(recipient, requester);

  expect(await requester.call('readThread', { id: connectionId })).toMatchObject({
    connection: { state: 'closed', endReason: null },
    items: [{ id: letter.id }],
  });
});

test("an unblock leaves the other member's block in force", async () => {
  const [first, second] = await createMembers(server, 2);
  await blockMember(first, second);
  await blockMember(second, first);
  await unblockMember(second, first);

  expect(await getOutcome(second.call('getMember', { id: first.id }))).toBe('not_found');
});

test('blocking and unblocking erases no wait', async () => {
  const { requester, recipient, connectionId } = await createRequest(server);
  await recipient.call('declineRequest', { id: connectionId });
  await blockMember(requester, recipient);
  await unblockMember(requester, recipient);

  expect(await getOutcome(sendLetter(requester, recipient))).toBe('request_wait');
});

test("ending one's own request by a block counts as a withdrawal", async () => {
  const { requester, recipient, connectionId } = await createRequest(server);
  await requester.call('withdrawRequest', { id: connectionId });
  await sendLetter(requester, recipient);
  await blockMember(requester, recipient);
  await unblockMember(requester, recipient);

  expect(await getOutcome(sendLetter(requester, recipient))).toBe('request_wait');
});

test('a block racing a send leaves no visible letter and no open connection', async () => {
  for (let round = 0; round < 30; round++) {
    const [sender, blocker] = await createMembers(server, 2);
    // Starting the block during screening makes its transaction overlap the send's.
    let blockCall;
    server.services.moderationEngine = {
      providerName: 'Test',
      async check() {
        blockCall ??= blockMember(blocker, sender);
        await setTimeout(round % 6);
        return { flagged: false, categories: [] };
      },
    };
    expect(['ok', 'not_found']).toContain(await getOutcome(sendLetter(sender, blocker)));
    await blockCall;

    const openConnections = await server.db
      .selectFrom('connections')
      .select('id')
      .where('requesterId', '=', sender.id)
      .where('state', 'in', ['pending', 'accepted'])
      .execute();
    expect(openConnections).toEqual([]);
    expect(await listConnectionIds(blocker, 'requests')).toEqual([]);
    expect(await listConnectionIds(sender, 'sent')).toEqual([]);
  }
});

test('the blocked list pages through every block once, newest first', async () => {
  const [blocker, ...members] = await createMembers(server, 23);
  for (const member of [...members, members[0]]) await blockMember(blocker, member);

  const blocks = await listAllItems(blocker, 'listBlocks');
  expect(blocks.map(({ id }) => id)).toEqual(members.map(({ id }) => id).reverse());
});

test('the blocked list does not show a later change of name', async () => {
  const [blocker, member] = await createMembers(server, 2);
  await blockMember(blocker, member);
  await member.call('saveProfile', profileFactory.build({ displayName: 'A new name' }));

  expect(await listAllItems(blocker, 'listBlocks')).toMatchObject([
    { displayName: member.displayName },
  ]);
});

test('blocking gives the same result for a blocking, suspended, hidden or deleted member', async () => {
  const [viewer, blocking, suspended, hidden, deleted] = await createMembers(server, 5);
  await blockMember(blocking, viewer);
  await restrictMember(server, suspended, 'suspended');
  await restrictMember(server, hidden, 'hidden');
  await deleted.call('deleteAccount');
  for (const member of [blocking, suspended, hidden, deleted]) await blockMember(viewer, member);

  const blocks = await listAllItems(viewer, 'listBlocks');
  expect(blocks.map((block) => block.displayName)).toEqual(Array(4).fill('Unavailable member'));
});

test('blocking oneself is refused', async () => {
  const member = await createMember(server);
  expect(await getOutcome(blockMember(member, member))).toBe('invalid_input');
});

test('blocking an unknown id succeeds, as blocking a hidden member does', async () => {
  const member = await createMember(server);
  expect(await getOutcome(blockMember(member, { id: randomUUID() }))).toBe('ok');
});
