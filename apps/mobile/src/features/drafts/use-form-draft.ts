import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDeviceDraft } from './device-draft';

/**
 * Keeps a form's unsaved changes across restarts, and returns a function that clears them.
 * Unchanged fields are left out, because another device may change those meanwhile.
 */
export function useFormDraft<Values extends FieldValues, Parsed>(
  key: string,
  {
    reset,
    subscribe,
    getValues,
    formState: { defaultValues },
  }: UseFormReturn<Values, unknown, Parsed>,
): () => Promise<void> {
  const { draft, isLoaded, setDraft, clearDraft } = useDeviceDraft<FieldValues>(key);
  const restoreChanges = useEffectEvent(() => {
    if (draft) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
  });
  const recordChanges = useEffectEvent((values: Values) => {
    const changes = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues?.[name]),
    );
    setDraft(changes.length > 0 ? Object.fromEntries(changes) : null);
  });

  useEffect(() => {
    if (!isLoaded) return;
    restoreChanges();
    return subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && recordChanges(values),
    });
  }, [isLoaded, subscribe]);

  return clearDraft;
}
