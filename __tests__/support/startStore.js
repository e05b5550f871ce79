import { createStore } from '../../src/redux/store';
import { FIRST_CONNECTION_TIMEOUT_MS } from '../../src/sync/realtime/missedEvents';
import { startApp } from '../../src/sync/startup';
import { CONFIG } from './phone';

// Node's Request and Response read their bodies through these three.
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.clearAllTimers());

/** Advances the fake timers, and lets the requests that they start finish. */
export const advanceTime = async (milliseconds = 0) => {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await jest.advanceTimersByTimeAsync(0);
};

/** Launches the app without its screens or its socket. `stop()` ends it as the system would, keeping the storage. */
export const startStore = async ({ adapters }) => {
  const store = createStore({ adapters, config: CONFIG });
  const stop = store.dispatch(startApp());
  await advanceTime();
  await advanceTime(FIRST_CONNECTION_TIMEOUT_MS);
  return { ...store, stop };
};
