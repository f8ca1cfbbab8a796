import './pdfPolyfills';
import { getDocument, PasswordException, VerbosityLevel, type PDFDocumentProxy } from 'unpdf/pdfjs';
import { createFailure, createSuccess } from '@/lib/core/result';
import type { ProgressListener } from '@/lib/import/cells';
import type { ParseResult } from '@/lib/import/findFileTables';
import { IMPORT_LIMITS } from '@/lib/import/importFailure';
import { buildPdfLines, type PdfLine } from './buildPdfLines';
import { buildPdfTables } from './buildPdfTables';
import { readPdfGlyphs } from './readPdfGlyphs';

async function readDocument(
  document: PDFDocumentProxy,
  name: string,
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  const pageCount = document.numPages;
  if (pageCount > IMPORT_LIMITS.pageCount) return createFailure('pageLimit');
  const lines: PdfLine[] = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await onProgress?.({
      fraction: 0.2 + (0.7 * (pageNumber - 1)) / pageCount,
      message: `Reading page ${pageNumber} of ${pageCount}`,
    });
    lines.push(...buildPdfLines(await readPdfGlyphs(await document.getPage(pageNumber))));
  }
  // Scanner apps stamp one line of real text on each page.
  return lines.length <= pageCount ? createFailure('scannedPdf') : createSuccess(buildPdfTables(lines, name));
}

/** Reads the tables of a PDF from the positions of its glyphs. */
export async function parsePdf(
  bytes: Uint8Array,
  name: string,
  onProgress?: ProgressListener,
): Promise<ParseResult> {
  const loadingTask = getDocument({
    // pdf.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    useWorkerFetch: false,
    useSystemFonts: false,
    disableFontFace: true,
    // Skips every image instead of decoding it.
    maxImageSize: 0,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await readDocument(await loadingTask.promise, name, onProgress);
  } catch (error) {
    if (error instanceof PasswordException) return createFailure('passwordProtected');
    throw error;
  } finally {
    await loadingTask.destroy();
  }
}
