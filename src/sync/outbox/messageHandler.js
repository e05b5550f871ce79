import { messagingApi } from '../../api/messaging';
import { getConversationKey } from '../../utils/messages';

const { endpoints, util } = messagingApi;

const getThreadId = async ({ pharmacyId, threadId }, { callEndpoint }) =>
  threadId ??
  (await callEndpoint(endpoints.openThread, { body: { pharmacyId } })).id;

const postMessage = async (
  threadId,
  { id, text, reference, fileName },
  { adapters, callEndpoint, files },
) => {
  const fields = { id, text, prescriptionId: reference?.prescriptionId };
  if (!fileName) {
    return callEndpoint(endpoints.sendMessage, { threadId, body: fields });
  }

  const body = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value)
    .forEach(([name, value]) => body.append(name, value));
  adapters.uploads.appendJpeg(body, 'file', await files.read(fileName));
  return callEndpoint(endpoints.sendImageMessage, { threadId, body });
};

/** Keeps the message on screen between its removal from the outbox and the refetch. */
const cacheMessage = (threadId, message) =>
  util.updateQueryData(
    'pageMessages',
    { threadId },
    ({ pages: [{ items }] }) => {
      if (message.sequenceNumber > (items[0]?.sequenceNumber ?? 0)) {
        items.unshift(message);
      }
    },
  );

export const messageHandler = {
  getQueueName: ({ conversation }) =>
    `conversation:${getConversationKey(conversation)}`,

  getFileNames: ({ message }) => (message.fileName ? [message.fileName] : []),

  send: async ({ conversation, message }, context) => {
    const threadId = await getThreadId(conversation, context);
    context.dispatch(
      cacheMessage(threadId, await postMessage(threadId, message, context)),
    );
  },
};
