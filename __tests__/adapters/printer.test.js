import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printer } from '../../src/adapters/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF_BYTES = Uint8Array.of(1, 2, 3);

const createOutputFile = () => {
  const file = new File(Paths.cache, 'summary.pdf');
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(PDF_BYTES);
  printToFileAsync.mockResolvedValue({ uri: file.uri });
  return file;
};

it('resolves the bytes of the PDF', async () => {
  createOutputFile();

  expect(await printer.printToPdf('<p>Text</p>')).toEqual(PDF_BYTES);
});

it('deletes the unencrypted output file', async () => {
  const file = createOutputFile();

  await printer.printToPdf('<p>Text</p>');

  expect(file.exists).toBe(false);
});
