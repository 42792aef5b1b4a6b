import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useAutosave } from '../../ui/use-autosave';
import {
  addOtherVersion,
  emptyDraftContent,
  hasUnsyncedChange,
  type DraftContent,
  type LocalDraft,
} from './draft';
import { useDraftStore, useStoredDraft, type DraftStore } from './draft-store';

type DraftChanges = Partial<DraftContent & Pick<LocalDraft, 'id' | 'otherVersions'>>;

interface EditorState {
  unsavedChanges: DraftChanges | null;
  /** The stored body that `unsavedChanges` started from. */
  baseBody: string;
  hasSaveFailed: boolean;
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;

function createDraft(recipientId: string): LocalDraft {
  return {
    ...emptyDraftContent,
    id: randomUUID(),
    recipientId,
    revision: randomUUID(),
    syncedRevision: null,
    pushedRevisions: [],
    otherVersions: [],
  };
}

function createDraftEditor(store: DraftStore, recipientId: string) {
  const state = createStore<EditorState>(() => ({
    unsavedChanges: null,
    baseBody: '',
    hasSaveFailed: false,
  }));

  const getStoredDraft = () => store.state.getState().draftsByRecipientId[recipientId];

  function changeDraft(changes: DraftChanges): void {
    const storedBody = getStoredDraft()?.body ?? '';
    state.setState(({ unsavedChanges, baseBody }) => ({
      unsavedChanges: { ...unsavedChanges, ...changes },
      baseBody: unsavedChanges ? baseBody : storedBody,
    }));
  }

  /** Resolves to the draft as it now stands, also if the device could not store it. */
  async function saveDraft(): Promise<LocalDraft> {
    const { unsavedChanges, baseBody } = state.getState();
    let draft = getStoredDraft() ?? createDraft(recipientId);
    if (!unsavedChanges) return draft;

    try {
      await store.updateDraft(recipientId, (storedDraft) => {
        draft = {
          ...(storedDraft ?? createDraft(recipientId)),
          ...unsavedChanges,
          revision: randomUUID(),
        };
        // Another tab or device has changed the stored body during this edit.
        if (storedDraft && storedDraft.body !== baseBody)
          draft = addOtherVersion(draft, storedDraft.body);
        return draft;
      });
    } catch {
      // The id is kept, so that sending twice cannot make two letters.
      changeDraft({ id: draft.id });
      state.setState({ hasSaveFailed: true });
      return { ...draft, ...unsavedChanges };
    }
    state.setState((current) => ({
      unsavedChanges: current.unsavedChanges === unsavedChanges ? null : current.unsavedChanges,
      baseBody: draft.body,
      hasSaveFailed: false,
    }));
    store.requestPush();
    return draft;
  }

  /** Leaves an empty draft, which tells the writer's other devices to drop their copies. */
  async function clearDraft(): Promise<void> {
    changeDraft({ ...emptyDraftContent, id: randomUUID() });
    await saveDraft();
  }

  /** Text that reached the draft while `sentBody` was being sent stays, under a new id. */
  async function clearSentDraft(sentBody: string): Promise<void> {
    const body = state.getState().unsavedChanges?.body ?? getStoredDraft()?.body;
    if (body === sentBody) return clearDraft();
    changeDraft({ id: randomUUID() });
    await saveDraft();
  }

  return { state, changeDraft, saveDraft, clearDraft, clearSentDraft };
}

export function useDraftEditor(recipientId: string) {
  const store = useDraftStore();
  const { state, ...actions } = useMemo(
    () => createDraftEditor(store, recipientId),
    [store, recipientId],
  );
  const { unsavedChanges, hasSaveFailed } = useStore(state);
  const storedDraft = useStoredDraft(recipientId);
  useAutosave(actions.saveDraft);
  useEffect(() => store.requestSync(), [store]);

  return {
    ...actions,
    draft: { ...emptyDraftContent, otherVersions: [], ...storedDraft, ...unsavedChanges },
    isSaved: storedDraft !== null && unsavedChanges === null,
    isSynced: storedDraft !== null && !hasUnsyncedChange(storedDraft),
    hasSaveFailed,
  };
}
