export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function getOrInsert<Key, Value>(map: Map<Key, Value>, key: Key, createValue: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export type NonEmptyArray<Item> = [Item, ...Item[]];

/** Groups `items` by key. Keys and group members keep their input order. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let offset = 0; offset < items.length; offset += chunkSize) {
    chunks.push(items.slice(offset, offset + chunkSize));
  }
  return chunks;
}

export function removeDuplicates<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

/** Returns a copy of `items` with `item` removed if present, or appended if absent. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns a stable partition of `items`, with those that satisfy `predicate` first. */
export function moveToFront<Item>(items: readonly Item[], predicate: (item: Item) => boolean): Item[] {
  return [...items.filter(predicate), ...items.filter((item) => !predicate(item))];
}

/** Returns the first item with the highest value, or undefined if `items` is empty. */
export function findMaximum<Item>(items: Iterable<Item>, getValue: (item: Item) => number): Item | undefined {
  let maximumItem: Item | undefined;
  let maximumValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > maximumValue) {
      maximumItem = item;
      maximumValue = value;
    }
  }
  return maximumItem;
}

export function isDefined<Value>(value: Value | null | undefined): value is Value {
  return value !== undefined && value !== null;
}

export function omitUndefined(fields: object): object {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
