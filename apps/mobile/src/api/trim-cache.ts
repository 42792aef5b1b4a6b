import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const maxQueriesPerEndpoint = 40;
const maxPagesPerQuery = 3;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return data instanceof Object && 'pages' in data;
}

function trimPages(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  if (!isPagedData(data)) return query;
  const pages = data.pages.slice(0, maxPagesPerQuery);
  const pageParams = data.pageParams.slice(0, maxPagesPerQuery);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

/** Keeps the first pages of the latest queries. Each endpoint has its own allowance. */
export function trimCache(client: PersistedClient): PersistedClient {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const countsByEndpoint = new Map<unknown, number>();
  const queries: PersistedQuery[] = [];
  for (const query of newestFirst) {
    const [endpointName] = query.queryKey;
    const queryCount = (countsByEndpoint.get(endpointName) ?? 0) + 1;
    countsByEndpoint.set(endpointName, queryCount);
    if (queryCount <= maxQueriesPerEndpoint) queries.push(trimPages(query));
  }
  return { ...client, clientState: { mutations: [], queries } };
}
