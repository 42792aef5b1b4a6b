import type { Context } from '../context';
import { deleteExpiredAppleNonces } from '../features/accounts/apple-nonces';
import { deleteOldEmptyDrafts } from '../features/desk/drafts';
import { eraseExpiredEvidence } from '../features/safety/erase-expired-evidence';
import {
  deleteExpiredAccountRows,
  deleteExpiredMemberRows,
  deleteExpiredRateLimits,
  deleteFailedJobs,
} from './delete-expired-rows';

const cleanUps: ((context: Context) => Promise<unknown>)[] = [
  deleteExpiredAccountRows,
  deleteExpiredMemberRows,
  deleteExpiredRateLimits,
  deleteFailedJobs,
  deleteExpiredAppleNonces,
  deleteOldEmptyDrafts,
  eraseExpiredEvidence,
];

/** Runs hourly, on one server. A clean-up that fails does not stop the others. */
export async function runCleanUps(context: Context): Promise<void> {
  for (const cleanUp of cleanUps) {
    await cleanUp(context).catch((error: unknown) =>
      context.logger.error({ err: error, cleanUp: cleanUp.name }, 'clean-up failed'),
    );
  }
}
