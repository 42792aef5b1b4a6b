// Drafts that stay on one device: a post, or an edit to a private note or the profile.
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useAccountStorage, type AccountStorage } from '../../api/account-storage';
import { useAutosave } from '../../ui/use-autosave';

const keyPrefix = 'device-draft/';

export function useDeviceDraftCount(): number {
  const storage = useAccountStorage();
  const [draftCount, setDraftCount] = useState(0);
  useEffect(() => {
    void storage.readItems(keyPrefix).then((drafts) => setDraftCount(drafts.length));
  }, [storage]);
  return draftCount;
}

function createDeviceDraftEditor<Draft>(storage: AccountStorage, key: string) {
  const state = createStore(() => ({
    draft: null as Draft | null,
    isLoaded: false,
    hasSaveFailed: false,
  }));
  let savedDraft: Draft | null = null;

  async function loadDraft(): Promise<void> {
    savedDraft = await storage.readItem<Draft>(keyPrefix + key);
    state.setState({ draft: savedDraft, isLoaded: true });
  }

  async function saveDraft(): Promise<void> {
    const { draft } = state.getState();
    if (draft === savedDraft) return;
    try {
      await storage.writeItem(keyPrefix + key, draft);
      savedDraft = draft;
      state.setState({ hasSaveFailed: false });
    } catch {
      state.setState({ hasSaveFailed: true });
    }
  }

  function setDraft(draft: Draft | null): void {
    state.setState({ draft });
  }

  function clearDraft(): Promise<void> {
    setDraft(null);
    return saveDraft();
  }

  return { state, loadDraft, setDraft, saveDraft, clearDraft };
}

/** Loads and autosaves the draft under `key`. `draft` is null while there is none. */
export function useDeviceDraft<Draft>(key: string) {
  const storage = useAccountStorage();
  const [{ state, loadDraft, ...actions }] = useState(() =>
    createDeviceDraftEditor<Draft>(storage, key),
  );
  useEffect(() => void loadDraft(), [loadDraft]);
  useAutosave(actions.saveDraft);
  return { ...actions, ...useStore(state) };
}
