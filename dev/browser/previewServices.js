import { Asset } from 'expo-asset';
import { openDatabase } from '../../device/database';
import { images } from '../../device/images';
import { getDeviceLanguageCode } from '../../device/language';
import { photoPicker } from '../../device/photoPicker';
import { version } from '../../package.json';
import { addDatabaseFaults } from '../fakes/databaseFaults';
import { createFakeFiles } from '../fakes/files';
import { createInertServices } from '../fakes/inertServices';
import pitWallAsset from '../fakes/synthetic-pit-wall.jpg';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openCacheFileStore } from './cacheFileStore';
import { createPreviewImportServices } from './importServices';
import { createPreviewMapServices } from './mapServices';
import { createPreviewSharingServices } from './sharingServices';
import { showSystemDialog } from './showSystemDialog';

/** What the fake camera photographs. */
export const PIT_WALL_PICTURE = {
  uri: Asset.fromModule(pitWallAsset).uri,
  width: 1500,
  height: 2000,
};

function createPreviewPhotoPicker({ camera, gallery }) {
  const denyAccess = async () => ({ status: 'denied' });
  const photographPitWall = async () => ({ status: 'picked', uri: PIT_WALL_PICTURE.uri });
  return {
    ...photoPicker,
    takePhoto: camera === 'denied' ? denyAccess : photographPitWall,
    choosePhoto: gallery === 'denied' ? denyAccess : photoPicker.choosePhoto,
  };
}

/** @param {object} options The page's query parameters, which choose how the fakes fail. */
export async function createPreviewServices(options) {
  // Scripts change the mode while the app runs, to reach a screen's loading and error states.
  window.databaseFault = { mode: options.database };
  return {
    ...createInertServices(),
    ...createPreviewImportServices(),
    ...createPreviewMapServices(options),
    ...createPreviewSharingServices(options),
    appVersion: version,
    DatePicker: BrowserDatePicker,
    files: createFakeFiles(await openCacheFileStore()),
    generateUuid: () => crypto.randomUUID(),
    getDeviceLanguageCode,
    images,
    links: {
      openAppSettings: () => showSystemDialog({ title: 'The phone opens its Settings here' }),
    },
    logError: (error) => console.error(error),
    openDatabase: addDatabaseFaults(openDatabase, window.databaseFault),
    photoPicker: createPreviewPhotoPicker(options),
  };
}
