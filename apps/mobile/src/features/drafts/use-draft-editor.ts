import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useAutosave } from '../../ui/use-autosave';
import {
  addOtherVersion,
  emptyDraftContent,
  hasUnsyncedChange,
  isDraftEmpty,
  type DraftContent,
  type DraftStyle,
  type LocalDraft,
} from './draft';
import { useDraftStore, useStoredDraft, type DraftStore } from './draft-store';

type DraftChanges = Partial<DraftContent & Pick<LocalDraft, 'id' | 'otherVersions'>>;

interface EditorState {
  unsavedChanges: DraftChanges | null;
  /** The stored body that `unsavedChanges` started from. */
  baseBody: string;
  /** The style that an empty draft shows, until the first change makes it the draft's own. */
  initialStyle: DraftStyle | null;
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

function hasContent(draft: LocalDraft | null | undefined): boolean {
  return Boolean(draft && !isDraftEmpty(draft));
}

function createDraftEditor(store: DraftStore, recipientId: string, initialStyle: DraftStyle) {
  const state = createStore<EditorState>(() => ({
    unsavedChanges: null,
    baseBody: '',
    initialStyle,
    hasSaveFailed: false,
  }));

  const getStoredDraft = () => store.state.getState().draftsByRecipientId[recipientId];

  function changeDraft(changes: DraftChanges): void {
    const storedDraft = getStoredDraft();
    state.setState(({ unsavedChanges, baseBody, initialStyle }) => ({
      unsavedChanges: {
        ...(!hasContent(storedDraft) && initialStyle),
        ...unsavedChanges,
        ...changes,
      },
      baseBody: unsavedChanges ? baseBody : (storedDraft?.body ?? ''),
      initialStyle: null,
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
    state.setState({ initialStyle });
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

export function useDraftEditor(recipientId: string, getInitialStyle: () => DraftStyle) {
  const store = useDraftStore();
  const [{ state, ...actions }] = useState(() =>
    createDraftEditor(store, recipientId, getInitialStyle()),
  );
  const { unsavedChanges, initialStyle, hasSaveFailed } = useStore(state);
  const storedDraft = useStoredDraft(recipientId);
  useAutosave(actions.saveDraft);
  useEffect(() => store.requestSync(), [store]);

  return {
    ...actions,
    draft: {
      ...emptyDraftContent,
      otherVersions: [],
      ...storedDraft,
      ...(!hasContent(storedDraft) && initialStyle),
      ...unsavedChanges,
    },
    isSaved: storedDraft !== null && unsavedChanges === null,
    isSynced: storedDraft !== null && !hasUnsyncedChange(storedDraft),
    hasSaveFailed,
  };
}
