import { impactAsync, notificationAsync } from 'expo-haptics';
import { haptics } from '../../src/adapters/haptics';

jest.mock('expo-haptics');

it("plays the system's success pattern", () => {
  haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('plays a light impact', () => {
  haptics.notifyImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});
