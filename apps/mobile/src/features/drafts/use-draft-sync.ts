import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '../../ui/toast';
import { useDraftStore, type DraftStore } from './draft-store';
import { syncDrafts } from './sync-drafts';

const syncIntervalMs = 60_000;

/** Syncs whenever there is cause to, one run at a time. Returns a function that stops it. */
function startDraftSync(store: DraftStore, onFoundSent: () => void): () => void {
  let isRunning = false;
  let isDue = false;

  async function runSync() {
    isDue = true;
    if (isRunning) return;
    isRunning = true;
    while (isDue && onlineManager.isOnline()) {
      isDue = false;
      // After a failure the drafts are still marked unsynced, so the next run retries them.
      await syncDrafts(store, onFoundSent).catch(() => undefined);
    }
    isRunning = false;
  }

  const scheduleSync = () => void runSync();
  const timer = setInterval(() => focusManager.isFocused() && scheduleSync(), syncIntervalMs);
  const unsubscribeFunctions = [
    onlineManager.subscribe(scheduleSync),
    focusManager.subscribe(scheduleSync),
    store.state.subscribe((state, previousState) => {
      if (state.syncRequestCount !== previousState.syncRequestCount) scheduleSync();
    }),
  ];
  scheduleSync();

  return () => {
    isDue = false;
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
