import { randomUUID } from 'node:crypto';

import { selectDrafts } from '../../src/redux/selectors/drafts';
import { deleteDraft } from '../../src/sync/drafts';
import { retryEntry } from '../../src/sync/outbox/entries';
import { saveProfile } from '../../src/sync/profiles';
import { buildPrescription } from '../support/builders/prescriptions';
import { buildProfile } from '../support/builders/profiles';
import { buildErrorResponse, failConnection } from '../support/fakeApi';
import { acceptSocket, createPhone } from '../support/phone';
import { queueScan, UPLOAD_HANDLERS } from '../support/scans';
import { advanceTime, startStore } from '../support/startStore';

const launchApp = async handlers => {
  const phone = await createPhone({
    handlers: { ...UPLOAD_HANDLERS, ...handlers },
  });
  return { phone, store: await startStore(phone) };
};

const getDrafts = store => selectDrafts(store.getState());

const getFileNames = store =>
  store.dispatch((_dispatch, _getState, { account }) =>
    account.files.getAllNames(),
  );

const getUploadedPages = ({ api }) =>
  Promise.all(
    api.getRequests('uploadPrescriptionPage').map(async ({ body }) => ({
      order: Number(body.get('order')),
      content: new Uint8Array(await body.get('file').arrayBuffer())[0],
    })),
  );

const rejectUpload = () => buildErrorResponse(415, 'image_not_jpeg');

it('creates, uploads each page, then sends', async () => {
  const { phone, store } = await launchApp();

  await queueScan(phone, store, { pageCount: 2 });

  expect(
    phone.api
      .getRequests(...Object.keys(UPLOAD_HANDLERS))
      .map(({ name }) => name),
  ).toEqual([
    'createPrescription',
    'uploadPrescriptionPage',
    'uploadPrescriptionPage',
    'sendPrescription',
  ]);
});

it('does not send a draft without a pharmacy', async () => {
  const { phone, store } = await launchApp();

  await queueScan(phone, store, { pharmacy: null });

  expect(getDrafts(store)).toEqual([]);
  expect(phone.api.getRequests('sendPrescription')).toEqual([]);
});

it('deletes the files of an uploaded draft', async () => {
  const { phone, store } = await launchApp();

  await queueScan(phone, store);

  expect(await getFileNames(store)).toEqual([]);
});

it('retries three times, then waits', async () => {
  const { phone, store } = await launchApp({
    createPrescription: failConnection,
  });

  await queueScan(phone, store);
  await advanceTime(60_000);

  expect(phone.api.getRequests('createPrescription')).toHaveLength(4);
  expect(getDrafts(store)).toMatchObject([{ status: 'waiting' }]);
});

it.each([
  [
    'the network returns',
    ({ adapters }) => [false, true].forEach(adapters.connectivity.setOnline),
  ],
  ['the socket reconnects', acceptSocket],
  [
    'the app returns to the foreground',
    ({ adapters }) =>
      ['background', 'active'].forEach(state =>
        adapters.appState.setState(state),
      ),
  ],
  [
    'the user retries',
    (_phone, store) => store.dispatch(retryEntry(getDrafts(store)[0].entryId)),
  ],
  ['two minutes pass without any signal', () => advanceTime(120_000)],
])('uploads a waiting draft when %s', async (_description, trigger) => {
  const { phone, store } = await launchApp({
    createPrescription: failConnection,
  });
  await queueScan(phone, store);
  await advanceTime(8_000);
  phone.api.setHandlers(UPLOAD_HANDLERS);

  await trigger(phone, store);
  await advanceTime();

  expect(phone.api.getRequests('sendPrescription')).toHaveLength(1);
});

it('uploads while NetInfo wrongly reports offline', async () => {
  const { phone, store } = await launchApp();
  phone.adapters.connectivity.setOnline(false);

  await queueScan(phone, store);

  expect(phone.api.getRequests('sendPrescription')).toHaveLength(1);
});

it('uploads only the missing pages after a restart', async () => {
  const { phone, store } = await launchApp({
    createPrescription: failConnection,
  });
  await queueScan(phone, store, { pageCount: 3 });
  store.stop();
  phone.api.setHandlers({
    createPrescription: buildPrescription({
      status: 'stored',
      pages: [{ id: randomUUID(), order: 1 }],
    }),
  });

  await startStore(phone);

  expect(await getUploadedPages(phone)).toEqual([
    { order: 2, content: 2 },
    { order: 3, content: 3 },
  ]);
});

it('keeps the pages of a rejected draft and does not retry it', async () => {
  const { phone, store } = await launchApp({
    uploadPrescriptionPage: rejectUpload,
  });

  await queueScan(phone, store);
  await advanceTime(300_000);

  expect(phone.api.getRequests('uploadPrescriptionPage')).toHaveLength(1);
  expect(getDrafts(store)).toMatchObject([
    { status: 'upload_failed', pageFileNames: await getFileNames(store) },
  ]);
});

it.each([
  ['rejected', rejectUpload],
  ['failing', () => buildErrorResponse(500, 'internal_error')],
])(
  'sends a draft that is behind a %s one',
  async (_description, buildFailure) => {
    const { phone, store } = await launchApp({
      createPrescription: request =>
        request.body.title === 'First'
          ? buildFailure()
          : UPLOAD_HANDLERS.createPrescription(request),
    });
    await queueScan(phone, store, { title: 'First' });

    const prescriptionId = await queueScan(phone, store);

    expect(phone.api.getRequests('sendPrescription')).toMatchObject([
      { params: { prescriptionId } },
    ]);
  },
);

it('holds a draft until its new profile has reached the server', async () => {
  const { phone, store } = await launchApp({ saveProfile: failConnection });
  const profile = buildProfile();
  store.dispatch(saveProfile(profile.id, profile));

  await queueScan(phone, store, { profileId: profile.id });

  expect(phone.api.getRequests('createPrescription')).toEqual([]);
});

it('keeps a second self profile as another relationship', async () => {
  const { phone, store } = await launchApp({
    saveProfile: ({ body }) =>
      body.relationship === 'self'
        ? buildErrorResponse(409, 'self_profile_exists')
        : buildProfile(body),
  });

  store.dispatch(
    saveProfile(randomUUID(), buildProfile({ relationship: 'self' })),
  );
  await advanceTime();

  expect(phone.api.getRequests('saveProfile').at(-1).body.relationship).toBe(
    'other',
  );
});

it('deletes the partial prescription of a deleted draft', async () => {
  const { phone, store } = await launchApp({
    uploadPrescriptionPage: rejectUpload,
    deletePrescription: () => {},
  });
  const prescriptionId = await queueScan(phone, store);

  await store.dispatch(deleteDraft(getDrafts(store)[0]));
  await advanceTime();

  expect(phone.api.getRequests('deletePrescription')).toMatchObject([
    { params: { prescriptionId } },
  ]);
});
