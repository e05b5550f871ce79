import { createImage, getBlob } from './temporaryFiles';

export const decodeImage = image => createImageBitmap(getBlob(image.uri));

/** Returns an opaque canvas, since JPEG would turn transparent pixels black. */
const createCanvas = (width, height) => {
  const canvas = new OffscreenCanvas(Math.round(width), Math.round(height));
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return { canvas, context };
};

export const scaleBitmap = (source, scale) => {
  const { canvas, context } = createCanvas(
    source.width * scale,
    source.height * scale,
  );
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas;
};

export const rotateBitmapClockwise = source => {
  const { canvas, context } = createCanvas(source.height, source.width);
  context.translate(canvas.width, 0);
  context.rotate(Math.PI / 2);
  context.drawImage(source, 0, 0);
  return canvas;
};

/** Removes `insetRatio` of the width and of the height at each edge. */
export const cropBitmap = (source, insetRatio) => {
  const insetX = source.width * insetRatio;
  const insetY = source.height * insetRatio;
  const { canvas, context } = createCanvas(
    source.width - 2 * insetX,
    source.height - 2 * insetY,
  );
  context.drawImage(source, -insetX, -insetY);
  return canvas;
};

export const encodeJpeg = async (canvas, quality) =>
  createImage(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }),
  );
