import { isRefusal } from '@penpal/contract';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from '../../api/call-api';
import { sessionQueryKey, type Session } from '../../api/query-client';

async function fetchSession(): Promise<Session> {
  try {
    const { email } = await callApi('getStaffSession', {});
    return { status: 'signed_in', email };
  } catch (error) {
    if (isRefusal(error, 'unauthenticated')) return { status: 'signed_out' };
    throw error;
  }
}

export const sessionQuery = queryOptions({ queryKey: sessionQueryKey, queryFn: fetchSession });
