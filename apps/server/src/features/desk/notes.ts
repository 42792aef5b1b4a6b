// A note belongs to the pair, so it carries over to a later connection with the same member.
import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { lockLiveMember } from '../members/lock-members';
import type { Viewer } from '../members/viewer';
import { selectVisibleConnections } from '../members/visibility';

export function selectConnectionsWithNotes(db: Database, viewerId: string) {
  return selectVisibleConnections(db, viewerId).leftJoin('notes', (join) =>
    join.on('notes.memberId', '=', viewerId).onRef('notes.penPalId', '=', 'connection.memberId'),
  );
}

function readNote(db: Database, viewerId: string, connectionId: string) {
  return selectConnectionsWithNotes(db, viewerId)
    .select(['connection.memberId as penPalId', 'notes.text'])
    .where('connection.id', '=', connectionId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export async function getNote(context: Context, viewer: Viewer, input: Input<'getNote'>) {
  const { text } = await readNote(context.db, viewer.id, input.id);
  return { text: text ?? '' };
}

export async function saveNote(context: Context, viewer: Viewer, input: Input<'saveNote'>) {
  const { id, text, baseText } = input;
  await context.db.transaction().execute(async (transaction) => {
    await lockLiveMember(transaction, viewer.id);
    const { penPalId, text: storedText } = await readNote(transaction, viewer.id, id);
    // A retry finds its own text stored.
    if (baseText !== undefined && ![baseText, text].includes(storedText ?? ''))
      throw new Refusal('note_changed');
    await transaction
      .insertInto('notes')
      .values({ memberId: viewer.id, penPalId, text })
      .onConflict((conflict) => conflict.columns(['memberId', 'penPalId']).doUpdateSet({ text }))
      .execute();
  });
  return { text };
}
