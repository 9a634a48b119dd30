import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { InteractiveMap } from '../../components/map/InteractiveMap';
import { MapButton } from '../../components/map/MapButton';
import { useTranslator } from '../../providers/translator';
import { contentColumn, sizes, spacing } from '../../theme/metrics';
import { Legend } from './Legend';
import { SiteCallout } from './SiteCallout';
import { SiteChoiceSheet } from './SiteChoiceSheet';
import { useSiteMap } from './useSiteMap';

/** Leaves room for the legend on two lines. */
const LEGEND_HEIGHT = sizes.button;
/** The callout scrolls instead of covering more of the map, whose buttons need this height. */
const MIN_FRAME_HEIGHT = 188;

export function SiteMap({ sites, size }) {
  const { t } = useTranslator();
  const panelOffset = useBottomInset() + spacing.md;
  const [calloutHeight, setCalloutHeight] = useState(LEGEND_HEIGHT);
  const { mapProps, choiceSheetProps, selectedSite, liveFix, closeCallout, showAllSites } =
    useSiteMap({
      sites,
      size,
      legendInset: panelOffset + LEGEND_HEIGHT,
      calloutInset: panelOffset + calloutHeight,
    });

  return (
    <>
      <InteractiveMap
        {...mapProps}
        actionButton={
          <MapButton icon="fit-to-screen-outline" label={t('map.showAll')} onPress={showAllSites} />
        }
      />
      <View style={[styles.panel, { bottom: panelOffset }]}>
        {selectedSite ? (
          <SiteCallout
            site={selectedSite}
            liveFix={liveFix}
            maxHeight={size.height - panelOffset - MIN_FRAME_HEIGHT}
            onLayout={(event) => setCalloutHeight(event.nativeEvent.layout.height)}
            onClose={closeCallout}
          />
        ) : (
          <Legend />
        )}
      </View>
      <SiteChoiceSheet {...choiceSheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...contentColumn,
    position: 'absolute',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
