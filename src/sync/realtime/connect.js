import { baseApi } from '../../api/baseApi';
import { refreshAccessToken } from '../../api/baseQuery';
import { isSessionRejection, sessionRejected } from '../../api/sessionActions';
import { connectionChanged } from '../../redux/slices/connectionSlice';
import { selectAccessToken } from '../../redux/slices/sessionSlice';
import { createRealtimeClient } from './client';
import { EVENT_TAGS } from './eventTags';

/** Opens the realtime client of the current session and applies its events to the store. */
export const connectRealtime =
  () =>
  (dispatch, getState, { adapters, config }) => {
    let rejectedToken = null;

    const getToken = async () => {
      const token = selectAccessToken(getState());
      if (token && token !== rejectedToken) {
        return token;
      }
      const { error } = await dispatch(refreshAccessToken());
      return error ? null : selectAccessToken(getState());
    };

    const onUnauthorized = errorCode => {
      if (isSessionRejection(errorCode)) {
        dispatch(sessionRejected(errorCode));
      } else {
        rejectedToken = selectAccessToken(getState());
      }
    };

    const client = createRealtimeClient({
      WebSocket: adapters.WebSocket,
      url: `${config.apiUrl.replace(/^http/, 'ws')}/ws`,
      getToken,
      onUnauthorized,
    });
    client.onReady(() => dispatch(connectionChanged(true)));
    client.onEvent(event => {
      const getTags = EVENT_TAGS[event.type];
      if (getTags) {
        dispatch(baseApi.util.invalidateTags(getTags(event)));
      }
    });
    return client;
  };
