import Geolocation from '@react-native-community/geolocation';
import { location } from '../../src/adapters/location';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

it('resolves the coordinates of the fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 45.76, longitude: 4.83 } }),
  );

  expect(await location.getPosition()).toEqual({ lat: 45.76, lng: 4.83 });
});

it('rejects without a fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 3 }),
  );

  await expect(location.getPosition()).rejects.toEqual({ code: 3 });
});
