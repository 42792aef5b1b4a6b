import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { invalidateEndpoints } from '../../api/queries';
import { useServices } from '../../services';
import { usePushRegistration } from './use-push-registration';

/** Registers this device, refreshes the mailbox when a push arrives, and opens a tapped thread. */
export function usePushNotifications(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  usePushRegistration();

  useEffect(() => {
    if (!notifications) return;
    const refreshMailbox = () =>
      invalidateEndpoints(queryClient, ['getMailboxBadges', 'listMailbox', 'readThread']);
    const removeArrivalListener = notifications.addArrivalListener(refreshMailbox);
    const removeTapListener = notifications.addTapListener((connectionId) => {
      refreshMailbox();
      router.navigate(`/letters/${connectionId}`);
    });
    return () => {
      removeArrivalListener();
      removeTapListener();
    };
  }, [notifications, queryClient]);
}
