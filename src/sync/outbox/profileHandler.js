import { recordSaved } from '../../api/offlineRecords';
import { PROFILES_RECORD_KEY, profilesApi } from '../../api/profiles';
import {
  selectRejectedEdits,
  selectServerProfiles,
} from '../../redux/selectors/profiles';
import { entryRemoved } from '../../redux/slices/outboxSlice';
import { upsertById } from '../../utils/collections';
import { getErrorCode } from '../../utils/errors';

const storeProfile = profile => (dispatch, getState) => {
  const items = upsertById(selectServerProfiles(getState()), profile);
  dispatch(recordSaved(PROFILES_RECORD_KEY, { items }));
};

export const discardRejectedEdits = profileId => (dispatch, getState) =>
  selectRejectedEdits(getState())
    .filter(entry => entry.payload.profileId === profileId)
    .forEach(entry => dispatch(entryRemoved(entry.id)));

export const getProfileQueueName = ({ profileId }) => `profile:${profileId}`;

export const profileHandler = {
  getQueueName: getProfileQueueName,

  send: async ({ profileId, fields }, { callEndpoint, dispatch }) => {
    const putProfile = body =>
      callEndpoint(profilesApi.endpoints.saveProfile, { profileId, body });

    const profile = await putProfile(fields).catch(error => {
      // Another phone created `self` first. Entries queued for this profile must still be accepted.
      if (getErrorCode(error) === 'self_profile_exists') {
        return putProfile({ ...fields, relationship: 'other' });
      }
      throw error;
    });
    dispatch(storeProfile(profile));
    dispatch(discardRejectedEdits(profileId));
  },
};
