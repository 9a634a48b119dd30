import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('offers every file type and returns the copy in the cache', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.json' }],
  });

  expect(await documentPicker.pickFile()).toEqual({ uri: 'file:///cache/a.json', isAppCopy: true });
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: '*/*', copyToCacheDirectory: true }),
  );
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});
