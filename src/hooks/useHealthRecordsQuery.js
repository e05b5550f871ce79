import { useSelector } from 'react-redux';

import {
  HEALTH_REPLICA_KEY,
  selectHealthRecords,
} from '../redux/selectors/healthRecords';
import { usePullHealthRecordsQuery } from '../sync/offline/healthRecords';
import useOfflineQuery from './useOfflineQuery';

/** A query result whose `currentData` is the records of every profile, queued edits included. */
const useHealthRecordsQuery = () => {
  const query = useOfflineQuery(
    usePullHealthRecordsQuery(),
    HEALTH_REPLICA_KEY,
  );
  const records = useSelector(selectHealthRecords);

  return { ...query, currentData: records };
};

export default useHealthRecordsQuery;
