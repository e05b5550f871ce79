import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nanoid } from 'nanoid';
import { deleteTemporaryEntry } from './fileSystem';

// Android reports the end of a share before its receiver has read the file.
const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

export const getSharingDirectory = () => new Directory(Paths.cache, 'sharing');

const createFile = ({ name, mimeType }) => {
  // A later file of the same `name` must not replace this one.
  const directory = new Directory(getSharingDirectory(), nanoid());
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  file.create();
  let isShared = false;

  const deleteFile = () => deleteTemporaryEntry(directory);

  return {
    appendContent: content => file.write(content, { append: true }),
    openShareSheet: async () => {
      await shareAsync(file.uri, { mimeType });
      isShared = true;
    },
    remove: () => {
      if (isShared) {
        setTimeout(deleteFile, SHARED_FILE_LIFETIME_MS);
      } else {
        deleteFile();
      }
    },
  };
};

export const sharing = {
  createFile,
  shareFile: async ({ name, mimeType, content }) => {
    const file = createFile({ name, mimeType });
    try {
      file.appendContent(content);
      await file.openShareSheet();
    } finally {
      file.remove();
    }
  },
};
