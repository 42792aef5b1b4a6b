import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runCleanUps } from '../../src/worker/clean-ups';
import { createPenPals, letterFactory, sendLetter } from '../support/letters';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

async function createSavedDraft(fields = {}) {
  const { requester: writer, recipient } = await createPenPals(server);
  const draft = {
    ...letterFactory.build(fields),
    recipientId: recipient.id,
    stationeryId: 'cotton',
    envelopeId: 'kraft',
    tickedQuestions: ['a'],
    revision: randomUUID(),
  };
  await writer.call('saveDraft', { ...draft, baseRevision: null });
  const saveRevision = (changes) =>
    writer.call('saveDraft', {
      ...draft,
      revision: randomUUID(),
      baseRevision: draft.revision,
      ...changes,
    });
  return { writer, recipient, draft, saveRevision };
}

test('a draft longer than a letter may be is listed whole', async () => {
  const { writer, draft } = await createSavedDraft({ body: 'a'.repeat(9000) });

  expect((await writer.call('listDrafts')).items).toEqual([draft]);
});

test('of two saves from the same base, the second gets the first back', async () => {
  const { saveRevision } = await createSavedDraft();
  const first = await saveRevision({ body: 'From the phone' });

  const second = await saveRevision({ body: 'From the laptop' });

  expect(second.draft).toEqual(first.draft);
});

test('a draft that was sent is not listed', async () => {
  const { writer, recipient, draft } = await createSavedDraft();

  await sendLetter(writer, recipient, draft);

  expect((await writer.call('listDrafts')).items).toEqual([]);
});

test('a draft stays when other text is sent under its id', async () => {
  const { writer, recipient, draft } = await createSavedDraft();

  await sendLetter(writer, recipient, { id: draft.id });

  expect((await writer.call('listDrafts')).items).toEqual([draft]);
});

test('saving a draft that was sent reports it and empties it', async () => {
  const { writer, recipient, draft, saveRevision } = await createSavedDraft();
  await sendLetter(writer, recipient, draft);

  expect(await saveRevision({})).toMatchObject({ isSent: true, draft: { body: '' } });
});

test('each pen pal has their own note', async () => {
  const { requester, recipient, connectionId: id } = await createPenPals(server);

  await requester.call('saveNote', { id, text: 'Her cat is called Miso.' });

  expect(await requester.call('getNote', { id })).toEqual({ text: 'Her cat is called Miso.' });
  expect(await recipient.call('getNote', { id })).toEqual({ text: '' });
});

test('a member can sync 500 drafts and no more', async () => {
  const { writer, draft, saveRevision } = await createSavedDraft();
  const createRow = () => ({
    ...draft,
    memberId: writer.id,
    recipientId: randomUUID(),
    createdAt: new Date(),
  });
  await server.db
    .insertInto('drafts')
    .values(Array.from({ length: 498 }, createRow))
    .execute();

  expect(await getOutcome(saveRevision({ recipientId: randomUUID() }))).toBe('ok');
  expect(await getOutcome(saveRevision({ recipientId: randomUUID() }))).toBe('draft_limit');
});

test.each([
  ['', 0],
  ['Still writing', 1],
])('after 91 days, a draft with the body "%s" leaves %i rows', async (body, expectedRowCount) => {
  const { writer, saveRevision } = await createSavedDraft();
  await saveRevision({ body });
  server.clock.advance({ days: 91 });

  await runCleanUps(server.context);

  const rows = await server.db
    .selectFrom('drafts')
    .select('id')
    .where('memberId', '=', writer.id)
    .execute();
  expect(rows).toHaveLength(expectedRowCount);
});
