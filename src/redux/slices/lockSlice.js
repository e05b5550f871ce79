import { createSlice } from '@reduxjs/toolkit';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isLocked: false, isInBackground: false },
  reducers: {
    lockChanged: (state, { payload: isLocked }) => {
      state.isLocked = isLocked;
    },
    backgroundChanged: (state, { payload: isInBackground }) => {
      state.isInBackground = isInBackground;
    },
  },
  selectors: {
    selectIsContentVisible: state => !state.isLocked && !state.isInBackground,
    selectIsInBackground: state => state.isInBackground,
    selectIsLocked: state => state.isLocked,
  },
});

export const { backgroundChanged, lockChanged } = lockSlice.actions;
export const { selectIsContentVisible, selectIsInBackground, selectIsLocked } =
  lockSlice.selectors;
