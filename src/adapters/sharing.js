import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteIfExists } from './fileSystem';

export const getSharingDirectory = () => new Directory(Paths.cache, 'sharing');

export const sharing = {
  shareFile: async ({ name, mimeType, content }) => {
    const directory = getSharingDirectory();
    directory.create({ intermediates: true, idempotent: true });
    const file = new File(directory, name);
    try {
      await file.write(content);
      await shareAsync(file.uri, { mimeType });
    } finally {
      deleteIfExists(file);
    }
  },
};
