import { expect, test } from 'vitest';
import { createMembers } from '../support/members';
import {
  appealLatestNotice,
  createModerator,
  createProfileCase,
  listNoticeKinds,
  reportTarget,
} from '../support/moderation';
import { listAllItems } from '../support/paging';
import { uploadPortrait } from '../support/portraits';
import { createPost } from '../support/posts';
import { countOutcomes, getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);

async function createSuspension() {
  const profileCase = await createProfileCase(server, { note: 'A private note.' });
  await moderator.decideCase(profileCase.caseId, 'suspend', 'harassment');
  return profileCase;
}

async function listCaseIds(status) {
  const cases = await listAllItems(moderator, 'listCases', { status });
  return cases.map(({ id }) => id);
}

test('a notice gives the restriction and its reason, and nothing about the report', async () => {
  const { author } = await createSuspension();
  expect((await author.call('listNotices')).items).toEqual([
    {
      id: expect.any(String),
      postText: null,
      kind: 'suspended',
      reason: 'harassment',
      appealState: 'available',
      createdAt: expect.any(String),
    },
  ]);
});

test('an appeal puts the closed case back in the queue with its text', async () => {
  const { author, caseId } = await createSuspension();
  expect(await listCaseIds('waiting')).not.toContain(caseId);
  await appealLatestNotice(author, 'It was a quotation.');

  expect(await listCaseIds('waiting')).toContain(caseId);
  expect(await moderator.call('getCase', { id: caseId })).toMatchObject({
    actions: ['unsuspend', 'reject_appeal'],
    restrictions: [{ appealText: 'It was a quotation.' }],
  });
});

test('only one of several different appeals is stored', async () => {
  const { author } = await createSuspension();
  const calls = ['One', 'Two', 'Three'].map((text) => appealLatestNotice(author, text));
  expect(await countOutcomes(calls)).toEqual({ ok: 1, already_appealed: 2 });
});

test('retrying the same appeal succeeds', async () => {
  const { author } = await createSuspension();
  await appealLatestNotice(author);
  expect(await appealLatestNotice(author)).toMatchObject({ appealState: 'pending' });
});

test('a rejected appeal is final', async () => {
  const { author, caseId } = await createSuspension();
  await appealLatestNotice(author);
  await moderator.decideCase(caseId, 'reject_appeal');

  expect((await author.call('listNotices')).items).toMatchObject([{ appealState: 'rejected' }]);
  expect(await getOutcome(appealLatestNotice(author))).toBe('already_appealed');
});

test('an accepted appeal lifts the restriction and leaves the queue', async () => {
  const { author, caseId } = await createSuspension();
  await appealLatestNotice(author);
  await moderator.decideCase(caseId, 'unsuspend');

  expect(await listNoticeKinds(author)).toEqual([]);
  expect(await listCaseIds('waiting')).not.toContain(caseId);
});

test('a case with two appeals stays in the queue until both are answered', async () => {
  const { author, caseId } = await createSuspension();
  await moderator.decideCase(caseId, 'hide');
  for (const { id } of await listAllItems(author, 'listNotices'))
    await author.call('appealNotice', { id, text: 'Please look again.' });

  expect(await moderator.decideCase(caseId, 'unsuspend')).toEqual({ state: 'appealed' });
  expect(await moderator.decideCase(caseId, 'reject_appeal')).toEqual({ state: 'actioned' });
});

test("appealing an automatic pause does not spend the appeal against the moderator's decision", async () => {
  const { author, caseId } = await createProfileCase(server, { reason: 'underage' });
  await appealLatestNotice(author);
  expect(await listCaseIds('appealed')).toContain(caseId);
  await moderator.decideCase(caseId, 'suspend', 'underage');

  expect((await author.call('listNotices')).items).toMatchObject([
    { kind: 'suspended', appealState: 'available' },
  ]);
});

test("nobody appeals another member's restriction", async () => {
  const { author, reporter } = await createSuspension();
  const [notice] = await listAllItems(author, 'listNotices');
  expect(await getOutcome(reporter.call('appealNotice', { id: notice.id, text: 'Mine.' }))).toBe(
    'not_found',
  );
});

test('granting an appeal about a photo leaves the post of the same case hidden', async () => {
  const [author, reporter] = await createMembers(server, 2);
  await uploadPortrait(author);
  const caseId = await reportTarget(server, reporter, 'post', (await createPost(author)).id);
  await moderator.decideCase(caseId, 'hide');
  await moderator.decideCase(caseId, 'remove_photo');
  await appealLatestNotice(author);

  await moderator.decideCase(caseId, 'restore');

  expect(await listNoticeKinds(author)).toEqual(['post_hidden']);
});

test('an appeal about a suspension alone does not offer Restore', async () => {
  const { author, caseId } = await createProfileCase(server);
  await moderator.decideCase(caseId, 'hide');
  await moderator.decideCase(caseId, 'suspend');

  await appealLatestNotice(author);

  const { actions } = await moderator.call('getCase', { id: caseId });
  expect(actions).toEqual(['unsuspend', 'reject_appeal']);
});
