import { shareAsync } from 'expo-sharing';
import { sharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test.each([
  ['application/json', 'public.json'],
  ['application/pdf', 'com.adobe.pdf'],
  ['text/csv', 'public.comma-separated-values-text'],
])('shares %s with the iOS type %s', async (mimeType, UTI) => {
  await sharing.shareFile({ uri: 'file:///cache/file', mimeType, title: 'Åkanten' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/file', {
    mimeType,
    UTI,
    dialogTitle: 'Åkanten',
  });
});
