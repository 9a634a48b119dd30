import { StyleSheet } from 'react-native';
import { ProfileThumbnail } from '../../components/profile/ProfileThumbnail';
import { ListRow } from '../../components/ui/ListRow';
import { ReadErrorNotice } from '../../components/ui/ReadErrorNotice';
import { useTranslator } from '../../providers/translator';
import { SessionRow } from './SessionRow';

/** The callout's heading: the first of the sessions that `query` loads. */
export function NewestSession({ site, query, onPress }) {
  const { t, formatDate } = useTranslator();
  const session = query.data?.[0];
  const rowProps = {
    title: site.fieldName,
    titleVariant: 'title',
    description: site.siteName,
    maxLineCount: 1,
    style: styles.row,
  };

  if (query.status === 'error') return <ReadErrorNotice onRetry={query.refetch} />;
  if (!session) {
    return <ListRow {...rowProps} leading={<ProfileThumbnail />} detail={t('common.loading')} />;
  }
  return (
    <SessionRow
      {...rowProps}
      session={session}
      detail={formatDate(session.date)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
