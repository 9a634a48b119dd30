/** The bytes FF D8 FF in base64. */
const ENCODED_START_MARKER = '/9j/';
const END_MARKER = '\xFF\xD9';

// Some encoders add bytes after the end marker.
const ENCODED_TAIL_LENGTH = 1024;

export function isBase64(text) {
  const paddingIndex = text.search(/[^A-Za-z0-9+/]/);
  const isPaddingValid = paddingIndex === -1 || ['=', '=='].includes(text.slice(paddingIndex));
  return isPaddingValid && text.length % 4 === 0;
}

/** Returns whether valid `base64` starts and ends as a JPEG file does. Only its end is decoded. */
export function hasJpegMarkers(base64) {
  return (
    base64.startsWith(ENCODED_START_MARKER) &&
    atob(base64.slice(-ENCODED_TAIL_LENGTH)).includes(END_MARKER)
  );
}
