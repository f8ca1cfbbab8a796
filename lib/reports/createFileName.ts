import { format } from 'date-fns/format';

/** Keeps the name under the 255-byte limit of file systems when each character takes four bytes. */
const MAX_STEM_LENGTH = 56;

/** Returns a file name such as "Burden-BF-2-2026-10-12-1320.pdf", from the letters and digits of `title`. */
export function createFileName(title: string, createdAt: Date, extension: string): string {
  const words = title.normalize('NFKC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Ironstave'];
  const stem = [...words.join('-')].slice(0, MAX_STEM_LENGTH).join('');
  return `${stem}-${format(createdAt, 'yyyy-MM-dd-HHmm')}.${extension}`;
}
