import { getLocales } from 'expo-localization';
import type { FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import type { Printing } from '../../ports/sharing.ts';
import { errorCodeOf } from '../error-code.ts';
import { moveToTemporaryFile } from '../files/temporary-files.ts';
import { pageSetup } from './page-setup.ts';

const CANCELLED_ON_IOS = 'ERR_PRINT_INCOMPLETE';

function onLocalPaper(html: string): FilePrintOptions {
  return pageSetup(html, getLocales()[0].regionCode, Platform.OS);
}

export const devicePrinting: Printing = {
  async print(html) {
    const { printAsync } = await import('expo-print');
    try {
      await printAsync(onLocalPaper(html));
    } catch (error) {
      if (errorCodeOf(error) !== CANCELLED_ON_IOS) throw error;
    }
  },

  async makePdf(html, fileName) {
    const { printToFileAsync } = await import('expo-print');
    const { uri } = await printToFileAsync(onLocalPaper(html));
    return moveToTemporaryFile(uri, fileName);
  },
};
