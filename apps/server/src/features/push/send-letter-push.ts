import type { Context } from '../../context';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { JobPayloads } from '../../jobs/job-payloads';
import { selectVisibleLetters } from '../members/visibility';

const maxPushAttempts = 3;

function selectRecipientDevices(context: Context, letterId: string) {
  return context.db
    .selectFrom('letters')
    .innerJoin('members', 'members.id', 'letters.recipientId')
    .innerJoin('sessions', 'sessions.accountId', 'members.authUid')
    .innerJoin('pushDevices', 'pushDevices.sessionId', 'sessions.id')
    .where('letters.id', '=', letterId)
    .where('sessions.expiresAt', '>', context.clock.now());
}

/** Enqueues one job for each device, so that a retry never repeats another device's push. */
export async function fanOutLetterPush(
  context: Context,
  { letterId }: JobPayloads['fanOutLetterPush'],
) {
  const devices = await selectRecipientDevices(context, letterId).select('sessionId').execute();
  if (devices.length === 0) return;
  const options = { runAt: context.clock.now(), maxAttempts: maxPushAttempts };
  await context.db.transaction().execute(async (transaction) => {
    // This job runs again if the server dies between the commit and the job's completion.
    const newRow = await transaction
      .insertInto('pushedLetters')
      .values({ letterId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('letterId')
      .executeTakeFirst();
    if (!newRow) return;

    for (const { sessionId } of devices) {
      await enqueueJob(transaction, 'sendLetterPush', { letterId, sessionId }, options);
    }
  });
}

/** Notifies one session's device, if its member can still see the letter and has not opened it. */
export async function sendLetterPush(
  context: Context,
  { letterId, sessionId }: JobPayloads['sendLetterPush'],
): Promise<void> {
  const target = await selectRecipientDevices(context, letterId)
    .select(['token', 'platform', 'recipientId', 'connectionId', 'arrivesAt'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  if (!target) return;
  const { token, platform, recipientId, connectionId, arrivesAt } = target;

  // As of `arrivesAt`: the queue runs on PostgreSQL's clock, which may be ahead of this server's.
  const unreadLetter = await selectVisibleLetters(context.db, recipientId, arrivesAt)
    .select('connection.state as connectionState')
    .where('connection.id', '=', connectionId)
    .where('connection.endReason', 'is distinct from', 'withdrawn')
    .where('letter.id', '=', letterId)
    .where('letter.isUnread', '=', true)
    .executeTakeFirst();
  if (!unreadLetter) return;

  const body =
    unreadLetter.connectionState === 'pending'
      ? 'Someone would like to be your pen pal.'
      : 'A letter is waiting in your mailbox.';
  const message = { to: token, title: 'New letter', body, data: { connectionId } };
  const outcome = await context.services.pushSender?.send(message, platform);
  if (outcome === 'invalid_token') {
    await context.db.deleteFrom('pushDevices').where('token', '=', token).execute();
  }
}
