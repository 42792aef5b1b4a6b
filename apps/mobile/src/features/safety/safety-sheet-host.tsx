import { useEffect, type ComponentProps } from 'react';
import { create } from 'zustand';
import { SafetySheet } from './safety-sheet';

type SafetySheetRequest = Omit<ComponentProps<typeof SafetySheet>, 'onClose'>;

const useSafetySheet = create<{ request: SafetySheetRequest | null }>(() => ({ request: null }));

export function openSafetySheet(request: SafetySheetRequest): void {
  useSafetySheet.setState({ request });
}

function closeSafetySheet(): void {
  useSafetySheet.setState({ request: null });
}

/** Holds the sheet above all screens, so that it stays open if the row that opened it goes away. */
export function SafetySheetHost() {
  const { request } = useSafetySheet();
  useEffect(() => closeSafetySheet, []);
  return request && <SafetySheet {...request} onClose={closeSafetySheet} />;
}
