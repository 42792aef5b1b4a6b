import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDeviceDraft } from './device-draft';

/** Keeps a form's unsaved values across restarts. Returns a function that clears them. */
export function useFormDraft<Values extends FieldValues, Parsed>(
  key: string,
  { reset, subscribe }: UseFormReturn<Values, unknown, Parsed>,
): () => Promise<void> {
  const { draft, isLoaded, setDraft, clearDraft } = useDeviceDraft<Values>(key);
  const restoreDraft = useEffectEvent(() => draft && reset(draft, { keepDefaultValues: true }));

  useEffect(() => {
    if (!isLoaded) return;
    restoreDraft();
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && setDraft(values),
    });
  }, [isLoaded, subscribe, setDraft]);

  return clearDraft;
}
