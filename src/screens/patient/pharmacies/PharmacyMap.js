import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListPharmacyPinsQuery } from '../../../api/pharmacies';
import QueryBoundary from '../../../components/QueryBoundary';
import Skeleton from '../../../components/Skeleton';
import MapResults from './MapResults';

const PharmacyMap = ({ directory }) => {
  const { criteria, position } = directory;
  const query = useListPharmacyPinsQuery(criteria);
  const [size, setSize] = useState(null);

  return (
    <View
      testID="pharmacy-map"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.map}
    >
      <QueryBoundary
        query={query}
        skeleton={<Skeleton radius={0} style={styles.map} />}
      >
        {pins =>
          size && (
            <MapResults
              // New criteria reset the camera and the selection.
              key={JSON.stringify(criteria)}
              pins={pins}
              position={position}
              isSearchResult={Boolean(criteria.search)}
              size={size}
            />
          )
        }
      </QueryBoundary>
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default PharmacyMap;
