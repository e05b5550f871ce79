import { productsApi } from '../api/products';
import { compressImage } from './images';

const { uploadProductPhoto } = productsApi.endpoints;

/** Uploads a temporary image as the product's photo, and deletes the file. */
export const saveProductPhoto =
  (productId, image) =>
  async (dispatch, _getState, { adapters }) => {
    const { temporaryFiles, uploads } = adapters;
    const { uri } = await dispatch(compressImage(image));
    const body = new FormData();
    uploads.appendJpeg(body, 'file', await temporaryFiles.readBytes(uri));
    await temporaryFiles.remove(uri);
    await dispatch(
      uploadProductPhoto.initiate({ productId, body }, { track: false }),
    ).unwrap();
  };
