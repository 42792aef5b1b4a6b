import { Refusal, type Session } from '@penpal/contract';
import { addDays, differenceInSeconds } from 'date-fns';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { computeKeyedHash, createRandomToken } from '../../secrets';
import { recordActivity } from '../members/record-activity';
import type { Account } from '../members/viewer';
import { signAccessToken } from './access-tokens';

export const sessionDays = 365;

/** Browser tabs that share one cookie may send the same token within this time. */
const concurrentRefreshSeconds = 10;

function hashRefreshToken(context: Context, token: string): string {
  return computeKeyedHash(context.config, 'refresh-token', token);
}

async function issueTokens(
  context: Context,
  session: { id: string; accountId: string },
  refreshToken: string,
): Promise<Required<Session>> {
  const { id, accountId } = session;
  await recordActivity(context.db, accountId, context.clock.now());
  return { accountId, accessToken: signAccessToken(context, accountId, id), refreshToken };
}

export async function createSession(context: Context, accountId: string) {
  const now = context.clock.now();
  const refreshToken = createRandomToken();
  const session = await context.db.transaction().execute(async (transaction) => {
    const session = await transaction
      .insertInto('sessions')
      .values({ accountId, createdAt: now, expiresAt: addDays(now, sessionDays) })
      .returning(['id', 'accountId'])
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('refreshTokens')
      .values({ tokenHash: hashRefreshToken(context, refreshToken), sessionId: session.id })
      .execute();
    return session;
  });
  return issueTokens(context, session, refreshToken);
}

function findRefreshToken(db: Database, tokenHash: string) {
  return db
    .selectFrom('refreshTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/**
 * Rotates a refresh token. The successor is derived from the token, so that a repeated call gets
 * the same successor although only hashes are stored. Any other reuse ends the session.
 */
export async function refreshSession(context: Context, refreshToken: string, retryId?: string) {
  const now = context.clock.now();
  const tokenHash = hashRefreshToken(context, refreshToken);
  const nextToken = computeKeyedHash(context.config, 'next-refresh-token', refreshToken);
  const nextTokenHash = hashRefreshToken(context, nextToken);

  const session = await context.db.transaction().execute(async (transaction) => {
    const session = await transaction
      .selectFrom('sessions')
      .innerJoin('refreshTokens', 'refreshTokens.sessionId', 'sessions.id')
      .select(['sessions.id', 'sessions.accountId'])
      .where('refreshTokens.tokenHash', '=', tokenHash)
      .where('sessions.expiresAt', '>', now)
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) return undefined;

    const token = await findRefreshToken(transaction, tokenHash);
    if (!token?.usedAt) {
      await transaction
        .updateTable('refreshTokens')
        .set({ usedAt: now, retryId })
        .where('tokenHash', '=', tokenHash)
        .execute();
      await transaction
        .insertInto('refreshTokens')
        .values({ tokenHash: nextTokenHash, sessionId: session.id })
        .execute();
      return session;
    }

    const isRetry = token.retryId === (retryId ?? null);
    const isConcurrent = differenceInSeconds(now, token.usedAt) < concurrentRefreshSeconds;
    const successor = await findRefreshToken(transaction, nextTokenHash);
    if ((isRetry || isConcurrent) && successor?.usedAt === null) return session;

    await deleteSession(transaction, session.id);
    return undefined;
  });

  if (!session) throw new Refusal('session_ended');
  return issueTokens(context, session, nextToken);
}

export async function signOut(context: Context, account: Account): Promise<void> {
  await deleteSession(context.db, account.sessionId);
}
