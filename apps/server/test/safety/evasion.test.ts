import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createEmail, createMember } from '../support/members';
import {
  autoHideTarget,
  createModerator,
  createProfileCase,
  listNoticeKinds,
  reportTarget,
} from '../support/moderation';
import { createPost } from '../support/posts';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

test('one address that signs up three times is one reporter', async () => {
  const target = await createMember(server);
  const email = createEmail();

  for (let signUpCount = 0; signUpCount < 3; signUpCount++) {
    const reporter = await createMember(server, { email });
    await reportTarget(server, reporter, 'user', target.id);
    await reporter.call('deleteAccount');
  }

  expect(await listNoticeKinds(target)).toEqual([]);
});

test('a dismissed underage report cannot be repeated from a new account', async () => {
  const { author, reporter, caseId } = await createProfileCase(server, { reason: 'underage' });
  await (await createModerator(server)).decideCase(caseId, 'dismiss');
  await reporter.call('deleteAccount');
  const newAccount = await createMember(server, { email: reporter.email });

  const report = reportTarget(server, newAccount, 'user', author.id, { reason: 'underage' });

  expect(await getOutcome(report)).toBe('report_reason_unavailable');
});

test('a hidden post cannot be deleted and published again under its id', async () => {
  const author = await createMember(server);
  const { id, text } = await createPost(author);
  await autoHideTarget(server, 'post', id);
  await author.call('deletePost', { id });

  expect(await getOutcome(createPost(author, { id, text }))).toBe('id_conflict');
});

test('reporting an unknown id succeeds, as reporting a hidden member does', async () => {
  const reporter = await createMember(server);

  const report = reporter.call('createReport', {
    targetType: 'user',
    targetId: randomUUID(),
    reason: 'spam',
  });

  expect(await getOutcome(report)).toBe('ok');
});
