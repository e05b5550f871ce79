import useHomeSummaryQuery from '../../../hooks/useHomeSummaryQuery';
import { upsertById } from '../../../utils/collections';

const getPharmacy = ({ pharmacyId, pharmacyName }) => ({
  id: pharmacyId,
  name: pharmacyName,
});

/** Returns, once each: `chosenPharmacy`, the favourite, those with a prescription in progress, and those with a consent. */
const useSharingPharmacies = (chosenPharmacy, consents = []) => {
  const summary = useHomeSummaryQuery().currentData;
  const pharmacies = [
    chosenPharmacy,
    summary?.favouritePharmacy,
    ...(summary?.activePrescriptions ?? []).map(getPharmacy),
    ...consents.map(getPharmacy),
  ];

  return pharmacies.filter(pharmacy => pharmacy?.id).reduce(upsertById, []);
};

export default useSharingPharmacies;
