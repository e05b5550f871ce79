import {
  backgroundChanged,
  lockChanged,
  selectIsLocked,
} from '../redux/slices/lockSlice';
import {
  readClocks,
  readLastActiveTime,
  removeLastActiveTime,
  writeLastActiveTime,
} from './storage/lastActiveTime';

const LOCK_TIMEOUT_MS = 15 * 60_000;
// An app that is killed in the foreground gets no event at which to record the time.
const HEARTBEAT_INTERVAL_MS = 30_000;

// Allows for the system's own corrections of the wall clock.
const MAX_CLOCK_DRIFT_MS = 10_000;

/** The uptime restarts at each boot, so it counts only while the wall clock has advanced equally. */
const isWithinLockTimeout = (start, device) => {
  const now = readClocks(device);
  const elapsedMs = now.uptimeMs - start.uptimeMs;
  const driftMs = now.wallTimeMs - start.wallTimeMs - elapsedMs;
  return (
    elapsedMs >= 0 &&
    elapsedMs < LOCK_TIMEOUT_MS &&
    Math.abs(driftMs) <= MAX_CLOCK_DRIFT_MS
  );
};

/** Removes the last active time, so that neither a restart nor a clock change undoes the lock. */
const lockApp =
  () =>
  (dispatch, _getState, { adapters }) => {
    dispatch(lockChanged(true));
    return removeLastActiveTime(adapters);
  };

export const unlockApp =
  () =>
  (dispatch, _getState, { adapters }) => {
    dispatch(lockChanged(false));
    return writeLastActiveTime(adapters);
  };

/** The time is also missing after a reinstall, which on iOS leaves the session in the keychain. */
export const restoreLock =
  () =>
  async (dispatch, _getState, { adapters }) => {
    const lastActiveTime = await readLastActiveTime(adapters);
    if (
      !lastActiveTime ||
      !isWithinLockTimeout(lastActiveTime, adapters.device)
    ) {
      await dispatch(lockApp());
    }
  };

/** Locks the app when it returns from a long time in the background. Returns the stop function. */
export const watchBackgroundTime =
  () =>
  (dispatch, getState, { adapters }) => {
    let backgroundStart = null;

    const recordActivity = () => {
      if (!backgroundStart && !selectIsLocked(getState())) {
        writeLastActiveTime(adapters);
      }
    };

    const enterBackground = () => {
      recordActivity();
      backgroundStart = readClocks(adapters.device);
      dispatch(backgroundChanged(true));
    };

    const leaveBackground = () => {
      if (!isWithinLockTimeout(backgroundStart, adapters.device)) {
        dispatch(lockApp());
      }
      backgroundStart = null;
      dispatch(backgroundChanged(false));
      recordActivity();
    };

    recordActivity();
    const intervalId = setInterval(recordActivity, HEARTBEAT_INTERVAL_MS);
    const unsubscribe = adapters.appState.subscribe(appState => {
      if (appState === 'background' && !backgroundStart) {
        enterBackground();
      } else if (appState === 'active' && backgroundStart) {
        leaveBackground();
      }
    });

    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  };
