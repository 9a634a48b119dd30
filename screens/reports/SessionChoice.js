import { ProfileThumbnail } from '../../components/profile/ProfileThumbnail';
import { VerdictBadge } from '../../components/results/VerdictBadge';
import { Card } from '../../components/ui/Card';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { useTranslator } from '../../providers/translator';

export function SessionChoice({ session, selection }) {
  const { formatDate } = useTranslator();
  const { general, structure } = session;
  const isChecked = selection.isSelected(session);
  const layerScores = structure?.layers.map((layer) => layer.score);

  return (
    <Card hasRows>
      <CheckboxRow
        title={formatDate(session.date)}
        description={session.siteName}
        leading={
          <ProfileThumbnail fileName={structure?.photo.fileName} layerScores={layerScores} />
        }
        value={general && <VerdictBadge general={general} />}
        isChecked={isChecked}
        disabled={selection.isFull && !isChecked}
        onPress={() => selection.toggleSession(session)}
      />
    </Card>
  );
}
