import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../../components/Banner';
import ClusteredMap from '../../../components/map/ClusteredMap';
import { spacing } from '../../../styles/metrics';
import { fitCamera, fitCameraNear, isMapped } from '../../../utils/mapCamera';
import MapSelection from './MapSelection';

const MapResults = ({ pins, position, isSearchResult, size }) => {
  const { t } = useTranslation('pharmacies');
  const [selectedIds, setSelectedIds] = useState([]);
  const [initialCamera] = useState(() =>
    position && !isSearchResult
      ? fitCameraNear(position, pins, size)
      : fitCamera(pins, size),
  );

  return (
    <>
      <ClusteredMap
        pins={pins}
        selectedIds={selectedIds}
        position={position}
        initialCamera={initialCamera}
        size={size}
        onSelect={setSelectedIds}
      />
      <View style={styles.overlay}>
        {!pins.some(isMapped) && (
          <Banner icon="map-search-outline" message={t('map.noMatch')} />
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
  },
});

export default MapResults;
