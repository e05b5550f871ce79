const KEYCHAIN_KEY = 'session';

/** Resolves `{ user, refreshToken }`, or null when no user is signed in. */
export const readStoredSession = async keychain =>
  JSON.parse(await keychain.getItem(KEYCHAIN_KEY));

export const writeStoredSession = (keychain, { user, refreshToken }) =>
  keychain.setItem(KEYCHAIN_KEY, JSON.stringify({ user, refreshToken }));

export const removeStoredSession = keychain =>
  keychain.removeItem(KEYCHAIN_KEY);
