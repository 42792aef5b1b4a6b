import type { Draft } from '@penpal/contract';
import {
  addOtherVersion,
  emptyDraftContent,
  hasUnsyncedChange,
  isDraftEmpty,
  type LocalDraft,
} from './draft';

function adoptServerDraft(localDraft: LocalDraft | null, serverDraft: Draft): LocalDraft {
  return {
    ...serverDraft,
    ...(serverDraft.body === '' && emptyDraftContent),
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
  if (serverDraft.revision === localDraft?.syncedRevision) return localDraft;
  if (!localDraft || !hasUnsyncedChange(localDraft))
    return adoptServerDraft(localDraft, serverDraft);

  // Both sides have changed. Text always wins over a send or a discard.
  if (localDraft.body === '') return adoptServerDraft(localDraft, serverDraft);
  const rebasedDraft = { ...localDraft, syncedRevision: serverDraft.revision };
  // A draft that never synced has an id of its own, which a send in progress may be using.
  const hasSpentId = serverDraft.body === '' && localDraft.syncedRevision !== null;
  if (hasSpentId) return { ...rebasedDraft, id: unusedId };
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
  const isFinished = isDraftEmpty(draft) && !hasUnsyncedChange(draft);
  return isFinished ? null : draft;
}
