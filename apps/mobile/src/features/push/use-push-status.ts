import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useAccountStorage } from '../../api/account-storage';
import { useServices } from '../../services';

const isMutedKey = 'push/is-muted';

export const pushStatusQueryKey = ['pushStatus'];

/** This device's permission, and whether the member gets notifications on it. */
export function usePushStatus() {
  const { notifications } = useServices();
  const storage = useAccountStorage();
  return useQuery({
    queryKey: pushStatusQueryKey,
    async queryFn() {
      const permission = await notifications?.getPermission();
      const isMuted = await storage.readItem<boolean>(isMutedKey);
      return { permission, isOn: permission === 'granted' && !isMuted };
    },
    enabled: notifications !== undefined,
    networkMode: 'always',
    // The permission can change in the phone's settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  }).data;
}

export function useSetPushEnabled() {
  const { notifications } = useServices();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(isEnabled: boolean) {
      await storage.writeItem(isMutedKey, !isEnabled);
      if (!isEnabled) return;
      if ((await notifications?.getPermission()) === 'blocked') await Linking.openSettings();
      else await notifications?.requestPermission();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: pushStatusQueryKey }),
  });
}
