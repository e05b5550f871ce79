import { createAction } from '@reduxjs/toolkit';

export const recordSaved = createAction(
  'offlineRecords/saved',
  (key, data) => ({
    payload: { key, data, savedAt: new Date().toISOString() },
  }),
);

/** Payload: the record's key. */
export const recordRemoved = createAction('offlineRecords/removed');

/**
 * Returns an `onQueryStarted` handler that stores each response for offline reading
 * under `getKey(args)`, and removes the record when the server answers 404.
 */
export const createRecordWriter =
  (getKey, selectData = data => data) =>
  async (args, { dispatch, queryFulfilled }) => {
    const { data, error } = await queryFulfilled.catch(rejection => rejection);
    if (!error) {
      dispatch(recordSaved(getKey(args), selectData(data)));
    } else if (error.status === 404) {
      dispatch(recordRemoved(getKey(args)));
    }
  };
