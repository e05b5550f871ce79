import { fetchBaseQuery } from '@reduxjs/toolkit/query/react';

import {
  isAccessTokenRejection,
  isSessionRejection,
  sessionRefreshed,
  sessionRejected,
} from './sessionActions';
import { readStoredSession } from './storedSession';

const DEFAULT_TIMEOUT_MS = 12_000;
const SESSION_ENDED_RESULT = {
  error: { status: 401, data: { code: 'unauthenticated' } },
};

const getUserId = api => api.getState().session.user?.id;

/** Expo's `fetch` rejects without the abort reason, so RTK Query reports its own timeout as a FETCH_ERROR. */
const hasTimedOut = ({ error, meta }, api) =>
  error && meta.request.signal?.aborted && !api.signal?.aborted;

const sendRequest = async (request, api, options = {}) => {
  const { adapters, config } = api.extra;
  const { accessToken } = api.getState().session;
  const userId = getUserId(api);

  const result = await fetchBaseQuery({
    baseUrl: config.apiUrl,
    fetchFn: options.fetch ?? adapters.fetch,
    timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
  })(request, api, options);

  // A response for one user must not reach the state of the next user.
  if (getUserId(api) !== userId) {
    return SESSION_ENDED_RESULT;
  }
  if (isSessionRejection(result.error?.data?.code)) {
    api.dispatch(sessionRejected(result.error.data.code));
  }
  return hasTimedOut(result, api)
    ? { error: { status: 'TIMEOUT_ERROR' } }
    : result;
};

const requestAccessToken = async api => {
  const storedSession = await readStoredSession(api.extra.adapters.keychain);
  if (!storedSession) {
    return SESSION_ENDED_RESULT;
  }

  // The generated endpoints depend on this module, so this one route is written here.
  const result = await sendRequest(
    {
      url: '/auth/refresh',
      method: 'POST',
      body: { refreshToken: storedSession.refreshToken },
    },
    api,
  );
  if (result.data) {
    const { accessToken, user } = result.data;
    api.dispatch(sessionRefreshed({ accessToken, user }));
  }
  return result;
};

/** Replaces the access token. Concurrent callers share one request. Resolves `{ error? }`. */
export const refreshAccessToken = () => (dispatch, getState, extra) => {
  extra.pendingRefresh ??= requestAccessToken({
    dispatch,
    getState,
    extra,
  })
    // The keychain can fail, for example on iOS before the first unlock.
    .catch(error => ({
      error: { status: 'CUSTOM_ERROR', error: String(error) },
    }))
    .finally(() => {
      extra.pendingRefresh = null;
    });
  return extra.pendingRefresh;
};

/** Sends a request with the access token, which it refreshes when missing or expired. */
const sendAuthenticatedRequest = async (request, api, options) => {
  const { user, accessToken } = api.getState().session;

  if (accessToken) {
    const result = await sendRequest(request, api, options);
    if (!isAccessTokenRejection(result.error?.data?.code)) {
      return result;
    }
  }

  // A different token means that a concurrent request has refreshed it already.
  if (api.getState().session.accessToken === accessToken) {
    const { error } = await api.dispatch(refreshAccessToken());
    if (error) {
      return { error };
    }
  }
  return getUserId(api) === user.id
    ? sendRequest(request, api, options)
    : SESSION_ENDED_RESULT;
};

export const baseQuery = async (request, api, options) => {
  const userId = getUserId(api);
  if (!userId) {
    return sendRequest(request, api, options);
  }

  if (api.type === 'query') {
    await api.extra.pendingConnection;
  }
  return getUserId(api) === userId
    ? sendAuthenticatedRequest(request, api, options)
    : SESSION_ENDED_RESULT;
};
