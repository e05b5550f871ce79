import { screen } from '@testing-library/react-native';

import { buildReward } from '../../../support/builders/shop';
import { buildPharmacist } from '../../../support/builders/users';
import { buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp, typeText } from '../../../support/renderApp';

const saveCost = async text => {
  const reward = buildReward();
  const phone = await renderApp({
    user: buildPharmacist(),
    route: 'StaffRewards',
    handlers: { listRewards: buildPage([reward]), saveReward: reward },
  });
  await pressButton(/Lip balm/);
  await typeText('Cost in points', text);
  await pressButton('Save');
  return phone;
};

it('saves an edited cost', async () => {
  const { api } = await saveCost('120');

  expect(api.getRequests('saveReward')[0].body).toEqual({
    title: 'Lip balm',
    costPoints: 120,
  });
});

it('refuses a cost of zero', async () => {
  await saveCost('0');

  expect(screen.getByText(/whole number from 1/)).toBeOnTheScreen();
});
