import { getDocumentAsync } from 'expo-document-picker';

// Providers label JSON with various types, so any file can be picked and its content decides.
const PICKER_OPTIONS = { type: '*/*', copyToCacheDirectory: true, base64: false };

export const documentPicker = {
  /** Resolves to `{ uri, isAppCopy }` for a copy in the cache, or to null if the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync(PICKER_OPTIONS);
    return canceled ? null : { uri: assets[0].uri, isAppCopy: true };
  },
};
