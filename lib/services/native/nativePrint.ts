import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { A4_PAGE_PT } from '@/lib/reports/pageLayout';
import type { PrintService } from '@/lib/services/deviceServices';
import { hasErrorCode } from './hasErrorCode';
import { NativePdfView } from './NativePdfView';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODES = ['ERR_PRINT_INCOMPLETE'];

export const nativePrint: PrintService = {
  async createPdf(name, html) {
    // Android's WebView otherwise applies the system font scale, and the fixed-height pages clip their rows.
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_PT, textZoom: 100 });
    const namedFile = new File(Paths.cache, name);
    await new File(uri).move(namedFile, { overwrite: true });
    return { uri: namedFile.uri, name, mimeType: 'application/pdf' };
  },

  async printPdf(file) {
    try {
      await printAsync({ uri: file.uri });
    } catch (error) {
      if (!hasErrorCode(error, PRINT_CANCELLED_CODES)) throw error;
    }
  },

  PdfView: NativePdfView,
};
