import { useRef, type ReactNode } from 'react';
import type { PagedQuery } from '../api/use-paged-query';
import { ErrorMessage, QueryPlaceholder } from './query-placeholder';
import { useShortcut } from './shortcuts';

export interface Column<Item> {
  header: string;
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

  function moveFocus(offset: number) {
    const rows = Array.from(bodyRef.current?.querySelectorAll('tr:has(a)') ?? []);
    const focusedIndex = rows.findIndex((row) => row.contains(document.activeElement));
    rows[focusedIndex + offset]?.querySelector('a')?.focus();
  }
  useShortcut('j', () => moveFocus(1));
  useShortcut('k', () => moveFocus(-1));

  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0) {
    return (
      <div className="paper placeholder">
        <p className="name">{props.emptyTitle}</p>
        <p className="muted">{props.emptyHint}</p>
      </div>
    );
  }
  return (
    <>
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
                {columns.map(({ header, renderCell }) => (
                  <td key={header}>{renderCell(item)}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      </div>
      <ErrorMessage error={query.error} />
      {query.hasNextPage && (
        <button
          className="centered"
          disabled={query.isFetching}
          onClick={() => void query.fetchNextPage()}
        >
          Show more
        </button>
      )}
    </>
  );
}
