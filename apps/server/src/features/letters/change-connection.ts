import type { Connection } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { lockMembers } from '../members/lock-members';
import type { Viewer } from '../members/viewer';
import { readConnection } from './connection-view';

type ApplyChange = (transaction: Database, connection: Connection, now: Date) => Promise<void>;

/** Runs `applyChange` under the pair lock, and returns the connection as it is afterwards. */
export async function changeConnection(
  context: Context,
  viewer: Viewer,
  connectionId: string,
  applyChange: ApplyChange,
): Promise<{ connection: Connection }> {
  const now = context.clock.now();
  const { member } = await readConnection(context.db, viewer, connectionId, now);
  return context.db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [viewer.id, member.id]);
    await applyChange(
      transaction,
      await readConnection(transaction, viewer, connectionId, now),
      now,
    );
    return { connection: await readConnection(transaction, viewer, connectionId, now) };
  });
}
