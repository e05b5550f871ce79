import { screen } from '@testing-library/react-native';

import {
  buildLoyaltyCard,
  buildPurchase,
} from '../../../support/builders/shop';
import { buildPharmacist } from '../../../support/builders/users';
import { buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp, typeText } from '../../../support/renderApp';

const openMember = handlers => {
  const account = buildLoyaltyCard({ points: 150 });
  return renderApp({
    user: buildPharmacist(),
    route: 'StaffMember',
    params: { accountId: account.id },
    handlers: {
      getMemberAccount: account,
      listMemberEvents: buildPage([buildPurchase()]),
      ...handlers,
    },
  });
};

const submitAmount = async text => {
  await typeText('Spent on eligible products', text);
  await pressButton(/^Add/);
};

it('shows the new balance before the confirmation', async () => {
  await openMember();

  await typeText('Spent on eligible products', '23,80');

  expect(screen.getByText(/from 150 to 173 points/)).toBeOnTheScreen();
});

it('refuses a negative amount beside the field', async () => {
  await openMember();

  await submitAmount('-5');

  expect(screen.getByText(/amount above zero/)).toBeOnTheScreen();
});

it('sends a large amount only after a second confirmation', async () => {
  const { api } = await openMember();
  await submitAmount('2380');

  await pressButton('Yes, add the points');

  expect(api.getRequests('recordPurchase')).toMatchObject([
    { body: { amountCents: 238000 } },
  ]);
});

it('repeats the id after a lost response', async () => {
  const { api } = await openMember();
  await submitAmount('23,80');

  await pressButton('Add 23 points');

  const [first, second] = api.getRequests('recordPurchase');
  expect(second.body).toEqual(first.body);
});

it('uses a new id for the next purchase', async () => {
  const { api } = await openMember({ recordPurchase: buildPurchase() });
  await submitAmount('23,80');

  await submitAmount('23,80');

  const [first, second] = api.getRequests('recordPurchase');
  expect(second.body.id).not.toBe(first.body.id);
});

it('voids a purchase after a confirmation', async () => {
  const { api } = await openMember();

  await pressButton('Void the purchase of €23.80');
  await pressButton('Void purchase');

  expect(api.getRequests('voidPurchase')).toMatchObject([
    { params: { eventId: buildPurchase().id } },
  ]);
});
