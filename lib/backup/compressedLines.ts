import { concatBytes } from '@noble/hashes/utils.js';
import { DecodeUTF8, Gunzip, Gzip, strToU8 } from 'fflate';
import { clampValue } from '@/lib/core/arithmetic';
import { mapInTimeSlices, splitChunks } from './timeSlicing';

const CHUNK_BYTES = 4096;
/** The compressed bytes whose lines are in memory at one time. */
const WINDOW_BYTES = 8 * CHUNK_BYTES;
export const MAX_TEXT_BYTES = 500_000_000;
const MAX_LINE_LENGTH = 50_000_000;
/** Records compress about tenfold, and their random ids keep any real content below this ratio. */
const MAX_COMPRESSION_RATIO = 60;
/** The ratio does not apply to content below this size, which may hold few ids. */
const SMALL_TEXT_BYTES = 20_000_000;

function* generateChunks(lines: Iterable<string>): Generator<Uint8Array> {
  let separator = '';
  for (const line of lines) {
    yield* splitChunks(strToU8(separator + line), CHUNK_BYTES);
    separator = '\n';
  }
}

/** Returns `lines` gzipped, without blocking the JS thread. Equal lines give equal bytes. */
export async function compressLines(lines: Iterable<string>): Promise<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 6, mtime: 0 }, (chunk) => outputChunks.push(chunk));
  await mapInTimeSlices(generateChunks(lines), (chunk) => gzip.push(chunk));
  gzip.push(new Uint8Array(), true);
  return concatBytes(...outputChunks);
}

/** Reads the lines of gzipped content one at a time, so that the whole text is never in memory. */
export class LineReader {
  private readonly completeLines: string[] = [];
  private partialLine = '';
  private offset = 0;
  private remainingBytes: number;
  private readonly gunzip: Gunzip;

  constructor(private readonly content: Uint8Array) {
    this.remainingBytes = clampValue(
      MAX_COMPRESSION_RATIO * content.length,
      SMALL_TEXT_BYTES,
      MAX_TEXT_BYTES,
    );
    const decoder = new DecodeUTF8((text, isFinal) => this.appendText(isFinal ? `${text}\n` : text));
    this.gunzip = new Gunzip((chunk, isFinal) => {
      this.remainingBytes -= chunk.length;
      if (this.remainingBytes < 0) throw new RangeError('The content expands past its size limit.');
      decoder.push(chunk, isFinal);
    });
  }

  /** The share of the content that has been read, from 0 to 1. */
  get progress(): number {
    return Math.min(1, this.offset / this.content.length);
  }

  /** Resolves to null after the last line. Rejects when the content is malformed or expands too far. */
  async readLine(): Promise<string | null> {
    while (this.completeLines.length === 0 && this.offset < this.content.length) {
      const window = this.content.subarray(this.offset, this.offset + WINDOW_BYTES);
      this.offset += window.length;
      await mapInTimeSlices(splitChunks(window, CHUNK_BYTES), (chunk) => this.gunzip.push(chunk));
      if (this.offset === this.content.length) this.gunzip.push(new Uint8Array(), true);
    }
    return this.completeLines.shift() ?? null;
  }

  private appendText(text: string): void {
    const [continuation, ...newLines] = text.split('\n');
    this.partialLine += continuation;
    if (this.partialLine.length > MAX_LINE_LENGTH) throw new RangeError('A line exceeds MAX_LINE_LENGTH.');
    for (const line of newLines) {
      if (this.partialLine === '') throw new SyntaxError('The content has an empty line.');
      this.completeLines.push(this.partialLine);
      this.partialLine = line;
    }
  }
}
