import { expect, test } from 'vitest';
import { emptyDraftContent } from '../src/features/drafts/draft';
import { reconcileDraft } from '../src/features/drafts/reconcile-draft';

const baseDraft = {
  ...emptyDraftContent,
  id: 'draft-id',
  recipientId: 'ben',
  body: 'Dear Ben',
  revision: 'base',
};
const syncedDraft = {
  ...baseDraft,
  syncedRevision: 'base',
  pushedRevisions: [],
  otherVersions: [],
};

function editLocally(body) {
  return { ...syncedDraft, body, revision: 'local' };
}

function editOnServer(body) {
  return { ...baseDraft, body, revision: 'server' };
}

test("an unchanged draft takes the server's text", () => {
  expect(reconcileDraft(syncedDraft, editOnServer('Hello'), 'new-id')).toMatchObject({
    body: 'Hello',
    syncedRevision: 'server',
    otherVersions: [],
  });
});

test('a local change stays while the server is unchanged', () => {
  expect(reconcileDraft(editLocally('Hi'), baseDraft, 'new-id')).toEqual(editLocally('Hi'));
});

test('changes on both sides are both kept', () => {
  expect(reconcileDraft(editLocally('Hi'), editOnServer('Hello'), 'new-id')).toMatchObject({
    body: 'Hi',
    otherVersions: ['Hello'],
  });
});

test("there is no conflict when the local text contains the server's", () => {
  expect(reconcileDraft(editLocally('Hello again'), editOnServer('Hello'), 'new-id')).toMatchObject(
    { body: 'Hello again', otherVersions: [] },
  );
});

test('an unchanged copy of a draft sent elsewhere is dropped', () => {
  expect(reconcileDraft(syncedDraft, editOnServer(''), 'new-id')).toBeNull();
});

test('a changed copy of a draft sent elsewhere stays under a new id', () => {
  expect(reconcileDraft(editLocally('Hi'), editOnServer(''), 'new-id')).toMatchObject({
    id: 'new-id',
    body: 'Hi',
  });
});

test('a discard does not remove text written elsewhere since', () => {
  expect(reconcileDraft(editLocally(''), editOnServer('Hello'), 'new-id')).toMatchObject({
    body: 'Hello',
  });
});

test("a device's own upload is no conflict after its response was lost", () => {
  const localDraft = { ...editLocally('the'), pushedRevisions: ['server'] };

  expect(reconcileDraft(localDraft, editOnServer('teh'), 'new-id')).toMatchObject({
    body: 'the',
    otherVersions: [],
  });
});

test('a new draft keeps its id when the server holds an earlier, emptied one', () => {
  const newDraft = { ...editLocally('Hi'), syncedRevision: null };

  expect(reconcileDraft(newDraft, editOnServer(''), 'new-id')).toMatchObject({
    id: 'draft-id',
    otherVersions: [],
  });
});

test('deleting all the text keeps the chosen stationery', () => {
  const emptiedDraft = {
    ...editLocally(''),
    stationeryId: 'onionskin',
    pushedRevisions: ['local'],
  };
  const serverDraft = { ...baseDraft, body: '', revision: 'local' };

  expect(reconcileDraft(emptiedDraft, serverDraft, 'new-id')).toMatchObject({
    stationeryId: 'onionskin',
  });
});
