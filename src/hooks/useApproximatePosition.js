import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import useAdapters from './useAdapters';
import usePermission from './usePermission';

// Three decimals are about 100 m.
const roundCoordinate = degrees => Number(degrees.toFixed(3));

/**
 * Requests the location permission, and reads the rounded `position` each time the screen gains focus.
 * `status` is 'pending', 'available', 'denied' or 'unavailable'.
 */
const useApproximatePosition = () => {
  const { location } = useAdapters();
  const permission = usePermission('location');
  const isFocused = useIsFocused();
  const [result, setResult] = useState({ status: 'pending' });

  useEffect(() => {
    if (permission === 'granted' && isFocused) {
      location.getPosition().then(
        ({ lat, lng }) =>
          setResult({
            status: 'available',
            position: { lat: roundCoordinate(lat), lng: roundCoordinate(lng) },
          }),
        () => setResult({ status: 'unavailable' }),
      );
    }
  }, [isFocused, location, permission]);

  return permission === null || permission === 'granted'
    ? result
    : { status: 'denied' };
};

export default useApproximatePosition;
