const RECORD_PREFIX = 'outbox.';

const getIndexKey = userId => `outbox-index.${userId}`;

export const removeOutboxIndex = (preferenceStorage, userId) =>
  preferenceStorage.removeItem(getIndexKey(userId));

/** Stores each entry in the encrypted records, and only the order of their ids in clear. */
export const createOutboxStorage = (records, preferenceStorage, userId) => {
  const writeIndex = entries =>
    preferenceStorage.setItem(
      getIndexKey(userId),
      JSON.stringify(entries.map(entry => entry.id)),
    );

  const readEntries = async () => {
    const ids =
      JSON.parse(await preferenceStorage.getItem(getIndexKey(userId))) ?? [];
    const storedEntries = records
      .getAllNames()
      .filter(name => name.startsWith(RECORD_PREFIX))
      .map(name => JSON.parse(records.getString(name)));

    // The index is written after the records, so it can lack the newest entries.
    const getPosition = ({ id }) =>
      ids.includes(id) ? ids.indexOf(id) : ids.length;
    const entries = storedEntries.sort(
      (first, second) =>
        getPosition(first) - getPosition(second) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
    await writeIndex(entries);
    return entries;
  };

  const writeEntries = async (previousEntries, entries) => {
    if (entries === previousEntries) {
      return;
    }
    const ids = new Set(entries.map(entry => entry.id));
    entries
      .filter(entry => !previousEntries.includes(entry))
      .forEach(entry =>
        records.setString(RECORD_PREFIX + entry.id, JSON.stringify(entry)),
      );
    previousEntries
      .filter(entry => !ids.has(entry.id))
      .forEach(entry => records.remove(RECORD_PREFIX + entry.id));
    await writeIndex(entries);
  };

  return { readEntries, writeEntries };
};
