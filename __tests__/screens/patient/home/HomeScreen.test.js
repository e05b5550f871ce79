import { screen } from '@testing-library/react-native';

import { buildHomeSummary } from '../../../support/builders/home';
import { buildPharmacy } from '../../../support/builders/pharmacies';
import {
  buildPrescription,
  buildSummary,
} from '../../../support/builders/prescriptions';
import { buildLoyaltyCard } from '../../../support/builders/shop';
import { buildPage } from '../../../support/fakeApi';
import { renderApp } from '../../../support/renderApp';

const renderHome = (summary, handlers) =>
  renderApp({
    handlers: { getHomeSummary: buildHomeSummary(summary), ...handlers },
  });

it('explains the app to an account without a prescription', async () => {
  await renderHome({ hasPrescriptions: false });

  expect(screen.getByText('How it works')).toBeOnTheScreen();
});

it('hides every section when nothing needs action', async () => {
  await renderHome({ hasPrescriptions: true });

  expect(
    screen.queryByText(/How it works|In progress|Today’s doses|Time to renew/),
  ).toBeNull();
});

it('lists a ready prescription first, with the closing time', async () => {
  const openingStatus = {
    state: 'open',
    nextChangeAt: '2099-01-05T19:30:00+01:00',
    nextChangeInDays: 0,
    validUntil: '2099-01-05T18:30:00Z',
  };
  const ready = buildPrescription({
    status: 'ready',
    pharmacy: buildPharmacy({ openingStatus }),
  });
  const prescriptions = [
    ...Array.from({ length: 4 }, () => buildPrescription()),
    ready,
  ];

  await renderHome(
    { activePrescriptions: prescriptions.map(buildSummary) },
    { getPrescription: ready },
  );

  expect(screen.getByText('Collect today until 19:30')).toBeOnTheScreen();
});

it('shows the loyalty balance without a favourite pharmacy', async () => {
  await renderHome(
    {},
    { listLoyaltyCards: buildPage([buildLoyaltyCard({ points: 150 })]) },
  );

  expect(screen.getByText('150 points')).toBeOnTheScreen();
});
