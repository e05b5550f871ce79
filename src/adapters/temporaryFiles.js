import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deleteTemporaryEntry, listFiles } from './fileSystem';
import { getSharingDirectory } from './sharing';

// expo-print writes its PDF files there.
const PRINTER_DIRECTORY_NAME = 'Print';

const IMAGE_NAME_PATTERN =
  /\.(avif|bmp|dng|gif|heic|heif|jpe?g|png|tiff?|webp)$/i;

/** Returns the directories that the camera, gallery, cropper and resizer write to. */
const getTemporaryDirectories = () => {
  const systemDirectory =
    Platform.OS === 'ios'
      ? new Directory(Paths.document.parentDirectory, 'tmp')
      : Paths.cache;

  return [
    Paths.cache,
    systemDirectory,
    new Directory(systemDirectory, 'react-native-image-crop-picker'),
  ];
};

const removeImages = async directory =>
  listFiles(directory)
    .filter(file => IMAGE_NAME_PATTERN.test(file.name))
    .forEach(deleteTemporaryEntry);

export const temporaryFiles = {
  readBytes: async uri => new File(uri).bytes(),
  remove: async uri => deleteTemporaryEntry(new File(uri)),
  removeAll: async () => {
    deleteTemporaryEntry(getSharingDirectory());
    deleteTemporaryEntry(new Directory(Paths.cache, PRINTER_DIRECTORY_NAME));
    await Promise.allSettled(getTemporaryDirectories().map(removeImages));
  },
};
