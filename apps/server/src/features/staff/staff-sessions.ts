import { Refusal } from '@penpal/contract';
import { addHours } from 'date-fns';
import type { Context } from '../../context';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import { computeKeyedHash, createRandomToken } from '../../secrets';

export const staffSessionHours = 12;

/** The member of staff who is calling. Staff have no account and no profile. */
export interface Moderator {
  id: string;
  email: string;
  tokenHash: string;
}

function hashStaffToken(context: Context, token: string): string {
  return computeKeyedHash(context.config, 'staff-token', token);
}

/** Returns the new session's token. */
export async function createStaffSession(context: Context, staffId: string): Promise<string> {
  const now = context.clock.now();
  const token = createRandomToken();
  await context.db.deleteFrom('staffSessions').where('expiresAt', '<=', now).execute();
  await context.db
    .insertInto('staffSessions')
    .values({
      tokenHash: hashStaffToken(context, token),
      staffId,
      expiresAt: addHours(now, staffSessionHours),
    })
    .execute();
  return token;
}

const queryModerator = prepareQuery(
  (db, { tokenHash, now }: QueryParameters<{ tokenHash: string; now: Date }>) =>
    db
      .selectFrom('staffSessions')
      .innerJoin('staff', 'staff.id', 'staffSessions.staffId')
      .select(['staff.id', 'staff.email', 'staffSessions.tokenHash'])
      .where('staffSessions.tokenHash', '=', tokenHash)
      .where('staffSessions.expiresAt', '>', now)
      .where('staff.removedAt', 'is', null),
);

/** Reads the role on every request, so that removing a moderator acts at once. */
export async function authenticateModerator(context: Context, token: string): Promise<Moderator> {
  const tokenHash = hashStaffToken(context, token);
  const [moderator] = await queryModerator(context.db, { tokenHash, now: context.clock.now() });
  if (!moderator) throw new Refusal('unauthenticated');
  return moderator;
}

export async function deleteStaffSession(context: Context, moderator: Moderator): Promise<void> {
  await context.db
    .deleteFrom('staffSessions')
    .where('tokenHash', '=', moderator.tokenHash)
    .execute();
}
