import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetAreaPinsQuery } from '../../../api/pharmacies';
import Banner from '../../../components/Banner';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import ClusteredMap from '../../../components/map/ClusteredMap';
import { spacing } from '../../../styles/metrics';
import {
  fitCamera,
  getMaxZoom,
  getPinArea,
  isMapped,
} from '../../../utils/mapCamera';
import MapSelection from './MapSelection';

const NEAREST_PHARMACY_COUNT = 8;
const NO_PINS = [];

const MapResults = ({ criteria, firstMatches, position, size }) => {
  const { t } = useTranslation('pharmacies');
  const [selectedIds, setSelectedIds] = useState([]);
  const [camera, setCamera] = useState(() =>
    fitCamera(
      position && !criteria.search
        ? [position, ...firstMatches.slice(0, NEAREST_PHARMACY_COUNT)]
        : firstMatches,
      size,
    ),
  );
  const query = useGetAreaPinsQuery({
    ...criteria,
    ...getPinArea(camera, size),
    needsEveryPin: Math.round(camera.zoom) >= getMaxZoom(camera),
  });
  // `data` keeps the previous area on screen while the next one loads.
  const { data } = query;
  const isSample = Boolean(data?.nextCursor);

  return (
    <>
      <ClusteredMap
        pins={data?.items ?? NO_PINS}
        isSample={isSample}
        selectedIds={selectedIds}
        position={position}
        camera={camera}
        size={size}
        onCameraChange={setCamera}
        onSelect={setSelectedIds}
      />
      <View style={styles.overlay}>
        {query.error && <InlineQueryFallback query={query} />}
        {data?.items.length === 0 && !firstMatches.some(isMapped) && (
          <Banner icon="map-search-outline" message={t('map.noMatch')} />
        )}
        {isSample && !query.error && (
          <Banner icon="map-search-outline" message={t('map.sample')} />
        )}
        {selectedIds.length > 0 && (
          <MapSelection key={selectedIds.join()} pharmacyIds={selectedIds} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    gap: spacing.sm,
  },
});

export default MapResults;
