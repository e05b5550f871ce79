import { OPEN_RESERVATIONS_RECORD_KEY } from '../../api/reservations';
import { selectOfflineRecord } from '../slices/offlineRecordsSlice';

export const selectOpenReservationsRecord = state =>
  selectOfflineRecord(state, OPEN_RESERVATIONS_RECORD_KEY);

export const selectOpenReservation = (state, reservationId) =>
  selectOpenReservationsRecord(state)?.data.find(
    ({ id }) => id === reservationId,
  );
