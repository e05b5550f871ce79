import { createSelector } from '@reduxjs/toolkit';

import {
  selectActiveEntryId,
  selectOutboxEntries,
} from '../slices/outboxSlice';

const getDraftStatus = (entry, activeEntryId) => {
  if (entry.error) {
    return 'upload_failed';
  }
  return entry.id === activeEntryId ? 'uploading' : 'waiting';
};

/** The scans that the server does not hold completely yet, newest first. */
export const selectDrafts = createSelector(
  [selectOutboxEntries, selectActiveEntryId],
  (entries, activeEntryId) =>
    entries
      .filter(entry => entry.kind === 'scan')
      .map(entry => ({
        ...entry.payload,
        entryId: entry.id,
        createdAt: entry.createdAt,
        error: entry.error,
        status: getDraftStatus(entry, activeEntryId),
      }))
      .reverse(),
);

export const selectDraft = (state, prescriptionId) =>
  selectDrafts(state).find(draft => draft.prescriptionId === prescriptionId);
