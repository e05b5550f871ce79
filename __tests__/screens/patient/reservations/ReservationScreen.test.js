import { screen } from '@testing-library/react-native';

import { buildReservation } from '../../../support/builders/shop';
import { buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp } from '../../../support/renderApp';

const openReservation = handlers =>
  renderApp({
    route: 'Reservation',
    params: { reservationId: buildReservation().id },
    handlers,
  });

it('expires an offline copy that is past its deadline', async () => {
  await openReservation({
    listReservations: buildPage([
      buildReservation({
        status: 'ready',
        collectBy: '2020-01-14T09:30:00+01:00',
      }),
    ]),
  });

  expect(screen.getByText('This reservation has expired')).toBeOnTheScreen();
  expect(screen.queryByText('7KP4 M3XD')).toBeNull();
});

it('cancels after a confirmation', async () => {
  const { api } = await openReservation({ getReservation: buildReservation() });
  const cancelled = buildReservation({ status: 'cancelled' });
  api.setHandlers({ cancelReservation: cancelled, getReservation: cancelled });

  await pressButton('Cancel reservation');
  await pressButton('Yes, cancel it');

  expect(api.getRequests('cancelReservation')).toHaveLength(1);
  expect(screen.getByText('This reservation is cancelled')).toBeOnTheScreen();
});
