import { countCharacters, type Caution, type Input, type LetterLabels } from '@penpal/contract';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { findCautions } from './find-cautions';
import type { OpenConnection } from './writing-rules';

export interface NewLetter {
  senderId: string;
  input: Input<'sendLetter'>;
  /** Null for a request. */
  openConnection: OpenConnection | null;
  now: Date;
}

const pastedOpenerRule = {
  minLength: 200,
  minCopyCount: 2,
  windowHours: 30 * 24,
  // Bounds the cost for a premium member. A free member can send at most 93 in the window.
  maxComparedCount: 200,
};

/**
 * Unrelated letters share more trigrams the longer they are, while a new greeting changes a long
 * letter less. docs/product-rules.md has the measurements.
 */
function getMinSimilarity(length: number): number {
  return length < 1000 ? 0.6 : 0.75;
}

/** Letters draw cautions until their recipient has written this many in the connection. */
const earlyLetterCount = 5;

async function isPastedOpener(
  db: Database,
  { senderId, input, openConnection, now }: NewLetter,
): Promise<boolean> {
  const rule = pastedOpenerRule;
  const length = countCharacters(input.body);
  if (openConnection || length < rule.minLength) return false;

  const recentRequests = db
    .selectFrom('letters')
    .select(['recipientId', 'body'])
    .where('senderId', '=', senderId)
    .where(sql.ref<boolean>('isRequest'))
    .where('createdAt', '>', subHours(now, rule.windowHours))
    .orderBy('createdAt', 'desc')
    .limit(rule.maxComparedCount);
  const copyRecipients = await db
    .selectFrom(recentRequests.as('request'))
    .select('recipientId')
    .distinct()
    .where('recipientId', '<>', input.recipientId)
    .where(sql`similarity(body, ${input.body})`, '>=', getMinSimilarity(length))
    .execute();
  return copyRecipients.length >= rule.minCopyCount;
}

// Counts the recipient's letters, so that a sender cannot pass the early stage alone.
async function findEarlyCautions(
  db: Database,
  { senderId, input, openConnection }: NewLetter,
): Promise<Caution[]> {
  const lastEarlyLetter = db
    .selectFrom('letters')
    .select('id')
    .where('connectionId', '=', openConnection?.id ?? null)
    .where('senderId', '=', input.recipientId)
    .offset(earlyLetterCount - 1)
    .limit(1);
  const { country, lastEarlyLetterId } = await db
    .selectFrom('members')
    .select(['country', lastEarlyLetter.as('lastEarlyLetterId')])
    .where('id', '=', senderId)
    .executeTakeFirstOrThrow();
  return lastEarlyLetterId ? [] : findCautions(input.body, country ?? '');
}

export async function labelLetter(db: Database, letter: NewLetter): Promise<LetterLabels> {
  return {
    isAlsoSentToOthers: await isPastedOpener(db, letter),
    cautions: await findEarlyCautions(db, letter),
  };
}
