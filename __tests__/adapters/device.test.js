import { device } from '../../src/adapters/device';

jest.mock('expo', () => ({
  requireNativeModule: name => ({ Uptime: { getUptimeMs: () => 5000 } })[name],
}));
jest.mock('expo-device', () => ({ modelName: null, osName: 'Android' }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'fr' }, { languageCode: 'en' }],
}));

it('names an unknown model after its operating system', () => {
  expect(device.getName()).toBe('Android');
});

it('returns the first preferred language', () => {
  expect(device.getLanguage()).toBe('fr');
});

it("reads the uptime from the app's native module", () => {
  expect(device.getUptimeMs()).toBe(5000);
});
