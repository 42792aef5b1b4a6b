import { isRefusal } from '@penpal/contract';
import { randomUUID } from 'expo-crypto';
import { callApi } from '../../api/call-api';
import { fetchAllItems } from '../../api/queries';
import { emptyDraftContent, hasUnsyncedChange, type LocalDraft } from './draft';
import { listDrafts, type DraftStore } from './draft-store';
import { reconcileDraft } from './reconcile-draft';

/** Called for a draft that turns out to have been sent without this device knowing. */
export type OnFoundSent = () => void;

async function pushDraft(store: DraftStore, recipientId: string, onFoundSent: OnFoundSent) {
  const pushedDraft = await store.updateDraft(
    recipientId,
    (draft) =>
      draft && {
        ...draft,
        pushedRevisions: [...new Set([...draft.pushedRevisions, draft.revision])],
      },
  );
  if (!pushedDraft) return;
  const input = { ...pushedDraft, baseRevision: pushedDraft.syncedRevision };
  const { draft: serverDraft, isSent } = await callApi('saveDraft', input, store.accountId);

  await store.updateDraft(recipientId, (draft) => {
    if (!isSent || draft?.body !== pushedDraft.body)
      return reconcileDraft(draft, serverDraft, randomUUID());
    onFoundSent();
    return reconcileDraft(
      { ...draft, ...emptyDraftContent, id: randomUUID() },
      serverDraft,
      randomUUID(),
    );
  });
  // After a conflict the draft builds on the server's revision, so it can be pushed again.
  if (serverDraft.revision !== pushedDraft.revision) store.requestPush();
}

function canPushDraft(draft: LocalDraft): boolean {
  const isKnownToServer = draft.syncedRevision !== null || draft.pushedRevisions.length > 0;
  // The server keeps its own version until the writer has chosen one.
  return draft.otherVersions.length === 0 && (draft.body !== '' || isKnownToServer);
}

async function pushDrafts(
  store: DraftStore,
  shouldPush: (draft: LocalDraft) => boolean,
  onFoundSent: OnFoundSent,
): Promise<void> {
  for (const draft of listDrafts(store.state.getState()).filter(canPushDraft).filter(shouldPush)) {
    await pushDraft(store, draft.recipientId, onFoundSent).catch((error: unknown) => {
      // A draft that the server cannot hold stays on this device, and must not hold up the others.
      if (!isRefusal(error, 'invalid_input', 'body_too_large', 'draft_limit')) throw error;
    });
  }
}

export function pushChangedDrafts(store: DraftStore, onFoundSent: OnFoundSent): Promise<void> {
  return pushDrafts(store, hasUnsyncedChange, onFoundSent);
}

export async function pullDrafts(store: DraftStore, onFoundSent: OnFoundSent): Promise<void> {
  const serverDrafts = await fetchAllItems((cursor) =>
    callApi('listDrafts', { cursor }, store.accountId),
  );
  for (const serverDraft of serverDrafts) {
    await store.updateDraft(serverDraft.recipientId, (draft) =>
      reconcileDraft(draft, serverDraft, randomUUID()),
    );
  }
  // An unlisted draft is pushed, not dropped: the response tells whether it was sent or discarded.
  const listedIds = serverDrafts.map((draft) => draft.recipientId);
  const isUnlisted = (draft: LocalDraft) =>
    draft.body !== '' && !listedIds.includes(draft.recipientId);
  await pushDrafts(store, isUnlisted, onFoundSent);
}
