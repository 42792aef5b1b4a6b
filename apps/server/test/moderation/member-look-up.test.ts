import { expect, test } from 'vitest';
import { createMember, createMembers } from '../support/members';
import { createModerator, createProfileCase, reportTarget } from '../support/moderation';
import { listAllItems } from '../support/paging';
import { createPost } from '../support/posts';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);

async function searchMemberIds(query) {
  const members = await listAllItems(moderator, 'searchMembers', { query });
  return members.map(({ id }) => id);
}

test('a member is found by name prefix, address, id or profile link, as typed or pasted', async () => {
  const { id, email } = await createMember(server, { displayName: 'Zélia Prado' });
  for (const query of [
    ' zélia  p',
    ` ${email.toUpperCase()} `,
    id.toUpperCase(),
    `${server.url}/members/${id}`,
  ]) {
    expect(await searchMemberIds(query), query).toEqual([id]);
  }
});

test('SQL wildcards in a query match only themselves', async () => {
  await createMember(server);
  expect(await searchMemberIds('%')).toEqual([]);
});

test('members with one name are paged without a repeat or a gap', async () => {
  const members = await createMembers(server, 23, { displayName: 'Namesake' });
  expect(await searchMemberIds('namesake')).toEqual(members.map(({ id }) => id).sort());
});

test('a case shows the history of its author and of each reporter', async () => {
  server.clock.set('2030-06-15T12:00:00Z');
  const { author, reporter, caseId } = await createProfileCase(
    server,
    {},
    { birthDate: '1990-06-15' },
  );
  await moderator.decideCase(caseId, 'dismiss');
  server.services.moderationEngine = {
    check: async () => ({ flagged: true, categories: ['hate'] }),
  };
  await getOutcome(createPost(author));
  const id = await reportTarget(server, reporter, 'user', author.id);

  const counts = { total: 2, actioned: 0, dismissed: 1 };
  expect(await moderator.call('getCase', { id })).toMatchObject({
    author: { age: 40, refusedTextCount: 1, casesAgainst: counts },
    reports: [{ reporter: { id: reporter.id, refusedTextCount: 0, reportsMade: counts } }],
  });
});

test('a member who has just turned 18 east of UTC is shown as 18', async () => {
  server.clock.set('2040-03-09T12:00:00Z');
  const member = await createMember(server, {
    birthDate: '2022-03-10',
    timeZone: 'Pacific/Auckland',
  });

  const { history } = await moderator.call('getMemberRecord', { id: member.id });

  expect(history.age).toBe(18);
});
