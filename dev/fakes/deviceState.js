import { createEmitter } from '../createEmitter';

export const createFakeAppState = () => {
  const changes = createEmitter();
  return { subscribe: changes.subscribe, setState: changes.emit };
};

export const createFakeConnectivity = () => {
  const changes = createEmitter();
  let isOnline = true;

  return {
    subscribe: listener => {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline: value => {
      isOnline = value;
      changes.emit(value);
    },
  };
};

export const createFakePermissions = () => {
  const statuses = new Map();
  const getStatus = async name => statuses.get(name) ?? 'granted';

  return {
    check: getStatus,
    request: getStatus,
    openSettings: async () => {},
    setStatus: (name, status) => {
      statuses.set(name, status);
    },
  };
};
