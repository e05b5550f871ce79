import { sessionStarted } from '../api/sessionActions';
import { watchBackgroundTime } from './appLock';
import { watchConnection } from './connection';
import { scheduleDoseReminders } from './doseReminders';
import { displayNotifications } from './notifications';
import { OFFLINE_SYNCS } from './offline';
import { createOutboxRunner } from './outbox/runner';
import { sendLanguage } from './preferences';
import { watchProfileDeletions } from './profiles';
import { connectRealtime } from './realtime/connect';
import { recoverMissedEvents } from './realtime/missedEvents';
import { openAccountStorage } from './storage/accountStorage';
import { createMemoryFiles } from './storage/memoryFiles';

/** Starts the services of both roles. `startRoleServices(realtime)` returns more stop functions. */
const startServices =
  (files, startRoleServices = () => []) =>
  (dispatch, _getState, extra) => {
    const realtime = dispatch(connectRealtime());
    const outbox = dispatch(createOutboxRunner(files));
    const stopFunctions = [
      realtime.stop,
      outbox.stop,
      dispatch(recoverMissedEvents(realtime)),
      realtime.onReady(outbox.run),
      realtime.onReady(() => dispatch(sendLanguage())),
      dispatch(watchBackgroundTime()),
      dispatch(watchConnection(realtime.reconnect)),
      dispatch(watchConnection(outbox.run)),
      dispatch(displayNotifications(realtime)),
      ...startRoleServices(realtime),
    ];
    extra.account = {
      realtime,
      outbox,
      files,
      stop: () => stopFunctions.forEach(stop => stop()),
    };
    outbox.run();
  };

const openStaffAccount = session => dispatch => {
  dispatch(sessionStarted(session));
  dispatch(startServices(createMemoryFiles()));
};

const openPatientAccount = session => async (dispatch, _getState, extra) => {
  const storage = await openAccountStorage(extra.adapters, session.user.id);
  dispatch(
    sessionStarted({ ...session, persistedState: storage.persistedState }),
  );
  dispatch(
    startServices(storage.files, realtime => [
      dispatch(storage.persistChanges()),
      dispatch(watchProfileDeletions(realtime)),
      dispatch(scheduleDoseReminders()),
      ...OFFLINE_SYNCS.map(startSync => dispatch(startSync())),
    ]),
  );
};

/** Starts the session's background services. Staff get no storage: their phones persist no patient data. */
export const openAccount = session =>
  session.user.role === 'patient'
    ? openPatientAccount(session)
    : openStaffAccount(session);
