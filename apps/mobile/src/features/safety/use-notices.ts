import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccountStorage } from '../../api/account-storage';
import { useApiPages } from '../../api/queries';

const dismissedIdsKey = 'dismissed-notice-ids';

export function useNotices() {
  const query = useApiPages('listNotices', {}, { enabled: useIsFocused() });
  return { query, notices: query.data?.pages.flatMap((page) => page.items) ?? [] };
}

/** The notices that were dismissed on this device. `dismissedIds` is undefined while it loads. */
export function useDismissedNotices() {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const queryKey = [dismissedIdsKey];
  const { data: dismissedIds } = useQuery({
    queryKey,
    queryFn: async () => (await storage.readItem<string[]>(dismissedIdsKey)) ?? [],
    networkMode: 'always',
  });
  const { mutate: dismissNotice } = useMutation({
    mutationFn: (id: string) => storage.writeItem(dismissedIdsKey, [...(dismissedIds ?? []), id]),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { dismissedIds, dismissNotice };
}
