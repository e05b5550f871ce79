import AppointmentDetailScreen from '../../screens/patient/appointments/AppointmentDetailScreen';
import AppointmentListScreen from '../../screens/patient/appointments/AppointmentListScreen';
import BookingScreen from '../../screens/patient/appointments/BookingScreen';
import RescheduleScreen from '../../screens/patient/appointments/RescheduleScreen';
import BlockPeriodScreen from '../../screens/staff/agenda/BlockPeriodScreen';
import StaffAppointmentScreen from '../../screens/staff/agenda/StaffAppointmentScreen';
import ServiceEditorScreen from '../../screens/staff/services/ServiceEditorScreen';
import ServiceListScreen from '../../screens/staff/services/ServiceListScreen';
import TemplateEditorScreen from '../../screens/staff/services/TemplateEditorScreen';

const createRouteBuilder = name => appointmentId => ({
  name,
  params: { appointmentId },
});

export const appointmentRoutes = {
  patient: {
    AppointmentDetail: AppointmentDetailScreen,
    AppointmentList: AppointmentListScreen,
    Booking: BookingScreen,
    Reschedule: RescheduleScreen,
  },
  staff: {
    BlockPeriod: BlockPeriodScreen,
    ServiceEditor: ServiceEditorScreen,
    ServiceList: ServiceListScreen,
    StaffAppointment: StaffAppointmentScreen,
    TemplateEditor: TemplateEditorScreen,
  },
  notifications: {
    agenda_changed: createRouteBuilder('StaffAppointment'),
    appointment_changed: createRouteBuilder('AppointmentDetail'),
    appointment_reminder: createRouteBuilder('AppointmentDetail'),
  },
};
