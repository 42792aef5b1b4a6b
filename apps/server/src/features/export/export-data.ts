import type { Input } from '@penpal/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { buildPage, decodeCursor, isAfterCursor } from '../../db/paging';
import type { Viewer } from '../members/viewer';
import { queriesBySection } from './export-sections';

const exportPageSize = 100;

export async function exportData(context: Context, viewer: Viewer, input: Input<'exportData'>) {
  const section = queriesBySection[input.section](context.db, viewer.id, context.clock.now());
  const rows = await context.db
    .selectFrom(section.as('section'))
    .selectAll()
    .where(isAfterCursor('createdAt', 'id', decodeCursor(input.cursor, 'asc'), 'asc'))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(sql.lit(exportPageSize + 1))
    .execute();
  return buildPage(
    rows,
    (row) => row.createdAt,
    (row) => row,
    exportPageSize,
  );
}
