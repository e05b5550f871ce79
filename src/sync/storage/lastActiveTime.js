import { ignoreError } from '../../utils/errors';

const STORAGE_KEY = 'last-active-time';

export const readClocks = device => ({
  wallTimeMs: Date.now(),
  uptimeMs: device.getUptimeMs(),
});

/** Resolves the `readClocks` result of when the app was last in use and unlocked, or null. */
export const readLastActiveTime = async ({ preferenceStorage }) =>
  JSON.parse(await preferenceStorage.getItem(STORAGE_KEY));

/** A failure leaves an older time, which only locks the app sooner. */
export const writeLastActiveTime = ({ device, preferenceStorage }) =>
  preferenceStorage
    .setItem(STORAGE_KEY, JSON.stringify(readClocks(device)))
    .catch(ignoreError);

/** A failure leaves the time that has just caused a lock. */
export const removeLastActiveTime = ({ preferenceStorage }) =>
  preferenceStorage.removeItem(STORAGE_KEY).catch(ignoreError);
