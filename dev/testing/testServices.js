import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TextInput } from 'react-native';
import { openConnection } from '../../db/connection';
import { PHOTO_DIRECTORY } from '../../domain/storagePaths';
import { seedField } from '../demo/seedField';
import { addDatabaseFaults } from '../fakes/databaseFaults';
import { createFakeFiles } from '../fakes/files';
import { createInertServices } from '../fakes/inertServices';
import { createTestImportServices } from './importServices';
import { createTestMapServices } from './mapServices';
import { createMemoryFileStore } from './memoryFileStore';
import { createNodeSqlite } from './nodeSqlite';
import { createTestSharingServices } from './sharingServices';

const PICTURE_BASE64 = readFileSync(path.join(__dirname, 'tiny-photo.jpg'), 'base64');

function TestDatePicker({ onChange }) {
  return (
    <TextInput aria-label="Calendar" onEndEditing={(event) => onChange(event.nativeEvent.text)} />
  );
}

/**
 * Returns fake services on real SQLite, with `database` open and `fields` (see `seedField`) stored.
 * `fileStore` gives tests direct access to the fake files, and `databaseFault.mode` injects a fault.
 */
export async function createTestServices({ fields = [], ...overrides } = {}) {
  const fileStore = createMemoryFileStore();
  const picture = { uri: `data:image/jpeg;base64,${PICTURE_BASE64}`, width: 1500, height: 2000 };
  const pickPicture = async () => ({ status: 'picked', uri: picture.uri });
  const databaseFault = { mode: null };
  const openDatabase = addDatabaseFaults(createNodeSqlite(), databaseFault);

  const services = {
    ...createInertServices(),
    ...createTestImportServices(fileStore),
    ...createTestMapServices(),
    ...createTestSharingServices(fileStore),
    appVersion: '1.0.0',
    database: await openConnection(openDatabase),
    databaseFault,
    DatePicker: TestDatePicker,
    files: createFakeFiles(fileStore),
    fileStore,
    generateUuid: () => randomUUID(),
    getDeviceLanguageCode: () => 'en',
    images: { encodeJpeg: async () => picture },
    links: { openAppSettings: jest.fn(async () => {}) },
    logError: (error) => console.error(error),
    openDatabase,
    photoPicker: {
      takePhoto: pickPicture,
      choosePhoto: pickPicture,
      getPendingPhotoUri: async () => null,
    },
  };
  for (const field of fields) await seedField(services, field, picture);
  return { ...services, ...overrides };
}

export async function listPhotoFileNames({ fileStore }) {
  const paths = await fileStore.listPaths(PHOTO_DIRECTORY);
  return paths.map((filePath) => path.basename(filePath));
}
