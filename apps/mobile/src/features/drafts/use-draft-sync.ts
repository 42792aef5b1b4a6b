import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '../../ui/toast';
import { useDraftStore, type DraftStore } from './draft-store';
import { pullDrafts, pushChangedDrafts, type OnFoundSent } from './sync-drafts';

const syncIntervalMs = 60_000;

/** Syncs whenever there is cause to, one run at a time. Returns a function that stops it. */
function startDraftSync(store: DraftStore, onFoundSent: OnFoundSent): () => void {
  let isRunning = false;
  let isPushDue = false;
  let isPullDue = false;

  async function syncDrafts(shouldPull: boolean) {
    if (shouldPull) await store.loadDrafts();
    if (!onlineManager.isOnline()) return;
    await pushChangedDrafts(store, onFoundSent);
    if (shouldPull) await pullDrafts(store, onFoundSent);
  }

  async function runDueSyncs() {
    isRunning = true;
    while (isPushDue) {
      const shouldPull = isPullDue;
      isPushDue = false;
      isPullDue = false;
      // After a failure the drafts are still marked unsynced, so the next run retries them.
      await syncDrafts(shouldPull).catch(() => undefined);
    }
    isRunning = false;
  }

  const timer = setInterval(() => focusManager.isFocused() && store.requestSync(), syncIntervalMs);
  const unsubscribeFunctions = [
    onlineManager.subscribe(store.requestSync),
    focusManager.subscribe(store.requestSync),
    store.state.subscribe(({ syncRequest }, previousState) => {
      if (!syncRequest || syncRequest === previousState.syncRequest) return;
      isPushDue = true;
      isPullDue ||= syncRequest.shouldPull;
      if (!isRunning) void runDueSyncs();
    }),
  ];
  store.requestSync();

  return () => {
    isPushDue = false;
    clearInterval(timer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}

export function useDraftSync(): void {
  const store = useDraftStore();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      startDraftSync(store, () => {
        showToast('Your letter was sent.');
        void queryClient.invalidateQueries();
      }),
    [store, queryClient],
  );
}
