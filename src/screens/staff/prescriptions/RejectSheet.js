import { useUpdatePrescriptionStatusMutation } from '../../../api/staffPrescriptions';
import ReasonSheet from '../../../components/sheets/ReasonSheet';
import { MAX_REJECT_REASON_LENGTH } from '../../../utils/prescriptions';

const COMMON_REASONS = ['unreadable', 'incomplete', 'expired', 'unavailable'];

const RejectSheet = ({ isVisible, prescriptionId, onClose }) => {
  const [updateStatus] = useUpdatePrescriptionStatusMutation();

  return (
    <ReasonSheet
      isVisible={isVisible}
      namespace="staffPrescriptions"
      keyPrefix="reject"
      commonReasons={COMMON_REASONS}
      maxLength={MAX_REJECT_REASON_LENGTH}
      onSubmit={rejectReason =>
        updateStatus({
          prescriptionId,
          body: { status: 'rejected', rejectReason },
        })
      }
      onClose={onClose}
    />
  );
};

export default RejectSheet;
