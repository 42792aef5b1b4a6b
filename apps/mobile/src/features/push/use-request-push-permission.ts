import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAccountStorage } from '../../api/account-storage';
import { useServices } from '../../services';
import { useHasPush } from './use-has-push';
import { pushStatusQueryKey } from './use-push-status';

const hasAskedKey = 'push/has-asked';

/** Returns a function to call after each sent letter. Only the first call on a device asks. */
export function useRequestPushPermission(): () => void {
  const { notifications } = useServices();
  const hasPush = useHasPush();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      if (!notifications || !hasPush || (await storage.readItem(hasAskedKey))) return;
      await storage.writeItem(hasAskedKey, true);
      await notifications.requestPermission();
      await queryClient.invalidateQueries({ queryKey: pushStatusQueryKey });
    },
  }).mutate;
}
