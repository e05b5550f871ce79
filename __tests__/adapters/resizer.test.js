import { NativeModules } from 'react-native';

// The library reads its native module when it loads.
NativeModules.ImageResizer = {
  createResizedImage: jest.fn(async () => ({
    uri: 'file:///resized.jpg',
    size: 1,
  })),
};
const { resizer } = require('../../src/adapters/resizer');

const resizePhoto = () =>
  resizer.resizeToJpeg(
    { uri: 'file:///photo.heic' },
    { maxSide: 2000, quality: 85 },
  );

it('resolves the new image', async () => {
  expect(await resizePhoto()).toEqual({ uri: 'file:///resized.jpg' });
});

it('fits the image into `maxSide` without enlarging it or keeping its metadata', async () => {
  await resizePhoto();

  const [
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    ,
    ,
    keepMeta,
  ] = NativeModules.ImageResizer.createResizedImage.mock.lastCall;
  expect({
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    keepMeta,
  }).toEqual({
    uri: 'file:///photo.heic',
    width: 2000,
    height: 2000,
    format: 'JPEG',
    quality: 85,
    mode: 'contain',
    onlyScaleDown: true,
    keepMeta: false,
  });
});
