import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export const assets = {
  /** Reads a bundled file that is not an image, such as one of `FONT_ASSETS`. */
  async readBase64(assetModule) {
    // In an Android release build the asset is a raw resource without a path. `downloadAsync`
    // copies it to the cache, without the network.
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri).base64();
  },
};
