import { fetch as expoFetch } from 'expo/fetch';

/**
 * RTK Query reads a clone of every response as text, which Expo decodes byte by byte
 * on the JavaScript thread. An image's clone is therefore empty.
 */
const createImageResponse = response => ({
  ok: response.ok,
  status: response.status,
  headers: response.headers,
  // On Android, only a clone's `arrayBuffer` rejects when the connection drops; the original's never settles.
  arrayBuffer: () => response.clone().arrayBuffer(),
  clone: () => new globalThis.Response(),
});

export const fetch = async request => {
  const response = await expoFetch(request);
  return response.headers.get('content-type') === 'image/jpeg'
    ? createImageResponse(response)
    : response;
};
