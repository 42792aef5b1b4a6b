import { endpoints } from '@penpal/contract';
import { describe, expect, test } from 'vitest';
import { addStaff, removeStaff } from '../../src/features/staff/manage-staff';
import { createEmail, createMember } from '../support/members';
import { createModerator } from '../support/moderation';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

const listEndpointNames = (...accessLevels) =>
  Object.keys(endpoints).filter((name) => accessLevels.includes(endpoints[name].access));
const getSessionOutcome = (token) => getOutcome(server.call('getStaffSession', {}, token));

async function requestMail(email, endpointName = 'requestStaffSignIn') {
  const { attemptId } = await server.call(endpointName, { email });
  return { attemptId, ...server.inbox.listMail(email)[0] };
}

function submitWrongCode({ attemptId, code }) {
  return getOutcome(
    server.call('signInStaffWithCode', {
      attemptId,
      code: code === '000000' ? '000001' : '000000',
    }),
  );
}

describe('tokens', async () => {
  const moderator = await createModerator(server);
  const memberWithSameAddress = await createMember(server, { email: moderator.email });

  test('every endpoint under /staff, sign-in aside, needs the staff role', () => {
    const names = Object.keys(endpoints).filter((name) =>
      /^\/staff\/(?!sign-in\/)/.test(endpoints[name].path),
    );
    expect(listEndpointNames('staff')).toEqual(names);
  });

  test.each(listEndpointNames('staff'))('a member token does not open %s', async (name) => {
    expect(await getOutcome(memberWithSameAddress.call(name))).toBe('unauthenticated');
  });

  test.each(listEndpointNames('account', 'member'))(
    'a staff token does not open %s',
    async (name) => {
      expect(await getOutcome(moderator.call(name))).toBe('unauthenticated');
    },
  );
});

describe('sign-in', () => {
  test('a moderator signs in with the mailed code', async () => {
    const { email } = await createModerator(server);
    const { accessToken } = await server.call('signInStaffWithCode', await requestMail(email));
    expect(await server.call('getStaffSession', {}, accessToken)).toEqual({ email });
  });

  test('another address gets the same responses, and a mail without a code', async () => {
    const moderator = await createModerator(server);
    const staffMail = await requestMail(moderator.email);
    const otherMail = await requestMail(createEmail());

    expect(otherMail).toMatchObject({ attemptId: expect.any(String), code: null, link: null });
    expect(await submitWrongCode(otherMail)).toBe(await submitWrongCode(staffMail));
  });

  test("a member's code or link does not sign in to the console", async () => {
    const { email } = await createModerator(server);
    const mail = await requestMail(email, 'requestSignIn');
    const token = new URL(mail.link).hash.slice(1);

    expect(await getOutcome(server.call('signInStaffWithCode', mail))).toBe('sign_in_expired');
    expect(await getOutcome(server.call('signInStaffWithLink', { token }))).toBe('sign_in_expired');
  });

  test('the link signs in a moderator whose address is locked by wrong codes', async () => {
    const { email } = await createModerator(server);
    for (const mail of [await requestMail(email), await requestMail(email)]) {
      for (let index = 0; index < 5; index++) await submitWrongCode(mail);
    }
    const mail = await requestMail(email);
    expect(await getOutcome(server.call('signInStaffWithCode', mail))).toBe('code_locked');

    const { accessToken } = await server.call('signInStaffWithLink', {
      token: new URL(mail.link).hash.slice(1),
    });
    expect(await getSessionOutcome(accessToken)).toBe('ok');
  });

  test('a code mailed before the removal does not sign in', async () => {
    const { email } = await createModerator(server);
    const mail = await requestMail(email);
    await removeStaff(server.db, email, server.clock.now());

    expect(await getOutcome(server.call('signInStaffWithCode', mail))).toBe('sign_in_expired');
  });
});

describe('sessions', () => {
  test('removal ends a session at once, and adding the address again does not revive it', async () => {
    const moderator = await createModerator(server);
    const token = await moderator.createAccessToken();
    await removeStaff(server.db, moderator.email, server.clock.now());
    expect(await getSessionOutcome(token)).toBe('unauthenticated');

    await addStaff(server.db, moderator.email, server.clock.now());
    expect(await getSessionOutcome(token)).toBe('unauthenticated');
  });

  test('a session lasts twelve hours', async () => {
    const token = await (await createModerator(server)).createAccessToken();
    server.clock.advance({ hours: 11 });
    expect(await getSessionOutcome(token)).toBe('ok');
    server.clock.advance({ hours: 1 });
    expect(await getSessionOutcome(token)).toBe('unauthenticated');
  });

  test('signing out ends the session', async () => {
    const token = await (await createModerator(server)).createAccessToken();
    await server.call('signOutStaff', {}, token);
    expect(await getSessionOutcome(token)).toBe('unauthenticated');
  });
});

test('a session that was created during a removal opens nothing', async () => {
  const moderator = await createModerator(server);
  await removeStaff(server.db, moderator.email, server.clock.now());

  const accessToken = await moderator.createAccessToken();

  expect(await getOutcome(server.call('listCases', {}, accessToken))).toBe('unauthenticated');
});
