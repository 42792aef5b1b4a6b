import { createStore, useStore } from 'zustand';
import { useAccountStorage, type AccountStorage } from '../../api/account-storage';
import type { LocalDraft } from './draft';

const keyPrefix = 'letter-draft/';

interface DraftsState {
  isLoaded: boolean;
  /** `useDraftSync` runs whenever this goes up. */
  syncRequestCount: number;
  draftsByRecipientId: Record<string, LocalDraft | null>;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

function createDraftStore(storage: AccountStorage) {
  const state = createStore<DraftsState>(() => ({
    isLoaded: false,
    syncRequestCount: 0,
    draftsByRecipientId: {},
  }));

  async function loadDrafts() {
    const drafts = await storage.readItems<LocalDraft>(keyPrefix);
    const draftsByRecipientId = Object.fromEntries(
      drafts.map((draft) => [draft.recipientId, draft]),
    );
    state.setState({ isLoaded: true, draftsByRecipientId });
  }

  let lastOperation: Promise<unknown> = loadDrafts();

  /**
   * Applies one change at a time. It starts from storage, not from memory, because another
   * browser tab may have written since. Returning null from `applyChange` removes the draft.
   */
  function updateDraft<Result extends LocalDraft | null>(
    recipientId: string,
    applyChange: (draft: LocalDraft | null) => Result,
  ): Promise<Result> {
    const runUpdate = async () => {
      const draft = applyChange(await storage.readItem<LocalDraft>(keyPrefix + recipientId));
      await storage.writeItem(keyPrefix + recipientId, draft);
      state.setState(({ draftsByRecipientId }) => ({
        draftsByRecipientId: { ...draftsByRecipientId, [recipientId]: draft },
      }));
      return draft;
    };
    const operation = lastOperation.then(runUpdate, runUpdate);
    lastOperation = operation;
    return operation;
  }

  function requestSync(): void {
    state.setState(({ syncRequestCount }) => ({ syncRequestCount: syncRequestCount + 1 }));
  }

  return { state, updateDraft, requestSync };
}

const storesByStorage = new WeakMap<AccountStorage, DraftStore>();

function getDraftStore(storage: AccountStorage): DraftStore {
  const store = storesByStorage.get(storage) ?? createDraftStore(storage);
  storesByStorage.set(storage, store);
  return store;
}

export function useDraftStore(): DraftStore {
  return getDraftStore(useAccountStorage());
}

export function listDrafts({ draftsByRecipientId }: DraftsState): LocalDraft[] {
  return Object.values(draftsByRecipientId).filter((draft) => draft !== null);
}

/** Every draft on this device that holds text. */
export function useDraftsWithText(): LocalDraft[] {
  return listDrafts(useStore(useDraftStore().state)).filter(
    (draft) => draft.body.trim() !== '' || draft.otherVersions.length > 0,
  );
}

export function useStoredDraft(recipientId: string): LocalDraft | null {
  return useStore(useDraftStore().state, (state) => state.draftsByRecipientId[recipientId] ?? null);
}
