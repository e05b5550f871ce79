import i18n from '../i18n';

/** Returns the API's error code, or null when `error` carries none. */
export const getErrorCode = error => error?.data?.code ?? null;

export const isConnectionError = error =>
  error?.status === 'FETCH_ERROR' || error?.status === 'TIMEOUT_ERROR';

const getFallbackKey = error => {
  if (error?.status === 'FETCH_ERROR') {
    return 'errors.connection_failed';
  }
  if (error?.status === 'TIMEOUT_ERROR') {
    return 'errors.timeout';
  }
  // A proxy's HTML error page is a PARSING_ERROR with the HTTP status in `originalStatus`.
  const httpStatus = error?.originalStatus ?? error?.status;
  return httpStatus >= 500 ? 'errors.service_unavailable' : 'errors.unknown';
};

/** Translates an RTK Query error by the key `errors.<code>` of any namespace. */
export const getErrorMessage = error =>
  i18n.t([`errors.${getErrorCode(error)}`, getFallbackKey(error)], {
    ns: i18n.options.ns,
    replace: error?.data?.details,
  });

/** The rejection handler of a call whose failure needs no response. */
export const ignoreError = () => {};
