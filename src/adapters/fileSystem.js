import { File } from 'expo-file-system';

export const deleteIfExists = fileOrDirectory => {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
};

/** Never throws: the next launch deletes a temporary file that remains. */
export const deleteTemporaryEntry = fileOrDirectory => {
  try {
    deleteIfExists(fileOrDirectory);
  } catch {}
};

export const listFiles = directory =>
  directory.exists
    ? directory.list().filter(entry => entry instanceof File)
    : [];
