import { HOME_RECORD_KEY, useGetHomeSummaryQuery } from '../../../api/home';
import useOfflineQuery from '../../../hooks/useOfflineQuery';
import { upsertById } from '../../../utils/collections';

const getPharmacy = ({ pharmacyId, pharmacyName }) => ({
  id: pharmacyId,
  name: pharmacyName,
});

/** Returns, once each: `chosenPharmacy`, the favourite, those with a prescription in progress, and those with a consent. */
const useSharingPharmacies = (chosenPharmacy, consents = []) => {
  const summary = useOfflineQuery(
    useGetHomeSummaryQuery(),
    HOME_RECORD_KEY,
  ).currentData;
  const pharmacies = [
    chosenPharmacy,
    summary?.favouritePharmacy,
    ...(summary?.activePrescriptions ?? []).map(getPharmacy),
    ...consents.map(getPharmacy),
  ];

  return pharmacies.filter(pharmacy => pharmacy?.id).reduce(upsertById, []);
};

export default useSharingPharmacies;
