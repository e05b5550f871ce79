const STORAGE_KEY = 'last-active-time';

/** Resolves when the app was last in use and unlocked, in epoch milliseconds, or null. */
export const readLastActiveTime = async preferenceStorage =>
  JSON.parse(await preferenceStorage.getItem(STORAGE_KEY));

export const writeLastActiveTime = preferenceStorage =>
  preferenceStorage.setItem(STORAGE_KEY, JSON.stringify(Date.now()));

export const removeLastActiveTime = preferenceStorage =>
  preferenceStorage.removeItem(STORAGE_KEY);
