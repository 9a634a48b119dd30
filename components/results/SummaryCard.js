import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ProfileThumbnail } from '../profile/ProfileThumbnail';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { VerdictBadge } from './VerdictBadge';

/** A field or a session in a list: its pit photo, its text and its verdict. */
export function SummaryCard({
  photoFileName,
  layerScores,
  general,
  isTested,
  onPress,
  ...rowProps
}) {
  return (
    <Card hasRows onPress={onPress} style={styles.card}>
      <ListRow
        titleVariant="title"
        leading={<ProfileThumbnail fileName={photoFileName} layerScores={layerScores} />}
        value={<VerdictBadge general={general} isTested={isTested} />}
        {...rowProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
});
