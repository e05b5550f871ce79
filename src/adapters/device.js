import { requireNativeModule } from 'expo';
import { modelName, osName } from 'expo-device';
import { getLocales } from 'expo-localization';

export const device = {
  getName: () => modelName ?? osName,
  getLanguage: () => getLocales()[0].languageCode,
  // expo-device's uptime and `performance.now` can stop while the phone sleeps. See modules/uptime.
  getUptimeMs: () => requireNativeModule('Uptime').getUptimeMs(),
};
