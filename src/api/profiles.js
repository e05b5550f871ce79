import { createAction } from '@reduxjs/toolkit';

import { generatedApi } from './generated/endpoints';
import { createRecordWriter } from './offlineRecords';

export const PROFILES_RECORD_KEY = 'profiles';

/** Payload: the profile's id. */
export const profileDeleted = createAction('profiles/deleted');

export const profileEventTags = {
  'profile:updated': () => ['Profile'],
};

export const profilesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listProfiles: {
      providesTags: ['Profile'],
      onQueryStarted: createRecordWriter(() => PROFILES_RECORD_KEY),
    },
    saveProfile: { invalidatesTags: result => (result ? ['Profile'] : []) },
  },
});

export const { useListProfilesQuery } = profilesApi;
