import type { Input } from '@penpal/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Viewer } from './viewer';
import { selectVisibleConnections, selectVisibleMembers } from './visibility';

export async function findHiddenIds(
  context: Context,
  viewer: Viewer,
  { memberIds, connectionIds }: Input<'findHiddenIds'>,
) {
  const visibleConnections = selectVisibleConnections(context.db, viewer.id)
    .select('connection.id')
    .where('connection.id', '=', sql<string>`any(${connectionIds}::uuid[])`);
  const visibleRows = await selectVisibleMembers(context.db, viewer.id)
    .select('members.id')
    .where('members.id', '=', sql<string>`any(${memberIds}::uuid[])`)
    .unionAll(visibleConnections)
    .execute();

  const visibleIds = new Set(visibleRows.map((row) => row.id));
  return { ids: [...memberIds, ...connectionIds].filter((id) => !visibleIds.has(id)) };
}
