import { generatedApi } from './generated/endpoints';
import { createRecordWriter } from './offlineRecords';

export const PROFILES_RECORD_KEY = 'profiles';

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
