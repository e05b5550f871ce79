import { baseApi, TAG_TYPES } from '../../api/baseApi';

export const FIRST_CONNECTION_TIMEOUT_MS = 1_000;

/**
 * Refetches everything whenever events may have been missed. At launch, queries wait up to
 * `FIRST_CONNECTION_TIMEOUT_MS` for the socket: one sent after it is ready misses no event, and so is sent once.
 * Returns the stop function.
 */
export const recoverMissedEvents = realtime => (dispatch, _getState, extra) => {
  let resolveConnection;
  extra.pendingConnection = new Promise(resolve => {
    resolveConnection = resolve;
  });

  const releaseQueries = () => {
    clearTimeout(timeoutId);
    extra.pendingConnection = null;
    resolveConnection();
  };
  const timeoutId = setTimeout(releaseQueries, FIRST_CONNECTION_TIMEOUT_MS);

  const unsubscribe = realtime.onReady(() => {
    if (extra.pendingConnection) {
      releaseQueries();
    } else {
      dispatch(baseApi.util.invalidateTags(TAG_TYPES));
    }
  });

  return () => {
    unsubscribe();
    releaseQueries();
  };
};
