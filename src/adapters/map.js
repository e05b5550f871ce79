import { Platform } from 'react-native';
import Config from 'react-native-config';
import NativeMapView from './NativeMapView';
import { getTileDirectoryUri } from './tileDirectory';

export const createMapAdapter = () => {
  // Google's map crashes without an API key, even when it shows local tiles only.
  const hasNativeMap =
    Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);

  return {
    NativeMapView: hasNativeMap ? NativeMapView : null,
    tileDirectoryUri: getTileDirectoryUri(),
  };
};
