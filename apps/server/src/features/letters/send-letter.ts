import { limits, Refusal, type Input, type Output } from '@penpal/contract';
import type { Context } from '../../context';
import { createOnce } from '../../create-once';
import type { Database } from '../../db/connection';
import { enforceRateLimit } from '../../rate-limit';
import { lockMembers } from '../members/lock-members';
import type { Viewer } from '../members/viewer';
import { enqueueLetterPush } from '../push/enqueue-letter-push';
import { saveScreeningResult, screenText } from '../screening/screen-text';
import { checkSend } from './check-send';
import { readConnection } from './connection-view';
import { labelLetter } from './label-letter';
import { readLetter } from './letter-view';
import { readQuota, spendQuota } from './quota';
import { storeLetter } from './store-letter';

type SendInput = Input<'sendLetter'>;
type SendOutput = Output<'sendLetter'>;

/** Whether this letter is stored already. Refuses any other use of its id. */
async function isRetry(db: Database, viewer: Viewer, input: SendInput): Promise<boolean> {
  const storedLetter = await db
    .selectFrom('letters')
    .select(['senderId', 'recipientId', 'body'])
    .where('id', '=', input.id)
    .executeTakeFirst();
  if (!storedLetter) return false;

  const isSameLetter =
    storedLetter.senderId === viewer.id &&
    storedLetter.recipientId === input.recipientId &&
    storedLetter.body === input.body;
  if (!isSameLetter) throw new Refusal('id_conflict');
  return true;
}

async function readSendResult(db: Database, viewer: Viewer, letterId: string, now: Date) {
  const letter = await readLetter(db, viewer.id, letterId, now);
  const connection = await readConnection(db, viewer, letter.connectionId, now);
  return { letter, connection, quota: await readQuota(db, viewer, now) };
}

async function sendNewLetter(context: Context, viewer: Viewer, input: SendInput) {
  await enforceRateLimit(context, 'send_rate_limit', limits.sends, viewer.id);
  await checkSend(context.db, viewer, input, context.clock.now());
  const screeningResult = await screenText(context, {
    memberId: viewer.id,
    contentId: input.id,
    field: 'body',
    text: input.body,
  });

  return context.db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [viewer.id, input.recipientId]);
    const now = context.clock.now();
    const openConnection = await checkSend(transaction, viewer, input, now);
    const letter = { senderId: viewer.id, input, openConnection, now };
    const labels = await labelLetter(transaction, letter);
    if (labels.isAlsoSentToOthers && input.shouldWarnIfPasted) throw new Refusal('pasted_opener');

    const storedLetter = await storeLetter(transaction, letter, labels);
    await enqueueLetterPush(context, transaction, storedLetter);
    await spendQuota(transaction, viewer, now);
    await saveScreeningResult(transaction, screeningResult);
    return readSendResult(transaction, viewer, input.id, now);
  });
}

/** Sends a request or a reply, whichever the pair's connection calls for. Idempotent by id. */
export async function sendLetter(
  context: Context,
  viewer: Viewer,
  input: SendInput,
): Promise<SendOutput> {
  return createOnce({
    isRetry: () => isRetry(context.db, viewer, input),
    createNew: () => sendNewLetter(context, viewer, input),
    readStored: () => readSendResult(context.db, viewer, input.id, context.clock.now()),
  });
}
