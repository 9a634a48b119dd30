import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// The photo is compressed once, when it is stored.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

const PERMISSION_ERROR_CODES = ['ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS'];

async function launchPicker(launchAsync) {
  try {
    const { canceled, assets } = await launchAsync(PICKER_OPTIONS);
    return canceled ? { status: 'cancelled' } : { status: 'picked', uri: assets[0].uri };
  } catch (error) {
    if (PERMISSION_ERROR_CODES.includes(error.code)) return { status: 'denied' };
    throw error;
  }
}

/** Both pickers resolve to `{ status: 'picked', uri }` or `{ status: 'cancelled' | 'denied' }`. */
export const photoPicker = {
  async takePhoto() {
    // iOS rejects a camera launch without asking for the permission.
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? launchPicker(launchCameraAsync) : { status: 'denied' };
  },

  /** The system's photo picker needs no permission, so none is requested. */
  choosePhoto: () => launchPicker(launchImageLibraryAsync),

  /** Returns, once, the photo that was picked while Android had destroyed the app; else null. */
  async getPendingPhotoUri() {
    const result = await getPendingResultAsync();
    if (result?.code) {
      throw new Error(`Pending photo failed, code=${result.code}: ${result.message}`);
    }
    return result?.assets?.[0].uri ?? null;
  },
};
