import { createAction } from '@reduxjs/toolkit';

/** Payload: `{ user, accessToken, persistedState }`. */
export const sessionStarted = createAction('session/started');

/** Payload: `{ user, accessToken }`. */
export const sessionRefreshed = createAction('session/refreshed');

/** Payload: the error code, 'session_expired' or 'session_revoked'. */
export const sessionRejected = createAction('session/rejected');

export const sessionEnded = createAction('session/ended');

export const isSessionRejection = errorCode =>
  errorCode === 'session_expired' || errorCode === 'session_revoked';

export const isAccessTokenRejection = errorCode =>
  errorCode === 'token_expired' || errorCode === 'unauthenticated';
