import { Refusal, type Input } from '@penpal/contract';
import type { Database } from '../../db/connection';
import type { OpenConnection } from './writing-rules';

interface NewLetter {
  senderId: string;
  input: Input<'sendLetter'>;
  /** Null for a request. */
  openConnection: OpenConnection | null;
  now: Date;
}

async function upsertConnection(transaction: Database, letter: NewLetter): Promise<string> {
  const { senderId, input, openConnection, now } = letter;
  if (openConnection) {
    await transaction
      .updateTable('connections')
      .set({ lastLetterAt: now })
      .where('id', '=', openConnection.id)
      .execute();
    return openConnection.id;
  }
  const { id } = await transaction
    .insertInto('connections')
    .values({
      requesterId: senderId,
      recipientId: input.recipientId,
      state: 'pending',
      createdAt: now,
      lastLetterAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Writes the letter and its connection. The caller holds the pair lock and has run `checkSend`. */
export async function storeLetter(transaction: Database, letter: NewLetter): Promise<void> {
  const { senderId, input, now } = letter;
  await transaction
    .insertInto('letters')
    .values({
      id: input.id,
      connectionId: await upsertConnection(transaction, letter),
      senderId,
      recipientId: input.recipientId,
      body: input.body,
      stationeryId: input.stationeryId,
      envelopeId: input.envelopeId,
      createdAt: now,
      arrivesAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('id_conflict'));
}
