import { expect, test } from 'vitest';
import { runCleanUps } from '../../src/worker/clean-ups';
import { createPenPals, sendLetter } from '../support/letters';
import { createMembers, profileFactory } from '../support/members';
import {
  appealLatestNotice,
  createModerator,
  createProfileCase,
  reportTarget,
} from '../support/moderation';
import { fetchPhoto, uploadPortrait } from '../support/portraits';
import { createPost } from '../support/posts';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
const moderator = await createModerator(server);
const getCase = (id) => moderator.call('getCase', { id });

test('a profile report keeps the text and photo that its author then replaces', async () => {
  const [author, reporter] = await createMembers(server, 2, { bio: 'The reported bio.' });
  const { bytes } = await fetchPhoto(server, await uploadPortrait(author));
  const caseId = await reportTarget(server, reporter, 'user', author.id);
  await author.call('saveProfile', profileFactory.build({ bio: 'A blameless bio.' }));
  await author.call('deletePhoto');

  expect((await getCase(caseId)).evidence).toMatchObject([
    {
      content: { authorName: author.displayName, text: 'The reported bio.' },
      photoDataUrl: `data:image/jpeg;base64,${bytes.toString('base64')}`,
    },
  ]);
});

test('a case keeps one copy for each version that was reported', async () => {
  const { author, caseId } = await createProfileCase(server, {}, { bio: 'First.' });
  await author.call('saveProfile', profileFactory.build({ bio: 'Second.' }));
  for (const reporter of await createMembers(server, 2))
    await reportTarget(server, reporter, 'user', author.id);

  const { evidence } = await getCase(caseId);
  expect(evidence.map(({ content }) => content.text)).toEqual(['First.', 'Second.']);
});

test('a reported post stays as evidence after its author deletes it', async () => {
  const [author, reporter] = await createMembers(server, 2);
  const post = await createPost(author);
  const caseId = await reportTarget(server, reporter, 'post', post.id);
  await author.call('deletePost', { id: post.id });

  expect((await getCase(caseId)).evidence).toMatchObject([{ content: { text: post.text } }]);
});

test('staff see the reported letter and no other letter of its thread', async () => {
  const { requester, recipient, letter } = await createPenPals(server);
  const { letter: unreportedLetter } = await sendLetter(requester, recipient);
  const caseId = await reportTarget(server, recipient, 'letter', letter.id);

  const responseText = JSON.stringify([
    await getCase(caseId),
    await moderator.call('getMemberRecord', { id: requester.id }),
    await moderator.call('listMemberCases', { id: requester.id }),
  ]);
  expect(responseText).toContain(letter.body);
  expect(responseText).not.toContain(unreportedLetter.body);
});

test('copies, notes and appeals are erased 90 days after the case closes', async () => {
  const { author, caseId } = await createProfileCase(server, { note: 'A note.' });
  await moderator.decideCase(caseId, 'hide');
  await appealLatestNotice(author, 'An appeal.');
  await moderator.decideCase(caseId, 'reject_appeal');

  server.clock.advance({ days: 89 });
  await runCleanUps(server.context);
  expect(await getCase(caseId)).toMatchObject({
    evidence: [{}],
    reports: [{ note: 'A note.' }],
    restrictions: [{ appealText: 'An appeal.' }],
  });

  server.clock.advance({ days: 1 });
  await runCleanUps(server.context);
  expect(await getCase(caseId)).toMatchObject({
    evidence: [],
    reports: [{ note: '' }],
    restrictions: [{ appealText: null }],
  });
});

test('an open case keeps its evidence past 90 days', async () => {
  const { caseId } = await createProfileCase(server);
  server.clock.advance({ days: 200 });
  await runCleanUps(server.context);

  expect((await getCase(caseId)).evidence).toHaveLength(1);
});
