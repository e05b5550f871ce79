import { sessionRejected } from '../../src/api/sessionActions';
import {
  selectHealthOutboxEntries,
  selectHealthRecords,
  selectSupersededEdits,
} from '../../src/redux/selectors/healthRecords';
import {
  deleteHealthRecord,
  saveHealthRecord,
} from '../../src/sync/healthRecords';
import { startSession } from '../../src/sync/session';
import {
  buildAllergy,
  buildHealthChanges,
} from '../support/builders/healthRecords';
import { buildSession } from '../support/builders/users';
import { buildErrorResponse } from '../support/fakeApi';
import { acceptSocket, createPhone } from '../support/phone';
import { advanceTime, startStore } from '../support/startStore';

const allergy = buildAllergy();

const launchWithAllergy = async (changes, wrapFetch = fetch => fetch) => {
  const phone = await createPhone({
    handlers: {
      listHealthRecordChanges: buildHealthChanges([allergy], changes),
    },
  });
  phone.adapters.fetch = wrapFetch(phone.api.fetch);
  const store = await startStore(phone);
  return { phone, store };
};

const setSeverity = (store, severity) => {
  store.dispatch(saveHealthRecord({ ...allergy, severity }));
  return advanceTime();
};

const acceptEdit = ({ body }) => ({
  ...allergy,
  ...body,
  revision: 2,
  isSuperseded: false,
});

const reconnectSocket = phone => {
  acceptSocket(phone);
  return advanceTime();
};

it('asks only for changes after the first sync', async () => {
  const { phone } = await launchWithAllergy();

  await reconnectSocket(phone);

  expect(
    phone.api
      .getRequests('listHealthRecordChanges')
      .map(({ params }) => params.afterRevision),
  ).toEqual(['0', '1']);
});

it('keeps a queued edit over a refetched record', async () => {
  const { phone, store } = await launchWithAllergy();
  await setSeverity(store, 'mild');
  phone.api.setHandlers({
    listHealthRecordChanges: buildHealthChanges([
      { ...allergy, severity: 'severe', revision: 2 },
    ]),
  });

  await reconnectSocket(phone);

  expect(selectHealthRecords(store.getState())).toMatchObject([
    { severity: 'mild', syncStatus: 'waiting' },
  ]);
});

it('keeps an accepted edit over an outdated response', async () => {
  const { phone, store } = await launchWithAllergy();
  phone.api.setHandlers({ saveAllergy: acceptEdit });
  await setSeverity(store, 'mild');

  await reconnectSocket(phone);

  expect(selectHealthRecords(store.getState())).toMatchObject([
    { severity: 'mild', revision: 2 },
  ]);
});

it('drains and reports an edit of a record deleted later elsewhere', async () => {
  const { phone, store } = await launchWithAllergy();
  const { id, profileId, updatedAt } = allergy;
  phone.api.setHandlers({
    saveAllergy: {
      id,
      profileId,
      updatedAt,
      type: 'tombstone',
      revision: 2,
      isSuperseded: true,
    },
  });

  await setSeverity(store, 'mild');

  expect(selectHealthRecords(store.getState())).toEqual([]);
  expect(selectHealthOutboxEntries(store.getState())).toEqual([]);
  expect(selectSupersededEdits(store.getState())).toMatchObject([
    { record: { severity: 'mild' } },
  ]);
});

it("dates an edit by the server's clock", async () => {
  const serverTime = '2031-05-06T07:00:00.000Z';
  const { phone, store } = await launchWithAllergy({ serverTime });

  await setSeverity(store, 'mild');

  expect(phone.api.getRequests('saveAllergy')[0].body.updatedAt).toBe(
    serverTime,
  );
});

it('does not mistake a slow response for a clock offset', async () => {
  const { phone, store } = await launchWithAllergy();
  phone.api.setHandlers({
    listHealthRecordChanges: () => {
      const changes = buildHealthChanges();
      jest.setSystemTime(Date.now() + 8_000);
      return changes;
    },
  });
  await reconnectSocket(phone);

  await setSeverity(store, 'mild');

  expect(phone.api.getRequests('saveAllergy')[0].body.updatedAt).toBe(
    new Date().toISOString(),
  );
});

it('dates an edit after the previous one when the clock is set back', async () => {
  const { store } = await launchWithAllergy();
  await setSeverity(store, 'mild');
  jest.setSystemTime(Date.now() - 60_000);

  await setSeverity(store, 'severe');

  const [firstTime, secondTime] = selectHealthOutboxEntries(
    store.getState(),
  ).map(({ payload }) => Date.parse(payload.record.updatedAt));
  expect(secondTime).toBeGreaterThan(firstTime);
});

it('sends queued edits in order after an expired session', async () => {
  const { phone, store } = await launchWithAllergy();
  const severities = ['mild', 'severe', 'moderate'];
  for (const severity of severities) {
    await setSeverity(store, severity);
  }
  store.dispatch(sessionRejected('session_expired'));
  await advanceTime();
  const saveAllergy = jest.fn(acceptEdit);
  phone.api.setHandlers({ saveAllergy });

  await store.dispatch(startSession(buildSession(phone.user)));
  await advanceTime();

  expect(saveAllergy.mock.calls.map(([{ body }]) => body.severity)).toEqual(
    severities,
  );
});

it('sends while NetInfo wrongly reports offline', async () => {
  const { phone, store } = await launchWithAllergy();
  phone.api.setHandlers({ saveAllergy: acceptEdit });
  phone.adapters.connectivity.setOnline(false);

  await setSeverity(store, 'mild');

  expect(selectHealthRecords(store.getState())).toMatchObject([
    { revision: 2 },
  ]);
});

it('retries by itself after a timeout while NetInfo reports online', async () => {
  let isStalled = false;
  const waitForAbort = ({ signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  const { phone, store } = await launchWithAllergy(
    {},
    fetch => request => (isStalled ? waitForAbort(request) : fetch(request)),
  );
  phone.api.setHandlers({ saveAllergy: acceptEdit });
  isStalled = true;
  await setSeverity(store, 'mild');
  expect(selectHealthOutboxEntries(store.getState())).toHaveLength(1);

  isStalled = false;
  await advanceTime(15_000);

  expect(selectHealthOutboxEntries(store.getState())).toEqual([]);
});

it('drops a refused new record when the user deletes it', async () => {
  const { phone, store } = await launchWithAllergy();
  const newAllergy = buildAllergy();
  phone.api.setHandlers({
    saveAllergy: () => buildErrorResponse(422, 'too_many_health_records'),
    deleteAllergy: () => buildErrorResponse(404, 'not_found'),
  });

  store.dispatch(saveHealthRecord(newAllergy));
  store.dispatch(deleteHealthRecord(newAllergy));
  await advanceTime();

  expect(selectHealthOutboxEntries(store.getState())).toEqual([]);
});

it('removes the records and edits of a profile deleted during an outage', async () => {
  const { phone, store } = await launchWithAllergy();
  await setSeverity(store, 'mild');
  phone.api.setHandlers({
    listHealthRecordChanges: buildHealthChanges([], {
      deletedProfileIds: [allergy.profileId],
    }),
  });

  await reconnectSocket(phone);

  expect(selectHealthRecords(store.getState())).toEqual([]);
});
