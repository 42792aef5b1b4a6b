import { useQueryClient } from '@tanstack/react-query';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, type ComponentProps } from 'react';
import { create } from 'zustand';
import { listCachedPages } from '../../api/queries';
import { SafetySheet } from './safety-sheet';

type SafetySheetRequest = Omit<ComponentProps<typeof SafetySheet>, 'onClose'>;

const useSafetySheet = create<{ request: SafetySheetRequest | null }>(() => ({ request: null }));

export function openSafetySheet(request: SafetySheetRequest): void {
  useSafetySheet.setState({ request });
}

function closeSafetySheet(): void {
  useSafetySheet.setState({ request: null });
}

/** The other member of the thread or composer that is on screen, if one is. */
function useCorrespondentId(): string | undefined {
  const queryClient = useQueryClient();
  const { id, memberId } = useGlobalSearchParams<{ id?: string; memberId?: string }>();
  const pathname = usePathname();
  if (pathname.startsWith('/write/')) return memberId;
  if (!pathname.startsWith('/letters/')) return undefined;
  return listCachedPages(queryClient, 'readThread').find((page) => page.connection.id === id)
    ?.connection.member.id;
}

/** Holds the sheet above all screens, so that it stays open if the row that opened it goes away. */
export function SafetySheetHost() {
  const { request } = useSafetySheet();
  const { segment } = useGlobalSearchParams<{ segment?: string }>();
  const correspondentId = useCorrespondentId();
  useEffect(() => closeSafetySheet, []);
  if (!request) return null;

  // A block leaves that member's thread or composer nothing to show.
  const onBlocked =
    request.member && request.member.id === correspondentId
      ? () => router.dismissTo({ pathname: '/mailbox', params: { segment } })
      : undefined;
  return <SafetySheet onBlocked={onBlocked} {...request} onClose={closeSafetySheet} />;
}
