import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createPenPals, sendLetter } from '../support/letters';
import { createMember, createMembers } from '../support/members';
import { countOutcomes, getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function createPair(letterbox, interest = 'hiking') {
  const recipient = await createMember(server, { interests: [interest], languages: ['fr', 'pt'] });
  await recipient.call('updateLetterbox', letterbox);
  const birthDate = `${server.clock.now().getUTCFullYear() - 40}-01-01`;
  const sender = await createMember(server, {
    interests: [interest],
    languages: ['en'],
    birthDate,
  });
  return { sender, recipient };
}

function getDateAfterDays(dayCount) {
  return new Date(server.clock.now().getTime() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

test.each([
  [{ isRequestsPaused: true }, 'film'],
  [{ requiresSharedLanguage: true }, 'pets'],
  [{ acceptedAgeBands: ['25-34', '50-64'] }, 'dance'],
  [{ awayUntil: getDateAfterDays(9) }, 'poetry'],
])('%o shuts a sender out of profile, picks and sending alike', async (letterbox, interest) => {
  const { sender, recipient } = await createPair(letterbox, interest);

  expect(await sender.call('getMember', { id: recipient.id })).toMatchObject({
    writingRefusal: 'not_taking_letters',
    awayUntil: null,
  });
  expect((await sender.call('listPicks')).items).toEqual([]);
  expect(await getOutcome(sendLetter(sender, recipient))).toBe('not_taking_letters');
});

test('a sender in a chosen age band may write', async () => {
  const { sender, recipient } = await createPair({ acceptedAgeBands: ['35-49'] });

  expect(await getOutcome(sendLetter(sender, recipient))).toBe('ok');
});

test('a sender who shares a language may write', async () => {
  const { recipient } = await createPair({ requiresSharedLanguage: true });
  const sender = await createMember(server, { languages: ['en', 'pt'] });

  expect(await getOutcome(sendLetter(sender, recipient))).toBe('ok');
});

test('a pen pal may write while requests are paused', async () => {
  const { requester, recipient } = await createPenPals(server);
  await recipient.call('updateLetterbox', { isRequestsPaused: true });

  expect(await getOutcome(sendLetter(requester, recipient))).toBe('ok');
});

test('fifty simultaneous requests against a cap of ten leave ten waiting and spend ten letters', async () => {
  const [recipient, ...senders] = await createMembers(server, 51);
  await recipient.call('updateLetterbox', { requestCap: 10 });

  const outcomes = await countOutcomes(senders.map((sender) => sendLetter(sender, recipient)));

  const quotas = await server.db
    .selectFrom('letterQuotas')
    .select('count')
    .where(
      'memberId',
      'in',
      senders.map(({ id }) => id),
    )
    .execute();
  expect(outcomes).toEqual({ ok: 10, not_taking_letters: 40 });
  expect((await recipient.call('getMailboxBadges')).requestCount).toBe(10);
  expect(quotas).toHaveLength(10);
});

test('a return date shows to pen pals and ends by itself', async () => {
  const { requester, recipient, connectionId: id } = await createPenPals(server);
  const awayUntil = getDateAfterDays(2);
  await recipient.call('updateLetterbox', { awayUntil });
  expect((await requester.call('readThread', { id })).connection.awayUntil).toBe(awayUntil);

  server.clock.set(`${awayUntil}T00:00:00Z`);

  expect((await requester.call('readThread', { id })).connection.awayUntil).toBeNull();
  expect(await getOutcome(sendLetter(await createMember(server), recipient))).toBe('ok');
});

test.each([0, 366])('a return date %i days from now is invalid', async (dayCount) => {
  const member = await createMember(server);

  expect(
    await getOutcome(member.call('updateLetterbox', { awayUntil: getDateAfterDays(dayCount) })),
  ).toBe('invalid_input');
});

test('limiting a photo to pen pals retires its URL', async () => {
  const member = await createMember(server);
  const bytes = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { photoUrl } = await member.call('uploadPhoto', { bytes });

  await member.call('updateLetterbox', { isPhotoForPenPalsOnly: true });

  expect((await fetch(server.url + photoUrl)).status).toBe(404);
});
