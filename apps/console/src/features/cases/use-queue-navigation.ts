import { useLocation, useNavigate } from 'react-router';
import { callApi } from '../../api/call-api';
import { useQueueFilters, type QueueFilters } from './use-queue-filters';

export interface LastDecision {
  caseId: string;
  description: string;
}

/** Kept in the history entry, so that it survives a reload and follows Back and Forward. */
interface ReviewState {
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

  function openPath(pathname: string, state: ReviewState = {}) {
    return navigate({ pathname, search: location.search }, { state: { skippedIds, ...state } });
  }

  async function openNextCase(state: ReviewState) {
    // If the request fails, the queue page opens, repeats it and shows the error.
    const caseId = await findNextCaseId(filters, state.skippedIds ?? skippedIds).catch(
      () => undefined,
    );
    await (caseId
      ? openPath(`/cases/${caseId}`, state)
      : openPath('/', { ...state, skippedIds: [] }));
  }

  return {
    lastDecision,
    openCase: (caseId: string, lastDecision?: LastDecision) =>
      openPath(`/cases/${caseId}`, { lastDecision }),
    openQueue: () => openPath('/', { skippedIds: [] }),
    finishCase: (lastDecision: LastDecision) => openNextCase({ lastDecision }),
    skipCase: (caseId: string) => openNextCase({ skippedIds: [...skippedIds, caseId] }),
  };
}
