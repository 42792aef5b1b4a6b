import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createPenPals } from '../support/letters';
import { createAccount, createMember, createMembers, profileFactory } from '../support/members';
import { countOutcomes, getRefusalDetails } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

function saveProfile(account, fields) {
  return account.call('saveProfile', profileFactory.build(fields));
}

test('untidy input gives the same profile as clean input', async () => {
  const member = await createMember(server);

  const profile = await saveProfile(member, {
    displayName: '  Ada \n Lovelace ',
    country: ' gb',
    interests: ['Hiking ', 'hiking', 'BOARD-GAMES'],
  });

  expect(profile).toMatchObject({
    displayName: 'Ada Lovelace',
    country: 'GB',
    interests: ['hiking', 'board-games'],
  });
});

test.each([
  ['displayName', 'A'],
  ['displayName', '\u200B\u3164\u200B'],
  ['displayName', 'a'.repeat(31)],
  ['country', 'ZZ'],
  ['interests', []],
  ['interests', ['hiking', 'film', 'poetry', 'pets', 'dance', 'diy']],
  ['interests', ['base-jumping']],
  ['lifestyleTags', ['wealthy']],
  ['bio', 'a'.repeat(501)],
  ['bio', 'null \0 byte'],
])('a bad %s gets a message for that field (%#)', async (field, value) => {
  const member = await createMember(server);

  const refusal = await getRefusalDetails(saveProfile(member, { [field]: value }));

  expect(Object.keys(refusal.fieldErrors)).toEqual([field]);
});

test('a first profile needs agreement to the terms', async () => {
  const account = await createAccount(server);
  await account.call('setBirthDate', { birthDate: '1990-01-01', timeZone: 'UTC' });

  const refusal = await getRefusalDetails(saveProfile(account, { acceptsTerms: false }));

  expect(Object.keys(refusal.fieldErrors)).toEqual(['acceptsTerms']);
});

test.each(['displayName', 'bio', 'firstLetterQuestion'])('%s is screened', async (field) => {
  const member = await createMember(server);

  const refusal = await getRefusalDetails(saveProfile(member, { [field]: 'Send me nudes' }));

  expect(refusal).toEqual({ code: 'text_flagged', field, categories: ['sexual'] });
});

test('an edit that omits an optional field keeps its value', async () => {
  const member = await createMember(server, { languages: ['pt'] });

  expect((await saveProfile(member, {})).languages).toEqual(['pt']);
});

test("another member's profile holds no private field", async () => {
  const [viewer, member] = await createMembers(server, 2, {
    birthDate: '1971-03-04',
    timeZone: 'Asia/Tokyo',
  });

  const responseText = JSON.stringify(await viewer.call('getMember', { id: member.id }));

  expect(responseText).toContain(member.displayName);
  expect(responseText).not.toMatch(/@example|1971-03|Tokyo|lastActive/);
});

test('a member may save their profile forty times a minute', async () => {
  const member = await createMember(server);

  const outcomes = await countOutcomes(Array.from({ length: 40 }, () => saveProfile(member, {})));

  expect(outcomes).toEqual({ ok: 39, edit_rate_limit: 1 });
});

test('findHiddenIds returns the hidden and the unknown ids', async () => {
  const { requester: viewer, recipient: blocker, connectionId } = await createPenPals(server);
  const visibleMember = await createMember(server);
  const unknownId = randomUUID();
  await blocker.call('blockMember', { memberId: viewer.id });

  const { ids } = await viewer.call('findHiddenIds', {
    memberIds: [visibleMember.id, blocker.id, unknownId],
    connectionIds: [connectionId],
  });

  expect(ids).toEqual([blocker.id, unknownId, connectionId]);
});
