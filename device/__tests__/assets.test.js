import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { assets } from '../assets';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

test('reads the local copy of an asset whose URI is a resource name', async () => {
  const localCopy = new File(Paths.cache, 'ExponentAsset-1.ttf');
  localCopy.create();
  await localCopy.write('font');
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ uri: 'manrope_500medium', localUri: localCopy.uri }),
  });

  expect(await assets.readBase64(7)).toBe('Zm9udA==');
  expect(Asset.fromModule).toHaveBeenCalledWith(7);
});
