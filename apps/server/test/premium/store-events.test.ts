import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { sendLetter } from '../support/letters';
import { createMember, createMembers } from '../support/members';
import { setUpServer } from '../support/set-up-server';
import { postStoreEvent } from '../support/store-events';

const server = await setUpServer();

async function getOwnMember(member) {
  return (await member.call('getMe')).member;
}

test('a purchase event grants Premium until its expiration time', async () => {
  const member = await createMember(server);
  const expiresAt = addDays(server.clock.now(), 7);

  await postStoreEvent(server, 'purchase', member, expiresAt);

  expect(await getOwnMember(member)).toMatchObject({
    isPremium: true,
    premiumUntil: expiresAt.toISOString(),
  });
});

test('Premium lapses at its expiration time without a further event', async () => {
  const member = await createMember(server);
  await postStoreEvent(server, 'purchase', member, addDays(server.clock.now(), 7));

  server.clock.advance({ days: 7 });

  expect((await getOwnMember(member)).isPremium).toBe(false);
});

test('a renewal event extends Premium', async () => {
  const member = await createMember(server);
  await postStoreEvent(server, 'purchase', member);
  const expiresAt = addDays(server.clock.now(), 60);

  await postStoreEvent(server, 'renewal', member, expiresAt);

  expect((await getOwnMember(member)).premiumUntil).toBe(expiresAt.toISOString());
});

test('an expiration event ends Premium at once', async () => {
  const member = await createMember(server);
  await postStoreEvent(server, 'purchase', member);

  await postStoreEvent(server, 'expiration', member);

  expect((await getOwnMember(member)).isPremium).toBe(false);
});

test('a sent letter keeps its premium styles after a lapse', async () => {
  const [sender, recipient] = await createMembers(server, 2);
  const styles = { stationeryId: 'midnight', envelopeId: 'wax-seal' };
  await postStoreEvent(server, 'purchase', sender);
  const { connection } = await sendLetter(sender, recipient, styles);

  await postStoreEvent(server, 'expiration', sender);

  const { items } = await sender.call('readThread', { id: connection.id });
  expect(items).toMatchObject([styles]);
});

test.each([
  ['an unknown member', 404, 'purchase', randomUUID()],
  ['a malformed member id', 400, 'purchase', '42'],
  ['an unknown type', 400, 'gift', randomUUID()],
])('an event with %s gets status %i', async (_name, expectedStatus, type, id) => {
  const response = await postStoreEvent(server, type, { id });

  expect(response.status).toBe(expectedStatus);
});
