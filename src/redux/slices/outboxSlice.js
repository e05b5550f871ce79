import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id A nanoid, local to the phone.
 * @property {string} kind Selects the handler in `sync/outbox/handlers.js`.
 * @property {object} payload Has a `profileId` when the entry belongs to a profile.
 * @property {string} createdAt
 * @property {?object} error The server's permanent rejection; such an entry is not retried.
 */

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [], activeEntryId: null },
  reducers: {
    entryAdded: (state, { payload: entry }) => {
      state.entries.push(entry);
    },
    entryUpdated: (state, { payload: { id, ...changes } }) => {
      state.entries = state.entries.map(entry =>
        entry.id === id ? { ...entry, ...changes } : entry,
      );
    },
    entryRemoved: (state, { payload: id }) => {
      state.entries = state.entries.filter(entry => entry.id !== id);
    },
    activeEntryChanged: (state, { payload: id }) => {
      state.activeEntryId = id;
    },
  },
  selectors: {
    selectActiveEntryId: state => state.activeEntryId,
    selectOutboxEntries: state => state.entries,
  },
});

export const { activeEntryChanged, entryAdded, entryRemoved, entryUpdated } =
  outboxSlice.actions;
export const { selectActiveEntryId, selectOutboxEntries } =
  outboxSlice.selectors;
