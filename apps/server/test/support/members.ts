import { randomUUID } from 'node:crypto';
import { Factory } from 'fishery';
import { signAccessToken, verifyAccessToken } from '../../src/features/accounts/access-tokens';
import { signInVerifiedEmail } from '../../src/features/accounts/sign-in';
import type { TestServer } from './test-server';

export const profileFactory = Factory.define(({ sequence }) => ({
  displayName: `Member ${sequence}`,
  country: 'PT',
  interests: ['hiking'],
  lifestyleTags: [],
  bio: 'I walk a lot and write about what I see.',
  acceptsTerms: true,
}));

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** A signed-in account that has not passed the age gate. */
export async function createAccount(server: TestServer, email = createEmail()) {
  const session = await signInVerifiedEmail(server.context, email);
  const { accountId, sessionId } = verifyAccessToken(server.context, session.accessToken);
  // Signed on each call, so that the token is valid after a test moves the clock.
  const getAccessToken = () => signAccessToken(server.context, accountId, sessionId);
  return {
    email,
    accountId,
    refreshToken: session.refreshToken,
    getAccessToken,
    call: (name, input = {}) => server.call(name, input, getAccessToken()),
  };
}

/** `fields` overrides profile fields, `email`, `birthDate` and `timeZone`. */
export async function createMember(server: TestServer, fields = {}) {
  const { email, birthDate = '1985-06-15', timeZone = 'UTC', ...profileFields } = fields;
  const account = await createAccount(server, email);
  await account.call('setBirthDate', { birthDate, timeZone });
  const { id, displayName } = await account.call(
    'saveProfile',
    profileFactory.build(profileFields),
  );
  return { ...account, id, displayName };
}

export function createMembers(server: TestServer, count: number, fields = {}) {
  return Promise.all(Array.from({ length: count }, () => createMember(server, fields)));
}

export async function grantPremium(
  server: TestServer,
  member,
  premiumUntil = new Date('2099-01-01'),
) {
  await server.db
    .insertInto('entitlements')
    .values({ memberId: member.id, premiumUntil })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet({ premiumUntil }))
    .execute();
}

/** Adds a restriction with a closed case of its own as the cause. */
export async function restrictMember(server: TestServer, member, kind) {
  const now = server.clock.now();
  const { id: caseId } = await server.db
    .insertInto('cases')
    .values({
      targetType: 'user',
      targetId: member.id,
      authorId: member.id,
      state: 'actioned',
      queuedAt: now,
      closedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await server.db
    .insertInto('restrictions')
    .values({ memberId: member.id, kind, caseId, createdAt: now })
    .execute();
}
