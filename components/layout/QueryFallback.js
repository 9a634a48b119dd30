import ErrorScene from '../../assets/illustrations/states/error.svg';
import NoMatchesScene from '../../assets/illustrations/states/no-matches.svg';
import { useTranslator } from '../../providers/translator';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingCards } from '../ui/LoadingCards';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** The screen for a `query` without data: still loading, failed, or its record was deleted. */
export function QueryFallback({ query, title }) {
  const { t } = useTranslator();
  useAnnouncement(query.status === 'error' && t('errors.readTitle'));

  return (
    <Screen title={title}>
      {query.status === 'pending' && <LoadingCards />}
      {query.status === 'error' && (
        <ScrollContent>
          <EmptyState
            illustration={ErrorScene}
            title={t('errors.readTitle')}
            message={t('errors.readMessage')}
          >
            <Button icon="refresh" label={t('common.tryAgain')} onPress={query.refetch} />
          </EmptyState>
        </ScrollContent>
      )}
      {query.status === 'success' && (
        <ScrollContent>
          <EmptyState
            illustration={NoMatchesScene}
            title={t('errors.missingTitle')}
            message={t('errors.missingMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
