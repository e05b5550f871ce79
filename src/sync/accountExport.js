import { downloadInChunks } from '../api/downloads';
import { buildRequest } from '../api/requests';
import { getTodayDate } from '../utils/dates';

const WRITE_ERROR = { data: { code: 'file_write_failed' } };

/**
 * Downloads the account's export and resolves its `ShareableFile`. Aborting `signal`, then or
 * later, removes the file. `onProgress` gets the number of bytes so far.
 */
export const downloadExport =
  ({ password, signal, onProgress }) =>
  async (dispatch, _getState, { adapters }) => {
    const file = adapters.sharing.createFile({
      name: `arnica-${getTodayDate()}.json`,
      mimeType: 'application/json',
    });
    signal.addEventListener('abort', file.remove);
    let byteCount = 0;

    const onChunk = chunk => {
      // A chunk that was already received would recreate the removed file.
      if (signal.aborted) {
        return;
      }
      try {
        file.appendContent(chunk);
      } catch {
        throw WRITE_ERROR;
      }
      byteCount += chunk.length;
      onProgress(byteCount);
    };

    try {
      const request = buildRequest('exportAccount', { body: { password } });
      await dispatch(downloadInChunks({ request, signal, onChunk }));
      return file;
    } catch (error) {
      file.remove();
      throw error;
    }
  };
