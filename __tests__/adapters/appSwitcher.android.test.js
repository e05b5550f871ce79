import ExpoScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';

import { appSwitcher } from '../../src/adapters/appSwitcher';

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(async () => {}),
}));

it('protects a recreated activity again', async () => {
  await appSwitcher.hideContent();

  await appSwitcher.hideContent();

  expect(ExpoScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(2);
});

it('resolves when there is no activity', async () => {
  ExpoScreenCapture.preventScreenCapture.mockRejectedValueOnce(
    new Error('No activity'),
  );

  await expect(appSwitcher.hideContent()).resolves.toBeUndefined();
});
