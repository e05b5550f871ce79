import { useSelector } from 'react-redux';

import {
  FAVOURITE_RECORD_KEY,
  getDirectoryRoom,
  useGetPharmacyQuery,
} from '../api/pharmacies';
import { selectOfflineRecord } from '../redux/slices/offlineRecordsSlice';
import useOfflineQuery from './useOfflineQuery';
import useRealtimeRoom from './useRealtimeRoom';

/** The live detail of a pharmacy. Only the favourite has an offline record. */
const usePharmacyQuery = pharmacyId => {
  const hasRecord = useSelector(
    state =>
      selectOfflineRecord(state, FAVOURITE_RECORD_KEY)?.data.id === pharmacyId,
  );
  useRealtimeRoom(getDirectoryRoom(pharmacyId));

  return useOfflineQuery(
    useGetPharmacyQuery({ pharmacyId }),
    hasRecord ? FAVOURITE_RECORD_KEY : null,
  );
};

export default usePharmacyQuery;
