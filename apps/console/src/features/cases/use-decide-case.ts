import { isRefusal, type CaseDetail, type Decision } from '@penpal/contract';
import { queryOptions, useMutation } from '@tanstack/react-query';
import { callApi } from '../../api/call-api';
import { dropCachedLists, queryClient } from '../../api/query-client';
import { auditActionLabels, reasonLabels } from '../../ui/labels';
import { getCaseTitle } from './case-table';
import { useQueueNavigation } from './use-queue-navigation';

export function getCaseQuery(id: string) {
  return queryOptions({ queryKey: ['case', id], queryFn: () => callApi('getCase', { id }) });
}

/** A decision that takes the case out of the queue opens the next one. Any other stays on the case. */
export function useDecideCase(detail: CaseDetail) {
  const { id, version } = detail;
  const { finishCase, openCase } = useQueueNavigation();
  const reloadCase = () => queryClient.invalidateQueries(getCaseQuery(id));

  return useMutation({
    mutationFn: (decision: Decision) => callApi('decideCase', { id, version, decision }),
    async onSuccess({ state }, { action, reason }) {
      const description = `${auditActionLabels[action]} (${reasonLabels[reason]}): ${getCaseTitle(detail)}`;
      const lastDecision = { caseId: id, description };
      const isClosed = state === 'actioned' || state === 'dismissed';
      if (isClosed && detail.closedAt === null) {
        dropCachedLists();
        return finishCase(lastDecision);
      }
      await reloadCase();
      await openCase(id, lastDecision);
    },
    async onError(error) {
      if (isRefusal(error, 'case_changed')) await reloadCase();
    },
  });
}
