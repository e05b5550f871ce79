import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useMarkThreadReadMutation } from '../../../api/messaging';
import useIsScreenVisible from '../../../hooks/useIsScreenVisible';
import { visibleThreadChanged } from '../../../redux/slices/visibleThreadSlice';

/**
 * While the user can see the thread, marks its messages as read and suppresses its notifications.
 * A new `fetchTime` repeats a request that failed.
 */
const useReadMarker = ({ threadId, readCount, shownCount, fetchTime }) => {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const [markThreadRead] = useMarkThreadReadMutation();

  useEffect(() => {
    if (isVisible && threadId) {
      dispatch(visibleThreadChanged(threadId));
      return () => {
        dispatch(visibleThreadChanged(null));
      };
    }
  }, [dispatch, isVisible, threadId]);

  useEffect(() => {
    if (isVisible && shownCount > readCount) {
      markThreadRead({ threadId, body: { sequenceNumber: shownCount } });
    }
  }, [fetchTime, isVisible, markThreadRead, readCount, shownCount, threadId]);
};

export default useReadMarker;
