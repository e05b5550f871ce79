import { decodeImage, encodeJpeg, scaleBitmap } from './canvas';

export const resizer = {
  resizeToJpeg: async (image, { maxSide, quality }) => {
    const bitmap = await decodeImage(image);
    const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
    return encodeJpeg(scaleBitmap(bitmap, scale), quality);
  },
};
