import ImageResizer from '@bam.tech/react-native-image-resizer';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_PATH = null;
const SHOULD_KEEP_METADATA = false;

export const resizer = {
  resizeToJpeg: async (image, { maxSide, quality }) => {
    const { uri } = await ImageResizer.createResizedImage(
      image.uri,
      maxSide,
      maxSide,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_PATH,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri };
  },
};
