import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteIfExists } from './fileSystem';

export const getSharingDirectory = () => new Directory(Paths.cache, 'sharing');

const createFile = ({ name, mimeType }) => {
  const directory = getSharingDirectory();
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, name);
  file.create({ overwrite: true });

  return {
    appendContent: content => file.write(content, { append: true }),
    openShareSheet: () => shareAsync(file.uri, { mimeType }),
    remove: () => deleteIfExists(file),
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
