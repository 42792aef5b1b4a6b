import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { buildPage, decodeCursor, isAfterCursor, pageRowLimit } from '../../db/paging';
import { endOpenConnection } from '../letters/end-connection';
import { lockMembers } from '../members/lock-members';
import { retirePhotoUrl } from '../members/photos';
import type { Viewer } from '../members/viewer';
import { selectDisplayName } from '../members/member-summary';
import { selectVisibleConnections, selectVisibleMembers } from '../members/visibility';
import { isKnownMember } from './is-known-member';

const hiddenMemberName = 'Unavailable member';

/** The member's name if the viewer can see it on a profile or a thread, else null. */
async function readVisibleName(db: Database, viewerId: string, memberId: string) {
  const profile = selectVisibleMembers(db, viewerId)
    .select('members.id')
    .where('members.id', '=', memberId);
  const threads = selectVisibleConnections(db, viewerId)
    .select('connection.id')
    .where('connection.memberId', '=', memberId);
  const member = await db
    .selectFrom('members')
    .select(selectDisplayName().as('displayName'))
    .select((eb) => eb.or([eb.exists(profile), eb.exists(threads)]).as('isVisible'))
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return member.isVisible ? member.displayName : null;
}

/** Stores the block and ends the pair's connection. The caller holds `lockMembers` on both. */
export async function storeBlock(
  transaction: Database,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  const blockedName = await readVisibleName(transaction, blockerId, blockedId);
  await transaction
    .insertInto('blocks')
    .values({ blockerId, blockedId, blockedName, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await retirePhotoUrl(transaction, blockerId);
  await endOpenConnection(transaction, {
    actorId: blockerId,
    otherId: blockedId,
    reason: 'blocked',
    now,
  });
}

/** Succeeds alike for a visible, hidden, blocking or deleted member, so it reveals none of these. */
export async function blockMember(context: Context, viewer: Viewer, input: Input<'blockMember'>) {
  const { memberId } = input;
  if (memberId === viewer.id) {
    throw new Refusal('invalid_input', { fieldErrors: { memberId: 'You cannot block yourself.' } });
  }
  if (!(await isKnownMember(context.db, memberId))) return {};
  await context.db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [viewer.id, memberId]);
    await storeBlock(transaction, viewer.id, memberId, context.clock.now());
  });
  return {};
}

export async function unblockMember(
  context: Context,
  viewer: Viewer,
  input: Input<'unblockMember'>,
) {
  await context.db
    .deleteFrom('blocks')
    .where('blockerId', '=', viewer.id)
    .where('blockedId', '=', input.memberId)
    .execute();
  return {};
}

export async function listBlocks(context: Context, viewer: Viewer, input: Input<'listBlocks'>) {
  const rows = await context.db
    .selectFrom('blocks')
    .select(['blockedId as id', 'blockedName', 'createdAt'])
    .where('blockerId', '=', viewer.id)
    .where(isAfterCursor('createdAt', 'blockedId', decodeCursor(input.cursor)))
    .orderBy('createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(pageRowLimit)
    .execute();
  return buildPage(
    rows,
    (row) => row.createdAt,
    (row) => ({
      id: row.id,
      displayName: row.blockedName ?? hiddenMemberName,
      createdAt: row.createdAt.toISOString(),
    }),
  );
}
