import type { PushDevice } from '@penpal/contract';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '../../api/call-api';
import { useIsOnline } from '../../api/connectivity';
import { useSession } from '../../api/session';
import { useServices } from '../../services';
import { useHasPush } from './use-has-push';
import { usePushStatus } from './use-push-status';

const pushDeviceQueryKey = ['pushDevice'];

/** The result keeps its identity when the platform reports the same token again. */
function usePushDevice(isEnabled: boolean): PushDevice | undefined {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      notifications?.addDeviceListener((device) =>
        queryClient.setQueryData(pushDeviceQueryKey, device),
      ),
    [notifications, queryClient],
  );
  return useQuery({
    queryKey: pushDeviceQueryKey,
    queryFn: notifications && isEnabled ? () => notifications.getDevice() : skipToken,
  }).data;
}

/** Keeps the server's record of this device in line with its token, permission and switch. */
export function usePushRegistration(): void {
  const hasPush = useHasPush();
  const isOn = usePushStatus()?.isOn;
  const device = usePushDevice(hasPush && isOn === true);
  const isOnline = useIsOnline();
  // The server ties a device to a session, and a new access token may belong to a new session.
  const accessToken = useSession((session) => session.accessToken);

  const { mutate: saveDevice } = useMutation({
    mutationFn: (device: PushDevice | null) =>
      device ? callApi('registerPushDevice', device) : callApi('unregisterPushDevice', {}),
    // Mutations in one scope run in order, so the last position of the switch wins.
    scope: { id: 'push-registration' },
    retry: 2,
  });

  useEffect(() => {
    if (!hasPush || !isOnline || !accessToken) return;
    if (isOn === false) saveDevice(null);
    else if (isOn && device) saveDevice(device);
  }, [hasPush, isOnline, accessToken, isOn, device, saveDevice]);
}
