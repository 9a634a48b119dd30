import { useState } from 'react';
import { usePins } from '../../components/map/usePins';
import { useSheet } from '../../components/ui/useSheet';
import { fitCamera, fitWalkCamera, MAX_ZOOM } from '../../domain/mapCamera';
import { clusterSites } from '../../domain/mapClusters';
import { useLiveFix } from './useLiveFix';

/**
 * The state of the Map tab. The overview and the callout each have a camera, which is automatic
 * (null) until the user moves the map, so closing the callout returns to the earlier view.
 */
export function useSiteMap({ sites, size, legendInset, calloutInset }) {
  const [overviewCamera, setOverviewCamera] = useState(null);
  const [selection, setSelection] = useState(null);
  const [siteChoices, setSiteChoices] = useState([]);
  const { openSheet, sheetProps } = useSheet();

  const selectedSite = selection && sites.find((site) => site.id === selection.siteId);
  const liveFix = useLiveFix(Boolean(selectedSite));
  const userPosition = liveFix.position;
  const bottomInset = selectedSite ? calloutInset : legendInset;
  const frame = { width: size.width, height: size.height - bottomInset };
  const camera = selectedSite
    ? (selection.camera ??
      fitWalkCamera({ site: selectedSite, userPosition, frame, zoom: selection.zoom }))
    : (overviewCamera ?? fitCamera(sites, frame));
  const pins = usePins({ sites, selectedSite, camera, frame });

  const selectSite = (site) => setSelection({ siteId: site.id, zoom: camera.zoom, camera: null });
  const closeCallout = () => setSelection(null);

  function showOverview(newCamera) {
    closeCallout();
    setOverviewCamera(newCamera);
  }

  function moveCamera(newCamera) {
    if (selectedSite) setSelection((current) => current && { ...current, camera: newCamera });
    else setOverviewCamera(newCamera);
  }

  /** Zooms in on a cluster, or lists its sites if no zoom separates them. */
  function openCluster(cluster) {
    const closeCamera = fitCamera(cluster.sites, frame, MAX_ZOOM);
    if (clusterSites(cluster.sites, closeCamera, frame).length > 1) {
      showOverview(closeCamera);
    } else {
      setSiteChoices(cluster.sites);
      openSheet();
    }
  }

  return {
    selectedSite,
    liveFix,
    closeCallout,
    showAllSites: () => showOverview(null),
    choiceSheetProps: { ...sheetProps, sites: siteChoices, onChoose: selectSite },
    mapProps: {
      camera,
      frame,
      bottomInset,
      pins,
      userPosition,
      onCameraChange: moveCamera,
      onPress: closeCallout,
      onPinPress: (pin) => (pin.sites.length > 1 ? openCluster(pin) : selectSite(pin.sites[0])),
    },
  };
}
