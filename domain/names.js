// Field names stay Swedish when the interface is English, so å, ä and ö always sort last.
const collator = new Intl.Collator('sv', { numeric: true });

/** Returns the form in which names are compared: trimmed, NFC-normalised and lower case. */
export function getNameKey(name) {
  return (name ?? '').trim().replace(/\s+/g, ' ').toLowerCase().normalize('NFC');
}

export function compareNames(first, second) {
  return collator.compare(first, second);
}

/** Returns the distinct non-empty names, sorted, each in its first spelling. */
export function listDistinctNames(names) {
  const namesByKey = new Map();
  for (const name of new Set(names)) {
    const key = getNameKey(name);
    if (key !== '' && !namesByKey.has(key)) namesByKey.set(key, name);
  }
  return [...namesByKey.values()].sort(compareNames);
}

/** Returns a predicate: whether a text from `getNameKey` contains every word of `query`. */
export function createSearchPredicate(query) {
  const terms = getNameKey(query).split(' ');
  return (searchKey) => terms.every((term) => searchKey.includes(term));
}
