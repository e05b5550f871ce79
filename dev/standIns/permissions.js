import { openTabStorage } from './storage';

// To deny one: sessionStorage.setItem('permissions:camera', 'blocked').
const statuses = openTabStorage('permissions');

const getStatus = async name => statuses.getString(name) ?? 'granted';

export const permissions = {
  check: getStatus,
  request: getStatus,
  // Acts as a user who grants everything in the phone's settings and returns to the app.
  openSettings: async () => {
    statuses.getAllNames().forEach(statuses.remove);
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
