import { useEffect, useRef, type ReactNode } from 'react';
import type { PagedQuery } from '../api/use-paged-query';
import { Button } from './button';
import { ErrorMessage } from './error-message';
import { EmptyState, QueryPlaceholder } from './placeholders';
import { useShortcut } from './shortcuts';

export interface Column<Item> {
  header: string;
  /** Repeats the header in each cell on a narrow screen, which has no header row. */
  hasInlineLabel?: boolean;
  renderCell: (item: Item) => ReactNode;
}

interface PagedTableProps<Item> {
  label: string;
  query: PagedQuery<Item>;
  columns: Column<Item>[];
  emptyTitle: string;
  emptyHint: string;
}

/** A table that loads a page at a time. J and K move the focus through each row's first link. */
export function PagedTable<Item extends { id: string }>(props: PagedTableProps<Item>) {
  const { label, query, columns } = props;
  const bodyRef = useRef<HTMLTableSectionElement>(null);
  const firstNewRowIndexRef = useRef<number>(undefined);

  function moveFocus(offset: number) {
    const rows = Array.from(bodyRef.current?.querySelectorAll('tr:has(a)') ?? []);
    const focusedIndex = rows.findIndex((row) => row.contains(document.activeElement));
    rows[focusedIndex + offset]?.querySelector('a')?.focus();
  }
  useShortcut('j', () => moveFocus(1));
  useShortcut('k', () => moveFocus(-1));

  function showMore() {
    firstNewRowIndexRef.current = query.data?.length;
    void query.fetchNextPage();
  }

  // "Show more" moves down or disappears, so the focus continues at the first new row.
  useEffect(() => {
    const rowIndex = firstNewRowIndexRef.current;
    if (rowIndex === undefined) return;
    firstNewRowIndexRef.current = undefined;
    bodyRef.current?.rows[rowIndex]?.querySelector('a')?.focus();
  }, [query.data]);

  if (!query.data) return <QueryPlaceholder query={query} />;
  // A query keeps its error during the next attempt, and a repeated error must be announced again.
  const error = query.isFetching ? null : query.error;
  const refreshError = query.isRefetchError && <ErrorMessage error={error} />;
  if (query.data.length === 0) {
    return (
      <>
        {refreshError}
        <EmptyState title={props.emptyTitle} hint={props.emptyHint} />
      </>
    );
  }
  return (
    <>
      {refreshError}
      <div className="paper table-frame">
        <table aria-label={label}>
          <thead>
            <tr>
              {columns.map(({ header }) => (
                <th key={header} scope="col">
                  {header}
                </th>
              ))}
            </tr>
          </thead>
          <tbody ref={bodyRef}>
            {query.data.map((item) => (
              <tr key={item.id}>
                {columns.map(({ header, hasInlineLabel, renderCell }) => (
                  <td key={header} data-label={hasInlineLabel ? header : undefined}>
                    {renderCell(item)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      {query.isFetchNextPageError && <ErrorMessage error={error} />}
      {query.hasNextPage && (
        <Button className="centered" isBusy={query.isFetching} onClick={showMore}>
          Show more
        </Button>
      )}
    </>
  );
}
