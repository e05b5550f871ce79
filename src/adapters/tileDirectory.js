import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const DIRECTORY_NAME = 'tiles';

export const getTileDirectoryUri = () =>
  Platform.OS === 'android'
    ? `asset:/${DIRECTORY_NAME}`
    : Paths.join(Paths.bundle, DIRECTORY_NAME);

/** Relative to the assets on Android; absolute, without a scheme, on iOS. */
export const getTileDirectoryPath = () =>
  Platform.OS === 'android'
    ? DIRECTORY_NAME
    : decodeURI(getTileDirectoryUri().replace('file://', ''));
