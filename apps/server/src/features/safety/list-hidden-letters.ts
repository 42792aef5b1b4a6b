import type { Input } from '@penpal/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { buildPage, decodeCursor, isAfterCursor, pageRowLimit } from '../../db/paging';
import type { Viewer } from '../members/viewer';
import {
  isReceivedLetter,
  selectLettersOfConnection,
  selectVisibleConnections,
} from '../members/visibility';

/** Only its recipient can report a letter, so any case on it is theirs. */
const isReported = sql<boolean>`exists (
  select from cases where cases.target_id = received.id and cases.target_type = 'letter'
)`;

/** Without this list, a member could escape a report by blocking the person they wrote to. */
export async function listHiddenLetters(
  context: Context,
  viewer: Viewer,
  input: Input<'listHiddenLetters'>,
) {
  const { db } = context;
  const hiddenConnections = db
    .selectFrom('connections')
    .select('id')
    .where((eb) => eb.or({ requesterId: viewer.id, recipientId: viewer.id }))
    .except(selectVisibleConnections(db, viewer.id).select('connection.id'));
  const receivedLetters = selectLettersOfConnection(
    db,
    sql.ref('hidden.id'),
    viewer.id,
    context.clock.now(),
  )
    .select(['letter.id', 'letter.createdAt', 'letter.arrivesAt'])
    .where(isReceivedLetter)
    .where(isAfterCursor('letter.createdAt', 'letter.id', decodeCursor(input.cursor)))
    .orderBy('letter.createdAt', 'desc')
    .orderBy('letter.id', 'desc')
    .limit(pageRowLimit);
  const rows = await db
    .selectFrom(hiddenConnections.as('hidden'))
    .crossJoinLateral(receivedLetters.as('received'))
    .selectAll('received')
    .select(isReported.as('isReported'))
    .orderBy('received.createdAt', 'desc')
    .orderBy('received.id', 'desc')
    .limit(pageRowLimit)
    .execute();
  return buildPage(
    rows,
    (row) => row.createdAt,
    (row) => ({ id: row.id, arrivesAt: row.arrivesAt.toISOString(), isReported: row.isReported }),
  );
}
