import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagePharmaciesInfiniteQuery } from '../../../api/pharmacies';
import QueryBoundary from '../../../components/QueryBoundary';
import Skeleton from '../../../components/Skeleton';
import MapResults from './MapResults';

const PharmacyMap = ({ directory }) => {
  const { criteria, position, positionStatus } = directory;
  // The map opens on the list's first page, which is already cached.
  const query = usePagePharmaciesInfiniteQuery(
    { ...criteria, ...position },
    { skip: positionStatus === 'pending' },
  );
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
        {({ pages: [firstPage] }) =>
          size && (
            <MapResults
              // New criteria reset the camera and the selection.
              key={JSON.stringify(criteria)}
              criteria={criteria}
              firstMatches={firstPage.items}
              position={position}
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
