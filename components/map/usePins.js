import { useMemo } from 'react';
import { describeCluster } from '../../domain/locationDescriptions';
import { clusterSites } from '../../domain/mapClusters';
import { useTranslator } from '../../providers/translator';

/**
 * Returns the pins for the `sites` in view: the clusters of `clusterSites`, each with a `label`, a
 * `tone` and `isSelected`. `selectedSite` always has a pin of its own, which is drawn last.
 */
export function usePins({ sites, selectedSite, camera, frame }) {
  const translator = useTranslator();
  const { lat, lng, zoom } = camera;
  const { width, height } = frame;

  return useMemo(() => {
    const buildPins = (pinSites, isSelected) =>
      clusterSites(pinSites, { lat, lng, zoom }, { width, height }).map((cluster) => ({
        ...cluster,
        label: describeCluster(cluster, translator),
        tone: cluster.verdict ?? 'neutral',
        isSelected,
      }));

    if (!selectedSite) return buildPins(sites, false);
    const otherSites = sites.filter((site) => site !== selectedSite);
    return [...buildPins(otherSites, false), ...buildPins([selectedSite], true)];
  }, [sites, selectedSite, lat, lng, zoom, width, height, translator]);
}
