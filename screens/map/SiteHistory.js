import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { useSheet } from '../../components/ui/useSheet';
import { useTranslator } from '../../providers/translator';
import { SessionRow } from './SessionRow';

/** A button that lists a site's `sessions`, newest first. */
export function SiteHistory({ sessions, onOpen }) {
  const { t, formatDate } = useTranslator();
  const { openSheet, sheetProps } = useSheet();
  const title = t('map.sessionCount', { sessionCount: sessions.length });

  function renderSession({ item: session }) {
    return (
      <SessionRow
        session={session}
        title={formatDate(session.date)}
        description={session.crop}
        onPress={() => {
          sheetProps.onDismiss();
          onOpen(session.id);
        }}
      />
    );
  }

  return (
    <>
      <Button
        variant="text"
        icon="history"
        label={title}

        onPress={openSheet}
      />
      <BottomSheet title={title} data={sessions} renderItem={renderSession} {...sheetProps} />
    </>
  );
}
