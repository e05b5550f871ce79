import { sessionStarted } from '../api/sessionActions';
import { watchConnection } from './connection';
import { displayNotifications } from './notifications';
import { OFFLINE_SYNCS } from './offline';
import { createOutboxRunner } from './outbox/runner';
import { connectRealtime } from './realtime/connect';
import { openAccountStorage } from './storage/accountStorage';

const openStaffAccount = session => (dispatch, _getState, extra) => {
  dispatch(sessionStarted(session));

  const realtime = dispatch(connectRealtime());
  const stopFunctions = [
    realtime.stop,
    dispatch(watchConnection(realtime.reconnect)),
    dispatch(displayNotifications(realtime)),
  ];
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
    realtime.stop,
    outbox.stop,
    dispatch(storage.persistChanges()),
    dispatch(displayNotifications(realtime)),
    dispatch(watchConnection(realtime.reconnect)),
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
