import type { Context } from '@penpal/server/context';
import { recordActivity } from '@penpal/server/features/members/record-activity';
import { millisecondsInHour } from 'date-fns/constants';
import { listSampleAccounts } from './sample-accounts';

async function recordSampleActivity(context: Context): Promise<void> {
  for (const { accountId } of await listSampleAccounts(context)) {
    await recordActivity(context.db, accountId, context.clock.now());
  }
}

/** Picks leave out inactive members. Returns a function that stops the hourly timer. */
export async function keepSamplesActive(context: Context): Promise<() => void> {
  await recordSampleActivity(context);
  const timer = setInterval(() => {
    recordSampleActivity(context).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'recording sample activity failed'),
    );
  }, millisecondsInHour);
  return () => clearInterval(timer);
}
