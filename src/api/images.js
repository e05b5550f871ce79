import { fromByteArray } from 'base64-js';

import { baseApi } from './baseApi';
import { baseQuery } from './baseQuery';
import { buildRequest } from './requests';

/** Allows 3 MB at about 200 kbit/s. */
export const IMAGE_TIMEOUT_MS = 120_000;

/**
 * @typedef {object} ImageSource
 * @property {string} [uri] A temporary file, shown as it is.
 * @property {string} [fileName] An encrypted file on the phone, preferred when it exists.
 * @property {string} [endpointName] The generated endpoint that serves the JPEG.
 * @property {object} [args] The arguments of that endpoint.
 */

const readImageResponse = async response =>
  response.ok ? new Uint8Array(await response.arrayBuffer()) : response.json();

/** Resolves `{ data: Uint8Array }` or `{ error }`. */
export const downloadImage =
  ({ endpointName, args }) =>
  (dispatch, getState, extra) =>
    baseQuery(
      {
        ...buildRequest(endpointName, args),
        responseHandler: readImageResponse,
      },
      { dispatch, getState, extra },
      { timeoutMs: IMAGE_TIMEOUT_MS },
    );

const readImage = async (source, { dispatch, extra }) => {
  const bytes =
    source.fileName && (await extra.account.files.read(source.fileName));
  if (bytes) {
    return { data: bytes };
  }
  return source.endpointName
    ? dispatch(downloadImage(source))
    : { error: { status: 404, data: { code: 'not_found' } } };
};

const loadImage = async (source, api) => {
  const { data, error } = await readImage(source, api);
  return error
    ? { error }
    : { data: `data:image/jpeg;base64,${fromByteArray(data)}` };
};

export const { useLoadImageQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    loadImage: build.query({
      queryFn: loadImage,
      // An image never changes, so only a failed one is refetched after a reconnection.
      providesTags: (_result, error) => (error ? ['FailedImage'] : []),
    }),
  }),
});
