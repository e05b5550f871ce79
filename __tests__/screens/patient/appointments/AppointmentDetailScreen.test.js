import { screen } from '@testing-library/react-native';

import { buildAppointment } from '../../../support/builders/appointments';
import { buildHomeSummary } from '../../../support/builders/home';
import { failConnection } from '../../../support/fakeApi';
import { pressButton, renderApp } from '../../../support/renderApp';

const renderDetail = (appointment, handlers) =>
  renderApp({
    route: 'AppointmentDetail',
    params: { appointmentId: appointment.id },
    handlers: { getAppointment: appointment, ...handlers },
  });

it.each([
  ['2027-03-26', '+01:00'],
  ['2027-03-29', '+02:00'],
])("shows the pharmacy's time on %s", async (date, offset) => {
  await renderDetail(
    buildAppointment({
      startsAt: `${date}T09:00:00${offset}`,
      endsAt: `${date}T09:15:00${offset}`,
    }),
  );

  expect(screen.getByText('09:00–09:15')).toBeOnTheScreen();
});

it('shows the cancellation deadline', async () => {
  await renderDetail(buildAppointment());

  expect(
    screen.getByText('You can cancel until 07:00 on Tue 13 Jan.'),
  ).toBeOnTheScreen();
});

it("replaces Cancel with the pharmacy's phone after the deadline", async () => {
  await renderDetail(
    buildAppointment({ cancelUntil: '2020-01-01T07:00:00+01:00' }),
  );

  expect(
    screen.getByRole('button', { name: 'Call 04 65 71 20 14' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Cancel appointment' }),
  ).toBeNull();
});

it('shares the calendar file', async () => {
  const { adapters } = await renderDetail(buildAppointment(), {
    getAppointmentCalendarFile: () => new Response('BEGIN:VCALENDAR'),
  });

  await pressButton('Add to calendar');

  expect(adapters.sharing.sharedFiles).toEqual([
    {
      name: 'appointment.ics',
      mimeType: 'text/calendar',
      content: 'BEGIN:VCALENDAR',
    },
  ]);
});

it('lists the saved appointments when the server cannot be reached', async () => {
  const appointment = buildAppointment();
  await renderDetail(appointment, {
    getHomeSummary: buildHomeSummary({ upcomingAppointments: [appointment] }),
    listAppointments: failConnection,
  });

  await pressButton('My appointments');

  expect(
    screen.getByText('Camille · Pharmacie des Terreaux'),
  ).toBeOnTheScreen();
});
