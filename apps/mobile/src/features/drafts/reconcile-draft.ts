import type { Draft } from '@penpal/contract';
import { addOtherVersion, hasUnsyncedChange, type LocalDraft } from './draft';

function adoptServerDraft(localDraft: LocalDraft | null, serverDraft: Draft): LocalDraft {
  return {
    ...serverDraft,
    syncedRevision: serverDraft.revision,
    pushedRevisions: [],
    otherVersions: localDraft?.otherVersions ?? [],
  };
}

/** Finding its own upload on the server is no conflict for a draft: it builds on that upload. */
function acknowledgePush(localDraft: LocalDraft | null, serverDraft: Draft): LocalDraft | null {
  if (!localDraft?.pushedRevisions.includes(serverDraft.revision)) return localDraft;
  return { ...localDraft, syncedRevision: serverDraft.revision, pushedRevisions: [] };
}

function mergeDrafts(
  localDraft: LocalDraft | null,
  serverDraft: Draft,
  unusedId: string,
): LocalDraft {
  if (!localDraft || !hasUnsyncedChange(localDraft))
    return adoptServerDraft(localDraft, serverDraft);
  if (serverDraft.revision === localDraft.syncedRevision) return localDraft;

  // Both sides have changed. Text always wins over a send or a discard.
  if (localDraft.body === '') return adoptServerDraft(localDraft, serverDraft);
  const rebasedDraft = { ...localDraft, syncedRevision: serverDraft.revision };
  if (serverDraft.body === '') return { ...rebasedDraft, id: unusedId };
  return addOtherVersion(rebasedDraft, serverDraft.body);
}

/**
 * Combines this device's draft with the server's, losing no unsynced text. Null when there is
 * nothing left to keep. Text that outlives a draft sent elsewhere moves to `unusedId`.
 */
export function reconcileDraft(
  localDraft: LocalDraft | null,
  serverDraft: Draft,
  unusedId: string,
): LocalDraft | null {
  const draft = mergeDrafts(acknowledgePush(localDraft, serverDraft), serverDraft, unusedId);
  const isFinished =
    draft.body === '' && draft.otherVersions.length === 0 && !hasUnsyncedChange(draft);
  return isFinished ? null : draft;
}
