import * as z from 'zod';
import { ageBands } from '../age';
import type { Endpoints } from '../endpoint';
import { limits } from '../limits';
import { emptySchema } from '../schemas';

const letterboxSchema = z.object({
  isRequestsPaused: z.boolean(),
  /** The most requests that may wait, or null for no cap. */
  requestCap: z.int().min(1).max(limits.maxRequestCap).nullable(),
  requiresSharedLanguage: z.boolean(),
  /** Empty admits every age. */
  acceptedAgeBands: z.array(z.enum(ageBands)).max(ageBands.length),
  isPhotoForPenPalsOnly: z.boolean(),
  /** The return date, as YYYY-MM-DD. */
  awayUntil: z.iso.date('That date does not exist.').nullable(),
});
export type Letterbox = z.infer<typeof letterboxSchema>;

export const letterboxEndpoints = {
  getLetterbox: {
    method: 'GET',
    path: '/me/letterbox',
    access: 'member',
    input: emptySchema,
    output: letterboxSchema,
  },
  /** An omitted field keeps its value. */
  updateLetterbox: {
    method: 'PUT',
    path: '/me/letterbox',
    access: 'member',
    input: letterboxSchema.partial(),
    output: letterboxSchema,
  },
} as const satisfies Endpoints;
