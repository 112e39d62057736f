interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** What the cache has for the key, made first if need be. */
export function cached<Key, Value>(cache: Cache<Key, Value>, key: Key, make: () => NoInfer<Value>): Value {
  let value = cache.get(key);
  if (value === undefined) cache.set(key, (value = make()));
  return value;
}

/** Hermes has no `Map.groupBy`. */
export function groupedBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Keeps each answer for as long as its record lives. Records are replaced and never altered, so none goes stale. */
export function oncePer<Key extends object, Answer>(
  workOut: (record: Key) => Answer,
): (record: Key) => Answer {
  const known = new WeakMap<Key, Answer>();
  return (record) => cached(known, record, () => workOut(record));
}
