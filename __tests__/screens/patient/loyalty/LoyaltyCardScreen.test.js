import { screen } from '@testing-library/react-native';

import { buildLoyaltyCard, buildReward } from '../../../support/builders/shop';
import { buildPage, failConnection } from '../../../support/fakeApi';
import { renderApp } from '../../../support/renderApp';

const openCard = points => {
  const card = buildLoyaltyCard({ points });
  return renderApp({
    route: 'LoyaltyCard',
    params: { pharmacyId: card.pharmacyId },
    handlers: {
      listLoyaltyCards: buildPage([card]),
      listRewards: buildPage([buildReward({ costPoints: 100 })]),
    },
  });
};

it('offers a reward that costs exactly the balance', async () => {
  await openCard(100);

  expect(screen.getByRole('button', { name: /Redeem/ })).toBeEnabled();
});

it('shows the missing points instead of Redeem', async () => {
  await openCard(99);

  expect(screen.getByText('100 points · 1 to go')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Redeem/ })).toBeNull();
});

it('shows the member code after an offline restart', async () => {
  const card = buildLoyaltyCard({ memberCode: '4TR9WHC3' });
  const { adapters, user } = await renderApp({
    handlers: { listLoyaltyCards: buildPage([card]) },
  });
  screen.unmount();

  await renderApp({
    user,
    adapters: { ...adapters, fetch: failConnection },
    route: 'LoyaltyCard',
    params: { pharmacyId: card.pharmacyId },
  });

  expect(screen.getByText('4TR9 WHC3')).toBeOnTheScreen();
});
