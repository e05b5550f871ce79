import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { uploads } from '../../src/adapters/uploads';

// Jest's global FormData is Node's. Phones have React Native's, patched by Expo.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const PhoneFormData = installFormDataPatch(
  jest.requireActual('react-native/Libraries/Network/FormData').default,
);

it("appends a part that Expo's fetch encodes as a JPEG file", async () => {
  const formData = new PhoneFormData();

  uploads.appendJpeg(formData, 'file', Buffer.from('content'));

  const { body } = await convertFormDataAsync(formData, 'boundary');
  expect(Buffer.from(body).toString().split('\r\n')).toEqual([
    '--boundary',
    'content-disposition: form-data; name="file"; filename="image.jpg"',
    'content-type: image/jpeg',
    '',
    'content',
    '--boundary--',
    '',
  ]);
});
