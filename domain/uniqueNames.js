import { MAX_NAME_LENGTH } from './limits';
import { getNameKey } from './names';

const FIRST_SUFFIX_NUMBER = 2;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function appendSuffix(name, number) {
  const suffix = ` (${number})`;
  const stem = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(TRAILING_HIGH_SURROGATE, '');
  return stem.trimEnd() + suffix;
}

/**
 * Returns `names`, with the first free suffix " (2)", " (3)" and so on added to each one that
 * equals one of `usedNames` or an earlier name.
 */
export function assignUniqueNames(names, usedNames) {
  const usedKeys = new Set(usedNames.map(getNameKey));
  const lastNumbers = new Map();

  function reserveName(name) {
    const key = getNameKey(name);
    const isFree = !usedKeys.has(key);
    usedKeys.add(key);
    return isFree;
  }

  function reserveSuffixedName(name) {
    let number = lastNumbers.get(name) ?? FIRST_SUFFIX_NUMBER;
    while (!reserveName(appendSuffix(name, number))) number += 1;
    lastNumbers.set(name, number);
    return appendSuffix(name, number);
  }

  // Free names are reserved first, so that no suffixed name displaces one of them.
  const isFreeByIndex = names.map(reserveName);
  return names.map((name, index) => (isFreeByIndex[index] ? name : reserveSuffixedName(name)));
}
