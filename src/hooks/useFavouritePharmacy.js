import { HOME_RECORD_KEY, useGetHomeSummaryQuery } from '../api/home';
import useOfflineQuery from './useOfflineQuery';

/** The patient's favourite pharmacy, also offline, or null. */
const useFavouritePharmacy = () =>
  useOfflineQuery(useGetHomeSummaryQuery(), HOME_RECORD_KEY).currentData
    ?.favouritePharmacy ?? null;

export default useFavouritePharmacy;
