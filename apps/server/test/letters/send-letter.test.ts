import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createPenPals,
  createRequest,
  letterFactory,
  listConnectionIds,
  sendLetter,
} from '../support/letters';
import { createMember, createMembers, grantPremium } from '../support/members';
import { countOutcomes, getOutcome, getRefusalDetails } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const threatBody = 'This is a long enough letter, and it says that I will kill you.';

async function getLettersLeft(member) {
  return (await member.call('getMe')).member.quota.lettersLeft;
}

test.each([
  ['decomposed accents', 'Cafe\u0301 cre\u0300me. '.repeat(6)],
  ['Windows line ends and padding', `  ${'One line.\r\n'.repeat(8)}\t\n`],
  ['Arabic', 'أكتب إليك من شرفة تطل على البحر. '.repeat(3)],
  ['Japanese', '今朝は雪が静かに降っていました。'.repeat(4)],
  ['5,000 emoji sequences', '👩‍👩‍👧'.repeat(5000)],
  ['markup and SQL', `<script>alert(1)</script> '); drop table letters; -- $1 \\n %s`],
])('a letter with %s is read back as typed', async (_name, body) => {
  const [sender, recipient] = await createMembers(server, 2);
  const { connection } = await sendLetter(sender, recipient, { body });

  const { items } = await recipient.call('readThread', { id: connection.id });

  expect(items.map((letter) => letter.body)).toEqual([body]);
});

test.each([
  ['49 characters', 'a'.repeat(49), 'Write at least 50 characters.'],
  ['invisible characters', '\u200B \u2800'.repeat(40), 'Write at least 50 characters.'],
  ['5,003 characters', 'a'.repeat(5003), 'That is 3 over the limit of 5000 characters.'],
  [
    '31 marks on one letter',
    'a'.repeat(60) + '\u0301'.repeat(31),
    expect.stringContaining('30 accents'),
  ],
  [
    'mostly padding',
    'a'.repeat(60) + '\n'.repeat(100_000),
    expect.stringContaining('too many blank'),
  ],
  ['a lone surrogate', `${'a'.repeat(60)}\uD83D`, expect.stringContaining('broken or null')],
])('a body of %s is refused by name', async (_name, body, expectedMessage) => {
  const [sender, recipient] = await createMembers(server, 2);

  const refusal = await getRefusalDetails(sendLetter(sender, recipient, { body }));

  expect(refusal.fieldErrors).toEqual({ body: expectedMessage });
});

test('simultaneous copies of a send all succeed and store one letter', async () => {
  const [sender, recipient] = await createMembers(server, 2);
  const letter = letterFactory.build();

  const results = await Promise.all(
    Array.from({ length: 10 }, () => sendLetter(sender, recipient, letter)),
  );

  const thread = await recipient.call('readThread', { id: results[0].connection.id });
  expect(thread.items).toHaveLength(1);
  expect(await getLettersLeft(sender)).toBe(2);
});

test('a retry succeeds after the quota is spent', async () => {
  const { requester, recipient, letter } = await createPenPals(server);
  await sendLetter(requester, recipient);
  await sendLetter(requester, recipient);

  const retry = await sendLetter(requester, recipient, {
    id: letter.id.toUpperCase(),
    body: letter.body,
  });

  expect(retry.letter).toEqual(letter);
});

test('an id reused with other text is a conflict', async () => {
  const { requester, recipient, letter } = await createPenPals(server);

  expect(await getOutcome(sendLetter(requester, recipient, { id: letter.id }))).toBe('id_conflict');
});

test("another sender's id is a conflict that returns no content", async () => {
  const { recipient, letter } = await createRequest(server);
  const stranger = await createMember(server);

  const refusal = await getRefusalDetails(
    sendLetter(stranger, recipient, { id: letter.id, body: letter.body }),
  );

  expect(refusal).toEqual({ code: 'id_conflict' });
});

test('crossing requests make one connection and spend one letter', async () => {
  const [first, second] = await createMembers(server, 2);

  const outcomes = await countOutcomes([sendLetter(first, second), sendLetter(second, first)]);

  expect(outcomes).toEqual({ ok: 1, they_wrote_first: 1 });
  expect((await getLettersLeft(first)) + (await getLettersLeft(second))).toBe(5);
});

test('a pending request allows no second letter', async () => {
  const { requester, recipient } = await createRequest(server);

  expect(await getOutcome(sendLetter(requester, recipient))).toBe('request_pending');
});

test('a letter to oneself is invalid', async () => {
  const member = await createMember(server);

  expect(await getOutcome(sendLetter(member, member))).toBe('invalid_input');
});

test('a letter to an unknown id is not found', async () => {
  const member = await createMember(server);

  expect(await getOutcome(sendLetter(member, { id: randomUUID() }))).toBe('not_found');
});

test('a flagged letter is refused with its category, and is neither stored nor counted', async () => {
  const [sender, recipient] = await createMembers(server, 2);

  const refusal = await getRefusalDetails(sendLetter(sender, recipient, { body: threatBody }));

  expect(refusal).toEqual({ code: 'text_flagged', field: 'body', categories: ['threat'] });
  expect(await listConnectionIds(recipient, 'requests')).toEqual([]);
  expect(await getLettersLeft(sender)).toBe(3);
});

test('the id of a refused letter can be used again', async () => {
  const [sender, recipient] = await createMembers(server, 2);
  const id = randomUUID();
  await getRefusalDetails(sendLetter(sender, recipient, { id, body: threatBody }));

  expect(await getOutcome(sendLetter(sender, recipient, { id }))).toBe('ok');
});

test('a letter is not stored while screening is unavailable', async () => {
  const [sender, recipient] = await createMembers(server, 2);
  server.services.moderationEngine = { check: () => Promise.reject(new Error('ECONNREFUSED')) };

  expect(await getOutcome(sendLetter(sender, recipient))).toBe('screening_unavailable');
  expect(await listConnectionIds(recipient, 'requests')).toEqual([]);
});

test.each([{ stationeryId: 'washi' }, { envelopeId: 'wax-seal' }])(
  'a free member cannot use %o',
  async (style) => {
    const [sender, recipient] = await createMembers(server, 2);

    expect(await getOutcome(sendLetter(sender, recipient, style))).toBe('premium_style');
  },
);

test('a sent letter keeps its premium style after a lapse', async () => {
  const [sender, recipient] = await createMembers(server, 2);
  await grantPremium(server, sender);
  const { connection } = await sendLetter(sender, recipient, { stationeryId: 'washi' });
  await grantPremium(server, sender, server.clock.now());

  const { items } = await recipient.call('readThread', { id: connection.id });

  expect(items[0].stationeryId).toBe('washi');
});

test('a premium member may send twenty letters a minute', async () => {
  const { requester, recipient } = await createPenPals(server);
  await grantPremium(server, recipient);

  const outcomes = await countOutcomes(
    Array.from({ length: 22 }, () => sendLetter(recipient, requester)),
  );

  expect(outcomes).toEqual({ ok: 20, send_rate_limit: 2 });
});
