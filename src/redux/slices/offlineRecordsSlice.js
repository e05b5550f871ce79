import { createSlice } from '@reduxjs/toolkit';

import { recordRemoved, recordSaved } from '../../api/offlineRecords';
import { profileDeleted } from '../../api/profiles';
import { omitProfileItems } from '../../utils/profiles';

/** Server responses kept for offline reading: `{ [key]: { data, savedAt } }`. */
export const offlineRecordsSlice = createSlice({
  name: 'offlineRecords',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(recordSaved, (state, { payload: { key, data, savedAt } }) => {
        state[key] = { data, savedAt };
      })
      .addCase(recordRemoved, (state, { payload: key }) => {
        delete state[key];
      })
      .addCase(profileDeleted, (state, { payload: profileId }) => {
        Object.entries(state).forEach(([key, record]) => {
          if (key.includes(profileId) || record.data?.profileId === profileId) {
            delete state[key];
          } else {
            record.data = omitProfileItems(record.data, profileId);
          }
        });
      }),
  selectors: {
    selectOfflineRecord: (state, key) => state[key],
    selectOfflineRecords: state => state,
  },
});

export const { selectOfflineRecord, selectOfflineRecords } =
  offlineRecordsSlice.selectors;
