import { generatedApi } from './generated/endpoints';
import { createRecordWriter } from './offlineRecords';
import { createCompleteListQuery, createPagedQuery } from './requests';

export const OPEN_RESERVATIONS_RECORD_KEY = 'openReservations';

const providesTags = ['Reservation'];
const invalidatesTags = ['Reservation', 'Product'];

export const reservationEventTags = {
  'reservation:status': () => ['Reservation'],
};

export const reservationsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      countStaffReservations: { providesTags },
      getReservation: { providesTags },
      getStaffReservation: { providesTags },
      cancelReservation: { invalidatesTags },
      createReservation: { invalidatesTags },
      updateReservationStatus: { invalidatesTags },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listOfflineReservations: build.query({
        queryFn: createCompleteListQuery('listReservations'),
        providesTags,
        onQueryStarted: createRecordWriter(() => OPEN_RESERVATIONS_RECORD_KEY),
      }),
      pageReservations: build.infiniteQuery({
        ...createPagedQuery('listReservations'),
        providesTags,
      }),
      pageStaffReservations: build.infiniteQuery({
        ...createPagedQuery('listStaffReservations'),
        providesTags,
      }),
    }),
  });

export const {
  useCancelReservationMutation,
  useCountStaffReservationsQuery,
  useCreateReservationMutation,
  useGetReservationQuery,
  useGetStaffReservationQuery,
  usePageReservationsInfiniteQuery,
  usePageStaffReservationsInfiniteQuery,
  useUpdateReservationStatusMutation,
} = reservationsApi;
