import { limits, Refusal, type Page } from '@penpal/contract';
import { sql, type SqlBool } from 'kysely';
import type { SqlValue } from './prepare-query';

/** The sort key of the last row of a page. Time columns have millisecond precision, as Date has. */
export interface Cursor {
  cursorTime: Date;
  cursorId: string;
}

export type SortDirection = 'asc' | 'desc';

const nilId = '00000000-0000-0000-0000-000000000000';
const cursorPattern = /^(\d{1,14})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** One more than a page: the extra row shows that another page follows. */
export const pageRowLimit = sql.lit(limits.pageSize + 1);

function encodeCursor(time: Date, id: string): string {
  return `${time.getTime()}_${id}`;
}

/** A cursor for a newest-first list whose page starts with the rows at `time`. */
export function encodeCursorAt(time: Date): string {
  return encodeCursor(new Date(time.getTime() + 1), nilId);
}

export function refuseInvalidCursor(): never {
  throw new Refusal('invalid_input', { fieldErrors: { cursor: 'This is not a page cursor.' } });
}

/** Without `cursor`, returns a key before every row, so that all pages share one statement. */
export function decodeCursor(
  cursor: string | undefined,
  direction: SortDirection = 'desc',
): Cursor {
  if (!cursor) {
    return { cursorTime: new Date(direction === 'desc' ? '9999-01-01' : 0), cursorId: nilId };
  }
  const [, milliseconds, cursorId] = cursorPattern.exec(cursor) ?? [];
  if (!cursorId) refuseInvalidCursor();
  return { cursorTime: new Date(Number(milliseconds)), cursorId };
}

/** The rows after a cursor, for a query ordered by (`timeColumn`, `idColumn`) in `direction`. */
export function isAfterCursor(
  timeColumn: string,
  idColumn: string,
  cursor: { cursorTime: SqlValue<Date>; cursorId: SqlValue<string> },
  direction: SortDirection = 'desc',
) {
  const operator = sql.raw(direction === 'desc' ? '<' : '>');
  return sql<SqlBool>`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)})
    ${operator} (${cursor.cursorTime}, ${cursor.cursorId})`;
}

export function buildPage<Row extends { id: string }, Item>(
  rows: Row[],
  getSortTime: (row: Row) => Date,
  toItem: (row: Row) => Item,
  pageSize: number = limits.pageSize,
): Page<Item> {
  const pageRows = rows.slice(0, pageSize);
  const lastRow = rows.length > pageSize ? pageRows.at(-1) : undefined;
  return {
    items: pageRows.map((row) => toItem(row)),
    nextCursor: lastRow ? encodeCursor(getSortTime(lastRow), lastRow.id) : null,
  };
}
