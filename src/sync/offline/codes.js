import { loyaltyApi } from '../../api/loyalty';
import { reservationsApi } from '../../api/reservations';
import { OPEN_STATUSES } from '../../utils/reservations';

const { listAllLoyaltyCards } = loyaltyApi.endpoints;
const { listOfflineReservations } = reservationsApi.endpoints;

/** Keeps the pickup, member and voucher codes on the phone. */
export const syncCodes = () => dispatch => {
  const subscriptions = [
    dispatch(listAllLoyaltyCards.initiate()),
    dispatch(
      listOfflineReservations.initiate({ status: OPEN_STATUSES.join(',') }),
    ),
  ];

  return () =>
    subscriptions.forEach(subscription => subscription.unsubscribe());
};
