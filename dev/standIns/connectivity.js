export const connectivity = {
  subscribe: listener => {
    const reportState = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, {
      signal: controller.signal,
    });
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};
