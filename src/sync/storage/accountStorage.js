import { addListener } from '@reduxjs/toolkit';

import { selectUser } from '../../redux/slices/sessionSlice';
import { removeOrphanedFiles } from '../outbox/files';
import { migrateRecords } from './migrations';
import { createOutboxStorage, removeOutboxIndex } from './outboxStorage';

/** Slices stored whole, as JSON. The outbox is stored entry by entry. */
const PERSISTED_SLICE_NAMES = ['carts', 'messageDrafts', 'offlineRecords'];

const getKeychainKey = userId => `account-keys.${userId}`;

const loadKeys = async (adapters, userId) => {
  const storedKeys = await adapters.keychain.getItem(getKeychainKey(userId));
  if (storedKeys) {
    return JSON.parse(storedKeys);
  }

  const keys = {
    recordsKey: adapters.encryptedStorage.createKey(),
    filesKey: await adapters.encryptedFiles.createKey(),
  };
  await adapters.keychain.setItem(getKeychainKey(userId), JSON.stringify(keys));
  return keys;
};

const readSlices = records =>
  Object.fromEntries(
    records
      .getAllNames()
      .filter(name => PERSISTED_SLICE_NAMES.includes(name))
      .map(name => [name, JSON.parse(records.getString(name))]),
  );

/** Opens the account's encrypted records and files, and reads the state that they hold. */
export const openAccountStorage = async (adapters, userId) => {
  const { recordsKey, filesKey } = await loadKeys(adapters, userId);
  const records = adapters.encryptedStorage.open(userId, recordsKey);
  const files = adapters.encryptedFiles.open(userId, filesKey);
  migrateRecords(records);

  const outboxStorage = createOutboxStorage(
    records,
    adapters.preferenceStorage,
    userId,
  );
  const persistedState = {
    ...readSlices(records),
    outbox: { entries: await outboxStorage.readEntries(), activeEntryId: null },
  };
  await removeOrphanedFiles(files, persistedState.outbox.entries);

  let writtenState = persistedState;
  const writeChanges = async (_action, { getState }) => {
    const state = getState();
    // Listeners of the action that ended the session still run, and see the emptied state.
    if (selectUser(state)?.id !== userId) {
      return;
    }
    const previousState = writtenState;
    writtenState = state;
    PERSISTED_SLICE_NAMES.filter(
      name => state[name] !== previousState[name],
    ).forEach(name => records.setString(name, JSON.stringify(state[name])));
    await outboxStorage.writeEntries(
      previousState.outbox.entries,
      state.outbox.entries,
    );
  };

  return {
    files,
    persistedState,
    persistChanges: () =>
      addListener({ predicate: () => true, effect: writeChanges }),
  };
};

/** The steps are independent, so that a file that cannot be deleted does not keep its key. */
export const destroyAccountStorage = async (adapters, userId) => {
  await Promise.all([
    adapters.keychain.removeItem(getKeychainKey(userId)),
    adapters.encryptedFiles.destroy(userId),
    removeOutboxIndex(adapters.preferenceStorage, userId),
    adapters.encryptedStorage.destroy(userId),
  ]);
};
