import { randomInt, randomUUID } from 'node:crypto';
import { limits, Refusal } from '@penpal/contract';
import { addMinutes, subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { lockName } from '../../db/lock-name';
import type { SignInAudience } from '../../db/tables/accounts';
import { computeKeyedHash, createRandomToken } from '../../secrets';

function hashCode(context: Context, attemptId: string, code: string): string {
  return computeKeyedHash(context.config, 'sign-in-code', `${attemptId}:${code}`);
}

function hashLinkToken(context: Context, token: string): string {
  return computeKeyedHash(context.config, 'sign-in-link', token);
}

function selectOpenAttempts(db: Database, audience: SignInAudience, now: Date) {
  return db
    .selectFrom('signInAttempts')
    .selectAll()
    .where('audience', '=', audience)
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now);
}

async function markAttemptUsed(db: Database, attemptId: string, now: Date): Promise<void> {
  await db
    .updateTable('signInAttempts')
    .set({ usedAt: now })
    .where('id', '=', attemptId)
    .where('usedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('sign_in_expired'));
}

export async function createSignInAttempt(
  context: Context,
  audience: SignInAudience,
  email: string,
) {
  const now = context.clock.now();
  const attemptId = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const linkToken = createRandomToken();
  await context.db
    .insertInto('signInAttempts')
    .values({
      id: attemptId,
      audience,
      email,
      codeHash: hashCode(context, attemptId, code),
      linkHash: hashLinkToken(context, linkToken),
      createdAt: now,
      expiresAt: addMinutes(now, limits.signInMinutes),
    })
    .execute();
  // Browsers do not send a fragment to the server, so the token stays out of proxy logs.
  return { attemptId, code, link: `${context.config.publicUrl}/sign-in/link#${linkToken}` };
}

export function findLinkAttempt(
  context: Context,
  token: string,
  audience: SignInAudience = 'member',
) {
  return selectOpenAttempts(context.db, audience, context.clock.now())
    .where('linkHash', '=', hashLinkToken(context, token))
    .executeTakeFirstOrThrow(() => new Refusal('sign_in_expired'));
}

/** Spends a link and returns the address that it proves. */
export async function redeemLink(
  context: Context,
  token: string,
  audience: SignInAudience = 'member',
): Promise<string> {
  const attempt = await findLinkAttempt(context, token, audience);
  await markAttemptUsed(context.db, attempt.id, context.clock.now());
  return attempt.email;
}

async function countRecentWrongCodes(db: Database, email: string, now: Date): Promise<number> {
  const { wrongCodeCount } = await db
    .selectFrom('signInAttempts')
    .select(sql<number>`coalesce(sum(wrong_code_count), 0)::integer`.as('wrongCodeCount'))
    .where('email', '=', email)
    .where('createdAt', '>', subHours(now, 24))
    .executeTakeFirstOrThrow();
  return wrongCodeCount;
}

/** Spends a code and returns the address that it proves. */
export async function redeemCode(
  context: Context,
  audience: SignInAudience,
  { attemptId, code }: { attemptId: string; code: string },
): Promise<string> {
  const now = context.clock.now();
  const readAttempt = (db: Database) =>
    selectOpenAttempts(db, audience, now)
      .where('id', '=', attemptId)
      .executeTakeFirstOrThrow(() => new Refusal('sign_in_expired'));
  const { email } = await readAttempt(context.db);

  const isCorrect = await context.db.transaction().execute(async (transaction) => {
    // One guess at a time for an address, so that parallel guesses cannot exceed either limit.
    await lockName(transaction, email);
    const attempt = await readAttempt(transaction);
    const recentWrongCodeCount = await countRecentWrongCodes(transaction, email, now);
    if (recentWrongCodeCount >= limits.wrongCodesPerAddressPerDay) throw new Refusal('code_locked');
    if (attempt.wrongCodeCount >= limits.codeTriesPerAttempt) throw new Refusal('code_tries_spent');

    if (attempt.codeHash === hashCode(context, attemptId, code)) {
      await markAttemptUsed(transaction, attemptId, now);
      return true;
    }
    await transaction
      .updateTable('signInAttempts')
      .set({ wrongCodeCount: attempt.wrongCodeCount + 1 })
      .where('id', '=', attemptId)
      .execute();
    return false;
  });

  // Thrown after the commit, which keeps the incremented count.
  if (!isCorrect) throw new Refusal('code_wrong');
  return email;
}
