import type { Pace } from '@penpal/contract';

/** `phrase` completes "letters travel …". */
export const paceDescriptions: Record<Pace, { name: string; phrase: string }> = {
  'at-once': { name: 'At once', phrase: 'at once' },
  overnight: { name: 'Overnight (12 hours)', phrase: 'overnight' },
  'three-days': { name: 'Three days', phrase: 'for three days' },
  week: { name: 'A week', phrase: 'for a week' },
};
