import { HOME_RECORD_KEY, useGetHomeSummaryQuery } from '../api/home';
import useOfflineQuery from './useOfflineQuery';

/** The patient's Home summary, also offline. */
const useHomeSummaryQuery = () =>
  useOfflineQuery(useGetHomeSummaryQuery(), HOME_RECORD_KEY);

export default useHomeSummaryQuery;
