import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

const autosaveIntervalMs = 5000;

/** Calls `saveDraft` every 5 seconds, on backgrounding and on leaving. It must be a stable function. */
export function useAutosave(saveDraft: () => unknown): void {
  useEffect(() => {
    const timer = setInterval(saveDraft, autosaveIntervalMs);
    // In a browser this also fires when the tab reloads or closes.
    const subscription = AppState.addEventListener('change', saveDraft);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [saveDraft]);

  useFocusEffect(useCallback(() => () => void saveDraft(), [saveDraft]));
}
