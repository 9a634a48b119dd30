import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SiteButtons } from '../../components/map/SiteButtons';
import { StaticMap } from '../../components/map/StaticMap';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { describeAccuracy, describeCoordinates } from '../../domain/locationDescriptions';
import { getLocation, NO_LOCATION } from '../../domain/locations';
import { hasLocation } from '../../domain/sites';
import { useChangeLocation } from '../../hooks/useChangeLocation';
import { useSiteActions } from '../../hooks/useSiteActions';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';

export function SessionLocation({ session, field }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const siteActions = useSiteActions(session);
  const changeLocation = useChangeLocation();
  const source = t(`location.sources.${session.locationSource}`);

  const removePin = () => changeLocation(session, NO_LOCATION);
  const openPicker = () =>
    navigation.navigate('PinPicker', {
      fieldId: field.id,
      sessionId: session.id,
      location: getLocation(session),
    });

  if (!hasLocation(session)) {
    return (
      <Section title={t('location.title')}>
        <RowGroup>
          <LinkRow
            icon="map-marker-plus"
            title={t('location.placePin')}
            description={source}
            onPress={openPicker}
          />
          <LinkRow
            icon="shovel"
            title={t('map.testAgain')}
            description={session.siteName}
            onPress={siteActions.onTestAgain}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section title={t('location.title')}>
      <Card style={styles.card}>
        <StaticMap tone={session.general?.verdict ?? 'neutral'} />
        <View>
          <AppText selectable variant="value">
            {describeCoordinates(session)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {joinDetails(source, describeAccuracy(session.locationAccuracyM, translator))}
          </AppText>
        </View>
        <SiteButtons {...siteActions} />
        <ButtonRow>
          <Button
            variant="text"
            icon="cursor-move"
            label={t('location.movePin')}
            onPress={openPicker}
          />
          <Button
            variant="text"
            icon="map-marker-off"
            label={t('location.removePin')}
            onPress={removePin}
          />
        </ButtonRow>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
});
