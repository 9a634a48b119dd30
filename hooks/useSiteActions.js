import { useNavigation } from '@react-navigation/native';
import { describeCoordinates } from '../domain/locationDescriptions';
import { useFeedback } from '../providers/feedback';
import { useServices } from '../providers/services';
import { useTranslator } from '../providers/translator';

/** Returns the handlers of `SiteButtons` for a session, or for a site, which has a session's id. */
export function useSiteActions({ id, fieldId, lat, lng }) {
  const navigation = useNavigation();
  const { maps, logError } = useServices();
  const { showSnackbar } = useFeedback();
  const { t } = useTranslator();

  async function openMapsApp() {
    try {
      await maps.openMapsApp({ lat, lng });
    } catch (error) {
      logError(error);
      showSnackbar({
        message: t('map.noMapsApp', { coordinates: describeCoordinates({ lat, lng }) }),
      });
    }
  }

  return {
    onNavigate: openMapsApp,
    onTestAgain: () => navigation.navigate('NewSession', { fieldId, templateSessionId: id }),
  };
}
