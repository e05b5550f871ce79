import { setAppState } from './phone';

/** Sends the app to the background and moves the phone's clock past the lock timeout. */
export const exceedLockTimeout = async page => {
  await setAppState(page, 'background');
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
};
