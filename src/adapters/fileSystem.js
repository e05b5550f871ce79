import { File } from 'expo-file-system';

export const deleteIfExists = fileOrDirectory => {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
};

export const listFiles = directory =>
  directory.exists
    ? directory.list().filter(entry => entry instanceof File)
    : [];
