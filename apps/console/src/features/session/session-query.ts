import { isRefusal } from '@penpal/contract';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from '../../api/call-api';
import { sessionQueryKey } from '../../api/query-client';

/** The signed-in moderator, or null. */
export const sessionQuery = queryOptions({
  queryKey: sessionQueryKey,
  queryFn: () =>
    callApi('getStaffSession', {}).catch((error: unknown) => {
      if (isRefusal(error, 'unauthenticated')) return null;
      throw error;
    }),
});
