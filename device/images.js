import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getResizeOption } from '../domain/photos';

export const images = {
  /**
   * Writes the picture at `sourceUri` to the cache as an upright JPEG without EXIF data, scaled
   * down to `maxSidePx`. Returns `{ uri, width, height }`.
   */
  async encodeJpeg(sourceUri, { maxSidePx, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original;
    let resized;
    try {
      // The picker's dimensions can be zero, so the size is read from the decoded picture.
      original = await context.renderAsync();
      const resizeOption = getResizeOption(original, maxSidePx);
      if (resizeOption) resized = await context.resize(resizeOption).renderAsync();
      return await (resized ?? original).saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
