import { shareAsync } from 'expo-sharing';

const UTI_BY_MIME_TYPE = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

export const sharing = {
  /** Opens the share sheet. Resolves when it closes, whether or not anything was sent. */
  shareFile: ({ uri, mimeType, title }) =>
    shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle: title }),
};
