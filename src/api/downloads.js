/* global Response */
import { baseQuery } from './baseQuery';

const STALL_TIMEOUT_MS = 30_000;

/**
 * Sends `request` and passes its body to `onChunk` piece by piece, for a body that is too large
 * for memory. Rejects with an API error, or with what `onChunk` throws.
 */
export const downloadInChunks =
  ({ request, signal, onChunk }) =>
  async (dispatch, getState, extra) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    signal.addEventListener('abort', abortRequest);
    let timeoutId = setTimeout(abortRequest, STALL_TIMEOUT_MS);
    let reader;

    // RTK Query reads a copy of every body into memory, so it gets an empty response instead.
    const fetch = async fetchRequest => {
      const response = await extra.adapters.fetch(fetchRequest);
      if (!response.ok) {
        return response;
      }
      reader = response.body.getReader();
      return new Response(null, { status: 204 });
    };

    try {
      const { error } = await baseQuery(
        request,
        { dispatch, getState, extra, signal: controller.signal },
        { fetch, timeoutMs: Infinity },
      );
      if (error) {
        throw error;
      }
      for (;;) {
        const { done, value } = await reader
          .read()
          .catch(() => Promise.reject({ status: 'FETCH_ERROR' }));
        if (done) {
          return;
        }
        clearTimeout(timeoutId);
        timeoutId = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onChunk(value);
      }
    } catch (error) {
      const hasStalled = controller.signal.aborted && !signal.aborted;
      abortRequest();
      throw hasStalled ? { status: 'TIMEOUT_ERROR' } : error;
    } finally {
      clearTimeout(timeoutId);
    }
  };
