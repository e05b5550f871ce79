import { createFakeAdapters } from '../../dev/fakes';
import { writeStoredSession } from '../../src/api/storedSession';
import { writeLastActiveTime } from '../../src/sync/storage/lastActiveTime';
import { buildHomeSummary } from './builders/home';
import { SELF_PROFILE } from './builders/profiles';
import { buildPatient, buildSession } from './builders/users';
import { buildPage, createFakeApi } from './fakeApi';

export const CONFIG = {
  apiUrl: 'https://api.arnica.test',
  appVersion: '1.0.0',
};

/** Returns fake adapters and their fake API. `user` is signed in, unless it is null. */
export const createPhone = async ({
  user = buildPatient(),
  handlers,
  adapters: overrides,
} = {}) => {
  const api = createFakeApi({
    refreshSession: buildSession(user),
    getHomeSummary: buildHomeSummary(),
    listProfiles: buildPage([SELF_PROFILE]),
    listPrescriptions: buildPage([]),
    listReservations: buildPage([]),
    listLoyaltyCards: buildPage([]),
    ...handlers,
  });
  const adapters = createFakeAdapters({ fetch: api.fetch, ...overrides });
  if (user) {
    await writeStoredSession(adapters.keychain, buildSession(user));
    await writeLastActiveTime(adapters);
  }
  return { adapters, api, user };
};

/** Completes the handshake of the latest socket, and returns that socket. */
export const acceptSocket = ({ adapters }) => {
  const socket = adapters.WebSocket.instances.at(-1);
  socket.acceptConnection();
  socket.receiveFrame({ type: 'ready' });
  return socket;
};
