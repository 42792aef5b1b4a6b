import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { emptySchema } from '../schemas';

export const serviceEndpoints = {
  /** What this server's operator has configured. The app offers only the features that are on. */
  getServiceInfo: {
    method: 'GET',
    path: '/service',
    access: 'public',
    input: emptySchema,
    output: z.object({
      operatorName: z.string(),
      contactEmail: z.string(),
      moderationProviderName: z.string(),
      /** Null when Ideas is off. */
      ideasProviderName: z.string().nullable(),
      hasAppleSignIn: z.boolean(),
      hasPurchases: z.boolean(),
      pushPlatforms: z.array(z.string()),
    }),
  },
} as const satisfies Endpoints;
