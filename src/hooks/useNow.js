import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the current time as a Date, and re-renders the caller each minute. */
const useNow = () => {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const intervalId = setInterval(
      () => setNow(new Date()),
      millisecondsInMinute,
    );
    return () => clearInterval(intervalId);
  }, []);

  return now;
};

export default useNow;
