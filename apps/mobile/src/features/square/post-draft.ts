import type { Input } from '@penpal/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useAccountStorage, type AccountStorage } from '../../api/account-storage';
import { useAutosave } from '../../ui/use-autosave';

const storageKey = 'post-draft';

/** Its id becomes the post's id. */
export type PostDraft = Input<'createPost'>;

export type PostDraftEditor = ReturnType<typeof usePostDraftEditor>;

/** The draft on this device when the caller mounted: null if none, undefined while it loads. */
export function useStoredPostDraft(): PostDraft | null | undefined {
  const storage = useAccountStorage();
  const [draft, setDraft] = useState<PostDraft | null>();
  useEffect(() => {
    storage.readItem<PostDraft>(storageKey).then(setDraft, () => setDraft(null));
  }, [storage]);
  return draft;
}

function createEmptyDraft(): PostDraft {
  return { id: randomUUID(), text: '', tags: [] };
}

function createPostDraftEditor(storage: AccountStorage, initialDraft: PostDraft) {
  const state = createStore(() => ({ draft: initialDraft, hasSaveFailed: false }));
  let savedDraft = initialDraft;

  function changeDraft(changes: Partial<PostDraft>): void {
    state.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
  }

  async function saveDraft(): Promise<void> {
    const { draft } = state.getState();
    if (draft === savedDraft) return;
    try {
      await storage.writeItem(storageKey, draft.text.trim() === '' ? null : draft);
      savedDraft = draft;
      state.setState({ hasSaveFailed: false });
    } catch {
      state.setState({ hasSaveFailed: true });
    }
  }

  function clearDraft(): Promise<void> {
    changeDraft(createEmptyDraft());
    return saveDraft();
  }

  return { state, changeDraft, saveDraft, clearDraft };
}

export function usePostDraftEditor(storedDraft: PostDraft | null) {
  const storage = useAccountStorage();
  const [{ state, ...actions }] = useState(() =>
    createPostDraftEditor(storage, storedDraft ?? createEmptyDraft()),
  );
  useAutosave(actions.saveDraft);
  return { ...actions, ...useStore(state) };
}
