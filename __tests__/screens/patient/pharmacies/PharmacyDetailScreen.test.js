import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildHomeSummary } from '../../../support/builders/home';
import {
  buildAdvice,
  buildOpeningException,
  buildOpeningStatus,
  buildPharmacy,
  buildPharmacyDetail,
} from '../../../support/builders/pharmacies';
import { buildErrorResponse, buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp } from '../../../support/renderApp';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6].map(weekday => ({
  weekday,
  opens: '08:30',
  closes: '19:30',
}));

const renderDetail = (overrides, handlers) => {
  const pharmacy = buildPharmacyDetail(overrides);
  return renderApp({
    route: 'PharmacyDetail',
    params: { pharmacyId: pharmacy.id },
    handlers: {
      getPharmacy: pharmacy,
      listPharmacyAdvice: buildPage([]),
      ...handlers,
    },
  });
};

it('dials the pharmacy', async () => {
  Linking.openURL.mockResolvedValue();
  await renderDetail({ phone: '04 65 71 20 14' });

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:0465712014');
});

it.each([
  ['closed', 2],
  ['open', 0],
])('when %s, offers %i emergency numbers', async (state, expectedCount) => {
  await renderDetail({ openingStatus: buildOpeningStatus({ state }) });

  expect(
    screen.queryAllByRole('button', { name: /^Call (15|112)$/ }),
  ).toHaveLength(expectedCount);
});

it('groups equal days and keeps today apart', async () => {
  await renderDetail({ today: '2027-01-09', openingHours: MONDAY_TO_SATURDAY });

  expect(screen.getByText('Monday – Friday')).toBeOnTheScreen();
  expect(screen.getByText('Saturday (today)')).toBeOnTheScreen();
});

it('does not mark the weekly hours as today’s during an exception', async () => {
  await renderDetail({
    today: '2027-01-09',
    openingHours: MONDAY_TO_SATURDAY,
    openingExceptions: [buildOpeningException({ startDate: '2027-01-09' })],
  });

  expect(screen.getByText('Monday – Saturday')).toBeOnTheScreen();
});

it('does not call a pharmacy without hours closed', async () => {
  await renderDetail({
    openingStatus: buildOpeningStatus({ state: 'unknown' }),
  });

  expect(screen.getByText('Hours not provided')).toBeOnTheScreen();
  expect(screen.queryByText('Closed')).toBeNull();
});

it('hides an article that expired after the list was loaded', async () => {
  await renderDetail(
    {},
    {
      listPharmacyAdvice: buildPage([buildAdvice()]),
      getAdvice: () => buildErrorResponse(404, 'not_found'),
    },
  );

  await pressButton(/Getting through winter/);

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

it('removes the favourite', async () => {
  const favouritePharmacy = buildPharmacy();
  const { api } = await renderDetail(favouritePharmacy, {
    getHomeSummary: buildHomeSummary({ favouritePharmacy }),
  });
  api.setHandlers({
    clearFavouritePharmacy: () => undefined,
    getHomeSummary: buildHomeSummary(),
  });

  await pressButton('Remove favourite');

  expect(api.getRequests('clearFavouritePharmacy')).toHaveLength(1);
  expect(
    screen.getByRole('button', { name: 'Set as favourite' }),
  ).toBeEnabled();
});
