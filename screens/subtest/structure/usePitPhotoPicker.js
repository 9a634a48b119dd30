import { useState } from 'react';
import { storePhoto } from '../../../db/photoStorage';
import { useServices } from '../../../providers/services';
import { useSubtest } from '../subtestContext';

/**
 * Takes or chooses the pit photo and puts it in the draft. `status` is 'idle', 'picking',
 * 'storing' or 'failed'; `deniedSources` marks `camera` and `gallery` once refused.
 */
export function usePitPhotoPicker(onStored) {
  const services = useServices();
  const { photoPicker, logError } = services;
  const { updateValues } = useSubtest();
  const [status, setStatus] = useState('idle');
  const [deniedSources, setDeniedSources] = useState({ camera: false, gallery: false });

  async function pickAndStorePhoto(source) {
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.choosePhoto());
    setDeniedSources((sources) => ({ ...sources, [source]: result.status === 'denied' }));
    if (result.status !== 'picked') return null;
    setStatus('storing');
    return storePhoto(services, result.uri);
  }

  async function pickPhoto(source) {
    setStatus('picking');
    // Android may kill the app while the picker is open; the flag says which draft gets the photo.
    await updateValues({ isAwaitingPhoto: true });
    let photo = null;
    try {
      photo = await pickAndStorePhoto(source);
      setStatus('idle');
    } catch (error) {
      logError(error);
      setStatus('failed');
    }
    updateValues({ isAwaitingPhoto: false, ...(photo && { photo }) });
    if (photo) onStored();
  }

  return { status, deniedSources, pickPhoto };
}
