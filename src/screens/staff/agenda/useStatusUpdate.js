import { useUpdateAppointmentStatusMutation } from '../../../api/appointments';
import useAdapters from '../../../hooks/useAdapters';
import { showErrorToast } from '../../../utils/toasts';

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
