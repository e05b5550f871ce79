import { Directory, File, Paths } from 'expo-file-system';
import { encryptedFiles } from '../../src/adapters/encryptedFiles';

// The library's mock does not encrypt. Its WebCrypto module does, behind the same interface.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  require('expo-crypto/build/aes/ExpoCryptoAES.web'),
);

const BYTES = Uint8Array.from({ length: 64 }, (_, index) => index);

const openFiles = async accountId =>
  encryptedFiles.open(accountId, await encryptedFiles.createKey());

const getDirectory = accountId =>
  new Directory(Paths.document, 'accounts', accountId);

afterEach(() => Promise.all(['first', 'second'].map(encryptedFiles.destroy)));

it('reads the bytes that were written last', async () => {
  const files = await openFiles('first');

  await files.write('page', Uint8Array.of(9));
  await files.write('page', BYTES);

  expect(await files.read('page')).toEqual(BYTES);
});

it('keeps the clear bytes off the disk', async () => {
  const files = await openFiles('first');

  await files.write('page', BYTES);

  const storedBytes = await new File(getDirectory('first'), 'page').bytes();
  expect(Buffer.from(storedBytes).includes(BYTES)).toBe(false);
});

it('rejects a read with another key', async () => {
  const files = await openFiles('first');
  await files.write('page', BYTES);

  const filesWithOtherKey = await openFiles('first');

  await expect(filesWithOtherKey.read('page')).rejects.toMatchObject({
    name: 'OperationError',
  });
});

it('reads null after a file is removed', async () => {
  const files = await openFiles('first');
  await files.write('page', BYTES);

  await files.remove('page');

  expect(await files.read('page')).toBeNull();
});

it('does not list the file of an interrupted write', async () => {
  const files = await openFiles('first');
  await files.write('complete', BYTES);
  new File(getDirectory('first'), 'interrupted~').write(BYTES);

  expect(await files.getAllNames()).toEqual(['complete']);
});

it("destroys one account's files only", async () => {
  const firstFiles = await openFiles('first');
  const secondFiles = await openFiles('second');
  await firstFiles.write('page', BYTES);
  await secondFiles.write('page', BYTES);

  await encryptedFiles.destroy('first');

  expect(await firstFiles.getAllNames()).toEqual([]);
  expect(await secondFiles.getAllNames()).toEqual(['page']);
});
