import { buildReservation } from '../../../support/builders/shop';
import { buildPharmacist } from '../../../support/builders/users';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../support/renderApp';

it('sends a cancellation only with a reason', async () => {
  const reservation = buildReservation();
  const { api } = await renderApp({
    user: buildPharmacist(),
    route: 'StaffReservation',
    params: { reservationId: reservation.id },
    handlers: { getStaffReservation: reservation },
  });
  await pressButton('Cancel');
  await pressButton('Cancel reservation');

  await pressControl('radio', 'Customer asked');
  await pressButton('Cancel reservation');

  expect(api.getRequests('updateReservationStatus')).toMatchObject([
    {
      body: { status: 'cancelled', cancelReason: 'Cancelled at your request.' },
    },
  ]);
});
