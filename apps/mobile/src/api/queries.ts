// A query's key is [endpoint name, input].
import type { EndpointName, Output, Page, RequestInput } from '@penpal/contract';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseMutationOptions,
} from '@tanstack/react-query';
import { callApi } from './call-api';

type PagedEndpointName = {
  [Name in EndpointName]: Output<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

interface QueryOptions {
  enabled?: boolean;
  staleTime?: number;
  /** 0 keeps the response out of the device's cache. */
  gcTime?: number;
  refetchInterval?: number;
}

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
  options: QueryOptions = {},
) {
  return useQuery<Output<Name>>({
    ...options,
    queryKey: [name, input],
    queryFn: () => callApi(name, input),
  });
}

export function createPagesOptions<Name extends PagedEndpointName>(
  name: Name,
  input: RequestInput<Name>,
) {
  return infiniteQueryOptions({
    queryKey: [name, input],
    queryFn: ({ pageParam }): Promise<Output<Name>> =>
      callApi(name, { ...input, cursor: pageParam ?? undefined }),
    // Null and not undefined, because the stored cache is JSON.
    initialPageParam: input.cursor ?? null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
  });
}

export function useApiPages<Name extends PagedEndpointName>(
  name: Name,
  input: RequestInput<Name>,
  options: QueryOptions = {},
) {
  return useInfiniteQuery({ ...options, ...createPagesOptions(name, input) });
}

export async function fetchAllItems<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

export function useApiMutation<Name extends EndpointName>(
  name: Name,
  options: UseMutationOptions<Output<Name>, Error, RequestInput<Name>> = {},
) {
  return useMutation({
    ...options,
    mutationFn: (input: RequestInput<Name>) => callApi(name, input),
  });
}

/** Marks every cached response of the endpoints stale, and refetches those on screen. */
export function invalidateEndpoints(queryClient: QueryClient, names: EndpointName[]): void {
  for (const name of names) void queryClient.invalidateQueries({ queryKey: [name] });
}

export function listCachedResponses<Name extends EndpointName>(
  queryClient: QueryClient,
  name: Name,
): Output<Name>[] {
  const entries = queryClient.getQueriesData<Output<Name>>({ queryKey: [name] });
  return entries.flatMap(([, response]) => (response ? [response] : []));
}

export function listCachedPages<Name extends PagedEndpointName>(
  queryClient: QueryClient,
  name: Name,
): Output<Name>[] {
  const entries = queryClient.getQueriesData<InfiniteData<Output<Name>>>({ queryKey: [name] });
  return entries.flatMap(([, data]) => data?.pages ?? []);
}

/** Updates each cached response of an endpoint whose input includes `inputFilter`. */
export function updateCachedResponses<Name extends EndpointName>(
  queryClient: QueryClient,
  name: Name,
  inputFilter: Partial<RequestInput<Name>>,
  updateResponse: (response: Output<Name>) => Output<Name>,
): void {
  queryClient.setQueriesData<Output<Name>>(
    { queryKey: [name, inputFilter] },
    (response: Output<Name> | undefined) => response && updateResponse(response),
  );
}

/** Updates each cached page of a paged endpoint whose input includes `inputFilter`. */
export function updateCachedPages<Name extends PagedEndpointName>(
  queryClient: QueryClient,
  name: Name,
  inputFilter: Partial<RequestInput<Name>>,
  updatePage: (page: Output<Name>, pageIndex: number) => Output<Name>,
): void {
  queryClient.setQueriesData<InfiniteData<Output<Name>>>(
    { queryKey: [name, inputFilter] },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
