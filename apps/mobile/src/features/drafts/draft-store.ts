import { createStore, useStore } from 'zustand';
import { useAccountStorage, type AccountStorage } from '../../api/account-storage';
import type { LocalDraft } from './draft';

const keyPrefix = 'letter-draft/';

interface DraftsState {
  isLoaded: boolean;
  draftsByRecipientId: Record<string, LocalDraft | null>;
  /** `useDraftSync` runs whenever this is replaced. */
  syncRequest: { shouldPull: boolean } | null;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

/** Every operation starts from storage, not from memory, because another tab may have written. */
function createDraftStore(storage: AccountStorage) {
  const state = createStore<DraftsState>(() => ({
    isLoaded: false,
    draftsByRecipientId: {},
    syncRequest: null,
  }));
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(runOperation: () => Promise<Result>): Promise<Result> {
    const operation = lastOperation.then(runOperation, runOperation);
    lastOperation = operation;
    return operation;
  }

  function loadDrafts(): Promise<void> {
    return enqueueOperation(async () => {
      const drafts = await storage.readItems<LocalDraft>(keyPrefix);
      const entries = drafts.map((draft) => [draft.recipientId, draft] as const);
      state.setState({ isLoaded: true, draftsByRecipientId: Object.fromEntries(entries) });
    });
  }

  /** Returning null from `applyChange` removes the draft. */
  function updateDraft(
    recipientId: string,
    applyChange: (draft: LocalDraft | null) => LocalDraft | null,
  ): Promise<LocalDraft | null> {
    return enqueueOperation(async () => {
      const draft = applyChange(await storage.readItem<LocalDraft>(keyPrefix + recipientId));
      await storage.writeItem(keyPrefix + recipientId, draft);
      state.setState(({ draftsByRecipientId }) => ({
        draftsByRecipientId: { ...draftsByRecipientId, [recipientId]: draft },
      }));
      return draft;
    });
  }

  return {
    accountId: storage.accountId,
    state,
    loadDrafts,
    updateDraft,
    requestPush: () => state.setState({ syncRequest: { shouldPull: false } }),
    requestSync: () => state.setState({ syncRequest: { shouldPull: true } }),
  };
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
