import { createSlice } from '@reduxjs/toolkit';

import {
  sessionEnded,
  sessionRefreshed,
  sessionStarted,
} from '../../api/sessionActions';

const SIGNED_OUT_STATE = { isRestoring: false, user: null, accessToken: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT_STATE, isRestoring: true },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        isRestoring: false,
        user: payload.user,
        accessToken: payload.accessToken,
      }))
      .addCase(sessionRefreshed, (state, { payload }) => {
        if (state.user?.id === payload.user.id) {
          state.user = payload.user;
          state.accessToken = payload.accessToken;
        }
      })
      .addCase(sessionEnded, () => SIGNED_OUT_STATE),
  selectors: {
    selectAccessToken: state => state.accessToken,
    selectIsRestoring: state => state.isRestoring,
    selectUser: state => state.user,
  },
});

export const { selectAccessToken, selectIsRestoring, selectUser } =
  sessionSlice.selectors;
