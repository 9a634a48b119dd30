import { compareTargetSeasons, getCurrentTimestamp, getLocalDate, getNoonTimestamp } from './dates';

/** Returns an open action item: for a catalogue measure, or for custom text without `measureKey`. */
export function createActionItem({ id, fieldId, measureKey = null }) {
  return {
    id,
    fieldId,
    measureKey,
    customText: null,
    note: null,
    targetSeason: null,
    done: false,
    doneAt: null,
    updatedAt: getCurrentTimestamp(),
  };
}

/** Returns the open items, earliest target season first. */
export function listOpenItems(items) {
  return items
    .filter((item) => !item.done)
    .sort((first, second) => compareTargetSeasons(first.targetSeason, second.targetSeason));
}

/** Returns the finished items, most recently finished first. */
export function listDoneItems(items) {
  const getDoneTime = (item) => (item.doneAt === null ? 0 : Date.parse(item.doneAt));
  return items
    .filter((item) => item.done)
    .sort((first, second) => getDoneTime(second) - getDoneTime(first));
}

export function listOpenMeasureKeys(items) {
  return items.filter((item) => !item.done && item.measureKey).map((item) => item.measureKey);
}

/** Returns the items finished from `firstDate` to `lastDate` inclusive, oldest first. */
export function listItemsDoneBetween(items, firstDate, lastDate) {
  const isInPeriod = (date) => date >= firstDate && date <= lastDate;
  return listDoneItems(items)
    .filter((item) => item.doneAt !== null && isInPeriod(getLocalDate(item.doneAt)))
    .reverse();
}

/** Returns `item` as done on the local date `doneDate`. An unchanged date keeps its exact time. */
export function moveDoneDate(item, doneDate) {
  if (item.doneAt === null || getLocalDate(item.doneAt) === doneDate) return item;
  return { ...item, doneAt: getNoonTimestamp(doneDate) };
}
