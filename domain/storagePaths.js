// The files service takes paths under two roots: `document` is permanent, and the system may clear
// `cache`. Absolute URIs are never stored, because iOS moves the app's directory on update.

export const PHOTO_DIRECTORY = 'document/photos';

/** Holds reports, exports and imports in progress. It is deleted at every start. */
export const TEMPORARY_DIRECTORY = 'cache/temporary';

/** Where the libraries leave their output, including original photos with their EXIF data. */
export const LIBRARY_CACHE_DIRECTORIES = [
  'cache/DocumentPicker',
  'cache/ImageManipulator',
  'cache/ImagePicker',
  'cache/Print',
];

export function getPhotoPath(fileName) {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}
