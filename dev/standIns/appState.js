export const appState = {
  subscribe: listener => {
    const reportState = () =>
      listener(document.hidden ? 'background' : 'active');
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};
