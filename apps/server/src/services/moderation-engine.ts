import type { ScreeningCategory } from '@penpal/contract';

export interface ModerationVerdict {
  flagged: boolean;
  categories: ScreeningCategory[];
}

export interface ModerationEngine {
  /** Shown to members, who agree to this provider at sign-up. */
  providerName: string;
  /** Rejects when there is no verdict. */
  check(text: string, signal: AbortSignal): Promise<ModerationVerdict>;
}
