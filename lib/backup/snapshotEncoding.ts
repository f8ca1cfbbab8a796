import { concatBytes } from '@noble/hashes/utils.js';
import { DecodeUTF8, Gunzip, Gzip, strToU8 } from 'fflate';
import { z } from 'zod';
import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import { BackupError } from './BackupError';
import type { RowBatch, Snapshot } from './snapshot';
import { mapInTimeSlices, splitChunks } from './timeSlicing';

const CHUNK_BYTES = 4096;
export const MAX_TEXT_BYTES = 500_000_000;
/** Records compress about tenfold, and their random ids keep any backup below this ratio. */
const MAX_COMPRESSION_RATIO = 60;
/** The ratio does not apply to a backup below this size, which may hold few ids. */
const SMALL_TEXT_BYTES = 20_000_000;

const headerLineSchema = z.object({ formatVersion: z.int().min(1) });
const batchLineSchema = z.object({ table: z.string(), rows: z.array(z.unknown()) });

function* generateTextChunks({ formatVersion, batches }: Snapshot): Generator<Uint8Array> {
  yield strToU8(JSON.stringify({ formatVersion }));
  for (const { tableName, rowsJson } of batches)
    yield* splitChunks(strToU8(`\n{"table":${JSON.stringify(tableName)},"rows":${rowsJson}}`), CHUNK_BYTES);
}

/** Returns gzipped JSON Lines: the format version, then one line per batch. Equal snapshots give equal bytes. */
export async function encodeSnapshot(snapshot: Snapshot): Promise<Uint8Array> {
  if (sumBy(snapshot.batches, ({ rowsJson }) => rowsJson.length) > MAX_TEXT_BYTES)
    throw new BackupError('tooLarge');
  const outputChunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => outputChunks.push(chunk));
  await mapInTimeSlices(generateTextChunks(snapshot), (chunk) => gzip.push(chunk));
  gzip.push(new Uint8Array(), true);
  return concatBytes(...outputChunks);
}

async function decompressLines(content: Uint8Array): Promise<string[]> {
  const lines = [''];
  const decoder = new DecodeUTF8((text) => {
    const [continuation, ...newLines] = text.split('\n');
    lines[lines.length - 1] += continuation;
    lines.push(...newLines);
  });
  let remainingBytes = clampValue(MAX_COMPRESSION_RATIO * content.length, SMALL_TEXT_BYTES, MAX_TEXT_BYTES);
  const gunzip = new Gunzip((chunk, isFinal) => {
    remainingBytes -= chunk.length;
    if (remainingBytes < 0) throw new BackupError('invalidContent');
    decoder.push(chunk, isFinal);
  });
  await mapInTimeSlices(splitChunks(content, CHUNK_BYTES), (chunk) => gunzip.push(chunk));
  gunzip.push(new Uint8Array(), true);
  return lines;
}

function parseBatchLine(line: string): RowBatch {
  const { table, rows } = batchLineSchema.parse(JSON.parse(line));
  return { tableName: table, rowsJson: JSON.stringify(rows) };
}

/** The inverse of `encodeSnapshot`. Throws when `content` is malformed or has a newer format version. */
export async function decodeSnapshot(content: Uint8Array): Promise<Snapshot> {
  const [headerLine, ...batchLines] = await decompressLines(content);
  const { formatVersion } = headerLineSchema.parse(JSON.parse(headerLine));
  if (formatVersion > FORMAT_VERSION) throw new BackupError('newerFormat');
  return { formatVersion, batches: await mapInTimeSlices(batchLines, parseBatchLine) };
}
