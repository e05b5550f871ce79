import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import {
  constrainCamera,
  frameInUpperHalf,
  getMaxZoom,
} from '../../utils/mapCamera';
import { createClusterIndex } from '../../utils/mapClusters';
import MapControls from './MapControls';
import MapPin from './MapPin';
import PositionDot from './PositionDot';
import TileMapView from './TileMapView';

const SAMPLE_ZOOM_STEP = 2;

/**
 * Shows `pins` (`{id, lat, lng, offersApp}`). A press on a cluster zooms in on it, and
 * `onSelect` receives the ids of the pressed pin, or of a cluster that no zoom can split.
 * With `isSample`, `pins` are only some of those in view, so no marker has a count.
 */
const ClusteredMap = ({
  pins,
  isSample,
  selectedIds,
  position,
  camera,
  size,
  onCameraChange,
  onSelect,
}) => {
  const { t } = useTranslation('pharmacies');
  const MapView = useAdapters().map.NativeMapView ?? TileMapView;
  const clusterIndex = useMemo(() => createClusterIndex(pins), [pins]);
  const moveCamera = nextCamera => onCameraChange(constrainCamera(nextCamera));

  // The card of the selection covers the bottom of the map.
  const selectItem = (item, pinIds) => {
    moveCamera(frameInUpperHalf(item, camera.zoom, size));
    onSelect(pinIds);
  };

  const openCluster = cluster => {
    const maxZoom = getMaxZoom(cluster);
    if (Math.round(camera.zoom) >= maxZoom) {
      selectItem(cluster, clusterIndex.listPinIds(cluster));
    } else {
      moveCamera({ ...cluster, zoom: clusterIndex.getExpansionZoom(cluster) });
    }
  };

  const buildClusterMarker = cluster => ({
    ...cluster,
    label: t('map.pharmacyCount', { count: cluster.pinCount }),
    element: (
      <MapPin
        count={cluster.pinCount}
        isSelected={
          cluster.pinCount === selectedIds.length &&
          clusterIndex.listPinIds(cluster).includes(selectedIds[0])
        }
      />
    ),
    onPress: () => openCluster(cluster),
  });

  const buildPinMarker = pin => ({
    ...pin,
    label: t('map.pharmacy'),
    element: (
      <MapPin
        isMuted={!pin.offersApp}
        isSelected={selectedIds.includes(pin.id)}
      />
    ),
    onPress: () => selectItem(pin, [pin.id]),
  });

  const buildSampleMarker = item => ({
    ...item,
    label: t('map.area'),
    element: <MapPin />,
    onPress: () =>
      moveCamera({ ...item, zoom: Math.round(camera.zoom) + SAMPLE_ZOOM_STEP }),
  });

  const buildPositionMarker = () => ({
    ...position,
    id: 'position',
    label: t('map.position'),
    element: <PositionDot />,
    onPress: () => moveCamera({ ...camera, ...position }),
  });

  const buildMarker = item =>
    item.pinCount ? buildClusterMarker(item) : buildPinMarker(item);

  const markers = clusterIndex
    .listVisibleItems(camera, size)
    .map(isSample ? buildSampleMarker : buildMarker);

  return (
    <>
      <MapView
        camera={camera}
        size={size}
        markers={position ? [buildPositionMarker(), ...markers] : markers}
        onCameraChange={moveCamera}
      />
      <MapControls
        camera={camera}
        position={position}
        onCameraChange={moveCamera}
      />
    </>
  );
};

export default ClusteredMap;
