import { screen } from '@testing-library/react-native';

import { addCalendarDays, getTodayDate } from '../../../../src/utils/dates';
import { buildPrescription } from '../../../support/builders/prescriptions';
import { pressButton, renderApp } from '../../../support/renderApp';

const renderDetail = (overrides, medianMinutes = 43) => {
  const prescription = buildPrescription(overrides);
  return renderApp({
    route: 'PrescriptionDetail',
    params: { prescriptionId: prescription.id },
    handlers: {
      getPrescription: prescription,
      getPreparationTime: { medianMinutes },
    },
  });
};

it('shows the usual preparation time, rounded up', async () => {
  await renderDetail({ status: 'received' });

  expect(screen.getByText('Usually ready in about 45 min')).toBeOnTheScreen();
});

it('shows no estimate without a median', async () => {
  await renderDetail({ status: 'received' }, null);

  expect(screen.queryByText(/Usually ready/)).toBeNull();
});

it.each([
  [/Time given by your pharmacist/, { readyBy: '2099-01-01T10:00:00Z' }],
  [/taking a little longer/, { readyBy: '2020-01-01T10:00:00Z' }],
  [
    /has ordered an item/,
    { notices: [{ kind: 'item_on_order', createdAt: '2027-01-04T09:00:00Z' }] },
  ],
])('shows %s in place of the usual time', async (text, overrides) => {
  await renderDetail({ status: 'received', ...overrides });

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(/Usually ready/)).toBeNull();
});

it.each([
  [12, 'Valid for 12 more days'],
  [0, 'Last valid day'],
  [-1, 'Expired'],
])('counts %d days of validity as "%s"', async (dayCount, expected) => {
  await renderDetail({
    status: 'stored',
    validUntil: addCalendarDays(getTodayDate(), dayCount),
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('warns before sending an expired prescription again', async () => {
  await renderDetail({ status: 'collected', validUntil: '2020-01-31' });

  await pressButton('Send again');

  expect(screen.getByText(/It was valid until 31 Jan 2020/)).toBeOnTheScreen();
});

it('retries a failed repeat with the same id', async () => {
  const { api } = await renderDetail({ status: 'collected' });
  await pressButton('Send again');

  await pressButton('Confirm and send');
  await pressButton('Confirm and send');

  const [first, second] = api.getRequests('repeatPrescription');
  expect(second.body.id).toBe(first.body.id);
});
