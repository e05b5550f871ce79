import { screen } from '@testing-library/react-native';

import { buildReward } from '../../../support/builders/shop';
import { buildPharmacist } from '../../../support/builders/users';
import { buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp, typeText } from '../../../support/renderApp';

const openEditor = async () => {
  const reward = buildReward();
  const phone = await renderApp({
    user: buildPharmacist(),
    route: 'StaffRewards',
    handlers: { listRewards: buildPage([reward]), saveReward: reward },
  });
  await pressButton(/Lip balm/);
  return phone;
};

const saveCost = async text => {
  const phone = await openEditor();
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

it('returns to the list without a deleted reward', async () => {
  const { api } = await openEditor();
  api.setHandlers({
    deleteReward: () => undefined,
    listRewards: buildPage([]),
  });

  await pressButton('Delete reward');
  await pressButton('Delete');

  expect(api.getRequests('deleteReward')).toMatchObject([
    { params: { rewardId: buildReward().id } },
  ]);
  expect(
    screen.getByRole('heading', { name: /^No rewards/ }),
  ).toBeOnTheScreen();
});

it('refuses a long title instead of cutting it', async () => {
  const { api } = await openEditor();
  await typeText('Reward', 'a'.repeat(121));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/120 characters/);
  expect(api.getRequests('saveReward')).toEqual([]);
});
