import { createSlice } from '@reduxjs/toolkit';

import { recordRemoved, recordSaved } from '../../api/offlineRecords';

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
      }),
  selectors: {
    selectOfflineRecord: (state, key) => state[key],
    selectOfflineRecords: state => state,
  },
});

export const { selectOfflineRecord, selectOfflineRecords } =
  offlineRecordsSlice.selectors;
