import { StyleSheet } from 'react-native';
import { ProfileThumbnail } from '../../components/profile/ProfileThumbnail';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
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

  if (query.status === 'error') {
    return (
      <Notice isError message={t('errors.readTitle')}>
        <Button variant="outlined" label={t('common.tryAgain')} onPress={query.refetch} />
      </Notice>
    );
  }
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
