import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/**
 * Returns `[remainingSeconds, restartCountdown]`. It compares clock times
 * instead of counting ticks, because timers stop in the background.
 */
const useCountdown = durationSeconds => {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const intervalId = setInterval(
      () =>
        setElapsedSeconds(
          Math.round((Date.now() - startTime) / millisecondsInSecond),
        ),
      millisecondsInSecond,
    );
    return () => clearInterval(intervalId);
  }, [isRunning, startTime]);

  const restartCountdown = () => {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  };

  return [Math.max(0, durationSeconds - elapsedSeconds), restartCountdown];
};

export default useCountdown;
