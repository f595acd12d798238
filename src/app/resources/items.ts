interface Item {
  id: string;
  /** Present on resources whose changes can arrive out of order. */
  version?: number;
}

export function selectNewer<Value extends Item>(current: Value, incoming: Value): Value {
  return (incoming.version ?? 0) >= (current.version ?? 0) ? incoming : current;
}

/** Returns `items` itself when it has no such item or has a newer version of it. */
export function replaceItem<Value extends Item>(items: Value[], incoming: Value): Value[] {
  const current = items.find((item) => item.id === incoming.id);
  if (!current || selectNewer(current, incoming) === current) return items;
  return items.map((item) => (item === current ? incoming : item));
}

export function upsertItem<Value extends Item>(
  items: Value[],
  incoming: Value,
  position: 'start' | 'end' = 'end',
): Value[] {
  if (items.some((item) => item.id === incoming.id)) return replaceItem(items, incoming);
  return position === 'start' ? [incoming, ...items] : [...items, incoming];
}

/** Returns `items` itself when it has no such item. */
export function removeItem<Value extends Item>(items: Value[], id: string): Value[] {
  return items.some((item) => item.id === id) ? items.filter((item) => item.id !== id) : items;
}
