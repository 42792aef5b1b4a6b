import { Refusal } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import type { ModerationVerdict } from '../../services/moderation-engine';

const screeningTimeoutMs = 10_000;

interface ScreeningRequest {
  memberId: string | null;
  contentId: string;
  /** The input field that holds `text`, so that the app can show the refusal beside it. */
  field: string;
  text: string;
}

export interface ScreeningResult extends ModerationVerdict {
  memberId: string | null;
  contentId: string;
  checkedAt: Date;
}

/**
 * Refuses flagged or unchecked text. Call it outside any transaction, because it waits for an
 * outside service, and pass its result to `saveScreeningResult` in the content's transaction.
 */
export async function screenText(
  context: Context,
  { memberId, contentId, field, text }: ScreeningRequest,
): Promise<ScreeningResult> {
  const { flagged, categories } = await context.services.moderationEngine
    .check(text, AbortSignal.timeout(screeningTimeoutMs))
    .catch((error: unknown) => {
      context.logger.warn({ err: error }, 'moderation engine failed');
      throw new Refusal('screening_unavailable');
    });

  const result = { memberId, contentId, flagged, categories, checkedAt: context.clock.now() };
  if (flagged) {
    await saveScreeningResult(context.db, result);
    throw new Refusal('text_flagged', { field, categories });
  }
  return result;
}

export async function saveScreeningResult(db: Database, result: ScreeningResult): Promise<void> {
  await db.insertInto('moderationResults').values(result).execute();
}
