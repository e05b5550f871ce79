import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import { constrainCamera, getMaxZoom } from '../../utils/mapCamera';
import { createClusterIndex } from '../../utils/mapClusters';
import MapControls from './MapControls';
import MapPin from './MapPin';
import TileMapView from './TileMapView';

/**
 * Shows `pins` (`{id, lat, lng, offersApp}`). A press on a cluster zooms in on it, and
 * `onSelect` receives the ids of the pressed pin, or of a cluster that no zoom can split.
 */
const ClusteredMap = ({
  pins,
  selectedIds,
  position,
  initialCamera,
  size,
  onSelect,
}) => {
  const { t } = useTranslation('pharmacies');
  const MapView = useAdapters().map.NativeMapView ?? TileMapView;
  const [camera, setCamera] = useState(initialCamera);
  const clusterIndex = useMemo(() => createClusterIndex(pins), [pins]);
  const moveCamera = nextCamera => setCamera(constrainCamera(nextCamera));

  const openCluster = cluster => {
    const maxZoom = getMaxZoom(cluster);
    if (Math.round(camera.zoom) >= maxZoom) {
      onSelect(clusterIndex.listPinIds(cluster));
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
    onPress: () => onSelect([pin.id]),
  });

  const markers = clusterIndex
    .listVisibleItems(camera, size)
    .map(item =>
      item.pinCount ? buildClusterMarker(item) : buildPinMarker(item),
    );

  return (
    <>
      <MapView
        camera={camera}
        size={size}
        markers={markers}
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
