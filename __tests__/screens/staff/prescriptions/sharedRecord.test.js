import { screen } from '@testing-library/react-native';

import { navigationRef } from '../../../../src/navigation/navigationRef';
import { buildAllergy } from '../../../support/builders/healthRecords';
import { buildStaffPrescription } from '../../../support/builders/prescriptions';
import { buildPharmacist } from '../../../support/builders/users';
import { failConnection } from '../../../support/fakeApi';
import { acceptSocket } from '../../../support/phone';
import {
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../support/renderApp';
import { advanceTime } from '../../../support/startStore';

const prescription = buildStaffPrescription({ status: 'sent' });
const params = { prescriptionId: prescription.id };

const holdRequest = () => new Promise(() => {});

const renderSharedAllergy = async () => {
  const phone = await renderApp({
    user: buildPharmacist(),
    route: 'StaffPrescription',
    params,
    handlers: {
      getStaffPrescription: prescription,
      getSharedRecord: {
        allergies: [buildAllergy({ severity: 'severe' })],
        treatments: [],
        health: null,
      },
    },
  });
  let socket;
  await runAndSettle(() => {
    socket = acceptSocket(phone);
  });
  expect(screen.getByText('Severe allergy: Penicillin')).toBeOnTheScreen();
  return {
    api: phone.api,
    receiveEvent: type =>
      runAndSettle(() => socket.receiveFrame({ type, ...params })),
  };
};

it('distinguishes an empty category from one that is not shared', async () => {
  await renderSharedAllergy();

  expect(screen.getByLabelText('Treatments')).toHaveTextContent(
    /None recorded/,
  );
  expect(screen.getByLabelText('Measurements and notes')).toHaveTextContent(
    /Not shared/,
  );
});

it('drops the data on a sharing event, before the refetch answers', async () => {
  const { api, receiveEvent } = await renderSharedAllergy();
  api.setHandlers({ getSharedRecord: holdRequest });

  await receiveEvent('sharing:updated');

  expect(screen.queryAllByText(/Penicillin/)).toHaveLength(0);
});

it('drops the data when the prescription leaves progress', async () => {
  const { api, receiveEvent } = await renderSharedAllergy();
  api.setHandlers({
    getStaffPrescription: {
      ...prescription,
      status: 'collected',
      allowedStatuses: [],
    },
  });

  await receiveEvent('prescription:status');

  expect(screen.queryAllByText(/Penicillin/)).toHaveLength(0);
});

it('drops the data when the server can no longer confirm it', async () => {
  const { api } = await renderSharedAllergy();
  api.setHandlers({ getSharedRecord: failConnection });

  await runAndSettle(() => advanceTime(30_000));

  expect(screen.queryAllByText(/Penicillin/)).toHaveLength(0);
});

it('shows no cached data when the screen is opened again', async () => {
  const { api } = await renderSharedAllergy();
  api.setHandlers({ getSharedRecord: holdRequest });

  await pressButton('Back');
  await runAndSettle(() => navigationRef.navigate('StaffPrescription', params));

  expect(screen.getByText('Health record')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Penicillin/)).toHaveLength(0);
});
