import * as z from 'zod';

/** An id in a request. Lower-cased, so that it compares equal to the id PostgreSQL returns. */
export const idSchema = z.guid('This is not a valid id.').toLowerCase();

/** A time in a response, as ISO 8601. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const emptySchema = z.object({});

export const cursorSchema = z.string().max(200).optional();

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A list of catalogue ids, ignoring letter case, stray spaces and repeats. */
export function createIdListSchema(knownIds: readonly string[], unknownIdMessage: string) {
  const itemSchema = z
    .string()
    .trim()
    .toLowerCase()
    .refine((id) => knownIds.includes(id), unknownIdMessage);
  return z.array(itemSchema).overwrite((ids) => [...new Set(ids)]);
}
