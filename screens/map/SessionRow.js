import { ProfileThumbnail } from '../../components/profile/ProfileThumbnail';
import { VerdictBadge } from '../../components/results/VerdictBadge';
import { ListRow } from '../../components/ui/ListRow';

/** A row with a session's pit photo and verdict. */
export function SessionRow({ session: { structure, general }, ...rowProps }) {
  const layerScores = structure?.layers.map((layer) => layer.score);
  return (
    <ListRow
      leading={<ProfileThumbnail fileName={structure?.photo.fileName} layerScores={layerScores} />}
      value={<VerdictBadge general={general} />}
      {...rowProps}
    />
  );
}
