/** Returns a Map from each key to its items, both in their original order. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns the first item with the lowest value, or undefined if `items` is empty. */
export function findMinimum(items, getValue) {
  return items.reduce(
    (minimum, item) => (getValue(item) < getValue(minimum) ? item : minimum),
    items[0],
  );
}

/** Returns the first item with the highest value, or undefined if `items` is empty. */
export function findMaximum(items, getValue) {
  return findMinimum(items, (item) => -getValue(item));
}

/** Returns `items` without `item` if it is there, and with it otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function insertItem(items, index, item) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}
