import { decodeImage, encodeJpeg } from './canvas';
import CropDialog from './CropDialog';
import { showSystemDialog } from './systemDialog';

const JPEG_QUALITY = 95;

export const cropper = {
  cropImage: async (image, labels) => {
    const bitmap = await decodeImage(image);
    const canvas = await showSystemDialog(closeDialog => (
      <CropDialog bitmap={bitmap} labels={labels} onClose={closeDialog} />
    ));
    return canvas && encodeJpeg(canvas, JPEG_QUALITY);
  },
};
