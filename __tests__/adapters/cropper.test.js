import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { cropper } from '../../src/adapters/cropper';

jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));

const cropImage = () =>
  cropper.cropImage(
    { uri: 'file:///tmp/photo.jpg' },
    { title: 'Crop', confirmLabel: 'Done', cancelLabel: 'Cancel' },
  );

beforeEach(() => {
  ImageCropPicker.openCropper.mockResolvedValue({ path: '/tmp/cropped.jpg' });
});

afterEach(() => jest.restoreAllMocks());

it.each(['/tmp/cropped.jpg', 'file:///tmp/cropped.jpg'])(
  'resolves the path %s as a file URI',
  async path => {
    ImageCropPicker.openCropper.mockResolvedValue({ path });

    expect(await cropImage()).toEqual({ uri: 'file:///tmp/cropped.jpg' });
  },
);

it('requests at least 2000 px on each side on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await cropImage();

  const [{ width, height }] = ImageCropPicker.openCropper.mock.lastCall;
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(2000);
});

it('requests no size on Android, which would stretch the page', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await cropImage();

  expect(ImageCropPicker.openCropper.mock.lastCall[0]).not.toHaveProperty(
    'width',
  );
});

it('resolves null when cancelled', async () => {
  ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await cropImage()).toBeNull();
});

it('rejects on any other error', async () => {
  ImageCropPicker.openCropper.mockRejectedValue(new Error('Out of memory'));

  await expect(cropImage()).rejects.toThrow('Out of memory');
});
