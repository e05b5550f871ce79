import { createStore } from '../../src/redux/store';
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

/** Launches the app without its screens. `stop()` ends it as the system would, keeping the storage. */
export const startStore = async ({ adapters }) => {
  const store = createStore({ adapters, config: CONFIG });
  const stop = store.dispatch(startApp());
  await advanceTime();
  return { ...store, stop };
};
