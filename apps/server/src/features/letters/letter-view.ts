import { Refusal, type Letter } from '@penpal/contract';
import type { Database } from '../../db/connection';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import { selectVisibleLetters } from '../members/visibility';
import type { ViewerAtTime } from './connection-view';

export const letterColumns = [
  'letter.id',
  'letter.connectionId',
  'letter.senderId',
  'letter.isMine',
  'letter.body',
  'letter.stationeryId',
  'letter.envelopeId',
  'letter.createdAt',
  'letter.arrivesAt',
  'letter.isUnread',
  'letter.cautions',
  'letter.isAlsoSentToOthers',
] as const;

type LetterRow = Omit<Letter, 'createdAt' | 'arrivesAt'> & { createdAt: Date; arrivesAt: Date };

export function toLetter(row: LetterRow): Letter {
  return { ...row, createdAt: row.createdAt.toISOString(), arrivesAt: row.arrivesAt.toISOString() };
}

const queryLetter = prepareQuery(
  (db, { viewerId, now, letterId }: QueryParameters<ViewerAtTime & { letterId: string }>) =>
    selectVisibleLetters(db, viewerId, now).select(letterColumns).where('letter.id', '=', letterId),
);

export async function readLetter(
  db: Database,
  viewerId: string,
  letterId: string,
  now: Date,
): Promise<Letter> {
  const [row] = await queryLetter(db, { viewerId, now, letterId });
  if (!row) throw new Refusal('not_found');
  return toLetter(row);
}
