import { sessionStarted } from '../api/sessionActions';
import { watchBackgroundTime } from './appLock';
import { watchConnection } from './connection';
import { displayNotifications } from './notifications';
import { OFFLINE_SYNCS } from './offline';
import { createOutboxRunner } from './outbox/runner';
import { sendLanguage } from './preferences';
import { watchProfileDeletions } from './profiles';
import { connectRealtime } from './realtime/connect';
import { openAccountStorage } from './storage/accountStorage';

/** Starts the services of both roles, and returns their stop functions. */
const startCommonServices = realtime => dispatch => [
  realtime.stop,
  realtime.onReady(() => dispatch(sendLanguage())),
  dispatch(watchBackgroundTime()),
  dispatch(watchConnection(realtime.reconnect)),
  dispatch(displayNotifications(realtime)),
];

const openStaffAccount = session => (dispatch, _getState, extra) => {
  dispatch(sessionStarted(session));

  const realtime = dispatch(connectRealtime());
  const stopFunctions = dispatch(startCommonServices(realtime));
  extra.account = {
    realtime,
    stop: () => stopFunctions.forEach(stop => stop()),
  };
};

const openPatientAccount = session => async (dispatch, _getState, extra) => {
  const storage = await openAccountStorage(extra.adapters, session.user.id);
  dispatch(
    sessionStarted({ ...session, persistedState: storage.persistedState }),
  );

  const realtime = dispatch(connectRealtime());
  const outbox = dispatch(createOutboxRunner(storage.files));
  const stopFunctions = [
    ...dispatch(startCommonServices(realtime)),
    outbox.stop,
    dispatch(storage.persistChanges()),
    dispatch(watchProfileDeletions(realtime)),
    dispatch(watchConnection(outbox.run)),
    realtime.onReady(outbox.run),
    ...OFFLINE_SYNCS.map(startSync => dispatch(startSync())),
  ];
  extra.account = {
    realtime,
    outbox,
    files: storage.files,
    stop: () => stopFunctions.forEach(stop => stop()),
  };
  outbox.run();
};

/** Starts the session's background services. Staff get no storage: their phones persist no patient data. */
export const openAccount = session =>
  session.user.role === 'patient'
    ? openPatientAccount(session)
    : openStaffAccount(session);
