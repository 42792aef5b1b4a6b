import { expect, test } from 'vitest';
import { createPenPals, insertLetters } from '../support/letters';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function createCorrespondence(bodies) {
  const { requester: sender, recipient, connectionId } = await createPenPals(server);
  const letters = await insertLetters(server, { connectionId, sender, recipient, bodies });
  const searchLetters = async (text) => (await recipient.call('searchLetters', { text })).items;
  return { recipient, letters, searchLetters };
}

test.each([
  ['  CREME  brulee ', 'crème brûlée'],
  ['crème', 'CRE\u0300ME'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['ΟΔΟΣ', 'οδός'],
  ["o'clock", 'o’clock'],
  ['كتاب', 'كِتَاب'],
  ['雪', '雪'],
  ['カメラ', 'ｶﾒﾗ'],
  ['ทะเล', 'ทะเล'],
  ['편지', '편지'],
])('"%s" finds the passage "%s"', async (text, passage) => {
  const body = `${'Œuvre… 😀 '.repeat(30)}今日${passage}です`;
  const { searchLetters } = await createCorrespondence([body]);

  const [result] = await searchLetters(text);

  expect(body.slice(result.matchStart, result.matchEnd)).toBe(passage);
  expect(result.excerpt).toBe(body.slice(result.excerptStart));
});

test('every word must occur, in any order', async () => {
  const { searchLetters, letters } = await createCorrespondence(['A red kite', 'A red door']);

  expect((await searchLetters('kite red')).map(({ id }) => id)).toEqual([letters[0].id]);
});

test.each(['%', '_', '\\'])('%s is searched as text', async (text) => {
  const { searchLetters, letters } = await createCorrespondence([`a ${text} b`, 'plain']);

  expect((await searchLetters(text)).map(({ id }) => id)).toEqual([letters[0].id]);
});

test("a result's cursor opens the thread at its letter", async () => {
  const { searchLetters, recipient } = await createCorrespondence([
    'Older',
    'The lighthouse',
    ...Array(30).fill('Newer'),
  ]);
  const [{ connectionId, threadCursor }] = await searchLetters('lighthouse');

  const { items } = await recipient.call('readThread', { id: connectionId, cursor: threadCursor });

  expect(items.map(({ body }) => body)).toEqual(['The lighthouse', 'Older']);
});
