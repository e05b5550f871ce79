import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';

import useAdapters from './useAdapters';

/** True from the instant `expiresAt` on, with a re-render at that moment. Without `expiresAt`, false. */
const useIsExpired = expiresAt => {
  const { appState } = useAdapters();
  const [checkCount, recheckExpiry] = useReducer(count => count + 1, 0);
  const expiryTime = expiresAt ? Date.parse(expiresAt) : Infinity;
  const isExpired = Date.now() >= expiryTime;

  useEffect(() => {
    if (isExpired || expiryTime === Infinity) {
      return;
    }
    // Timers stop in the background and ignore changes of the clock.
    const timeoutId = setTimeout(
      recheckExpiry,
      Math.min(expiryTime - Date.now(), millisecondsInMinute),
    );
    const unsubscribe = appState.subscribe(recheckExpiry);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState, checkCount, expiryTime, isExpired]);

  return isExpired;
};

export default useIsExpired;
