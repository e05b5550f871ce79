import { useImperativeHandle } from 'react';
import { View } from 'react-native';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const createFakeTemporaryFiles = () => {
  const bytesByUri = new Map();
  let fileCount = 0;

  return {
    readBytes: async uri => {
      if (!bytesByUri.has(uri)) {
        throw new Error(`No temporary file has the uri ${uri}`);
      }
      return bytesByUri.get(uri);
    },
    remove: async uri => {
      bytesByUri.delete(uri);
    },
    removeAll: async () => bytesByUri.clear(),
    createImage: bytes => {
      fileCount += 1;
      const uri = `file:///temporary/${fileCount}.jpg`;
      bytesByUri.set(uri, bytes);
      return { uri };
    },
    getAllUris: () => [...bytesByUri.keys()],
  };
};

/** Each photo has distinct bytes. As on a phone, the cropper and the resizer write a new file. */
export const createFakeImageAdapters = () => {
  const temporaryFiles = createFakeTemporaryFiles();
  let photoCount = 0;

  const takePhoto = async () => {
    photoCount += 1;
    return temporaryFiles.createImage(
      Uint8Array.of(...JPEG_SIGNATURE, photoCount),
    );
  };

  const copyImage = async image =>
    temporaryFiles.createImage(await temporaryFiles.readBytes(image.uri));

  const CameraView = ({ ref, style }) => {
    useImperativeHandle(ref, () => ({ takePhoto }));
    return <View testID="camera-view" style={style} />;
  };

  return {
    camera: { CameraView },
    cropper: { cropImage: copyImage },
    gallery: { pickImages: async () => [await takePhoto()] },
    resizer: { resizeToJpeg: copyImage },
    temporaryFiles,
  };
};
