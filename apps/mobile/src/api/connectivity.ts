// "Offline" means that our own server cannot be reached, whatever the network reports.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverUrl } from './server-url';
import { withTimeout } from './with-timeout';

const probeTimeoutMs = 8000;
const offlineProbeIntervalMs = 4000;

export async function probeServer(): Promise<void> {
  const isReachable = await withTimeout(probeTimeoutMs, (signal) =>
    fetch(`${serverUrl}/healthz`, { method: 'HEAD', cache: 'no-store', signal }),
  ).then(
    (response) => response.ok,
    () => false,
  );
  onlineManager.setOnline(isReachable);
}

/** Keeps TanStack Query's online and focus state current. Returns a function that stops it. */
export function watchConnectivity(): () => void {
  // Replaces the default listener, which would trust the browser's online and offline events.
  onlineManager.setEventListener(() => undefined);
  // By default, NetInfo probes a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const stopNetInfo = NetInfo.addEventListener(() => void probeServer());
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(() => {
    if (!onlineManager.isOnline()) void probeServer();
  }, offlineProbeIntervalMs);

  return () => {
    stopNetInfo();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
}
