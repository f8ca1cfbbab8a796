import { z } from 'zod';
import { sumBy } from '@/lib/core/arithmetic';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import { BackupError } from './BackupError';
import { compressLines, LineReader, MAX_TEXT_BYTES } from './compressedLines';
import type { Snapshot, SnapshotReader } from './snapshot';

const headerLineSchema = z.object({ formatVersion: z.int().min(1) });
/** Matches a batch line up to its rows, which only SQLite parses. */
const BATCH_PREFIX_PATTERN = /^\{"table":"(\w+)","rows":(?=\[)/;

function* generateLines({ formatVersion, batches }: Snapshot): Generator<string> {
  yield JSON.stringify({ formatVersion });
  for (const { tableName, rowsJson } of batches)
    yield `{"table":${JSON.stringify(tableName)},"rows":${rowsJson}}`;
}

/** Returns gzipped JSON Lines: the format version, then one line per batch. Equal snapshots give equal bytes. */
export async function encodeSnapshot(snapshot: Snapshot): Promise<Uint8Array> {
  if (sumBy(snapshot.batches, ({ rowsJson }) => rowsJson.length) > MAX_TEXT_BYTES)
    throw new BackupError('tooLarge');
  return compressLines(generateLines(snapshot));
}

/** Opens the result of `encodeSnapshot`. Throws when `content` is malformed or has a newer format version. */
export async function openSnapshot(content: Uint8Array): Promise<SnapshotReader> {
  const reader = new LineReader(content);
  const { formatVersion } = headerLineSchema.parse(JSON.parse((await reader.readLine()) ?? ''));
  if (formatVersion > FORMAT_VERSION) throw new BackupError('newerFormat');
  return {
    formatVersion,
    async readBatch() {
      const line = await reader.readLine();
      if (line === null) return null;
      const prefix = BATCH_PREFIX_PATTERN.exec(line);
      if (!prefix) throw new BackupError('invalidContent');
      return { tableName: prefix[1], rowsJson: line.slice(prefix[0].length, -1) };
    },
  };
}
