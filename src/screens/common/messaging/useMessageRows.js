import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import {
  getMessagesRecordKey,
  useGetThreadQuery,
  usePageMessagesInfiniteQuery,
} from '../../../api/messaging';
import useOfflineQuery from '../../../hooks/useOfflineQuery';
import useRealtimeRoom from '../../../hooks/useRealtimeRoom';
import { selectQueuedMessages } from '../../../redux/selectors/messages';
import { selectUser } from '../../../redux/slices/sessionSlice';
import { buildMessageRows } from '../../../utils/messages';
import useReadMarker from './useReadMarker';

/** Returns the live rows of a conversation. `threadId` is undefined before its first message. */
const useMessageRows = (conversationKey, threadId) => {
  const isStaff = useSelector(selectUser).role === 'pharmacist';
  const options = { skip: !threadId };
  const { currentData: thread } = useGetThreadQuery({ threadId }, options);
  const query = useOfflineQuery(
    usePageMessagesInfiniteQuery({ threadId }, options),
    getMessagesRecordKey({ threadId }),
  );
  const queuedMessages = useSelector(state =>
    selectQueuedMessages(state, conversationKey),
  );
  const pages = query.currentData?.pages;
  const ownReadCount = isStaff
    ? thread?.staffReadCount
    : thread?.patientReadCount;
  const otherReadCount = isStaff
    ? thread?.patientReadCount
    : thread?.staffReadCount;

  useRealtimeRoom(thread?.chatRef);
  useReadMarker({
    threadId,
    readCount: ownReadCount,
    shownCount: pages?.[0].items[0]?.sequenceNumber,
    fetchTime: query.fulfilledTimeStamp,
  });

  const rows = useMemo(
    () =>
      buildMessageRows({
        queuedMessages,
        serverMessages: pages?.flatMap(page => page.items) ?? [],
        isStaff,
        otherReadCount,
      }),
    [isStaff, otherReadCount, pages, queuedMessages],
  );
  return { query, rows };
};

export default useMessageRows;
