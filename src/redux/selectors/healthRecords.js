import { createSelector } from '@reduxjs/toolkit';

import { selectOfflineRecord } from '../slices/offlineRecordsSlice';
import { selectOutboxEntries } from '../slices/outboxSlice';

export const HEALTH_REPLICA_KEY = 'healthRecords';
export const SUPERSEDED_EDITS_KEY = 'supersededHealthEdits';

const NO_EDITS = [];

/**
 * @typedef {object} HealthEdit The payload of a `healthRecord` outbox entry.
 * @property {string} profileId
 * @property {object} record The whole record, with the edit's `updatedAt`.
 * @property {boolean} isDeletion
 */

/** The phone's copy of the server: `{ items, revision, clockOffsetMs }`, tombstones included. */
export const selectHealthReplica = state =>
  selectOfflineRecord(state, HEALTH_REPLICA_KEY)?.data;

/** The edits that lost to a more recent one, until the user dismisses them. */
export const selectSupersededEdits = state =>
  selectOfflineRecord(state, SUPERSEDED_EDITS_KEY)?.data ?? NO_EDITS;

export const selectHealthOutboxEntries = createSelector(
  [selectOutboxEntries],
  entries => entries.filter(entry => entry.kind === 'healthRecord'),
);

export const selectRecordEntries = (state, recordId) =>
  selectHealthOutboxEntries(state).filter(
    ({ payload }) => payload.record.id === recordId,
  );

/**
 * The server's records with queued edits applied; undefined before the first sync.
 * An edited record has a `syncStatus` of `waiting` or `rejected`.
 */
export const selectHealthRecords = createSelector(
  [selectHealthReplica, selectHealthOutboxEntries],
  (replica, entries) => {
    if (!replica) {
      return undefined;
    }
    const recordsById = new Map(replica.items.map(item => [item.id, item]));
    for (const { payload, error } of entries) {
      const { record, isDeletion } = payload;
      if (!isDeletion) {
        recordsById.set(record.id, {
          ...record,
          syncStatus: error ? 'rejected' : 'waiting',
        });
      } else if (!error) {
        recordsById.delete(record.id);
      }
    }
    return [...recordsById.values()].filter(({ type }) => type !== 'tombstone');
  },
);
