// Android counts its reserved space as available, so a full disk does not report zero.
const LOW_STORAGE_BYTES = 200_000_000;

/** Returns whether a full disk is the likely cause of a write that has failed. */
export function isStorageLow(availableBytes) {
  return availableBytes < LOW_STORAGE_BYTES;
}
