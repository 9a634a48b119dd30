/** Tests call the result's `setIsOffline` to connect and disconnect. */
export function createFakeNetwork({ isOffline: isInitiallyOffline = false } = {}) {
  const listeners = new Set();
  let isOffline = isInitiallyOffline;

  return {
    checkIsOffline: async () => isOffline,
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setIsOffline(newValue) {
      isOffline = newValue;
      listeners.forEach((listener) => listener(isOffline));
    },
  };
}
