import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import useAdapters from './useAdapters';

/** Returns the current time as a Date, and re-renders the caller each minute. */
const useNow = () => {
  const { appState } = useAdapters();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const intervalId = setInterval(updateNow, millisecondsInMinute);
    // Timers stop in the background.
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState]);

  return now;
};

export default useNow;
