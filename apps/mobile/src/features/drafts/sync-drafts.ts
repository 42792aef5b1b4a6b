import { isRefusal, type Draft } from '@penpal/contract';
import { randomUUID } from 'expo-crypto';
import { callApi } from '../../api/call-api';
import { fetchAllItems } from '../../api/queries';
import { hasUnsyncedChange, type LocalDraft } from './draft';
import { listDrafts, type DraftStore } from './draft-store';
import { reconcileDraft } from './reconcile-draft';

async function pushDraft(store: DraftStore, pushedDraft: LocalDraft, onFoundSent: () => void) {
  const { draft: serverDraft, isSent } = await callApi('saveDraft', {
    ...pushedDraft,
    baseRevision: pushedDraft.syncedRevision,
  });

  const isAccepted = serverDraft.revision === pushedDraft.revision;
  await store.updateDraft(pushedDraft.recipientId, (storedDraft) => {
    let draft = storedDraft;
    if (draft && isAccepted) {
      draft = { ...draft, syncedRevision: serverDraft.revision };
    }
    if (isSent && draft?.body === pushedDraft.body) {
      draft = { ...draft, id: randomUUID(), body: '' };
      onFoundSent();
    }
    return reconcileDraft(draft, serverDraft, randomUUID());
  });
  // The draft now builds on the server's revision, so it can be pushed again.
  if (!isAccepted) store.requestSync();
}

function shouldPushDraft(draft: LocalDraft, serverDrafts: Draft[]): boolean {
  // The server keeps its version until the writer has chosen.
  if (draft.otherVersions.length > 0) return false;
  // Only a style or a tick has been chosen so far.
  if (draft.body === '' && draft.syncedRevision === null) return false;
  // An unlisted draft is pushed, not dropped: the response tells whether it was sent or discarded.
  return (
    hasUnsyncedChange(draft) ||
    !serverDrafts.some(({ recipientId }) => recipientId === draft.recipientId)
  );
}

/** Pulls, then pushes. Calls `onFoundSent` for a draft that was sent without this device knowing. */
export async function syncDrafts(store: DraftStore, onFoundSent: () => void): Promise<void> {
  const serverDrafts = await fetchAllItems((cursor) => callApi('listDrafts', { cursor }));
  for (const serverDraft of serverDrafts) {
    await store.updateDraft(serverDraft.recipientId, (draft) =>
      reconcileDraft(draft, serverDraft, randomUUID()),
    );
  }

  for (const draft of listDrafts(store.state.getState())) {
    if (!shouldPushDraft(draft, serverDrafts)) continue;
    await pushDraft(store, draft, onFoundSent).catch((error: unknown) => {
      // A draft that the server cannot hold stays on this device, and must not hold up the others.
      if (!isRefusal(error, 'invalid_input', 'body_too_large', 'draft_limit')) throw error;
    });
  }
}
