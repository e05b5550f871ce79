import { nanoid } from 'nanoid';

import {
  entryAdded,
  entryRemoved,
  entryUpdated,
  selectOutboxEntries,
} from '../../redux/slices/outboxSlice';
import { getEntryFileNames } from './files';

export const selectEntry = (state, entryId) =>
  selectOutboxEntries(state).find(entry => entry.id === entryId);

export const enqueueEntry =
  (kind, payload) =>
  (dispatch, _getState, { account }) => {
    const createdAt = new Date().toISOString();
    dispatch(
      entryAdded({ id: nanoid(), kind, payload, createdAt, error: null }),
    );
    account.outbox.run();
  };

/** Sends a waiting or rejected entry again, with `payloadChanges` applied. */
export const retryEntry =
  (entryId, payloadChanges) =>
  (dispatch, getState, { account }) => {
    const payload = {
      ...selectEntry(getState(), entryId)?.payload,
      ...payloadChanges,
    };
    dispatch(entryUpdated({ id: entryId, payload, error: null }));
    account.outbox.run();
  };

/** Removes an entry and its files. `removeOrphanedFiles` later deletes a file whose removal fails. */
export const removeEntry =
  entryId =>
  async (dispatch, getState, { account }) => {
    const entry = selectEntry(getState(), entryId);
    if (!entry) {
      return;
    }
    dispatch(entryRemoved(entryId));
    await Promise.allSettled(
      getEntryFileNames(entry).map(fileName => account.files.remove(fileName)),
    );
  };
