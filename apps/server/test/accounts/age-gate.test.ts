import { expect, test } from 'vitest';
import { createAccount, createMember, profileFactory } from '../support/members';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

function setBirthDate(account, birthDate, timeZone = 'UTC') {
  return getOutcome(account.call('setBirthDate', { birthDate, timeZone }));
}

test.each([
  ['Pacific/Auckland', 'ok'],
  ['America/Los_Angeles', 'underage'],
])('an eighteenth birthday is judged by the date in %s', async (timeZone, expectedOutcome) => {
  server.clock.set('2030-05-09T20:00:00Z');
  const account = await createAccount(server);

  expect(await setBirthDate(account, '2012-05-10', timeZone)).toBe(expectedOutcome);
});

test("a minor's account is deleted", async () => {
  const account = await createAccount(server);

  await setBirthDate(account, '2020-01-01');

  const rows = await server.db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', account.email)
    .execute();
  expect(rows).toEqual([]);
});

test('a refused address cannot sign in again for 24 hours', async () => {
  const account = await createAccount(server);
  await setBirthDate(account, '2020-01-01');

  expect(await getOutcome(createAccount(server, account.email))).toBe('underage');
  server.clock.advance({ hours: 24 });
  expect(await getOutcome(createAccount(server, account.email))).toBe('ok');
});

test.each(['1990-01-01', '2020-01-01'])(
  'a birth date cannot be changed to %s',
  async (birthDate) => {
    const member = await createMember(server, { birthDate: '1980-01-01' });

    expect(await setBirthDate(member, birthDate)).toBe('birth_date_locked');
    expect((await member.call('getMe')).birthDate).toBe('1980-01-01');
  },
);

test.each([
  ['1990-02-30', 'UTC'],
  ['2999-01-01', 'UTC'],
  ['0000-01-01', 'UTC'],
  ['01/02/1990', 'UTC'],
  ['1990-01-01', 'Mars/Olympus'],
])('%s in %s is invalid and leaves the account in place', async (birthDate, timeZone) => {
  const account = await createAccount(server);

  expect(await setBirthDate(account, birthDate, timeZone)).toBe('invalid_input');
  expect(await getOutcome(account.call('getMe'))).toBe('ok');
});

test('a profile cannot be saved before the age gate', async () => {
  const account = await createAccount(server);

  expect(await getOutcome(account.call('saveProfile', profileFactory.build()))).toBe(
    'birth_date_required',
  );
});

test('member endpoints refuse an account without a profile', async () => {
  const account = await createAccount(server);
  await setBirthDate(account, '1990-01-01');

  expect(await getOutcome(account.call('listPicks'))).toBe('profile_required');
});
