import {
  buildPrescription,
  buildSummary,
} from '../support/builders/prescriptions';
import { buildPage } from '../support/fakeApi';
import { acceptSocket, createPhone } from '../support/phone';
import { advanceTime, startStore } from '../support/startStore';

const prescription = buildPrescription();

const launchApp = async () => {
  const phone = await createPhone({
    handlers: {
      listPrescriptions: ({ params }) =>
        params.cursor
          ? buildPage([buildSummary(prescription)])
          : buildPage([], 'next'),
      getPrescription: prescription,
      getPrescriptionPage: () => new Response(Uint8Array.of(7)),
    },
  });
  const store = await startStore(phone);
  return {
    phone,
    files: store.dispatch((_dispatch, _getState, { account }) => account.files),
  };
};

it('stores the pages of a prescription that no screen has opened', async () => {
  const { files } = await launchApp();

  expect([
    ...(await files.read(`page.${prescription.pages[0].id}.full`)),
  ]).toEqual([7]);
});

it('downloads nothing again after a reconnection', async () => {
  const { phone } = await launchApp();

  acceptSocket(phone);
  await advanceTime();

  expect(
    phone.api
      .getRequests('getPrescriptionPage')
      .map(({ params }) => params.size),
  ).toEqual(['thumbnail', 'full']);
});

it('removes the pages of a prescription deleted on another phone', async () => {
  const { files, phone } = await launchApp();
  phone.api.setHandlers({ listPrescriptions: buildPage([]) });

  acceptSocket(phone);
  await advanceTime();

  expect(await files.getAllNames()).toEqual([]);
});
