import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectMembers, sendLetter } from '../support/letters';
import { createMember, createMembers, grantPremium } from '../support/members';
import { countOutcomes, getOutcome, getRefusalDetails } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function createSender(timeZone) {
  const [sender, penPal] = await createMembers(server, 2, { timeZone });
  await connectMembers(penPal, sender);
  const sendReply = () => sendLetter(sender, penPal);
  const sendThreeReplies = () => Promise.all([sendReply(), sendReply(), sendReply()]);
  return { sender, sendReply, sendThreeReplies };
}

test('twenty simultaneous sends by a free member store exactly three letters', async () => {
  const sender = await createMember(server);
  const recipients = await createMembers(server, 20);

  const outcomes = await countOutcomes(
    recipients.map((recipient) => sendLetter(sender, recipient)),
  );

  const letters = await server.db
    .selectFrom('letters')
    .select('id')
    .where('senderId', '=', sender.id)
    .execute();
  expect(outcomes).toEqual({ ok: 3, quota_exceeded: 17 });
  expect(letters).toHaveLength(3);
});

test('the refusal says when letters come back', async () => {
  server.clock.set('2027-06-01T03:00:00Z');
  const { sendReply, sendThreeReplies } = await createSender('Asia/Kathmandu');
  await sendThreeReplies();

  expect(await getRefusalDetails(sendReply())).toEqual({
    code: 'quota_exceeded',
    retryAt: '2027-06-01T18:15:00.000Z',
  });
});

test('a move to a zone where it is tomorrow gives no new letters', async () => {
  const { sender, sendReply, sendThreeReplies } = await createSender('UTC');
  await sendThreeReplies();

  await sender.call('setTimeZone', { timeZone: 'Pacific/Kiritimati' });

  expect(await getOutcome(sendReply())).toBe('quota_exceeded');
});

test('letters sent as premium count once premium lapses', async () => {
  const { sender, sendReply, sendThreeReplies } = await createSender('UTC');
  await grantPremium(server, sender);
  await sendThreeReplies();
  await sendReply();

  await grantPremium(server, sender, server.clock.now());

  expect(await getOutcome(sendReply())).toBe('quota_exceeded');
});

test('exactly the first three sends of each local date succeed, across clock changes', async () => {
  const clockChanges = fc.constantFrom(
    ['Europe/Berlin', '2027-03-27T18:07Z'],
    ['America/New_York', '2027-11-07T00:07Z'],
    ['America/Santiago', '2027-04-03T22:07Z'],
    ['Australia/Lord_Howe', '2027-10-02T09:07Z'],
    ['Pacific/Kiritimati', '2027-12-31T05:07Z'],
  );
  const gapsInHours = fc.array(fc.nat(5), { minLength: 8, maxLength: 16 });

  const property = fc.asyncProperty(
    clockChanges,
    gapsInHours,
    async ([timeZone, startTime], gaps) => {
      server.clock.set(startTime);
      const { sendReply } = await createSender(timeZone);
      const attemptCountsByDate = {};
      for (const hours of gaps) {
        server.clock.advance({ hours });
        const date = server.clock.now().toLocaleDateString('sv-SE', { timeZone });
        attemptCountsByDate[date] = (attemptCountsByDate[date] ?? 0) + 1;

        expect(await getOutcome(sendReply())).toBe(
          attemptCountsByDate[date] <= 3 ? 'ok' : 'quota_exceeded',
        );
      }
    },
  );
  await fc.assert(property, { numRuns: 20 });
});
