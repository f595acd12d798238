const DEFAULT_LIMIT = 50;

/** One page of `items`. The cursor is the index of the page's first item. */
export function paginate<Item>(items: Item[], query: { cursor?: string; limit?: number }) {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_LIMIT);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
