import { expect, test } from 'vitest';
import { createPenPals, createRequest, listConnectionIds, sendLetter } from '../support/letters';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function createPenPalsAtPace(pace) {
  const penPals = await createPenPals(server);
  await penPals.requester.call('choosePace', { id: penPals.connectionId, pace });
  await penPals.recipient.call('choosePace', { id: penPals.connectionId, pace });
  return penPals;
}

function getTransitHours(letter) {
  return (Date.parse(letter.arrivesAt) - Date.parse(letter.createdAt)) / 3_600_000;
}

test('a proposal changes nothing, however often its proposer repeats it', async () => {
  const { requester, recipient, connectionId: id } = await createPenPals(server);
  await requester.call('choosePace', { id, pace: 'week' });
  await requester.call('choosePace', { id, pace: 'week' });

  const { letter, connection } = await sendLetter(recipient, requester);

  expect(connection.paceProposal).toEqual({ pace: 'week', isMine: false });
  expect(getTransitHours(letter)).toBe(0);
});

test.each([
  ['overnight', 12],
  ['three-days', 72],
  ['week', 168],
])('an agreed pace of %s delays letters by %i hours', async (pace, expectedHours) => {
  const { requester, recipient } = await createPenPalsAtPace(pace);

  const { letter } = await sendLetter(requester, recipient);

  expect(getTransitHours(letter)).toBe(expectedHours);
});

test('either pen pal can return to at once alone', async () => {
  const { recipient, connectionId: id } = await createPenPalsAtPace('week');

  const { connection } = await recipient.call('choosePace', { id, pace: 'at-once' });

  expect(connection).toMatchObject({ pace: 'at-once', paceProposal: null });
});

test('choosing the current pace drops the proposal', async () => {
  const { requester, recipient, connectionId: id } = await createPenPalsAtPace('overnight');
  await requester.call('choosePace', { id, pace: 'week' });

  const { connection } = await recipient.call('choosePace', { id, pace: 'overnight' });

  expect(connection).toMatchObject({ pace: 'overnight', paceProposal: null });
});

test('a pending request has no pace to choose', async () => {
  const { requester, connectionId: id } = await createRequest(server);

  expect(await getOutcome(requester.call('choosePace', { id, pace: 'week' }))).toBe(
    'connection_changed',
  );
});

test('a letter in transit counts as unread only once it arrives', async () => {
  const { requester, recipient } = await createPenPalsAtPace('overnight');
  const { letter } = await sendLetter(recipient, requester);
  await requester.call('openLetter', { id: letter.id });

  expect((await requester.call('getMailboxBadges')).penPalUnreadCount).toBe(0);
  server.clock.advance({ hours: 12 });
  expect((await requester.call('getMailboxBadges')).penPalUnreadCount).toBe(1);
});

test("a letter in transit makes it the recipient's turn only once it arrives", async () => {
  const { requester, recipient, connectionId } = await createPenPalsAtPace('overnight');
  await sendLetter(recipient, requester);

  expect(await listConnectionIds(requester, 'your-turn')).toEqual([]);
  server.clock.advance({ hours: 12 });
  expect(await listConnectionIds(requester, 'your-turn')).toEqual([connectionId]);
});

test("letters that cross in transit make it both pen pals' turn", async () => {
  const { requester, recipient, connectionId } = await createPenPalsAtPace('overnight');
  await sendLetter(recipient, requester);
  await sendLetter(requester, recipient);

  server.clock.advance({ hours: 12 });

  expect(await listConnectionIds(requester, 'your-turn')).toEqual([connectionId]);
  expect(await listConnectionIds(recipient, 'your-turn')).toEqual([connectionId]);
});

test("it stays the recipient's turn while a second letter is in transit", async () => {
  const { requester, recipient, connectionId } = await createPenPalsAtPace('overnight');
  await sendLetter(recipient, requester);
  server.clock.advance({ hours: 12 });

  await sendLetter(recipient, requester);

  expect(await listConnectionIds(requester, 'your-turn')).toEqual([connectionId]);
});

test("a reply ends its sender's turn while it is still in transit", async () => {
  const { requester, recipient } = await createPenPalsAtPace('overnight');

  await sendLetter(recipient, requester);

  expect(await listConnectionIds(recipient, 'your-turn')).toEqual([]);
});

test.each(['endCorrespondence', 'deleteAccount'])(
  'a letter in transit arrives after its sender calls %s',
  async (endpointName) => {
    const { requester, recipient, connectionId: id } = await createPenPalsAtPace('week');
    const body = 'By the time that you read this, I will have gone off to the mountains.';
    await sendLetter(requester, recipient, { body });
    await requester.call(endpointName, { id });

    server.clock.advance({ days: 7 });

    expect((await recipient.call('readThread', { id })).items[0].body).toBe(body);
  },
);
