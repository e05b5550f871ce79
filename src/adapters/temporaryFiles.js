import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deleteIfExists, listFiles } from './fileSystem';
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

export const temporaryFiles = {
  readBytes: async uri => new File(uri).bytes(),
  remove: async uri => deleteIfExists(new File(uri)),
  removeAll: async () => {
    deleteIfExists(getSharingDirectory());
    deleteIfExists(new Directory(Paths.cache, PRINTER_DIRECTORY_NAME));
    getTemporaryDirectories()
      .flatMap(listFiles)
      .filter(file => IMAGE_NAME_PATTERN.test(file.name))
      .forEach(deleteIfExists);
  },
};
