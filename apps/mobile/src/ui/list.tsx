import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { Page } from '@penpal/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { Button } from './button';
import { QueryPlaceholder } from './query-placeholder';
import { Spinner } from './spinner';
import { layoutStyles, space } from './theme';

interface CommonListProps<Item> {
  renderItem: (item: Item) => ReactElement;
  estimatedItemSize: number;
  emptyState: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Rows are memoised: pass anything besides its item that `renderItem` reads. */
  extraData?: unknown;
  ref?: Ref<LegendListRef>;
}

interface ListProps<Item> extends CommonListProps<Item> {
  items: Item[];
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md },
  // The list clips each cell, so a card's shadow and focus ring need room on both sides.
  item: { paddingTop: space.xs, paddingBottom: space.sm },
  footer: { paddingBottom: space.xl },
});

// The list's web version would pass these on to a DOM element.
const phoneListProps = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

function ListCell({ style, children }: { style: object; children: ReactNode }) {
  // The outer View centres the column: on the web, the list's own cells are not flex containers.
  return (
    <View>
      <View style={[layoutStyles.content, style]}>{children}</View>
    </View>
  );
}

/** A virtualised list in the content column, with pull to refresh. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  emptyState,
  header,
  footer,
  onRefresh,
  ...props
}: ListProps<Item>) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <LegendList
      {...props}
      style={layoutStyles.fill}
      data={items}
      recycleItems={false}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ListCell style={styles.item}>{renderItem(item)}</ListCell>}
      ListHeaderComponent={
        <ListCell style={styles.header}>
          {header}
          {items.length === 0 && emptyState}
        </ListCell>
      }
      ListFooterComponent={<ListCell style={styles.footer}>{footer}</ListCell>}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      onEndReachedThreshold={1}
      {...phoneListProps}
    />
  );
}

interface PagedListProps<Item> extends CommonListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
}

/** A List over `useApiPages`, with infinite scroll and its loading, offline and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  header,
  footer,
  ...props
}: PagedListProps<Item>) {
  const isOutdated = useIsOnline() && query.isRefetchError && query.data !== undefined;
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const nextPageControl = query.isFetchingNextPage ? (
    <Spinner />
  ) : (
    <Button label="Show more" variant="quiet" onPress={loadNextPage} />
  );
  return (
    <List
      {...props}
      items={items}
      header={
        <>
          {header}
          {isOutdated && (
            <Button
              label="This may be out of date. Refresh"
              variant="quiet"
              isBusy={query.isFetching}
              onPress={() => void query.refetch()}
            />
          )}
        </>
      }
      emptyState={query.data ? emptyState : <QueryPlaceholder query={query} />}
      footer={query.hasNextPage ? nextPageControl : query.data && footer}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
    />
  );
}
