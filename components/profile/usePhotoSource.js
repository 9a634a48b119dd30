import { useState } from 'react';
import { getPhotoPath } from '../../domain/storagePaths';
import { useServices } from '../../providers/services';

/** Returns the `Image` props for a stored photo, or null if it has no file or fails to load. */
export function usePhotoSource(fileName) {
  const { files } = useServices();
  const [failedFileName, setFailedFileName] = useState(null);
  if (!fileName || fileName === failedFileName) return null;
  return {
    source: { uri: files.getUri(getPhotoPath(fileName)) },
    recyclingKey: fileName,
    // A disk cache would keep copies of photos that the user has deleted.
    cachePolicy: 'memory',
    accessibilityLabel: '',
    onError: () => setFailedFileName(fileName),
  };
}
