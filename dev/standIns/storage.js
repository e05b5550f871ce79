// Values are in clear in sessionStorage: a tab acts as one phone, and a reload as a relaunch.
export const openTabStorage = namespace => {
  const prefix = `${namespace}:`;

  return {
    getString: name => sessionStorage.getItem(prefix + name),
    setString: (name, value) => sessionStorage.setItem(prefix + name, value),
    remove: name => sessionStorage.removeItem(prefix + name),
    getAllNames: () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
};

const createAsyncStorage = namespace => {
  const storage = openTabStorage(namespace);

  return {
    getItem: async key => storage.getString(key),
    setItem: async (key, value) => storage.setString(key, value),
    removeItem: async key => storage.remove(key),
  };
};

const openAccountStorage = accountId => openTabStorage(`account-${accountId}`);

export const keychain = createAsyncStorage('keychain');

export const preferenceStorage = createAsyncStorage('preferences');

export const encryptedStorage = {
  createKey: () => crypto.randomUUID(),
  open: openAccountStorage,
  destroy: accountId => {
    const storage = openAccountStorage(accountId);
    storage.getAllNames().forEach(storage.remove);
  },
};
