import type { Output, Post, RequestInput } from '@penpal/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

type PostPages = InfiniteData<Output<'listPosts'>>;
type PostFilter = RequestInput<'listPosts'>;

/** Updates one cached list, and leaves it stale so that it is still refetched. */
function updatePostPages(
  queryClient: QueryClient,
  filter: PostFilter,
  updatePages: (data: PostPages) => PostPages,
): void {
  const queryKey = ['listPosts', filter];
  queryClient.setQueryData<PostPages>(queryKey, (data) => data && updatePages(data));
  void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

/** For a list that is about to show its top: a refetch requests every cached page in turn. */
export function dropOlderPostPages(queryClient: QueryClient, filter: PostFilter): void {
  updatePostPages(queryClient, filter, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

/** Puts the member's new post at the top of the unfiltered Square. */
export function cacheNewPost(queryClient: QueryClient, post: Post): void {
  dropOlderPostPages(queryClient, {});
  updatePostPages(queryClient, {}, (data) => ({
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: [post, ...page.items.filter((item) => item.id !== post.id)],
    })),
  }));
}
