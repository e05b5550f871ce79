import { screen } from '@testing-library/react-native';

import { buildAppointment } from '../../../support/builders/appointments';
import { buildPharmacist } from '../../../support/builders/users';
import { buildPage } from '../../../support/fakeApi';
import { acceptSocket } from '../../../support/phone';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../support/renderApp';

const PAST_START = '2020-01-01T09:00:00+01:00';

const renderAgenda = (appointments, handlers) =>
  renderApp({
    user: buildPharmacist(),
    route: 'StaffTabs',
    params: { screen: 'Agenda' },
    handlers: {
      listStaffAppointments: buildPage(appointments),
      getStaffAppointment: appointments[0],
      updateAppointmentStatus: appointments[0],
      ...handlers,
    },
  });

const listSentStatuses = api =>
  api.getRequests('updateAppointmentStatus').map(({ body }) => body.status);

it('shows a new booking live', async () => {
  const phone = await renderAgenda([]);
  let socket;
  await runAndSettle(() => {
    socket = acceptSocket(phone);
  });
  const appointment = buildAppointment();
  phone.api.setHandlers({ listStaffAppointments: buildPage([appointment]) });

  await runAndSettle(() =>
    socket.receiveFrame({
      type: 'appointment:updated',
      appointmentId: appointment.id,
    }),
  );

  expect(screen.getByText('Camille Martin')).toBeOnTheScreen();
});

it('offers attendance only for an appointment that has started', async () => {
  const started = buildAppointment({ startsAt: PAST_START });
  const { api } = await renderAgenda([started, buildAppointment()]);

  await pressButton('No-show');

  expect(api.getRequests('updateAppointmentStatus')).toMatchObject([
    { params: { appointmentId: started.id }, body: { status: 'no_show' } },
  ]);
});

it('corrects a no-show', async () => {
  const { api } = await renderAgenda([
    buildAppointment({ startsAt: PAST_START, status: 'no_show' }),
  ]);

  await pressButton(/Camille Martin/);
  await pressControl('radio', 'Attended');

  expect(listSentStatuses(api)).toEqual(['attended']);
});

it('confirms attendance with a haptic', async () => {
  const { adapters } = await renderAgenda([
    buildAppointment({ startsAt: PAST_START }),
  ]);
  const notifySuccess = jest.spyOn(adapters.haptics, 'notifySuccess');

  await pressButton('Attended');

  expect(notifySuccess).toHaveBeenCalledTimes(1);
});

it('asks before a blocked period cancels appointments', async () => {
  const effect = { cancellationCount: 2 };
  const { api } = await renderAgenda([], {
    previewBlockedPeriod: effect,
    blockPeriod: effect,
  });
  await pressButton('Block time');

  await pressButton('Save');
  expect(screen.getByText('Cancel 2 appointments?')).toBeOnTheScreen();
  expect(api.getRequests('blockPeriod')).toHaveLength(0);

  await pressButton('Block and notify');
  expect(api.getRequests('blockPeriod')).toHaveLength(1);
});
