import { enqueueEntry } from './outbox/entries';
import { DRAFT_FILE_PREFIX } from './outbox/files';

/** Queues a message. `image` is a temporary JPEG, and `reference` a prescription's card; both are optional. */
export const queueMessage =
  (conversation, { text, image, reference = null }) =>
  async (dispatch, _getState, { account, adapters }) => {
    const id = adapters.ids.createUuid();
    const fileName = image ? DRAFT_FILE_PREFIX + id : null;
    if (image) {
      await account.files.write(
        fileName,
        await adapters.temporaryFiles.readBytes(image.uri),
      );
    }
    dispatch(
      enqueueEntry('message', {
        conversation,
        message: { id, text, reference, fileName },
      }),
    );
  };
