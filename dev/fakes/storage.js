import { randomUUID } from 'node:crypto';

export const createFakeAsyncStorage = () => {
  const values = new Map();

  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
};

/** Holds one Map per account, which only the key that created it opens. */
const createAccountStores = () => {
  const storesByAccountId = new Map();

  return {
    openValues: (accountId, key) => {
      const store = storesByAccountId.get(accountId) ?? {
        key,
        values: new Map(),
      };
      if (store.key !== key) {
        throw new Error(
          `The key does not decrypt the data of account ${accountId}`,
        );
      }
      storesByAccountId.set(accountId, store);
      return store.values;
    },
    destroyStore: accountId => {
      storesByAccountId.get(accountId)?.values.clear();
      storesByAccountId.delete(accountId);
    },
  };
};

export const createFakeEncryptedStorage = () => {
  const { openValues, destroyStore } = createAccountStores();

  return {
    createKey: () => randomUUID(),
    open: (accountId, key) => {
      const values = openValues(accountId, key);
      return {
        getString: name => values.get(name) ?? null,
        setString: (name, value) => {
          values.set(name, value);
        },
        remove: name => {
          values.delete(name);
        },
        getAllNames: () => [...values.keys()],
      };
    },
    destroy: destroyStore,
  };
};

export const createFakeEncryptedFiles = () => {
  const { openValues, destroyStore } = createAccountStores();

  return {
    createKey: async () => randomUUID(),
    open: (accountId, key) => {
      const files = openValues(accountId, key);
      return {
        write: async (name, bytes) => {
          files.set(name, bytes);
        },
        read: async name => files.get(name) ?? null,
        remove: async name => {
          files.delete(name);
        },
        getAllNames: async () => [...files.keys()],
      };
    },
    destroy: async accountId => destroyStore(accountId),
  };
};
