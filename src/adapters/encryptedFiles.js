import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists, listFiles } from './fileSystem';

const PARTIAL_FILE_SUFFIX = '~';

// Resolved on each use and never stored, because an iOS update moves the app's directory.
const getAccountDirectory = accountId =>
  new Directory(Paths.document, 'accounts', accountId);

export const encryptedFiles = {
  createKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),

  open: (accountId, encodedKey) => {
    const directory = getAccountDirectory(accountId);
    const importKey = () => AESEncryptionKey.import(encodedKey, 'base64');

    return {
      write: async (name, bytes) => {
        const sealedData = await aesEncryptAsync(bytes, await importKey());
        const encryptedBytes = await sealedData.combined();
        directory.create({ intermediates: true, idempotent: true });
        // Writing then moving means that a killed app leaves no truncated file under `name`.
        const partialFile = new File(directory, name + PARTIAL_FILE_SUFFIX);
        partialFile.write(encryptedBytes);
        partialFile.moveSync(new File(directory, name), { overwrite: true });
      },
      read: async name => {
        const file = new File(directory, name);
        if (!file.exists) {
          return null;
        }
        const sealedData = AESSealedData.fromCombined(await file.bytes());
        return aesDecryptAsync(sealedData, await importKey());
      },
      remove: async name => deleteIfExists(new File(directory, name)),
      getAllNames: async () =>
        listFiles(directory)
          .map(file => file.name)
          .filter(name => !name.endsWith(PARTIAL_FILE_SUFFIX)),
    };
  },

  destroy: async accountId => deleteIfExists(getAccountDirectory(accountId)),
};
