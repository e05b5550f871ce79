import { generatedApi } from './generated/endpoints';
import { IMAGE_TIMEOUT_MS } from './images';
import { createRecordWriter } from './offlineRecords';
import { createCompleteListQuery, createPagedQuery } from './requests';

export const THREADS_RECORD_KEY = 'threads';

export const getMessagesRecordKey = ({ threadId }) => `messages.${threadId}`;

export const getMessageImageSource = ({ threadId, messageId, size }) => ({
  endpointName: 'getMessageImage',
  args: { threadId, messageId, size },
});

const getThreadTags = ({ threadId }) => [
  { type: 'Thread', id: threadId },
  'ThreadList',
];

const getMessageTags = args => [
  ...getThreadTags(args),
  { type: 'Message', id: args.threadId },
];

export const messagingEventTags = {
  'message:new': getMessageTags,
  'thread:updated': getThreadTags,
};

const createInvalidator = getTags => (_result, error, args) =>
  error ? [] : getTags(args);

export const messagingApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getThread: {
        providesTags: (_result, _error, { threadId }) => [
          { type: 'Thread', id: threadId },
        ],
      },
      markThreadRead: { invalidatesTags: createInvalidator(getThreadTags) },
      resolveThread: { invalidatesTags: createInvalidator(getThreadTags) },
      sendMessage: { invalidatesTags: createInvalidator(getMessageTags) },
      sendImageMessage: {
        invalidatesTags: createInvalidator(getMessageTags),
        extraOptions: { timeoutMs: IMAGE_TIMEOUT_MS },
      },
      countStaffThreads: { providesTags: ['ThreadList'] },
      saveReply: { invalidatesTags: ['SavedReply'] },
      deleteSavedReply: { invalidatesTags: ['SavedReply'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listAllThreads: build.query({
        queryFn: createCompleteListQuery('listThreads'),
        providesTags: ['ThreadList'],
        onQueryStarted: createRecordWriter(() => THREADS_RECORD_KEY),
      }),
      listAllSavedReplies: build.query({
        queryFn: createCompleteListQuery('listSavedReplies'),
        providesTags: ['SavedReply'],
      }),
      pageStaffThreads: build.infiniteQuery({
        ...createPagedQuery('listStaffThreads'),
        providesTags: ['ThreadList'],
      }),
      pageMessages: build.infiniteQuery({
        ...createPagedQuery('listMessages'),
        providesTags: (_result, _error, { threadId }) => [
          { type: 'Message', id: threadId },
        ],
        onQueryStarted: createRecordWriter(
          getMessagesRecordKey,
          ({ pages }) => ({ pages: pages.slice(0, 1) }),
        ),
      }),
    }),
  });

export const {
  useCountStaffThreadsQuery,
  useDeleteSavedReplyMutation,
  useGetThreadQuery,
  useListAllSavedRepliesQuery,
  useListAllThreadsQuery,
  useMarkThreadReadMutation,
  useOpenStaffThreadMutation,
  usePageMessagesInfiniteQuery,
  usePageStaffThreadsInfiniteQuery,
  useResolveThreadMutation,
  useSaveReplyMutation,
} = messagingApi;
