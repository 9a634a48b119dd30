import { documentPicker } from '../../device/documentPicker';

export function createPreviewImportServices() {
  return {
    documentPicker,
    // No other app can open a file in the preview.
    incomingFiles: { takeInitialFile: async () => null, addListener: () => () => {} },
  };
}
