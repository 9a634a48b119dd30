import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on while any tag holds a lock. */
export const keepAwake = {
  acquireLock: (tag) => activateKeepAwakeAsync(tag),
  releaseLock: (tag) => deactivateKeepAwake(tag),
};
