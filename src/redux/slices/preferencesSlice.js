import { createSlice } from '@reduxjs/toolkit';

/** Settings of this phone, which survive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    language: 'system',
    colorScheme: 'system',
    deviceUnlockByUserId: {},
  },
  reducers: {
    preferencesChanged: (state, { payload: changes }) => ({
      ...state,
      ...changes,
    }),
  },
  selectors: {
    selectPreferences: state => state,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
