import { compressImage } from '../../src/sync/images';
import { createPhone } from '../support/phone';
import { startStore } from '../support/startStore';

it('lowers the quality until the JPEG fits 3 MB, and keeps only that file', async () => {
  const phone = await createPhone();
  const store = await startStore(phone);
  const { resizer, temporaryFiles } = phone.adapters;
  resizer.resizeToJpeg = async (_image, { quality }) =>
    temporaryFiles.createImage(new Uint8Array(quality * 40_000));

  const { uri } = await store.dispatch(
    compressImage(temporaryFiles.createImage(Uint8Array.of(1))),
  );

  expect(await temporaryFiles.readBytes(uri)).toHaveLength(2_800_000);
  expect(temporaryFiles.getAllUris()).toEqual([uri]);
});
