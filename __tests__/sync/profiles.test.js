import { recordSaved } from '../../src/api/offlineRecords';
import { selectDrafts } from '../../src/redux/selectors/drafts';
import { selectOfflineRecords } from '../../src/redux/slices/offlineRecordsSlice';
import { deleteProfile } from '../../src/sync/profiles';
import { buildProfile, SELF_PROFILE } from '../support/builders/profiles';
import { acceptSocket, createPhone } from '../support/phone';
import { queueScan } from '../support/scans';
import { startStore } from '../support/startStore';

const { id: profileId } = buildProfile();

const launchWithDrafts = async () => {
  const phone = await createPhone({
    handlers: { deleteProfile: () => undefined },
  });
  const openFiles = jest.spyOn(phone.adapters.encryptedFiles, 'open');
  const store = await startStore(phone);
  await queueScan(phone, store);
  await queueScan(phone, store, { profileId });
  return { phone, store, files: openFiles.mock.results[0].value };
};

it("deletes only that profile's drafts and their files", async () => {
  const { store, files } = await launchWithDrafts();

  await store.dispatch(deleteProfile(profileId));

  expect(selectDrafts(store.getState())).toMatchObject([
    { profileId: SELF_PROFILE.id, pageFileNames: await files.getAllNames() },
  ]);
});

it('removes the profile from offline records of any shape', async () => {
  const { store } = await launchWithDrafts();
  const ownItem = { profileId: SELF_PROFILE.id };
  store.dispatch(recordSaved(`list.${profileId}`, ['entry']));
  store.dispatch(recordSaved('detail', { profileId }));
  store.dispatch(
    recordSaved('summary', {
      items: [{ profileId }, { id: profileId }, ownItem],
    }),
  );

  await store.dispatch(deleteProfile(profileId));

  const records = selectOfflineRecords(store.getState());
  expect(JSON.stringify(records)).not.toContain(profileId);
  expect(records.summary.data).toEqual({ items: [ownItem] });
});

it('applies a deletion made on another phone', async () => {
  const { phone, store } = await launchWithDrafts();

  acceptSocket(phone).receiveFrame({ type: 'profile:deleted', profileId });

  expect(selectDrafts(store.getState())).toMatchObject([
    { profileId: SELF_PROFILE.id },
  ]);
});

it('keeps the drafts when the server cannot be reached', async () => {
  const { phone, store } = await launchWithDrafts();
  phone.api.setHandlers({ deleteProfile: undefined });

  await expect(store.dispatch(deleteProfile(profileId))).rejects.toMatchObject({
    status: 'FETCH_ERROR',
  });

  expect(selectDrafts(store.getState())).toHaveLength(2);
});
