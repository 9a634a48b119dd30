import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../providers/services';

/** Opens Import for each file that another app opens with this one. */
export function useIncomingFiles() {
  const navigation = useNavigation();
  const { incomingFiles, generateUuid, logError } = useServices();

  useEffect(() => {
    function openImport(source) {
      if (source) navigation.navigate('Import', { source, requestId: generateUuid() });
    }
    incomingFiles.takeInitialFile().then(openImport).catch(logError);
    return incomingFiles.addListener(openImport);
  }, [navigation, incomingFiles, generateUuid, logError]);
}
