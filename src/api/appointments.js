import { generatedApi } from './generated/endpoints';
import { buildRequest, createPagedQuery } from './requests';

// A refused request invalidates these too, which refreshes the slots after a clash.
const BOOKING_CHANGE = {
  invalidatesTags: ['Appointment', 'Availability', 'Home'],
};
const APPOINTMENT_DATA = {
  providesTags: ['Appointment', 'Availability', 'Profile'],
};

export const appointmentEventTags = {
  'appointment:updated': () => ['Appointment', 'Home'],
  'availability:updated': () => ['Availability'],
};

export const {
  useBlockPeriodMutation,
  useBookAppointmentMutation,
  useCancelAppointmentMutation,
  useCountClosedDayAppointmentsQuery,
  useDownloadCalendarFileMutation,
  useGetAgendaWeekQuery,
  useGetAppointmentQuery,
  useGetStaffAppointmentQuery,
  usePageAppointmentsInfiniteQuery,
  usePageStaffAppointmentsInfiniteQuery,
  usePreviewBlockedPeriodMutation,
  useRescheduleAppointmentMutation,
  useUnblockPeriodMutation,
  useUpdateAppointmentStatusMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getAppointment: APPOINTMENT_DATA,
      getStaffAppointment: APPOINTMENT_DATA,
      getAgendaWeek: { providesTags: ['Availability'] },
      countClosedDayAppointments: {
        providesTags: ['Availability', 'Pharmacy'],
      },
      bookAppointment: BOOKING_CHANGE,
      cancelAppointment: BOOKING_CHANGE,
      rescheduleAppointment: BOOKING_CHANGE,
      updateAppointmentStatus: BOOKING_CHANGE,
      blockPeriod: BOOKING_CHANGE,
      unblockPeriod: BOOKING_CHANGE,
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      pageAppointments: build.infiniteQuery({
        ...createPagedQuery('listAppointments'),
        ...APPOINTMENT_DATA,
      }),
      pageStaffAppointments: build.infiniteQuery({
        ...createPagedQuery('listStaffAppointments'),
        ...APPOINTMENT_DATA,
      }),
      downloadCalendarFile: build.mutation({
        query: args => ({
          ...buildRequest('getAppointmentCalendarFile', args),
          responseHandler: 'content-type',
        }),
      }),
    }),
  });
