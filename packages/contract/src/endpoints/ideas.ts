import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { limits } from '../limits';
import { emptySchema, idSchema, timestampSchema } from '../schemas';
import { createTextSchema } from '../text';

export const suggestionsPerCall = 3;
export const ideasTimeoutMs = 10_000;

const ideasInputSchema = z.object({
  recipientId: idSchema,
  draft: createTextSchema({ min: 0, max: limits.letterBody.max }),
});

const consentSchema = z.object({ aiConsentAt: timestampSchema.nullable() });

export const ideaEndpoints = {
  grantAiConsent: {
    method: 'PUT',
    path: '/me/ai-consent',
    access: 'member',
    input: emptySchema,
    output: consentSchema,
  },
  withdrawAiConsent: {
    method: 'DELETE',
    path: '/me/ai-consent',
    access: 'member',
    input: emptySchema,
    output: consentSchema,
  },
  suggestTopics: {
    method: 'POST',
    path: '/ideas/topics',
    access: 'member',
    input: ideasInputSchema,
    output: z.object({ topics: z.array(z.string()) }),
  },
  suggestOpeningLines: {
    method: 'POST',
    path: '/ideas/opening-lines',
    access: 'member',
    input: ideasInputSchema,
    output: z.object({ lines: z.array(z.string()) }),
  },
} as const satisfies Endpoints;
