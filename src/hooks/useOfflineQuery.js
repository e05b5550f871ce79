import { useSelector } from 'react-redux';

import { selectOfflineRecord } from '../redux/slices/offlineRecordsSlice';
import { getQueryData } from '../utils/queries';

/** Returns `query` with the offline record `recordKey` as its data until the server answers. */
const useOfflineQuery = (query, recordKey) => {
  const record = useSelector(state => selectOfflineRecord(state, recordKey));

  return {
    ...query,
    currentData: getQueryData(query) ?? record?.data,
    savedAt: record?.savedAt,
  };
};

export default useOfflineQuery;
