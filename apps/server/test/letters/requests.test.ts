import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { createRequest, listConnectionIds, sendLetter } from '../support/letters';
import { countOutcomes, getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

test('a request is under Requests for its recipient and under Sent for its requester', async () => {
  const { requester, recipient, connectionId } = await createRequest(server);

  expect(await listConnectionIds(recipient, 'requests')).toEqual([connectionId]);
  expect(await listConnectionIds(requester, 'sent')).toEqual([connectionId]);
  expect(await listConnectionIds(requester, 'requests')).toEqual([]);
});

test('an accepted request is under Pen pals for both', async () => {
  const { requester, recipient, connectionId } = await createRequest(server);

  await recipient.call('acceptRequest', { id: connectionId });

  expect(await listConnectionIds(recipient, 'pen-pals')).toEqual([connectionId]);
  expect(await listConnectionIds(requester, 'pen-pals')).toEqual([connectionId]);
});

test.each([
  ['requester', 'acceptRequest'],
  ['requester', 'declineRequest'],
  ['recipient', 'withdrawRequest'],
])('the %s cannot call %s', async (role, endpointName) => {
  const request = await createRequest(server);

  expect(await getOutcome(request[role].call(endpointName, { id: request.connectionId }))).toBe(
    'connection_changed',
  );
});

test.each([
  ['recipient', 'acceptRequest', 'accepted'],
  ['recipient', 'declineRequest', 'declined'],
  ['requester', 'withdrawRequest', 'closed'],
])('the %s can repeat %s', async (role, endpointName, expectedState) => {
  const request = await createRequest(server);
  const first = await request[role].call(endpointName, { id: request.connectionId });

  const second = await request[role].call(endpointName, { id: request.connectionId });

  expect(first.connection.state).toBe(expectedState);
  expect(second).toEqual(first);
});

test('of three simultaneous changes, one wins', async () => {
  const { requester, recipient, connectionId: id } = await createRequest(server);

  const outcomes = await countOutcomes([
    recipient.call('acceptRequest', { id }),
    recipient.call('declineRequest', { id }),
    requester.call('withdrawRequest', { id }),
  ]);

  expect(outcomes).toEqual({ ok: 1, connection_changed: 2 });
});

test('a decline makes the requester wait thirty days', async () => {
  const { requester, recipient, connectionId } = await createRequest(server);
  await recipient.call('declineRequest', { id: connectionId });

  server.clock.advance({ days: 29, hours: 23 });
  expect(await getOutcome(sendLetter(requester, recipient))).toBe('request_wait');
  server.clock.advance({ hours: 1 });
  expect(await getOutcome(sendLetter(requester, recipient))).toBe('ok');
});

test('the profile shows a declined requester when the wait ends', async () => {
  const { requester, recipient, connectionId } = await createRequest(server);
  const { connection } = await recipient.call('declineRequest', { id: connectionId });

  const profile = await requester.call('getMember', { id: recipient.id });

  expect(profile.waitUntil).toBe(addHours(connection.endedAt, 720).toISOString());
});

test('the member who declined may write at once', async () => {
  const { requester, recipient, connectionId } = await createRequest(server);
  await recipient.call('declineRequest', { id: connectionId });

  expect(await getOutcome(sendLetter(recipient, requester))).toBe('ok');
});

test.each([
  [29, 'request_wait'],
  [31, 'ok'],
])('a second withdrawal %i days after the first leads to %s', async (days, expectedOutcome) => {
  const { requester, recipient, connectionId } = await createRequest(server);
  await requester.call('withdrawRequest', { id: connectionId });
  server.clock.advance({ days });
  const { connection } = await sendLetter(requester, recipient);

  await requester.call('withdrawRequest', { id: connection.id });

  expect(await getOutcome(sendLetter(requester, recipient))).toBe(expectedOutcome);
});
