import { launchImageLibrary } from 'react-native-image-picker';
import { gallery } from '../../src/adapters/gallery';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

it('resolves at most `limit` images', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///1.jpg', width: 10 }, { uri: 'file:///2.jpg' }],
  });

  expect(await gallery.pickImages({ limit: 1 })).toEqual([
    { uri: 'file:///1.jpg' },
  ]);
});

it('resolves no image when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await gallery.pickImages({ limit: 5 })).toEqual([]);
});

it('rejects when the picker reports an error code', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'No activity found',
  });

  await expect(gallery.pickImages({ limit: 5 })).rejects.toThrow(
    'No activity found',
  );
});
