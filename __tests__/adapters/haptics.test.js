import { impactAsync, notificationAsync } from 'expo-haptics';
import { haptics } from '../../src/adapters/haptics';

jest.mock('expo-haptics');

beforeEach(() => {
  impactAsync.mockResolvedValue();
  notificationAsync.mockResolvedValue();
});

it("plays the system's success pattern", () => {
  haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('plays a light impact', () => {
  haptics.notifyImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it.each([
  ['notifySuccess', notificationAsync],
  ['notifyImpact', impactAsync],
])(
  '%s resolves when the native call fails',
  async (methodName, nativeFunction) => {
    nativeFunction.mockRejectedValue(new Error('Haptics are unavailable'));

    await expect(haptics[methodName]()).resolves.toBeUndefined();
  },
);
