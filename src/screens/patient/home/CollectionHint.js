import {
  getPrescriptionRecordKey,
  useGetPrescriptionQuery,
} from '../../../api/prescriptions';
import useOfflineQuery from '../../../hooks/useOfflineQuery';
import { formatLastChange } from '../../../utils/prescriptionTexts';
import CollectionHours from './CollectionHours';

/** The text under a ready prescription. The pharmacy's hours come with the prescription's detail. */
const CollectionHint = ({ prescription }) => {
  const args = { prescriptionId: prescription.id };
  const { currentData: detail } = useOfflineQuery(
    useGetPrescriptionQuery(args),
    getPrescriptionRecordKey(args),
  );
  const fallback = formatLastChange(prescription);

  return detail?.pharmacy ? (
    <CollectionHours pharmacy={detail.pharmacy} fallback={fallback} />
  ) : (
    fallback
  );
};

export default CollectionHint;
