import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('expo-image-picker');

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/pit.heic' }] };

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

test('takes a still photo at full quality', async () => {
  expect(await photoPicker.takePhoto()).toEqual({
    status: 'picked',
    uri: 'file:///cache/pit.heic',
  });
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
  });
});

test('does not launch the camera without its permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('opens the gallery without requesting a permission', async () => {
  await photoPicker.choosePhoto();

  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a cancelled pick', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.choosePhoto()).toEqual({ status: 'cancelled' });
});

test('reports a refused launch as denied', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.choosePhoto()).toEqual({ status: 'denied' });
});

test('rejects for any other launch error', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read image'));

  await expect(photoPicker.choosePhoto()).rejects.toThrow('Failed to read image');
});

test.each([
  [PICKED_RESULT, 'file:///cache/pit.heic'],
  [{ canceled: true, assets: null }, null],
  [null, null],
])('turns the pending result %j into %s', async (pendingResult, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photoPicker.getPendingPhotoUri()).toBe(expectedUri);
});

test('rejects if the pending result is an error', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_WRITE', message: 'No space' });

  await expect(photoPicker.getPendingPhotoUri()).rejects.toThrow('code=ERR_WRITE');
});
