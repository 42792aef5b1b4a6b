import type { OwnMember } from '@penpal/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { updateCachedResponses } from '../../api/queries';

export const OwnMemberContext = createContext<OwnMember | null>(null);

/** The signed-in member. Only for screens behind Profile setup. */
export function useOwnMember(): OwnMember {
  const member = useContext(OwnMemberContext);
  if (!member) throw new Error('useOwnMember was called before the profile exists');
  return member;
}

export function updateOwnMember(queryClient: QueryClient, changes: Partial<OwnMember>): void {
  updateCachedResponses(queryClient, 'getMe', {}, (me) => ({
    ...me,
    member: me.member && { ...me.member, ...changes },
  }));
}
