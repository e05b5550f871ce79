import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { sessionEnded, sessionStarted } from '../api/sessionActions';
import { cartsSlice } from './slices/cartsSlice';
import { connectionSlice } from './slices/connectionSlice';
import { lockSlice } from './slices/lockSlice';
import { messageDraftsSlice } from './slices/messageDraftsSlice';
import { offlineRecordsSlice } from './slices/offlineRecordsSlice';
import { outboxSlice } from './slices/outboxSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { scanSlice } from './slices/scanSlice';
import { sessionSlice } from './slices/sessionSlice';
import { visibleThreadSlice } from './slices/visibleThreadSlice';

const combinedReducer = combineSlices(
  baseApi,
  cartsSlice,
  connectionSlice,
  lockSlice,
  messageDraftsSlice,
  offlineRecordsSlice,
  outboxSlice,
  preferencesSlice,
  scanSlice,
  sessionSlice,
  visibleThreadSlice,
);

const rootReducer = (state, action) => {
  if (sessionStarted.match(action)) {
    return combinedReducer(
      { ...state, ...action.payload.persistedState },
      action,
    );
  }
  if (sessionEnded.match(action)) {
    // Every slice that is not named here belongs to the account and returns to its initial state.
    const { api, connection, preferences } = state;
    return combinedReducer({ api, connection, preferences }, action);
  }
  return combinedReducer(state, action);
};

/**
 * Thunks and the base query receive `extra`. While a user is signed in, `extra.account`
 * holds the account's services: `{ realtime, outbox, files, stop }`.
 */
export const createStore = ({ adapters, config }) => {
  const extra = {
    adapters,
    config,
    account: null,
    pendingConnection: null,
    pendingRefresh: null,
  };

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: extra } })
        .prepend(createListenerMiddleware({ extra }).middleware)
        .concat(baseApi.middleware),
  });
};
