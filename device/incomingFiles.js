import { Linking, Platform } from 'react-native';

const FILE_URL = /^(file|content):\/\//;
const INBOX_FILE_URL = /Inbox\/[^/]+$/;

/** iOS copies the file to the app's Inbox. Any other file is not the app's to delete. */
function convertToSource(url) {
  if (!url || !FILE_URL.test(url)) return null;
  return { uri: url, isAppCopy: Platform.OS === 'ios' && INBOX_FILE_URL.test(url) };
}

/** The files that other apps open with this one, each as `{ uri, isAppCopy }`. */
export function createIncomingFiles() {
  // `getInitialURL` returns the same URL for as long as the app is mounted.
  let isInitialUrlConsumed = false;

  return {
    /** Resolves, once, to the file that started the app; else to null. */
    async takeInitialFile() {
      if (isInitialUrlConsumed) return null;
      isInitialUrlConsumed = true;
      return convertToSource(await Linking.getInitialURL());
    },

    /** Calls `onFile` for each file opened while the app runs. Returns a function that stops it. */
    addListener(onFile) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        const source = convertToSource(url);
        if (source) onFile(source);
      });
      return () => subscription.remove();
    },
  };
}
