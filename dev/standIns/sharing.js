/** Downloads the file, in place of the share sheet. */
const shareFile = async ({ name, mimeType, content }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

const createFile = ({ name, mimeType }) => {
  const chunks = [];
  return {
    appendContent: content => chunks.push(content),
    openShareSheet: () =>
      shareFile({ name, mimeType, content: new Blob(chunks) }),
    remove: () => chunks.splice(0),
  };
};

export const sharing = { createFile, shareFile };
