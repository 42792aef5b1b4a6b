/** Follows `nextCursor` to the last page and returns every item. */
export async function listAllItems(caller, endpointName, input = {}) {
  const items = [];
  let cursor;
  do {
    const page = await caller.call(endpointName, { ...input, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
