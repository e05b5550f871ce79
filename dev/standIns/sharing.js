/** Downloads the file, in place of the share sheet. */
export const sharing = {
  shareFile: async ({ name, mimeType, content }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
