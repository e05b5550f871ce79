import { screen } from '@testing-library/react-native';

import { buildPharmacy } from '../../../support/builders/pharmacies';
import { buildPrescription } from '../../../support/builders/prescriptions';
import { buildErrorResponse } from '../../../support/fakeApi';
import { acceptSocket } from '../../../support/phone';
import {
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../support/renderApp';

const renderDetail = prescription =>
  renderApp({
    route: 'PrescriptionDetail',
    params: { prescriptionId: prescription.id },
    handlers: { getPrescription: prescription },
  });

const ACTION_NAMES = ['Send to pharmacy', 'Cancel', 'Delete prescription'];

it.each([
  ['stored', ['Send to pharmacy', 'Delete prescription']],
  ['sent', ['Cancel']],
  ['received', []],
  ['ready', []],
  ['collected', ['Delete prescription']],
])('offers the actions of the status %s', async (status, expectedNames) => {
  await renderDetail(buildPrescription({ status }));

  expect(screen.getByRole('button', { name: 'View page 1' })).toBeOnTheScreen();
  expect(
    ACTION_NAMES.filter(name => screen.queryByRole('button', { name })),
  ).toEqual(expectedNames);
});

it('shows the rejection reason as typed', async () => {
  await renderDetail(
    buildPrescription({ status: 'rejected', rejectReason: '<b>{{name}}</b>' }),
  );

  expect(screen.getByText('<b>{{name}}</b>')).toBeOnTheScreen();
});

it('warns when the pharmacy no longer offers the app', async () => {
  await renderDetail(
    buildPrescription({ pharmacy: buildPharmacy({ offersApp: false }) }),
  );

  expect(screen.getByText(/no longer offers the app/)).toBeOnTheScreen();
});

it('shows the current status after a cancellation that came too late', async () => {
  const prescription = buildPrescription({ status: 'sent' });
  const { api } = await renderDetail(prescription);
  api.setHandlers({
    cancelPrescription: () => buildErrorResponse(409, 'status_conflict'),
    getPrescription: buildPrescription({
      id: prescription.id,
      status: 'received',
    }),
  });

  await pressButton('Cancel');
  await pressButton('Yes, cancel it');

  expect(screen.getByRole('heading', { name: 'Received' })).toBeOnTheScreen();
});

it('stops showing a prescription that was deleted on another phone', async () => {
  const phone = await renderDetail(buildPrescription({ status: 'stored' }));
  phone.api.setHandlers({
    getPrescription: () => buildErrorResponse(404, 'not_found'),
  });

  await runAndSettle(() => acceptSocket(phone));

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send to pharmacy' })).toBeNull();
});

it('opens from a pressed notification', async () => {
  const prescription = buildPrescription({ status: 'ready' });
  const { adapters } = await renderApp({
    handlers: { getPrescription: prescription },
  });

  await runAndSettle(() =>
    adapters.notifier.pressNotification({
      kind: 'prescription_status',
      targetId: prescription.id,
    }),
  );

  expect(screen.getByRole('heading', { name: 'Ready' })).toBeOnTheScreen();
});
