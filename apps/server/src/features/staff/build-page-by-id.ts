import { limits, type Page } from '@penpal/contract';

/** Builds a page whose cursor is the id of its last item, from up to `pageRowLimit` items. */
export function buildPageById<Item extends { id: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, limits.pageSize);
  const lastItem = rows.length > limits.pageSize ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.id ?? null };
}
