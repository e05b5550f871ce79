import { useUpdateAppointmentStatusMutation } from '../../../api/appointments';
import { showErrorToast } from '../../../utils/toasts';
import useAdapters from '../../../hooks/useAdapters';

const useStatusUpdate = appointmentId => {
  const { haptics } = useAdapters();
  const [updateStatus] = useUpdateAppointmentStatusMutation();
  const sendStatus = status =>
    updateStatus({ appointmentId, body: { status } });

  return {
    recordAttendance: status =>
      sendStatus(status)
        .unwrap()
        .then(() => haptics.notifySuccess(), showErrorToast),
    cancelAppointment: () => sendStatus('cancelled'),
  };
};

export default useStatusUpdate;
