import { screen } from '@testing-library/react-native';

import {
  buildAppointment,
  buildService,
  buildSlot,
} from '../../../support/builders/appointments';
import { buildHomeSummary } from '../../../support/builders/home';
import { buildProfile, SELF_PROFILE } from '../../../support/builders/profiles';
import {
  buildErrorResponse,
  buildPage,
  failConnection,
} from '../../../support/fakeApi';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../support/renderApp';

const SERVICE = buildService();
const CHILD_PROFILE = buildProfile();
const FIRST_SLOT = buildSlot();
const SECOND_SLOT = buildSlot({ startsAt: '2099-01-13T14:30:00+01:00' });
const CONFIRM_LABEL = 'Book Tue 13 Jan at 09:00';

const getRadio = name => screen.getByRole('radio', { name });

const renderBooking = (handlers, profiles = [SELF_PROFILE, CHILD_PROFILE]) =>
  renderApp({
    route: 'Booking',
    params: { pharmacyId: SERVICE.pharmacyId, serviceId: SERVICE.id },
    handlers: {
      getHomeSummary: buildHomeSummary({ profiles }),
      listProfiles: buildPage(profiles),
      listPharmacyServices: buildPage([SERVICE]),
      getServiceAvailability: {
        days: [
          { date: '2099-01-12', freeSlotCount: 0 },
          { date: '2099-01-13', freeSlotCount: 2 },
          { date: '2099-02-03', freeSlotCount: 4 },
        ],
      },
      listServiceSlots: buildPage([FIRST_SLOT, SECOND_SLOT]),
      bookAppointment: buildAppointment(),
      ...handlers,
    },
  });

it('opens on the first day with a free slot', async () => {
  await renderBooking();

  expect(getRadio(/12 January 2099, Full/)).toBeDisabled();
  expect(getRadio(/13 January 2099, 2 free/)).toBeChecked();
});

it('loads the slots of a day chosen in the month view', async () => {
  const { api } = await renderBooking();

  await pressButton('Show month');
  await pressButton('Next month');
  await pressControl('radio', /3 February 2099, 4 free/);

  expect(api.getRequests('listServiceSlots').at(-1).params.from).toBe(
    '2099-02-03',
  );
});

it('books the chosen slot for the chosen profile', async () => {
  const { api } = await renderBooking();

  await pressControl('radio', '09:00');
  await pressControl('radio', 'Léo');
  await pressButton(CONFIRM_LABEL);

  expect(api.getRequests('bookAppointment')[0].body).toMatchObject({
    slotId: FIRST_SLOT.id,
    profileId: CHILD_PROFILE.id,
  });
});

it('after a clash, refreshes the slots and keeps the other choices', async () => {
  const { api } = await renderBooking();
  await pressControl('radio', '09:00');
  await pressControl('radio', 'Léo');
  api.setHandlers({
    bookAppointment: () => buildErrorResponse(409, 'slot_taken'),
    listServiceSlots: buildPage([{ ...FIRST_SLOT, booked: 1 }, SECOND_SLOT]),
  });

  await pressButton(CONFIRM_LABEL);

  expect(screen.getByText('Slot just taken')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '09:00' })).toBeNull();
  expect(getRadio(/13 January/)).toBeChecked();
  expect(getRadio('Léo')).toBeChecked();
});

it('retries a failed booking with the same id', async () => {
  const { api } = await renderBooking({ bookAppointment: failConnection });
  await pressControl('radio', '09:00');

  await pressButton(CONFIRM_LABEL);
  await pressButton(CONFIRM_LABEL);

  const [first, second] = api.getRequests('bookAppointment');
  expect(second.body).toEqual(first.body);
});

it('asks an account without a profile to create one', async () => {
  const { api } = await renderBooking({}, []);
  await pressControl('radio', '09:00');

  await pressButton(CONFIRM_LABEL);

  expect(screen.getByLabelText('First name')).toBeOnTheScreen();
  expect(api.getRequests('bookAppointment')).toEqual([]);
});

it('says when the service has no free slot', async () => {
  await renderBooking({ getServiceAvailability: { days: [] } });

  expect(screen.getByText('No free slot for now')).toBeOnTheScreen();
});

it('offers Retry when the slots fail to load', async () => {
  const { api } = await renderBooking({ listServiceSlots: failConnection });
  api.setHandlers({ listServiceSlots: buildPage([FIRST_SLOT]) });

  await pressButton('Retry');

  expect(getRadio('09:00')).toBeOnTheScreen();
});

it('asks to send notifications after a booking', async () => {
  const { adapters } = await renderBooking();
  const requestPermission = jest.spyOn(adapters.permissions, 'request');
  await pressControl('radio', '09:00');

  await pressButton(CONFIRM_LABEL);

  expect(requestPermission).toHaveBeenCalledWith('notifications');
});
