import { router, usePathname } from 'expo-router';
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
  // A block leaves a thread or a composer nothing to show.
  const isInCorrespondence = /^\/(letters|write)\//.test(usePathname());
  const leaveCorrespondence = isInCorrespondence ? () => router.dismissTo('/mailbox') : undefined;
  return (
    request && (
      <SafetySheet onBlocked={leaveCorrespondence} {...request} onClose={closeSafetySheet} />
    )
  );
}
