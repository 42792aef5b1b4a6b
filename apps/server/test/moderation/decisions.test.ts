import { describe, expect, test } from 'vitest';
import { createPenPals, sendLetter } from '../support/letters';
import { createMember, createMembers } from '../support/members';
import {
  autoHideTarget,
  createModerator,
  createProfileCase,
  listNoticeKinds,
  reportTarget,
} from '../support/moderation';
import { fetchPhoto, uploadPortrait } from '../support/portraits';
import { createPost, listPostIds } from '../support/posts';
import { countOutcomes, getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);
const dismissal = { action: 'dismiss', reason: 'no_violation' };

const getOwnPhotoUrl = async (member) => (await member.call('getMe')).member.photoUrl;

describe('each decision has a way back', () => {
  test('a hidden letter is restored', async () => {
    const { recipient, connectionId, letter } = await createPenPals(server);
    const caseId = await reportTarget(server, recipient, 'letter', letter.id);
    await moderator.decideCase(caseId, 'hide');
    expect((await recipient.call('readThread', { id: connectionId })).items).toEqual([]);

    await moderator.decideCase(caseId, 'restore');
    expect((await recipient.call('readThread', { id: connectionId })).items).toHaveLength(1);
  });

  test('a suspended member is unsuspended', async () => {
    const { author, reporter, caseId } = await createProfileCase(server);
    await moderator.decideCase(caseId, 'suspend');
    expect(await getOutcome(sendLetter(author, reporter))).toBe('account_suspended');

    await moderator.decideCase(caseId, 'unsuspend');
    expect(await getOutcome(sendLetter(author, reporter))).toBe('ok');
  });

  test('a removed photo is restored', async () => {
    const { author, caseId } = await createProfileCase(server);
    const photo = await fetchPhoto(server, await uploadPortrait(author));
    await moderator.decideCase(caseId, 'remove_photo');
    expect(await getOwnPhotoUrl(author)).toBeNull();

    await moderator.decideCase(caseId, 'restore');
    expect(await fetchPhoto(server, await getOwnPhotoUrl(author))).toEqual(photo);
  });

  test('a restore does not replace a newer photo', async () => {
    const { author, caseId } = await createProfileCase(server);
    await uploadPortrait(author);
    await moderator.decideCase(caseId, 'remove_photo');
    const newerPhotoUrl = await uploadPortrait(author, 'olive');
    await moderator.decideCase(caseId, 'restore');

    expect(await getOwnPhotoUrl(author)).toBe(newerPhotoUrl);
  });

  test('a dismissed underage case is reopened with its pause', async () => {
    const { author, caseId } = await createProfileCase(server, { reason: 'underage' });
    await moderator.decideCase(caseId, 'dismiss');

    expect(await moderator.decideCase(caseId, 'reopen')).toEqual({ state: 'open' });
    expect(await listNoticeKinds(author)).toEqual(['underage_review']);
  });

  test('a case is not reopened beside a newer open case on its target', async () => {
    const { author, reporter, caseId } = await createProfileCase(server);
    await moderator.decideCase(caseId, 'dismiss');
    await reportTarget(server, reporter, 'user', author.id);

    expect(await getOutcome(moderator.decideCase(caseId, 'reopen'))).toBe('case_changed');
  });
});

describe('each restriction has its own cause', () => {
  test("dismissing one case leaves another case's pause in force", async () => {
    const { author, reporter, caseId } = await createProfileCase(server, { reason: 'underage' });
    const post = await createPost(author);
    await reportTarget(server, reporter, 'post', post.id, { reason: 'underage' });
    await moderator.decideCase(caseId, 'dismiss');

    expect((await author.call('getMe')).member.restrictions).toEqual(['underage_review']);
  });

  test('dismissing a later case leaves a post hidden by an earlier one', async () => {
    const [author, reporter] = await createMembers(server, 2);
    const post = await createPost(author);
    const firstCaseId = await autoHideTarget(server, 'post', post.id);
    await moderator.decideCase(firstCaseId, 'hide');
    await moderator.decideCase(await reportTarget(server, reporter, 'post', post.id), 'dismiss');
    expect(await listPostIds(reporter)).not.toContain(post.id);

    await moderator.decideCase(firstCaseId, 'restore');
    expect(await listPostIds(reporter)).toContain(post.id);
  });

  test('a hidden post does not restrict its author, and its notice ends after 30 days', async () => {
    const { requester, recipient } = await createPenPals(server);
    const post = await createPost(requester);
    await moderator.decideCase(await reportTarget(server, recipient, 'post', post.id), 'hide');
    expect(await listNoticeKinds(requester)).toEqual(['post_hidden']);
    expect(await getOutcome(sendLetter(recipient, requester))).toBe('ok');

    server.clock.advance({ days: 30 });
    expect(await listNoticeKinds(requester)).toEqual([]);
  });
});

describe('concurrent decisions', () => {
  test('two moderators deciding one case cannot both win', async () => {
    const colleague = await createModerator(server);
    for (let round = 0; round < 10; round++) {
      const { caseId: id } = await createProfileCase(server);
      const { version } = await moderator.call('getCase', { id });
      const calls = [
        moderator.call('decideCase', { id, version, decision: dismissal }),
        colleague.call('decideCase', {
          id,
          version,
          decision: { action: 'suspend', reason: 'spam' },
        }),
      ];

      expect(await countOutcomes(calls)).toEqual({ ok: 1, case_changed: 1 });
      expect((await moderator.call('getCase', { id })).decisions).toHaveLength(1);
    }
  });

  test('a report that the moderator has not seen is not dismissed', async () => {
    const { author, caseId: id } = await createProfileCase(server);
    const { version } = await moderator.call('getCase', { id });
    await reportTarget(server, await createMember(server), 'user', author.id, {
      reason: 'underage',
    });

    expect(
      await getOutcome(moderator.call('decideCase', { id, version, decision: dismissal })),
    ).toBe('case_changed');
  });
});

test.each(['hide', 'suspend'])("%s retires the member's photo URL", async (action) => {
  const { author, caseId } = await createProfileCase(server);
  const photoUrl = await uploadPortrait(author);
  await moderator.decideCase(caseId, action);

  expect(await fetchPhoto(server, photoUrl)).toMatchObject({ status: 404 });
});

test.each([
  ['suspend', 'scam', true],
  ['suspend', 'spam', false],
  ['hide', 'scam', false],
])('%s for %s sets isScam to %s', async (action, reason, isScam) => {
  const { caseId } = await createProfileCase(server);
  await moderator.decideCase(caseId, action, reason);

  expect(
    await server.db
      .selectFrom('restrictions')
      .select('isScam')
      .where('caseId', '=', caseId)
      .execute(),
  ).toEqual([{ isScam }]);
});

test('a decision needs a reason that fits its action', async () => {
  const { caseId } = await createProfileCase(server);
  expect(await getOutcome(moderator.decideCase(caseId, 'suspend', 'no_violation'))).toBe(
    'invalid_input',
  );
});

test('staff can open a case on a member whom nobody reported', async () => {
  const member = await createMember(server);
  const { caseId } = await moderator.call('openProfileCase', { id: member.id });
  await moderator.decideCase(caseId, 'suspend');

  expect(await listNoticeKinds(member)).toEqual(['suspended']);
});
