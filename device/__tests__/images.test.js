import { ImageManipulator } from 'expo-image-manipulator';
import { STORED_PHOTO_FORMAT } from '../../domain/photos';
import { images } from '../images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createImageRef(size, uri) {
  return { ...size, saveAsync: jest.fn(async () => ({ uri })), release: jest.fn() };
}

function mockPicture(size) {
  const original = createImageRef(size, 'original.jpg');
  const resized = createImageRef({}, 'resized.jpg');
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, original, resized };
}

test.each([
  [{ width: 4032, height: 3024 }, { width: 2000 }],
  [{ width: 1500, height: 2001 }, { height: 2000 }],
])('resizes %j by its long side only', async (size, expectedOption) => {
  const { context } = mockPicture(size);

  expect(await images.encodeJpeg('pit.heic', STORED_PHOTO_FORMAT)).toEqual({ uri: 'resized.jpg' });
  expect(context.resize).toHaveBeenCalledWith(expectedOption);
});

test('encodes a photo that already fits at quality 0.8 without resizing it', async () => {
  const { context, original } = mockPicture({ width: 1500, height: 2000 });

  await images.encodeJpeg('pit.heic', STORED_PHOTO_FORMAT);

  expect(context.resize).not.toHaveBeenCalled();
  expect(original.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the native objects when saving fails', async () => {
  const { context, original, resized } = mockPicture({ width: 4032, height: 3024 });
  resized.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(images.encodeJpeg('pit.heic', STORED_PHOTO_FORMAT)).rejects.toThrow('No space left');

  for (const { release } of [context, original, resized]) expect(release).toHaveBeenCalledTimes(1);
});
