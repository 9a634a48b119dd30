import { randomUUID } from 'expo-crypto';
import { version } from '../package.json';
import { assets } from './assets';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { createIncomingFiles } from './incomingFiles';
import { keepAwake } from './keepAwake';
import { getDeviceLanguageCode } from './language';
import { links } from './links';
import { location } from './location';
import { mail } from './mail';
import { maps } from './maps';
import { network } from './network';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { sharing } from './sharing';
import { systemUi } from './systemUi';

/** Returns everything that `App` needs from the phone. */
export function createDeviceServices() {
  return {
    appVersion: version,
    assets,
    DatePicker,
    documentPicker,
    files,
    generateUuid: randomUUID,
    getDeviceLanguageCode,
    haptics,
    images,
    incomingFiles: createIncomingFiles(),
    keepAwake,
    links,
    location,
    logError: (error) => console.error(error),
    mail,
    maps,
    network,
    openDatabase,
    photoPicker,
    printer,
    sharing,
    systemUi,
  };
}
