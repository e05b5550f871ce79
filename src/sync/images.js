const MAX_IMAGE_SIDE = 2000;
const MAX_IMAGE_BYTES = 3_000_000;
const JPEG_QUALITIES = [85, 70, 50];

/** Converts a temporary image to a JPEG within the upload limits, and deletes the original. */
export const compressImage =
  image =>
  async (_dispatch, _getState, { adapters }) => {
    const { resizer, temporaryFiles } = adapters;
    try {
      for (const quality of JPEG_QUALITIES) {
        const jpeg = await resizer.resizeToJpeg(image, {
          maxSide: MAX_IMAGE_SIDE,
          quality,
        });
        const bytes = await temporaryFiles.readBytes(jpeg.uri);
        if (bytes.length <= MAX_IMAGE_BYTES) {
          return { uri: jpeg.uri };
        }
        await temporaryFiles.remove(jpeg.uri);
      }
      throw new Error(
        `The JPEG exceeds ${MAX_IMAGE_BYTES} bytes at every quality.`,
      );
    } finally {
      await temporaryFiles.remove(image.uri);
    }
  };
