import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createModerator, createProfileCase } from '../support/moderation';
import { listAllItems } from '../support/paging';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);

test('each look and decision is logged with codes and ids only', async () => {
  const { author, caseId } = await createProfileCase(server);
  await moderator.call('searchMembers', { query: author.email });
  await moderator.call('getMemberRecord', { id: author.id });
  await moderator.decideCase(caseId, 'hide', 'sexual');

  const entry = {
    id: expect.any(String),
    createdAt: expect.any(String),
    staffEmail: moderator.email,
    reason: null,
    caseId: null,
    memberId: author.id,
  };
  expect((await moderator.call('listAuditEntries')).items.slice(0, 4)).toEqual([
    { ...entry, action: 'hide', reason: 'sexual', caseId },
    { ...entry, action: 'view_case', caseId },
    { ...entry, action: 'view_member' },
    { ...entry, action: 'search_members', memberId: null },
  ]);
});

test("listing a member's cases is logged as a look at the member", async () => {
  const { author } = await createProfileCase(server);

  await moderator.call('listMemberCases', { id: author.id });

  const { items } = await moderator.call('listAuditEntries', { memberId: author.id });
  expect(items).toMatchObject([{ action: 'view_member', staffEmail: moderator.email }]);
});

test('an unknown member has no cases', async () => {
  expect((await moderator.call('listMemberCases', { id: randomUUID() })).items).toEqual([]);
});

test('the log pages, and filters by member and to decisions', async () => {
  const { author, caseId } = await createProfileCase(server);
  await moderator.decideCase(caseId, 'dismiss');
  for (let index = 0; index < 20; index++) await moderator.call('getCase', { id: caseId });

  const memberId = author.id;
  expect(await listAllItems(moderator, 'listAuditEntries', { memberId })).toHaveLength(22);
  expect(
    await listAllItems(moderator, 'listAuditEntries', { memberId, scope: 'decisions' }),
  ).toMatchObject([{ action: 'dismiss' }]);
});

test.each([
  "update audit_log set action = 'sign_in'",
  'delete from audit_log',
  'truncate audit_log',
])('the database refuses "%s"', async (statement) => {
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only');
});
