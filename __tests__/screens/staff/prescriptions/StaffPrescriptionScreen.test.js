import { screen } from '@testing-library/react-native';

import { buildStaffPrescription } from '../../../support/builders/prescriptions';
import { buildPharmacist } from '../../../support/builders/users';
import { buildErrorResponse } from '../../../support/fakeApi';
import {
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../support/renderApp';

const RECEIVED_FIELDS = {
  status: 'received',
  handlerName: 'Thomas N.',
  allowedStatuses: ['in_preparation', 'rejected'],
};

const renderDetail = fields => {
  const prescription = buildStaffPrescription(fields);
  return renderApp({
    user: buildPharmacist(),
    route: 'StaffPrescription',
    params: { prescriptionId: prescription.id },
    handlers: { getStaffPrescription: prescription },
  });
};

it('offers no rejection before the prescription is received', async () => {
  await renderDetail({ status: 'sent' });

  expect(
    screen.getByRole('button', { name: 'Mark as received' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
});

it('requires a reason for a rejection', async () => {
  await renderDetail(RECEIVED_FIELDS);

  await pressButton('Reject');
  await pressButton('Reject prescription');

  expect(screen.getByText('Tell the patient why.')).toBeOnTheScreen();
});

it('keeps the reason when the rejection fails', async () => {
  await renderDetail(RECEIVED_FIELDS);
  await pressButton('Reject');
  await typeText('Reason', 'Unreadable');

  await pressButton('Reject prescription');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Unreadable');
});

it('shows the colleague who changed the status first', async () => {
  const { api } = await renderDetail({ status: 'sent' });
  api.setHandlers({
    updatePrescriptionStatus: () => buildErrorResponse(409, 'status_conflict'),
    getStaffPrescription: buildStaffPrescription(RECEIVED_FIELDS),
  });

  await pressButton('Mark as received');

  expect(screen.getByText(/Thomas N\./)).toBeOnTheScreen();
});

it('does not carry a typed reason over to the prescription of a notification', async () => {
  const { adapters, api } = await renderDetail(RECEIVED_FIELDS);
  const pressNotification = targetId =>
    runAndSettle(() =>
      adapters.notifier.pressNotification({
        kind: 'prescription_new',
        targetId,
      }),
    );
  const [{ params }] = api.getRequests('getStaffPrescription');
  await pressNotification('other-prescription');
  await pressButton('Reject');
  await typeText('Reason', 'Unreadable');

  await pressNotification(params.prescriptionId);
  await pressButton('Reject');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});
