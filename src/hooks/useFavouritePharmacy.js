import useHomeSummaryQuery from './useHomeSummaryQuery';

/** The patient's favourite pharmacy, also offline, or null. */
const useFavouritePharmacy = () =>
  useHomeSummaryQuery().currentData?.favouritePharmacy ?? null;

export default useFavouritePharmacy;
