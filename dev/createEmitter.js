/** Returns a set of listeners with the `subscribe → unsubscribe` shape that adapters use. */
export const createEmitter = () => {
  const listeners = new Set();

  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
};
