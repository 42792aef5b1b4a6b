import { expect, test } from 'vitest';
import {
  connectMembers,
  createPenPals,
  createRequest,
  insertLetters,
  listConnectionIds,
  sendLetter,
} from '../support/letters';
import { createMember, createMembers, restrictMember } from '../support/members';
import { listAllItems } from '../support/paging';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

test('pen pals are ordered by their latest letter', async () => {
  const [viewer, first, second] = await createMembers(server, 3);
  const firstId = await connectMembers(viewer, first);
  const secondId = await connectMembers(second, viewer);
  expect(await listConnectionIds(viewer, 'pen-pals')).toEqual([secondId, firstId]);

  await sendLetter(first, viewer);

  expect(await listConnectionIds(viewer, 'pen-pals')).toEqual([firstId, secondId]);
});

test('badges count requests and unread letters separately', async () => {
  const { requester, recipient } = await createPenPals(server);
  await sendLetter(requester, recipient);
  await sendLetter(await createMember(server), recipient);

  expect(await recipient.call('getMailboxBadges')).toEqual({
    requestCount: 1,
    penPalUnreadCount: 2,
    pastUnreadCount: 0,
  });
});

test('a letter stays unread until its recipient opens it', async () => {
  const { requester, recipient, connectionId, letter } = await createPenPals(server);
  const countUnread = async () =>
    (await recipient.call('readThread', { id: connectionId })).connection.unreadCount;

  await requester.call('openLetter', { id: letter.id });
  expect(await countUnread()).toBe(1);
  await recipient.call('openLetter', { id: letter.id });
  expect(await countUnread()).toBe(0);
});

test('the sender cannot tell that a letter was opened', async () => {
  const { requester, recipient, connectionId, letter } = await createPenPals(server);
  const threadBefore = await requester.call('readThread', { id: connectionId });

  await recipient.call('openLetter', { id: letter.id });

  expect(await requester.call('readThread', { id: connectionId })).toEqual(threadBefore);
});

test('thread pages hold each letter once, also when letters share a time', async () => {
  const { requester, recipient, connectionId } = await createPenPals(server);
  await insertLetters(server, {
    connectionId,
    sender: requester,
    recipient,
    bodies: Array(44).fill('Hello'),
  });
  await server.db
    .updateTable('letters')
    .set({ createdAt: new Date('2026-01-01') })
    .where('connectionId', '=', connectionId)
    .execute();

  const letters = await listAllItems(recipient, 'readThread', { id: connectionId });

  expect(letters).toHaveLength(45);
  expect(new Set(letters.map((letter) => letter.id)).size).toBe(45);
});

test('mailbox pages hold each connection once', async () => {
  const [viewer, ...senders] = await createMembers(server, 24);
  const results = await Promise.all(senders.map((sender) => sendLetter(sender, viewer)));

  const requests = await listAllItems(viewer, 'listMailbox', { segment: 'requests' });

  expect(requests.map(({ id }) => id).sort()).toEqual(
    results.map(({ connection }) => connection.id).sort(),
  );
});

test('Your turn lists unanswered pen pals, longest waiting first', async () => {
  const [viewer, first, answered, last] = await createMembers(server, 4);
  const firstId = await connectMembers(first, viewer);
  await connectMembers(answered, viewer);
  const lastId = await connectMembers(last, viewer);
  await sendLetter(viewer, answered);

  expect(await listConnectionIds(viewer, 'your-turn')).toEqual([firstId, lastId]);
});

test('a pen pal who writes again keeps their position in Your turn', async () => {
  const [viewer, first, last] = await createMembers(server, 3);
  const firstId = await connectMembers(first, viewer);
  const lastId = await connectMembers(last, viewer);

  await sendLetter(first, viewer);

  expect(await listConnectionIds(viewer, 'your-turn')).toEqual([firstId, lastId]);
});

test('Your turn pages through every pen pal in order', async () => {
  const [viewer, ...penPals] = await createMembers(server, 24);
  const expectedIds = [];
  for (const penPal of penPals) expectedIds.push(await connectMembers(penPal, viewer));

  const connections = await listAllItems(viewer, 'listMailbox', { segment: 'your-turn' });

  expect(connections.map(({ id }) => id)).toEqual(expectedIds);
});

test('a declined request is a closed request, and not a past correspondence', async () => {
  const { recipient, connectionId } = await createRequest(server);

  await recipient.call('declineRequest', { id: connectionId });

  expect(await listConnectionIds(recipient, 'closed-requests')).toEqual([connectionId]);
  expect(await listConnectionIds(recipient, 'past')).toEqual([]);
});

test.each([
  ['listMailbox', { segment: 'closed-requests' }],
  ['searchLetters', { text: 'kitchen chair' }],
  ['exportData', { section: 'letters' }],
])('%s omits a withdrawn request while its sender is hidden', async (endpointName, input) => {
  const { requester, recipient, connectionId: id } = await createRequest(server);
  await requester.call('withdrawRequest', { id });
  expect((await recipient.call(endpointName, input)).items).toHaveLength(1);

  await restrictMember(server, requester, 'hidden');

  expect((await recipient.call(endpointName, input)).items).toEqual([]);
});
