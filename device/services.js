import { randomUUID } from 'expo-crypto';
import { version } from '../package.json';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { keepAwake } from './keepAwake';
import { getDeviceLanguageCode } from './language';
import { links } from './links';
import { location } from './location';
import { photoPicker } from './photoPicker';
import { systemUi } from './systemUi';

/** Returns everything that `App` needs from the phone. */
export function createDeviceServices() {
  return {
    appVersion: version,
    DatePicker,
    files,
    generateUuid: randomUUID,
    getDeviceLanguageCode,
    haptics,
    images,
    keepAwake,
    links,
    location,
    logError: (error) => console.error(error),
    openDatabase,
    photoPicker,
    systemUi,
  };
}
