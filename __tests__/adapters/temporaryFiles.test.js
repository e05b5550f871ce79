import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { temporaryFiles } from '../../src/adapters/temporaryFiles';

/** `relativePath` starts at the app's container, which holds cache/, document/ and tmp/. */
const createFile = relativePath => {
  const file = new File(Paths.document.parentDirectory, relativePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file;
};

afterEach(() => jest.restoreAllMocks());

it("reads a file's bytes", async () => {
  const file = createFile('cache/photo.jpg');

  expect(await temporaryFiles.readBytes(file.uri)).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});

it('accepts removing a file twice', async () => {
  const file = createFile('cache/photo.jpg');

  await temporaryFiles.remove(file.uri);
  await temporaryFiles.remove(file.uri);

  expect(file.exists).toBe(false);
});

it.each([
  ['android', 'cache/1736400000.JPEG'],
  ['android', 'cache/react-native-image-crop-picker/cropped.jpg'],
  ['android', 'cache/Print/summary.pdf'],
  ['ios', 'cache/Print/summary.pdf'],
  ['ios', 'cache/resized.jpg'],
  ['ios', 'tmp/picked.heic'],
  ['ios', 'tmp/react-native-image-crop-picker/cropped.jpg'],
])('removeAll on %s removes %s', async (platform, relativePath) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const file = createFile(relativePath);

  await temporaryFiles.removeAll();

  expect(file.exists).toBe(false);
});

it.each(['cache/font.ttf', 'document/accounts/first/page.jpg'])(
  'removeAll keeps %s',
  async relativePath => {
    const file = createFile(relativePath);

    await temporaryFiles.removeAll();

    expect(file.exists).toBe(true);
  },
);

it('removeAll continues after a file that cannot be deleted', async () => {
  const lockedFile = createFile('cache/locked.jpg');
  const otherFile = createFile('cache/other.jpg');
  const deleteFile = File.prototype.delete;
  jest.spyOn(File.prototype, 'delete').mockImplementation(function () {
    if (this.uri === lockedFile.uri) {
      throw new Error('Permission denied');
    }
    deleteFile.call(this);
  });

  await temporaryFiles.removeAll();

  expect([lockedFile.exists, otherFile.exists]).toEqual([true, false]);
});
