import { useLocation, useNavigate } from 'react-router';
import { callApi } from '../../api/call-api';
import type { ReturnState } from '../../ui/use-page-position';
import { useQueueFilters, type QueueFilters } from './use-queue-filters';

export interface LastDecision {
  caseId: string;
  description: string;
}

/** Kept in the history entry, so that it survives a reload and follows Back and Forward. */
interface ReviewState extends ReturnState {
  skippedIds?: string[];
  lastDecision?: LastDecision;
}

/** Starts from the top each time, so that a new underage case comes next. */
async function findNextCaseId(filters: QueueFilters, skippedIds: string[]) {
  let cursor: string | undefined;
  do {
    const page = await callApi('listCases', { ...filters, cursor });
    const nextCase = page.items.find(({ id }) => !skippedIds.includes(id));
    if (nextCase) return nextCase.id;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return undefined;
}

export function useQueueNavigation() {
  const navigate = useNavigate();
  const location = useLocation();
  const filters = useQueueFilters();
  const { skippedIds = [], lastDecision } = (location.state ?? {}) as ReviewState;

  function openPath(pathname: string, state: ReviewState) {
    return navigate(
      { pathname, search: location.search },
      { state: { skippedIds, ...state }, replace: pathname === location.pathname },
    );
  }

  function openCaseOrQueue(caseId: string | undefined, state: ReviewState) {
    return caseId
      ? openPath(`/cases/${caseId}`, state)
      : openPath('/', { ...state, skippedIds: [] });
  }

  async function finishCase(lastDecision: LastDecision) {
    // The decision is stored. If this request fails, the queue repeats it and shows the error.
    const nextCaseId = await findNextCaseId(filters, skippedIds).catch(() => undefined);
    await openCaseOrQueue(nextCaseId, { lastDecision });
  }

  async function skipCase(caseId: string) {
    const nextSkippedIds = [...skippedIds, caseId];
    const nextCaseId = await findNextCaseId(filters, nextSkippedIds);
    await openCaseOrQueue(nextCaseId, { skippedIds: nextSkippedIds });
  }

  return {
    lastDecision,
    openCase: (caseId: string, lastDecision?: LastDecision) =>
      openPath(`/cases/${caseId}`, { lastDecision }),
    openQueue: () => openPath('/', { skippedIds: [], isReturning: true }),
    finishCase,
    skipCase,
  };
}
