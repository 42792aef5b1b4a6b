import { describe, expect, test } from 'vitest';
import { createPenPals, createRequest, listConnectionIds, sendLetter } from '../support/letters';
import { createMember, createMembers, restrictMember } from '../support/members';
import {
  autoHideTarget,
  createModerator,
  createProfileCase,
  listNoticeKinds,
  reportTarget,
} from '../support/moderation';
import { uploadPortrait } from '../support/portraits';
import { createPost, listPostIds } from '../support/posts';
import { countOutcomes, getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);
const underage = { reason: 'underage' };

describe('who may report', () => {
  test('nobody reports their own profile or post', async () => {
    const member = await createMember(server);
    const post = await createPost(member);
    expect(await getOutcome(reportTarget(server, member, 'user', member.id))).toBe('invalid_input');
    expect(await getOutcome(reportTarget(server, member, 'post', post.id))).toBe('invalid_input');
  });

  test('only its recipient reports a letter', async () => {
    const { requester, recipient, letter } = await createRequest(server);
    const reportLetter = (member) => getOutcome(reportTarget(server, member, 'letter', letter.id));
    expect(await reportLetter(requester)).toBe('not_found');
    expect(await reportLetter(await createMember(server))).toBe('not_found');
    expect(await reportLetter(recipient)).toBe('ok');
  });

  test.each([
    [
      'a decline',
      ({ recipient, connectionId }) => recipient.call('declineRequest', { id: connectionId }),
    ],
    [
      'a withdrawal',
      ({ requester, connectionId }) => requester.call('withdrawRequest', { id: connectionId }),
    ],
    [
      "the reporter's block",
      ({ requester, recipient }) => recipient.call('blockMember', { memberId: requester.id }),
    ],
    [
      "the author's block",
      ({ requester, recipient }) => requester.call('blockMember', { memberId: recipient.id }),
    ],
    [
      "the reporter's suspension",
      ({ recipient }) => restrictMember(server, recipient, 'suspended'),
    ],
  ])('a letter and its author can be reported after %s', async (_name, endContact) => {
    const request = await createRequest(server);
    const { requester, recipient, letter } = request;
    await endContact(request);

    expect(await getOutcome(reportTarget(server, recipient, 'letter', letter.id))).toBe('ok');
    expect(await getOutcome(reportTarget(server, recipient, 'user', requester.id))).toBe('ok');
  });

  test('the 21st report of a day is refused', async () => {
    const [reporter, ...authors] = await createMembers(server, 22);
    const calls = authors.map((author) => reportTarget(server, reporter, 'user', author.id));
    expect(await countOutcomes(calls)).toEqual({ ok: 20, report_limit: 1 });
  });

  test('alsoBlock blocks the author of the reported letter', async () => {
    const { requester, recipient, letter } = await createRequest(server);
    await reportTarget(server, recipient, 'letter', letter.id, { alsoBlock: true });

    expect((await recipient.call('listBlocks')).items).toMatchObject([
      { id: requester.id, displayName: requester.displayName },
    ]);
  });
});

describe('auto-hide', () => {
  test('repeated reports by one member count once and keep the note', async () => {
    const { author, reporter, caseId } = await createProfileCase(server, { note: 'Adverts.' });
    await reportTarget(server, reporter, 'user', author.id);
    await reportTarget(server, reporter, 'user', author.id);

    expect(await moderator.call('getCase', { id: caseId })).toMatchObject({
      reportCount: 1,
      reports: [{ note: 'Adverts.' }],
      restrictions: [],
    });
  });

  test('a post is hidden by its third reporter, not before', async () => {
    const [author, first, second, third] = await createMembers(server, 4);
    const post = await createPost(author);
    await reportTarget(server, first, 'post', post.id);
    await reportTarget(server, second, 'post', post.id);
    expect(await listPostIds(first)).toContain(post.id);

    await reportTarget(server, third, 'post', post.id);
    expect(await listPostIds(first)).not.toContain(post.id);
  });

  test('simultaneous reports make one case and one restriction', async () => {
    const [author, ...reporters] = await createMembers(server, 9);
    const caseIds = await Promise.all(
      reporters.map((reporter) => reportTarget(server, reporter, 'user', author.id)),
    );

    expect(await moderator.call('getCase', { id: caseIds[0] })).toMatchObject({ reportCount: 8 });
    expect(await listNoticeKinds(author)).toEqual(['hidden']);
  });

  test('a hidden profile takes its pending requests with it until the case is dismissed', async () => {
    const { requester, recipient, connectionId } = await createRequest(server);
    const caseId = await autoHideTarget(server, 'user', requester.id);
    expect(await listConnectionIds(recipient, 'requests')).toEqual([]);

    await moderator.decideCase(caseId, 'dismiss');
    expect(await listConnectionIds(recipient, 'requests')).toEqual([connectionId]);
  });
});

