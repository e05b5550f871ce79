import { screen } from '@testing-library/react-native';

import { buildHomeSummary } from '../../../support/builders/home';
import { buildProduct, buildReservation } from '../../../support/builders/shop';
import { buildErrorResponse, buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp } from '../../../support/renderApp';

const openShop = async (product, handlers) => {
  const phone = await renderApp({
    route: 'Shop',
    params: { pharmacyId: product.pharmacyId },
    handlers: { listProducts: buildPage([product]), ...handlers },
  });
  await pressButton('Add Hand cream');
  return phone;
};

const openCart = async handlers => {
  const phone = await openShop(buildProduct(), handlers);
  await pressButton(/Review reservation/);
  return phone;
};

it.each([
  [2, 2],
  [50, 10],
])('with a stock of %i, stops at %i units', async (stock, expectedQuantity) => {
  await openShop(buildProduct({ stock }));

  for (let count = 0; count < expectedQuantity; count++) {
    await pressButton('One more Hand cream');
  }

  expect(
    screen.getByLabelText(`Quantity: ${expectedQuantity}`),
  ).toBeOnTheScreen();
});

it('does not add a product that is out of stock', async () => {
  await openShop(buildProduct({ stock: 0 }));

  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Review/ })).toBeNull();
});

it('blocks the confirmation of a product that left the catalogue', async () => {
  const { api } = await openShop(buildProduct());
  api.setHandlers({ listProducts: buildPage([]) });

  await pressButton(/Review reservation/);

  expect(screen.getByText(/No longer available/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Confirm/ })).toBeDisabled();
});

it('names the product and its stock after a refusal', async () => {
  await openCart({
    createReservation: () =>
      buildErrorResponse(409, 'insufficient_stock', {
        name: 'Hand cream',
        stock: 0,
      }),
  });

  await pressButton('Confirm reservation');

  expect(screen.getByRole('alert')).toHaveTextContent(/Hand cream: 0 left/);
});

it('repeats the reservation id after leaving a failed confirmation', async () => {
  const { api } = await openCart();
  await pressButton('Confirm reservation');
  await pressButton('Back');

  await pressButton(/Review reservation/);
  await pressButton('Confirm reservation');

  const [first, second] = api.getRequests('createReservation');
  expect(second.body).toEqual(first.body);
});

it('opens a reservation whose response was lost', async () => {
  const { api } = await openCart();
  api.setHandlers({
    listReservations: () =>
      buildPage([
        buildReservation({
          id: api.getRequests('createReservation')[0].body.id,
        }),
      ]),
  });

  await pressButton('Confirm reservation');

  expect(screen.getByText('7KP4 M3XD')).toBeOnTheScreen();
});

it('asks for the missing self profile before reserving', async () => {
  const { api } = await openCart({
    getHomeSummary: buildHomeSummary({ profiles: [] }),
    listProfiles: buildPage([]),
  });

  await pressButton('Confirm reservation');

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
  expect(api.getRequests('createReservation')).toEqual([]);
});

it('asks to send notifications after a reservation', async () => {
  const { adapters } = await openCart({
    createReservation: buildReservation(),
  });
  const requestPermission = jest.spyOn(adapters.permissions, 'request');

  await pressButton('Confirm reservation');

  expect(requestPermission).toHaveBeenCalledWith('notifications');
});
