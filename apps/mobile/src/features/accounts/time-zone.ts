import { useQueryClient } from '@tanstack/react-query';
import { getCalendars, useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { invalidateEndpoints, useApiMutation, useApiQuery } from '../../api/queries';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Tells the server when the device has moved to another time zone. */
export function useTimeZoneSync(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { timeZone } = useCalendars()[0];
  const storedTimeZone = useApiQuery('getMe', {}).data?.timeZone;
  const { mutate: setTimeZone } = useApiMutation('setTimeZone', {
    onSuccess: () => invalidateEndpoints(queryClient, ['getMe']),
  });
  useEffect(() => {
    if (isOnline && timeZone && storedTimeZone && timeZone !== storedTimeZone)
      setTimeZone({ timeZone });
  }, [isOnline, timeZone, storedTimeZone, setTimeZone]);
}
