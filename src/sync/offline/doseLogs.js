import { addListener } from '@reduxjs/toolkit';

import { listDoseLogs } from '../../api/healthRecords';
import { recordSaved } from '../../api/offlineRecords';
import {
  DOSE_LOGS_KEY,
  selectServerDoseLogs,
} from '../../redux/selectors/doses';
import { getTodayDate } from '../../utils/dates';
import { getDoseKey, listHistoryDates } from '../../utils/doses';

/** Responses can arrive out of order, so each dose keeps its log with the latest `updatedAt`. */
export const storeServerDoseLogs = logs => (dispatch, getState) => {
  const [firstDate] = listHistoryDates(getTodayDate());
  const logsByKey = new Map(
    [...selectServerDoseLogs(getState()), ...logs]
      .filter(log => log.date >= firstDate)
      .sort(
        (first, second) =>
          Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
      )
      .map(log => [getDoseKey(log), log]),
  );
  dispatch(recordSaved(DOSE_LOGS_KEY, [...logsByKey.values()]));
};

/** Keeps the family's dose logs of the last seven days on the phone. */
export const syncDoseLogs = () => dispatch => {
  const removeListener = dispatch(
    addListener({
      matcher: listDoseLogs.matchFulfilled,
      effect: ({ payload }) => dispatch(storeServerDoseLogs(payload.items)),
    }),
  );
  const subscription = dispatch(listDoseLogs.initiate());

  return () => {
    removeListener();
    subscription.unsubscribe();
  };
};
