import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { createPageSchema, cursorSchema } from '../schemas';

export const exportSections = [
  'account',
  'connections',
  'letters',
  'drafts',
  'posts',
  'blocks',
  'reports',
  'notices',
  'purchases',
] as const;
export type ExportSection = (typeof exportSections)[number];

export const exportEndpoints = {
  /** Paged, so that the server never holds a whole export. The app joins the pages into one file. */
  exportData: {
    method: 'GET',
    path: '/me/export/:section',
    access: 'member',
    input: z.object({ section: z.enum(exportSections), cursor: cursorSchema }),
    output: createPageSchema(z.looseObject({})),
  },
} as const satisfies Endpoints;
