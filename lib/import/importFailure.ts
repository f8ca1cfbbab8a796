import { BYTES_PER_MB } from '@/lib/core/constants';
import { formatNumber } from '@/lib/display/formatNumber';

export const IMPORT_LIMITS = {
  fileMb: 10,
  unpackedMb: 50,
  rowCount: 5000,
  cellCount: 500_000,
  pageCount: 30,
};

export type ImportLimits = typeof IMPORT_LIMITS;

export interface FailureMessage {
  title: string;
  message: string;
}

const NO_TABLE = 'No recognisable table found';
const TOO_LARGE = 'This file is too large';
const COPY_TABLE = 'Copy the table that you need into a new file, or paste it.';

/** Returns the message for a file over each of `limits`. `advice` says how to make the file smaller. */
export function describeLimits(
  limits: ImportLimits,
  advice: string,
): Record<`${'fileSize' | 'unpackedSize' | 'row' | 'cell' | 'page'}Limit`, FailureMessage> {
  const describeLimit = (limit: string): FailureMessage => ({
    title: TOO_LARGE,
    message: `The limit is ${limit}. ${advice}`,
  });
  return {
    fileSizeLimit: describeLimit(`${limits.fileMb} MB`),
    unpackedSizeLimit: describeLimit(`${limits.unpackedMb} MB once unpacked`),
    rowLimit: describeLimit(`${formatNumber(limits.rowCount, 0)} rows or columns in a table`),
    cellLimit: describeLimit(
      `${formatNumber(limits.cellCount, 0)} cells, counted to the last used row and column`,
    ),
    pageLimit: {
      title: TOO_LARGE,
      message: `The limit is ${limits.pageCount} pages. Print only the pages that you need to a new PDF.`,
    },
  };
}

export const IMPORT_FAILURES = {
  noTable: {
    title: NO_TABLE,
    message: 'None of the headings or labels that this screen uses were found. The template shows them.',
  },
  unreadable: {
    title: NO_TABLE,
    message: 'The file is damaged or of another kind. Save it again as xlsx, csv, PDF or docx.',
  },
  unclosedQuote: {
    title: NO_TABLE,
    message:
      'A cell opens a quotation mark (") that is never closed, so the rows after it run together. Remove the mark, or save the table as xlsx.',
  },
  scannedPdf: {
    title: NO_TABLE,
    message:
      'This PDF is a scan: a picture, from which numbers cannot be read reliably. Ask the laboratory for the spreadsheet or the original PDF.',
  },
  passwordProtected: {
    title: NO_TABLE,
    message:
      'This file is protected by a password. Open it, save or print a copy without the password, and import the copy.',
  },
  legacyWord: {
    title: NO_TABLE,
    message:
      'This is an older Word file (.doc), which cannot be read. Save it as .docx, or copy the table and paste it.',
  },
  empty: {
    title: NO_TABLE,
    message: 'There is nothing to read. Choose another file, or copy a table and paste it.',
  },
  unavailable: {
    title: 'That could not be opened',
    message: 'If the file is in online storage, download it to this phone first. Then try again.',
  },
  legacyEncoding: {
    title: NO_TABLE,
    message:
      'The file is in an older text encoding, so its headings cannot be read. Save it as xlsx or “CSV UTF-8”.',
  },
  formatLimit: {
    title: TOO_LARGE,
    message: 'A table of this size can be read only from xlsx or csv. Save it as one of those.',
  },
  ...describeLimits(IMPORT_LIMITS, COPY_TABLE),
};

export type ImportFailure = keyof typeof IMPORT_FAILURES;

export function isOverFileLimit(sizeBytes: number, limits = IMPORT_LIMITS): boolean {
  return sizeBytes > limits.fileMb * BYTES_PER_MB;
}
