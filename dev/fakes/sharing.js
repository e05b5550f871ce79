export const createFakeSharing = () => {
  const sharedFiles = [];

  return {
    sharedFiles,
    shareFile: async file => {
      sharedFiles.push(file);
    },
  };
};
