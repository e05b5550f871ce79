import { useRef, useState } from 'react';

/**
 * Returns `[runAction, isPending]`. While a promise returned by `action` is
 * pending, further calls of `runAction` are ignored.
 */
const usePendingAction = action => {
  const [isPending, setIsPending] = useState(false);
  // A second call can arrive before `isPending` has been rendered.
  const isPendingRef = useRef(false);

  const runAction = async () => {
    if (isPendingRef.current) {
      return;
    }
    const result = action();
    if (!result?.then) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return [runAction, isPending];
};

export default usePendingAction;
