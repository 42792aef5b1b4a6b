import { foldText, Refusal, type LetterLabels } from '@penpal/contract';
import type { Database } from '../../db/connection';
import type { NewLetter } from './label-letter';
import { getArrivalTime } from './pace';

function upsertConnection(
  transaction: Database,
  { senderId, input, openConnection, now }: NewLetter,
) {
  if (openConnection) {
    return transaction
      .updateTable('connections')
      .set({ lastLetterAt: now })
      .where('id', '=', openConnection.id)
      .returning(['id', 'pace'])
      .executeTakeFirstOrThrow();
  }
  return transaction
    .insertInto('connections')
    .values({
      requesterId: senderId,
      recipientId: input.recipientId,
      state: 'pending',
      createdAt: now,
      lastLetterAt: now,
    })
    .returning(['id', 'pace'])
    .executeTakeFirstOrThrow();
}

/** Writes the letter and its connection. The caller holds the pair lock and has run `checkSend`. */
export async function storeLetter(transaction: Database, letter: NewLetter, labels: LetterLabels) {
  const { senderId, input, now } = letter;
  const connection = await upsertConnection(transaction, letter);
  return transaction
    .insertInto('letters')
    .values({
      ...labels,
      id: input.id,
      connectionId: connection.id,
      senderId,
      recipientId: input.recipientId,
      body: input.body,
      searchText: foldText(input.body),
      isRequest: letter.openConnection === null,
      stationeryId: input.stationeryId,
      envelopeId: input.envelopeId,
      createdAt: now,
      arrivesAt: getArrivalTime(connection.pace, now),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(['id as letterId', 'arrivesAt'])
    .executeTakeFirstOrThrow(() => new Refusal('id_conflict'));
}
