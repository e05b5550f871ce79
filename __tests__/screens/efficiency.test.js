import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildHomeSummary } from '../support/builders/home';
import {
  buildPrescription,
  buildStaffPrescription,
  buildSummary,
} from '../support/builders/prescriptions';
import { buildPharmacist } from '../support/builders/users';
import { buildPage, failConnection } from '../support/fakeApi';
import { acceptSocket } from '../support/phone';
import { renderApp, runAndSettle } from '../support/renderApp';

const getHomeSummary = buildHomeSummary({
  activePrescriptions: [buildSummary(buildPrescription())],
});

const renderInbox = rowCount => {
  const rows = Array.from({ length: rowCount }, () =>
    buildSummary(buildStaffPrescription()),
  );
  return renderApp({
    user: buildPharmacist(),
    handlers: { listStaffPrescriptions: buildPage(rows) },
  });
};

it('draws Home from one response', async () => {
  await renderApp({
    handlers: {
      getHomeSummary,
      listProfiles: failConnection,
      listPrescriptions: failConnection,
    },
  });

  expect(screen.getByText('Your prescription')).toBeOnTheScreen();
});

it('draws Home from the cache before any response', async () => {
  const { adapters, user } = await renderApp({ handlers: { getHomeSummary } });
  screen.unmount();

  await renderApp({
    user,
    adapters: { ...adapters, fetch: () => new Promise(() => {}) },
  });

  expect(screen.getByText('Your prescription')).toBeOnTheScreen();
});

it('refetches only what a socket event touched', async () => {
  const prescription = buildPrescription();
  const phone = await renderApp({
    route: 'PrescriptionDetail',
    params: { prescriptionId: prescription.id },
    handlers: { getPrescription: prescription },
  });
  await runAndSettle(() => acceptSocket(phone));
  const countRequests = () =>
    ['getHomeSummary', 'getPrescription', 'listThreads'].map(
      name => phone.api.getRequests(name).length,
    );
  const [homeCount, ...otherCounts] = countRequests();

  await runAndSettle(() =>
    phone.adapters.WebSocket.instances.at(-1).receiveFrame({
      type: 'prescription:status',
      prescriptionId: 'another-id',
      status: 'ready',
    }),
  );

  expect(countRequests()).toEqual([homeCount + 1, ...otherCounts]);
});

it('does not re-render a list for a keystroke in its search field', async () => {
  await renderInbox(3);
  const expectedProps = screen.UNSAFE_getByType(FlatList).props;

  fireEvent.changeText(screen.getByLabelText('Patient name'), 'o');

  expect(screen.UNSAFE_getByType(FlatList).props).toBe(expectedProps);
});

it('mounts a bounded part of a 5,000-row list', async () => {
  await renderInbox(5000);

  expect(screen.getAllByText('Odile Martin').length).toBeLessThan(50);
});
