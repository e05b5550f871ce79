import {
  getPrescriptionRecordKey,
  useGetPrescriptionQuery,
} from '../api/prescriptions';
import useOfflineQuery from './useOfflineQuery';

/** A patient's prescription, also offline. */
const usePrescriptionQuery = prescriptionId =>
  useOfflineQuery(
    useGetPrescriptionQuery({ prescriptionId }),
    getPrescriptionRecordKey({ prescriptionId }),
  );

export default usePrescriptionQuery;
