import { endpoints, Refusal } from '@penpal/contract';
import type { Context } from '@penpal/server/context';
import { acceptRequest } from '@penpal/server/features/letters/answer-request';
import { openLetter } from '@penpal/server/features/letters/open-letter';
import { sendLetter } from '@penpal/server/features/letters/send-letter';
import { isPremium } from '@penpal/server/features/members/viewer';
import { sql } from 'kysely';
import { composeAnswer } from './compose-answer';
import { listSampleAccounts } from './sample-accounts';
import { getSampleId } from './sample-id';
import { getSampleViewer, hasPremiumStyle } from './sample-member';
import { seedMarkerTable } from './seed-samples';

export type WaitingLetter = Awaited<ReturnType<typeof listWaitingLetters>>[number];

/** Unanswered letters to sample members, newest first. Seeded letters are left out. */
export async function listWaitingLetters(context: Context) {
  const sampleAccounts = await listSampleAccounts(context);
  const sampleMemberIds = sampleAccounts.map((account) => account.memberId);
  const rows = await context.db
    .selectFrom('letters')
    .innerJoin('connections', 'connections.id', 'letters.connectionId')
    .innerJoin('members as sender', 'sender.id', 'letters.senderId')
    .select([
      'letters.id',
      'letters.connectionId',
      'letters.senderId',
      'letters.recipientId',
      'letters.body',
      'letters.arrivesAt',
      'sender.displayName as senderName',
      sql<boolean>`connections.state = 'pending'`.as('isRequest'),
      sql<number>`(
        select count(*)::integer from letters as answers
        where answers.connection_id = connections.id and answers.sender_id = letters.recipient_id
      )`.as('answerCount'),
    ])
    .where(sql<boolean>`letters.recipient_id = any(${sampleMemberIds})`)
    .where(sql<boolean>`letters.id not in (select id from ${sql.table(seedMarkerTable)})`)
    .where('letters.state', '=', 'sent')
    .where('connections.state', 'in', ['pending', 'accepted'])
    .whereRef('letters.createdAt', '=', 'connections.lastLetterAt')
    .orderBy('letters.createdAt', 'desc')
    .execute();
  return rows.flatMap((row) => {
    const recipient = sampleAccounts.find((account) => account.memberId === row.recipientId);
    return recipient ? [{ ...row, sample: recipient.sample }] : [];
  });
}

/** The sample member opens the letter, accepts it if it is a request, and writes back. */
export async function answerWaitingLetter(context: Context, letterId: string) {
  const letter = (await listWaitingLetters(context)).find(({ id }) => id === letterId);
  if (!letter) throw new Refusal('not_found');

  const { sample } = letter;
  const viewer = await getSampleViewer(context, sample.handle);
  await openLetter(context, viewer, { id: letter.id });
  if (letter.isRequest) await acceptRequest(context, viewer, { id: letter.connectionId });

  const hasPremiumLapsed = hasPremiumStyle(sample) && !isPremium(viewer, context.clock.now());
  const answer = endpoints.sendLetter.input.parse({
    // Derived from the letter, so that a double click sends one answer.
    id: getSampleId(`answer/${letter.id}`),
    recipientId: letter.senderId,
    body: composeAnswer(sample, letter.senderName, letter.answerCount),
    ...(hasPremiumLapsed ? {} : sample.styles),
  });
  await sendLetter(context, viewer, answer);
  return letter;
}
