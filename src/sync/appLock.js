import {
  backgroundChanged,
  lockChanged,
  selectIsLocked,
} from '../redux/slices/lockSlice';
import {
  readLastActiveTime,
  removeLastActiveTime,
  writeLastActiveTime,
} from './storage/lastActiveTime';

const LOCK_TIMEOUT_MS = 15 * 60_000;
// An app that is killed in the foreground gets no event at which to record the time.
const HEARTBEAT_INTERVAL_MS = 30_000;

/** A negative `elapsedMs` means that the clock was set back. */
const requiresLock = elapsedMs => elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;

/** Removes the last active time, so that neither a restart nor a clock change undoes the lock. */
const lockApp =
  () =>
  (dispatch, _getState, { adapters }) => {
    dispatch(lockChanged(true));
    return removeLastActiveTime(adapters.preferenceStorage);
  };

export const unlockApp =
  () =>
  (dispatch, _getState, { adapters }) => {
    dispatch(lockChanged(false));
    return writeLastActiveTime(adapters.preferenceStorage);
  };

/** The time is also missing after a reinstall, which on iOS leaves the session in the keychain. */
export const restoreLock =
  () =>
  async (dispatch, _getState, { adapters }) => {
    const lastActiveTime = await readLastActiveTime(adapters.preferenceStorage);
    if (lastActiveTime === null || requiresLock(Date.now() - lastActiveTime)) {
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
        writeLastActiveTime(adapters.preferenceStorage);
      }
    };

    const enterBackground = () => {
      recordActivity();
      backgroundStart = {
        wallTime: Date.now(),
        monotonicTime: globalThis.performance.now(),
      };
      dispatch(backgroundChanged(true));
    };

    const leaveBackground = () => {
      // The wall clock can be changed, and the monotonic clock stops while the phone sleeps.
      if (
        requiresLock(Date.now() - backgroundStart.wallTime) ||
        requiresLock(
          globalThis.performance.now() - backgroundStart.monotonicTime,
        )
      ) {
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
