import { createSelector } from '@reduxjs/toolkit';

import { getDoseKey } from '../../utils/doses';
import { selectOfflineRecord } from '../slices/offlineRecordsSlice';
import { selectOutboxEntries } from '../slices/outboxSlice';
import { selectHealthRecords } from './healthRecords';

export const DOSE_LOGS_KEY = 'doseLogs';

const NO_LOGS = [];

export const selectServerDoseLogs = state =>
  selectOfflineRecord(state, DOSE_LOGS_KEY)?.data ?? NO_LOGS;

/** The server's logs with queued ones applied. */
export const selectDoseLogs = createSelector(
  [selectServerDoseLogs, selectOutboxEntries],
  (serverLogs, entries) => {
    const queuedLogs = entries
      .filter(entry => entry.kind === 'doseLog' && !entry.error)
      .map(entry => entry.payload);
    const logsByKey = new Map(
      [...serverLogs, ...queuedLogs].map(log => [getDoseKey(log), log]),
    );
    return [...logsByKey.values()];
  },
);

export const selectTreatments = createSelector(
  [selectHealthRecords],
  (records = []) => records.filter(record => record.type === 'treatment'),
);
