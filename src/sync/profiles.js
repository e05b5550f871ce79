import { baseApi, TAG_TYPES } from '../api/baseApi';
import { profileDeleted, profilesApi } from '../api/profiles';
import { selectOutboxEntries } from '../redux/slices/outboxSlice';
import { getErrorCode } from '../utils/errors';
import { enqueueEntry, removeEntry } from './outbox/entries';
import { discardRejectedEdits } from './outbox/profileHandler';

/** Creates or edits a profile. It applies at once and reaches the server through the outbox. */
export const saveProfile =
  (profileId, { firstName, lastName, birthDate, relationship }) =>
  dispatch => {
    const fields = {
      firstName: firstName.trim(),
      lastName: lastName.trim(),
      birthDate,
      relationship,
    };
    dispatch(enqueueEntry('profile', { profileId, fields }));
    dispatch(discardRejectedEdits(profileId));
  };

/** Removes the profile's outbox entries and offline records, whatever their kind. */
const removeProfileData = profileId => (dispatch, getState) => {
  const removals = selectOutboxEntries(getState())
    .filter(entry => entry.payload.profileId === profileId)
    .map(entry => dispatch(removeEntry(entry.id)));
  dispatch(profileDeleted(profileId));
  // The refetched lists also make the offline syncs delete the profile's downloaded files.
  dispatch(baseApi.util.invalidateTags(TAG_TYPES));
  return Promise.all(removals);
};

/** Needs a connection, and rejects with the API's error. */
export const deleteProfile = profileId => async dispatch => {
  const { error } = await dispatch(
    profilesApi.endpoints.deleteProfile.initiate(
      { profileId },
      { track: false },
    ),
  );
  // `not_found`: the profile exists only in the outbox.
  if (error && getErrorCode(error) !== 'not_found') {
    throw error;
  }
  await dispatch(removeProfileData(profileId));
};

/** Applies deletions made on the user's other phones. Returns the stop function. */
export const watchProfileDeletions = realtime => dispatch =>
  realtime.onEvent(({ type, profileId }) => {
    if (type === 'profile:deleted') {
      dispatch(removeProfileData(profileId));
    }
  });
