import { useNavigation } from '@react-navigation/native';
import { SummaryCard } from '../../components/results/SummaryCard';
import { formatTotalScore, joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

export function SessionCard({ session }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslator();
  const { general, structure } = session;
  return (
    <SummaryCard
      title={formatDate(session.date)}
      description={session.openSubtests.length > 0 && t('sessions.continue')}
      detail={joinDetails(session.siteName, general && formatTotalScore(general))}
      photoFileName={structure?.photo.fileName}
      layerScores={structure?.layers.map((layer) => layer.score)}
      general={general}
      onPress={() => navigation.navigate('SessionResult', { sessionId: session.id })}
    />
  );
}