describe('underage reports', () => {
  test('one report pauses messaging both ways until it is dismissed', async () => {
    const { requester, recipient } = await createPenPals(server);
    const post = await createPost(requester);
    const caseId = await reportTarget(
      server,
      await createMember(server),
      'post',
      post.id,
      underage,
    );
    expect(await getOutcome(sendLetter(requester, recipient))).toBe('messaging_paused');
    expect(await getOutcome(sendLetter(recipient, requester))).toBe('recipient_unavailable');

    await moderator.decideCase(caseId, 'dismiss');
    expect(await getOutcome(sendLetter(requester, recipient))).toBe('ok');
  });

  test('a report amended to underage pauses messaging', async () => {
    const { author, reporter } = await createProfileCase(server);
    await reportTarget(server, reporter, 'user', author.id, underage);
    expect(await listNoticeKinds(author)).toEqual(['underage_review']);
  });

  test('an underage report cannot be amended to avoid its dismissal', async () => {
    const { author, reporter, caseId } = await createProfileCase(server, underage);
    await reportTarget(server, reporter, 'user', author.id, { reason: 'spam' });
    expect(await moderator.call('getCase', { id: caseId })).toMatchObject({
      reasons: ['underage'],
    });
  });

  test('a dismissed reporter can never repeat it against that member, on any target', async () => {
    const { author, reporter, caseId } = await createProfileCase(server, underage);
    await moderator.decideCase(caseId, 'dismiss');
    server.clock.advance({ days: 200 });
    const post = await createPost(author);

    expect(await getOutcome(reportTarget(server, reporter, 'post', post.id, underage))).toBe(
      'report_reason_unavailable',
    );
    expect(await getOutcome(reportTarget(server, reporter, 'post', post.id))).toBe('ok');
  });

  test.each(['hide', 'remove_photo'])(
    '%s cannot end the pause of a member found to be under 18',
    async (action) => {
      const { author, caseId } = await createProfileCase(server, underage);
      await uploadPortrait(author);

      expect(await getOutcome(moderator.decideCase(caseId, action, 'underage'))).toBe(
        'invalid_input',
      );
      expect(await listNoticeKinds(author)).toEqual(['underage_review']);
    },
  );

  test('hiding the content for another reason counts as a dismissal', async () => {
    const [reporter, author] = await createMembers(server, 2);
    const post = await createPost(author);
    await moderator.decideCase(
      await reportTarget(server, reporter, 'post', post.id, underage),
      'hide',
      'spam',
    );

    expect(await getOutcome(reportTarget(server, reporter, 'user', author.id, underage))).toBe(
      'report_reason_unavailable',
    );
  });

  test('two dismissals remove the reason for 90 days', async () => {
    const [reporter, first, second, third] = await createMembers(server, 4);
    for (const author of [first, second]) {
      await moderator.decideCase(
        await reportTarget(server, reporter, 'user', author.id, underage),
        'dismiss',
      );
    }
    const submitThirdReport = () =>
      getOutcome(reportTarget(server, reporter, 'user', third.id, underage));

    server.clock.advance({ days: 89 });
    expect(await submitThirdReport()).toBe('report_reason_unavailable');
    server.clock.advance({ days: 1 });
    expect(await submitThirdReport()).toBe('ok');
  });
});

test('a second report adds to the first note, and a retry does not', async () => {
  const { author, reporter, caseId } = await createProfileCase(server, {
    note: 'He asked for money.',
  });

  await reportTarget(server, reporter, 'user', author.id, { note: 'Again today.' });
  await reportTarget(server, reporter, 'user', author.id, { note: 'Again today.' });

  const { reports } = await moderator.call('getCase', { id: caseId });
  expect(reports.map(({ note }) => note)).toEqual(['He asked for money.\nAgain today.']);
});
