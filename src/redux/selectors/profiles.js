import { createSelector } from '@reduxjs/toolkit';

import { PROFILES_RECORD_KEY } from '../../api/profiles';
import { upsertById } from '../../utils/collections';
import { selectOfflineRecord } from '../slices/offlineRecordsSlice';
import { selectOutboxEntries } from '../slices/outboxSlice';

const isSelf = profile => profile.relationship === 'self';

export const selectServerProfiles = state =>
  selectOfflineRecord(state, PROFILES_RECORD_KEY)?.data.items;

/** The server's profiles with queued edits applied, `self` first; undefined before the first load. */
export const selectProfiles = createSelector(
  [selectServerProfiles, selectOutboxEntries],
  (serverProfiles, entries) => {
    if (!serverProfiles) {
      return undefined;
    }
    const profiles = entries
      .filter(entry => entry.kind === 'profile')
      .map(({ payload }) => ({ id: payload.profileId, ...payload.fields }))
      .reduce(upsertById, serverProfiles);
    return [
      ...profiles.filter(isSelf),
      ...profiles.filter(profile => !isSelf(profile)),
    ];
  },
);

export const selectProfile = (state, profileId) =>
  selectProfiles(state)?.find(profile => profile.id === profileId);

export const selectSelfProfile = state => selectProfiles(state)?.find(isSelf);

/** The outbox entries of the profile edits that the server refused. */
export const selectRejectedEdits = createSelector(
  [selectOutboxEntries],
  entries => entries.filter(entry => entry.kind === 'profile' && entry.error),
);

/** The profile's latest outbox entry, waiting or rejected. */
export const selectUnsentEdit = (state, profileId) =>
  selectOutboxEntries(state).findLast(
    ({ kind, payload }) =>
      kind === 'profile' && payload.profileId === profileId,
  );

/** False until the profiles have loaded. */
export const selectIsSelfProfileMissing = state =>
  Boolean(selectProfiles(state)) && !selectSelfProfile(state);
