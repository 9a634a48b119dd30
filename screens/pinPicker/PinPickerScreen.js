import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { hasLocation } from '../../domain/sites';
import { useTranslator } from '../../providers/translator';
import { PinPicker } from './PinPicker';
import { usePinPickerQuery } from './usePinPickerQuery';

/**
 * Replaces `location` with a pin placed by hand. With a `sessionId` it stores the pin, and without
 * one it returns it to New test session.
 */
export function PinPickerScreen({ route }) {
  const { t } = useTranslator();
  const { fieldId, sessionId, location } = route.params;
  const query = usePinPickerQuery(fieldId);
  const title = t(hasLocation(location) ? 'location.movePin' : 'location.placePin');

  if (!query.data) return <QueryFallback query={query} title={title} />;
  return (
    <Screen title={title} subtitle={query.data.field.name}>
      <PinPicker sites={query.data.sites} sessionId={sessionId} location={location} />
    </Screen>
  );
}
