import { sessionRejected } from '../../src/api/sessionActions';
import { selectDrafts } from '../../src/redux/selectors/drafts';
import { signOut, startSession } from '../../src/sync/session';
import {
  buildPatient,
  buildPharmacist,
  buildSession,
} from '../support/builders/users';
import { createPhone } from '../support/phone';
import { queueScan } from '../support/scans';
import { advanceTime, startStore } from '../support/startStore';

const launchWithDraft = async () => {
  const phone = await createPhone();
  const store = await startStore(phone);
  await queueScan(phone, store, { note: 'Asthma' });
  return { phone, store };
};

it.each([
  ['keeps', 'the session expires', () => sessionRejected('session_expired'), 1],
  [
    'wipes',
    'the session is revoked',
    () => sessionRejected('session_revoked'),
    0,
  ],
  ['wipes', 'the user signs out', signOut, 0],
])(
  '%s a draft when %s',
  async (_outcome, _cause, buildAction, expectedCount) => {
    const { phone, store } = await launchWithDraft();

    await store.dispatch(buildAction());
    await advanceTime();
    await store.dispatch(startSession(buildSession(phone.user)));

    expect(selectDrafts(store.getState())).toHaveLength(expectedCount);
  },
);

it('neither shows nor sends the draft of the previous user', async () => {
  const { phone, store } = await launchWithDraft();
  store.dispatch(sessionRejected('session_expired'));
  await advanceTime();
  const createPrescription = jest.fn();
  phone.api.setHandlers({ createPrescription });

  await store.dispatch(startSession(buildSession(buildPatient())));
  await advanceTime(300_000);

  expect(selectDrafts(store.getState())).toEqual([]);
  expect(createPrescription).not.toHaveBeenCalled();
});

it('stores only entry ids outside the encrypted storage', async () => {
  const { phone, store } = await launchWithDraft();

  const index = await phone.adapters.preferenceStorage.getItem(
    `outbox-index.${phone.user.id}`,
  );

  expect(JSON.parse(index)).toEqual([
    selectDrafts(store.getState())[0].entryId,
  ]);
});

it('restores a draft that the index lacks', async () => {
  const { phone, store } = await launchWithDraft();
  store.stop();
  await phone.adapters.preferenceStorage.removeItem(
    `outbox-index.${phone.user.id}`,
  );

  const restartedStore = await startStore(phone);

  expect(selectDrafts(restartedStore.getState())).toMatchObject([
    { note: 'Asthma' },
  ]);
});

it('opens no storage for a pharmacist', async () => {
  const phone = await createPhone({ user: buildPharmacist() });
  const openStorage = jest.spyOn(phone.adapters.encryptedStorage, 'open');

  await startStore(phone);

  expect(openStorage).not.toHaveBeenCalled();
});

it('deletes temporary images at launch', async () => {
  const phone = await createPhone();
  phone.adapters.temporaryFiles.createImage(Uint8Array.of(1));

  await startStore(phone);

  expect(phone.adapters.temporaryFiles.getAllUris()).toEqual([]);
});
