import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// Only a hint: a phone can be connected and still get no data through.
function isOffline({ isConnected, isInternetReachable }) {
  return isConnected === false || isInternetReachable === false;
}

export const network = {
  checkIsOffline: async () => isOffline(await getNetworkStateAsync()),

  /** Calls `listener(isOffline)` on each change, until the result's `remove` is called. */
  addListener: (listener) => addNetworkStateListener((state) => listener(isOffline(state))),
};
