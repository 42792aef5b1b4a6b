import { createHash } from 'node:crypto';
import { Refusal, type EvidenceContent } from '@penpal/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { selectDisplayName } from '../members/member-summary';
import { selectLettersOfConnection } from '../members/visibility';
import type { Target } from './cases';

/** A profile, post or letter as it is now. */
export interface Snapshot {
  authorId: string;
  content: EvidenceContent;
  jpeg: Buffer | null;
}

const createNotFoundRefusal = () => new Refusal('not_found');

export async function readProfileSnapshot(db: Database, memberId: string): Promise<Snapshot> {
  const member = await db
    .selectFrom('members')
    .leftJoin('photos', 'photos.memberId', 'members.id')
    .select([
      selectDisplayName().as('displayName'),
      'bio',
      'firstLetterQuestion',
      'interests',
      'jpeg',
    ])
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  const content = {
    authorName: member.displayName,
    text: member.bio,
    question: member.firstLetterQuestion,
    interests: member.interests,
  };
  return { authorId: memberId, content, jpeg: member.jpeg };
}

async function readPostSnapshot(db: Database, postId: string): Promise<Snapshot> {
  const post = await db
    .selectFrom('posts')
    .select(['authorId', 'text', 'tags'])
    .where('id', '=', postId)
    .executeTakeFirstOrThrow(createNotFoundRefusal);
  return readTextSnapshot(db, post.authorId, post.text, post.tags);
}

async function readLetterSnapshot(db: Database, letterId: string, recipientId: string, now: Date) {
  const connectionId = sql<string>`(
    select connection_id from letters where id = ${letterId} and recipient_id = ${recipientId}
  )`;
  const letter = await selectLettersOfConnection(db, connectionId, recipientId, now)
    .select(['letter.senderId', 'letter.body'])
    .where('letter.id', '=', letterId)
    .executeTakeFirst();
  if (!letter?.body) throw createNotFoundRefusal();
  return readTextSnapshot(db, letter.senderId, letter.body, []);
}

/** A post or letter appears beside its author's name and photo, so those are evidence too. */
async function readTextSnapshot(db: Database, authorId: string, text: string, interests: string[]) {
  const profile = await readProfileSnapshot(db, authorId);
  const { authorName } = profile.content;
  return { ...profile, content: { authorName, text, question: '', interests } };
}

/**
 * Ignores blocks, because reporting stays possible after a block by either side. The snapshot
 * goes only to staff. A letter is found only for its recipient, and only once it has arrived.
 */
export function readSnapshot(
  db: Database,
  target: Target,
  reporterId: string,
  now: Date,
): Promise<Snapshot> {
  switch (target.targetType) {
    case 'user':
      return readProfileSnapshot(db, target.targetId);
    case 'post':
      return readPostSnapshot(db, target.targetId);
    case 'letter':
      return readLetterSnapshot(db, target.targetId, reporterId, now);
  }
}

/** Adds the snapshot to the case unless it has an equal one. Returns the evidence id. */
export async function storeEvidence(
  transaction: Database,
  caseId: string,
  { content, jpeg }: Snapshot,
  now: Date,
): Promise<string> {
  const digest = createHash('sha256')
    .update(JSON.stringify(content))
    .update(jpeg ?? '')
    .digest('base64url');
  const { id } = await transaction
    .insertInto('evidence')
    .values({ caseId, digest, content, jpeg, createdAt: now })
    .onConflict((conflict) => conflict.columns(['caseId', 'digest']).doUpdateSet({ digest }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
