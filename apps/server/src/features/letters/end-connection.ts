import { limits, type FarewellNoteId } from '@penpal/contract';
import { addHours, subHours } from 'date-fns';
import type { Database } from '../../db/connection';
import type { EndReason } from '../../db/tables/letters';
import { retirePenPalPhotoUrls } from '../members/photos';
import { isOpenConnectionBetween } from '../members/visibility';

// In hours, because date-fns adds days in the server's own time zone.
const requestWaitHours = limits.requestWaitDays * 24;

interface Ending {
  /** The member who ends the connection. */
  actorId: string;
  otherId: string;
  reason: Exclude<EndReason, 'deleted'>;
  farewellNoteId?: FarewellNoteId | null;
  now: Date;
}

async function startWait(db: Database, requesterId: string, recipientId: string, now: Date) {
  const endsAt = addHours(now, requestWaitHours);
  await db
    .insertInto('requestWaits')
    .values({ requesterId, recipientId, endsAt })
    .onConflict((conflict) =>
      conflict.columns(['requesterId', 'recipientId']).doUpdateSet({ endsAt }),
    )
    .execute();
}

async function countRecentWithdrawals(db: Database, { actorId, otherId, now }: Ending) {
  const withdrawals = await db
    .selectFrom('connections')
    .select('id')
    .where('requesterId', '=', actorId)
    .where('recipientId', '=', otherId)
    .where('endReason', '=', 'withdrawn')
    .where('endedAt', '>', subHours(now, requestWaitHours))
    .execute();
  return withdrawals.length;
}

/**
 * Ends the pair's open connection, if there is one, and starts the wait that follows from it.
 * The caller holds `lockMembers` on both.
 */
export async function endOpenConnection(transaction: Database, ending: Ending): Promise<void> {
  const { actorId, otherId, now } = ending;
  const connection = await transaction
    .selectFrom('connections')
    .select(['id', 'state', 'requesterId'])
    .where(isOpenConnectionBetween(actorId, otherId))
    .executeTakeFirst();
  if (!connection) return;

  // Otherwise blocking and unblocking would be a way to withdraw without limit.
  const isOwnRequest = connection.state === 'pending' && connection.requesterId === actorId;
  const endReason = isOwnRequest ? 'withdrawn' : ending.reason;
  await transaction
    .updateTable('connections')
    .set({
      state: endReason === 'declined' ? 'declined' : 'closed',
      endedAt: now,
      endReason,
      endedById: actorId,
      farewellNoteId: ending.farewellNoteId,
    })
    .where('id', '=', connection.id)
    .execute();

  if (connection.state === 'accepted') await retirePenPalPhotoUrls(transaction, [actorId, otherId]);
  if (endReason === 'declined' || endReason === 'farewell') {
    await startWait(transaction, otherId, actorId, now);
  }
  if (endReason === 'withdrawn' && (await countRecentWithdrawals(transaction, ending)) > 1) {
    await startWait(transaction, actorId, otherId, now);
  }
}
