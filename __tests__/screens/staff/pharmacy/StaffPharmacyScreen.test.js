import { screen } from '@testing-library/react-native';

import {
  buildOpeningException,
  buildPharmacyDetail,
} from '../../../support/builders/pharmacies';
import { buildPharmacist } from '../../../support/builders/users';
import { buildErrorResponse } from '../../../support/fakeApi';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../support/renderApp';

const renderPharmacy = (overrides, handlers) => {
  const pharmacy = buildPharmacyDetail(overrides);
  return renderApp({
    user: buildPharmacist(),
    route: 'StaffPharmacy',
    handlers: {
      getStaffPharmacy: pharmacy,
      updateStaffPharmacy: pharmacy,
      ...handlers,
    },
  });
};

const getUpdates = ({ api }) =>
  api.getRequests('updateStaffPharmacy').map(({ body }) => body);

const enterMondayHours = async (opens, closes) => {
  await pressButton(/Opening hours/);
  await pressControl('switch', 'Monday');
  await typeText('Opens', opens);
  await typeText('Closes', closes);
};

it('saves typed times in HH:MM form', async () => {
  const phone = await renderPharmacy();
  await enterMondayHours('830', '24h');

  await pressButton('Save');

  expect(getUpdates(phone)).toEqual([
    { openingHours: [{ weekday: 1, opens: '08:30', closes: '24:00' }] },
  ]);
});

it.each([
  ['24:00', '03:00', 'Enter a time like 08:30.'],
  ['9', '', 'Enter a time like 08:30.'],
  ['9', '09:00', 'Use two different times.'],
])(
  'refuses the interval from %j to %j',
  async (opens, closes, expectedError) => {
    const phone = await renderPharmacy();
    await enterMondayHours(opens, closes);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getUpdates(phone)).toEqual([]);
  },
);

it('copies Monday to the other working days', async () => {
  const phone = await renderPharmacy();
  await enterMondayHours('8', '20');

  await pressButton('Copy to Tue–Fri');
  await pressButton('Save');

  expect(getUpdates(phone)[0].openingHours).toEqual(
    [1, 2, 3, 4, 5].map(weekday => ({
      weekday,
      opens: '08:00',
      closes: '20:00',
    })),
  );
});

it('stops offering the app only after a confirmation', async () => {
  const phone = await renderPharmacy();

  await pressControl('switch', 'Offer the app');
  expect(getUpdates(phone)).toEqual([]);
  await pressButton('Turn off');

  expect(getUpdates(phone)).toEqual([{ offersApp: false }]);
});

it('keeps the input of an exception that overlaps another', async () => {
  await renderPharmacy(
    { openingExceptions: [buildOpeningException()] },
    {
      saveOpeningException: () => buildErrorResponse(409, 'exception_overlap'),
    },
  );
  await pressButton(/Special hours/);
  await pressButton(/Stocktaking/);
  await typeText('Reason (optional)', 'Building work');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /already have special hours/,
  );
  expect(screen.getByDisplayValue('Building work')).toBeOnTheScreen();
});

it('counts the appointments that a saved closure leaves booked', async () => {
  const { api } = await renderPharmacy(
    { openingExceptions: [buildOpeningException()] },
    { countClosedDayAppointments: { count: 0, firstDate: null } },
  );
  await pressButton(/Special hours/);
  await pressButton(/Stocktaking/);
  await typeText('Reason (optional)', 'Building work');
  api.setHandlers({
    saveOpeningException: buildPharmacyDetail(),
    countClosedDayAppointments: { count: 3, firstDate: '2027-01-17' },
  });

  await pressButton('Save');

  expect(
    screen.getByText('3 appointments fall on a closed day'),
  ).toBeOnTheScreen();
});
