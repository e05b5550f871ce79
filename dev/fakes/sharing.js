import { Buffer } from 'node:buffer';

export const createFakeSharing = () => {
  const sharedFiles = [];
  const openFileNames = new Set();

  return {
    sharedFiles,
    openFileNames,
    createFile: ({ name, mimeType }) => {
      const chunks = [];
      openFileNames.add(name);
      return {
        appendContent: content => chunks.push(Buffer.from(content)),
        openShareSheet: async () => {
          sharedFiles.push({
            name,
            mimeType,
            content: Buffer.concat(chunks).toString(),
          });
        },
        remove: () => openFileNames.delete(name),
      };
    },
    shareFile: async file => {
      sharedFiles.push(file);
    },
  };
};
