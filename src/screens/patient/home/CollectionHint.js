import usePrescriptionQuery from '../../../hooks/usePrescriptionQuery';
import { formatLastChange } from '../../../utils/prescriptionTexts';
import CollectionHours from './CollectionHours';

/** The text under a ready prescription. The pharmacy's hours come with the prescription's detail. */
const CollectionHint = ({ prescription }) => {
  const detail = usePrescriptionQuery(prescription.id).currentData;
  const fallback = formatLastChange(prescription);

  return detail?.pharmacy ? (
    <CollectionHours pharmacy={detail.pharmacy} fallback={fallback} />
  ) : (
    fallback
  );
};

export default CollectionHint;
