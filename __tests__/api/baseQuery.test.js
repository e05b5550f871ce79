import { prescriptionsApi } from '../../src/api/prescriptions';
import { selectUser } from '../../src/redux/slices/sessionSlice';
import { buildPrescription } from '../support/builders/prescriptions';
import { buildSession } from '../support/builders/users';
import { buildErrorResponse, failConnection } from '../support/fakeApi';
import { createPhone } from '../support/phone';
import { advanceTime, startStore } from '../support/startStore';

const requestPrescription = (store, prescriptionId) =>
  store.dispatch(
    prescriptionsApi.endpoints.getPrescription.initiate({ prescriptionId }),
  );

it('refreshes once when five requests meet an expired token', async () => {
  const phone = await createPhone();
  const store = await startStore(phone);
  const refreshSession = jest.fn(() =>
    buildSession(phone.user, { accessToken: 'new-token' }),
  );
  phone.api.setHandlers({
    refreshSession,
    getPrescription: ({ headers }) =>
      headers.authorization === 'Bearer new-token'
        ? buildPrescription()
        : buildErrorResponse(401, 'token_expired'),
  });

  const results = await Promise.all(
    ['a', 'b', 'c', 'd', 'e'].map(id => requestPrescription(store, id)),
  );

  expect(results.filter(result => result.isSuccess)).toHaveLength(5);
  expect(refreshSession).toHaveBeenCalledTimes(1);
});

it('keeps the session when the refresh cannot reach the server', async () => {
  const phone = await createPhone({
    handlers: { refreshSession: failConnection },
  });
  const store = await startStore(phone);

  const { error } = await requestPrescription(store, 'a');

  expect(error.status).toBe('FETCH_ERROR');
  expect(selectUser(store.getState())).toEqual(phone.user);
});

it('ends the session when the server has revoked it', async () => {
  const getPrescription = () => buildErrorResponse(401, 'session_revoked');
  const store = await startStore(
    await createPhone({ handlers: { getPrescription } }),
  );

  await requestPrescription(store, 'a');

  expect(selectUser(store.getState())).toBeNull();
});

it('reports a timeout when `fetch` rejects without the abort reason', async () => {
  const phone = await createPhone();
  const store = await startStore(phone);
  phone.adapters.fetch = ({ signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () =>
        reject(new Error('fetch failed: Canceled')),
      ),
    );

  const request = requestPrescription(store, 'a');
  await advanceTime(12_000);

  expect((await request).error.status).toBe('TIMEOUT_ERROR');
});

it('opens the socket once a failing keychain recovers', async () => {
  const phone = await createPhone({
    handlers: { refreshSession: failConnection },
  });
  await startStore(phone);
  phone.api.setHandlers({ refreshSession: buildSession(phone.user) });
  jest
    .spyOn(phone.adapters.keychain, 'getItem')
    .mockRejectedValueOnce(new Error('Interaction is not allowed'));

  await advanceTime(30_000);

  expect(phone.adapters.WebSocket.instances).not.toEqual([]);
});
