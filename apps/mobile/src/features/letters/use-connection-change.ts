import { isRefusal, type Connection, type EndpointName, type Output } from '@penpal/contract';
import { useQueryClient } from '@tanstack/react-query';
import { invalidateEndpoints, useApiMutation } from '../../api/queries';
import { cacheConnection } from './letter-cache';

type ConnectionEndpointName = {
  [Name in EndpointName]: Output<Name> extends { connection: Connection } ? Name : never;
}[EndpointName];

/** A mutation that changes a connection and keeps the cache in step. */
export function useConnectionChange<Name extends ConnectionEndpointName>(
  name: Name,
  onChanged?: () => void,
) {
  const queryClient = useQueryClient();
  return useApiMutation(name, {
    onSuccess(response) {
      cacheConnection(queryClient, response.connection);
      invalidateEndpoints(queryClient, ['getMailboxBadges']);
      onChanged?.();
    },
    onError(error) {
      if (isRefusal(error))
        invalidateEndpoints(queryClient, ['listMailbox', 'readThread', 'getMailboxBadges']);
    },
  });
}
