import { useSelector } from 'react-redux';

import { useGetReservationQuery } from '../../../api/reservations';
import useIsExpired from '../../../hooks/useIsExpired';
import {
  selectOpenReservation,
  selectOpenReservationsRecord,
} from '../../../redux/selectors/reservations';

/** The live reservation, or its offline copy, which expires at `collectBy` without the server. */
const useReservationQuery = reservationId => {
  const query = useGetReservationQuery({ reservationId });
  const record = useSelector(selectOpenReservationsRecord);
  const offlineCopy = useSelector(state =>
    selectOpenReservation(state, reservationId),
  );
  const reservation = query.currentData ?? offlineCopy;
  const isExpired = useIsExpired(
    reservation?.status === 'ready' ? reservation.collectBy : null,
  );

  return {
    ...query,
    currentData: isExpired
      ? { ...reservation, status: 'expired' }
      : reservation,
    savedAt: record?.savedAt,
  };
};

export default useReservationQuery;
