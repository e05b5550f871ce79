/** Has the `write`, `read` and `remove` of the encrypted files, and leaves nothing on the phone. */
export const createMemoryFiles = () => {
  const bytesByName = new Map();

  return {
    write: async (name, bytes) => bytesByName.set(name, bytes),
    read: async name => bytesByName.get(name) ?? null,
    remove: async name => bytesByName.delete(name),
  };
};
