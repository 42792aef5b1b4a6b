import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { emptySchema } from '../schemas';

export const styleItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['stationery', 'envelope']),
  name: z.string(),
  isPremium: z.boolean(),
  /** An SVG image of the style, relative to the server's public URL. */
  assetUrl: z.string(),
});
export type StyleItem = z.infer<typeof styleItemSchema>;

export const styleEndpoints = {
  /** The app draws the same art from its own bundle, so that styles show offline. */
  listStyles: {
    method: 'GET',
    path: '/styles',
    access: 'public',
    input: emptySchema,
    output: z.object({ items: z.array(styleItemSchema) }),
  },
} as const satisfies Endpoints;
