import type { ScreeningCategory } from '@penpal/contract';
import type { ModerationEngine } from '@penpal/server/services/moderation-engine';

const patterns: [ScreeningCategory, RegExp][] = [
  ['threat', /\bi will (kill|hurt) you\b/i],
  ['sexual', /\bsend (me )?nudes\b/i],
];

export const wordListModeration: ModerationEngine = {
  providerName: 'a word list on this server',
  check(text) {
    const categories = patterns.filter(([, pattern]) => pattern.test(text)).map(([name]) => name);
    return Promise.resolve({ flagged: categories.length > 0, categories });
  },
};
