import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens the detail screen of a pharmacy. */
const useOpenPharmacy = () => {
  const navigation = useNavigation();

  return useCallback(
    pharmacy =>
      navigation.navigate('PharmacyDetail', { pharmacyId: pharmacy.id }),
    [navigation],
  );
};

export default useOpenPharmacy;
