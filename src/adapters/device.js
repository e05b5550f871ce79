import { modelName, osName } from 'expo-device';
import { getLocales } from 'expo-localization';

export const device = {
  getName: () => modelName ?? osName,
  getLanguage: () => getLocales()[0].languageCode,
};
