import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { emptySchema, timestampSchema } from '../schemas';
import { memberSummarySchema } from './members';

const pickSchema = memberSummarySchema.extend({
  bio: z.string(),
  sharedInterests: z.array(z.string()),
  sharedLanguages: z.array(z.string()),
  sharedLifestyleTags: z.array(z.string()),
});
export type DailyPick = z.infer<typeof pickSchema>;

export const pickEndpoints = {
  listPicks: {
    method: 'GET',
    path: '/picks',
    access: 'member',
    input: emptySchema,
    output: z.object({
      date: z.string(),
      refreshesAt: timestampSchema,
      /** How many picks were stored today, including those that are filtered out by now. */
      storedCount: z.number(),
      items: z.array(pickSchema),
    }),
  },
} as const satisfies Endpoints;
