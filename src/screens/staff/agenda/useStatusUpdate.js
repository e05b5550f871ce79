import { useUpdateAppointmentStatusMutation } from '../../../api/appointments';
import { showErrorToast } from '../../../utils/toasts';

const useStatusUpdate = appointmentId => {
  const [updateStatus] = useUpdateAppointmentStatusMutation();
  const sendStatus = status =>
    updateStatus({ appointmentId, body: { status } });

  return {
    recordAttendance: status =>
      sendStatus(status).unwrap().catch(showErrorToast),
    cancelAppointment: () => sendStatus('cancelled'),
  };
};

export default useStatusUpdate;
