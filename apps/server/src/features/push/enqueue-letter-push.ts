import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { enqueueJob } from '../../jobs/enqueue-job';

/** Call it in the transaction that stores the letter. The push waits until `arrivesAt`. */
export async function enqueueLetterPush(
  context: Context,
  transaction: Database,
  { letterId, arrivesAt }: { letterId: string; arrivesAt: Date },
): Promise<void> {
  if (!context.services.pushSender) return;
  await enqueueJob(transaction, 'fanOutLetterPush', { letterId }, { runAt: arrivesAt });
}
