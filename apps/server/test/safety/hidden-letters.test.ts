import { expect, test } from 'vitest';
import { createPenPals, insertLetters, sendLetter } from '../support/letters';
import { createModerator, reportTarget } from '../support/moderation';
import { listAllItems } from '../support/paging';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

test('a visible letter is not listed', async () => {
  const { recipient } = await createPenPals(server);

  expect(await listAllItems(recipient, 'listHiddenLetters')).toEqual([]);
});

test("after the sender's block, only the id and time of each received letter are listed", async () => {
  const { requester, recipient, letter } = await createPenPals(server);
  await sendLetter(recipient, requester);

  await requester.call('blockMember', { memberId: recipient.id });

  expect(await listAllItems(recipient, 'listHiddenLetters')).toEqual([
    { id: letter.id, arrivesAt: letter.arrivesAt, isReported: false },
  ]);
});

test('a listed letter reaches a moderator with its text', async () => {
  const { requester, recipient, letter } = await createPenPals(server);
  await requester.call('blockMember', { memberId: recipient.id });
  const [hiddenLetter] = await listAllItems(recipient, 'listHiddenLetters');

  const caseId = await reportTarget(server, recipient, 'letter', hiddenLetter.id);

  const moderator = await createModerator(server);
  const { evidence } = await moderator.call('getCase', { id: caseId });
  expect(evidence[0].content.text).toBe(letter.body);
});

test('paging returns each letter once', async () => {
  const { requester, recipient, connectionId } = await createPenPals(server);
  const bodies = Array.from({ length: 45 }, (_, index) => `Letter ${index}`);
  await insertLetters(server, { connectionId, sender: requester, recipient, bodies });
  await recipient.call('blockMember', { memberId: requester.id });

  const ids = (await listAllItems(recipient, 'listHiddenLetters')).map(({ id }) => id);

  expect(ids).toHaveLength(46);
  expect(new Set(ids).size).toBe(46);
});
