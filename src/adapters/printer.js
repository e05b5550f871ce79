import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { deleteIfExists } from './fileSystem';

const A4_POINTS = { width: 595, height: 842 };

export const printer = {
  printToPdf: async html => {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      deleteIfExists(file);
    }
  },
};
