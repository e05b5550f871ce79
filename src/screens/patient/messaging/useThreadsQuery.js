import {
  THREADS_RECORD_KEY,
  useListAllThreadsQuery,
} from '../../../api/messaging';
import useOfflineQuery from '../../../hooks/useOfflineQuery';

const useThreadsQuery = () =>
  useOfflineQuery(useListAllThreadsQuery(), THREADS_RECORD_KEY);

export default useThreadsQuery;
