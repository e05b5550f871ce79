import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged: (_state, { payload: isOnline }) => ({ isOnline }),
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
