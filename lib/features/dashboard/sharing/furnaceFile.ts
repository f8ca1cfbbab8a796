import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { z } from 'zod';
import { compressLines, LineReader } from '@/lib/backup/compressedLines';
import { hasArchiveSignature } from '@/lib/backup/encryption';
import { mapInTimeSlices, splitChunks } from '@/lib/backup/timeSlicing';
import { ROUND_KEY_LENGTH } from '@/lib/features/operations/hearth-wear/missingRounds';
import { MAX_NAME_LENGTH } from '@/lib/inputs/names';
import type { PickedFile } from '@/lib/services/deviceServices';
import { timestampSchema } from '@/lib/storage/fieldSchemas';
import { FORMAT_VERSION } from '@/lib/storage/migrateDatabase';
import { isRecordData, type RecordData, type SyncedRecord } from '@/lib/storage/recordCells';
import { FurnaceFileError } from './FurnaceFileError';

/*
 * A furnace file is a ZIP archive, because Android sends that type by Bluetooth. Its two stored entries are the
 * content and the SHA-256 of the content. The content is gzipped JSON Lines: the header, then batches of records.
 */
const CONTENT_ENTRY = 'ironstave-furnace.jsonl.gz';
const CHECKSUM_ENTRY = 'ironstave-furnace.sha256';
const ZIP_NAME_OFFSET = 30;
const HASH_CHUNK_BYTES = 8192;
const MAX_ID_LENGTH = 200;

export const MAX_FURNACE_FILE_BYTES = 50_000_000;
export const BATCH_RECORD_COUNT = 250;
export const FILE_TYPES = {
  furnace: { extension: 'ironfurnace', mimeType: 'application/vnd.ironstave.furnace' },
  zip: { extension: 'zip', mimeType: 'application/zip' },
};

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
const versionSchema = z.int().nonnegative();
const formatSchema = z.object({ formatVersion: z.int() });
const headerSchema = formatSchema.extend({
  furnaceId: idSchema,
  senderName: z.string().max(MAX_NAME_LENGTH),
  sentAt: timestampSchema,
  /** The number of records that the sender has of this furnace, sent or not. */
  totalRecordCount: z.int().nonnegative(),
  /** The hearth wear rounds that the sender knows of, and that the file lacks. */
  omittedWearRoundKeys: z.array(z.string().max(ROUND_KEY_LENGTH)),
});
const recordSchema = z.object({
  id: idSchema,
  version: versionSchema,
  versions: z.record(z.string(), versionSchema),
  deletion: z.union([z.boolean(), idSchema]),
  author: z.tuple([idSchema, z.string().max(MAX_NAME_LENGTH).nullable()]).nullable(),
  data: z.custom<RecordData>(isRecordData),
});
const batchSchema = z.object({
  tableName: z.string(),
  records: z.array(recordSchema).max(BATCH_RECORD_COUNT),
});

export type FurnaceFileHeader = z.infer<typeof headerSchema>;

export interface RecordBatch {
  tableName: string;
  records: SyncedRecord[];
}

/** A file whose checksum and header are valid. Its records are validated as they are merged. */
export interface FurnaceFile {
  header: FurnaceFileHeader;
  content: Uint8Array;
}

async function hashContent(content: Uint8Array): Promise<Uint8Array> {
  const hash = sha256.create();
  await mapInTimeSlices(splitChunks(content, HASH_CHUNK_BYTES), (chunk) => void hash.update(chunk));
  return hash.digest();
}

/** `batchLines` are the JSON of each `RecordBatch`. */
export async function encodeFurnaceFile(
  header: FurnaceFileHeader,
  batchLines: readonly string[],
): Promise<Uint8Array> {
  const content = await compressLines([JSON.stringify(header), ...batchLines]);
  return zipSync({ [CONTENT_ENTRY]: content, [CHECKSUM_ENTRY]: await hashContent(content) }, { level: 0 });
}

/** Runs `operation`, and reports any failure of it as a damaged file. */
async function guardDecoding<Value>(operation: () => Promise<Value>): Promise<Value> {
  try {
    return await operation();
  } catch (cause) {
    throw cause instanceof FurnaceFileError ? cause : new FurnaceFileError('damaged', { cause });
  }
}

/** Recognizes `bytes` by their content, since a messaging app may rename a file. Throws a `FurnaceFileError`. */
export function decodeFurnaceFile(bytes: Uint8Array): Promise<FurnaceFile> {
  return guardDecoding(async () => {
    if (bytes.length > MAX_FURNACE_FILE_BYTES) throw new FurnaceFileError('tooLarge');
    if (hasArchiveSignature(bytes)) throw new FurnaceFileError('backupFile');
    if (
      strFromU8(bytes.subarray(ZIP_NAME_OFFSET, ZIP_NAME_OFFSET + CONTENT_ENTRY.length), true) !==
      CONTENT_ENTRY
    )
      throw new FurnaceFileError('notFurnaceFile');
    const unreadNames = new Set([CONTENT_ENTRY, CHECKSUM_ENTRY]);
    const entries = unzipSync(bytes, {
      filter: ({ name, compression }) => compression === 0 && unreadNames.delete(name),
    });
    const content = entries[CONTENT_ENTRY];
    if (!equalBytes(await hashContent(content), entries[CHECKSUM_ENTRY]))
      throw new FurnaceFileError('damaged');
    const header: unknown = JSON.parse((await new LineReader(content).readLine()) ?? '');
    if (formatSchema.parse(header).formatVersion > FORMAT_VERSION) throw new FurnaceFileError('newerFormat');
    return { header: headerSchema.parse(header), content };
  });
}

/** Reads and decodes `file`. One past the size limit is rejected before it is read. */
export async function openFurnaceFile(file: PickedFile): Promise<FurnaceFile> {
  if (file.sizeBytes > MAX_FURNACE_FILE_BYTES) throw new FurnaceFileError('tooLarge');
  const bytes = await file.readBytes().catch((cause) => {
    throw new FurnaceFileError('unreadableFile', { cause });
  });
  return decodeFurnaceFile(bytes);
}

/** Calls `visitBatch` with each batch of `file` in turn, and the share of the file that has been read. */
export async function forEachBatch(
  file: FurnaceFile,
  visitBatch: (batch: RecordBatch, progress: number) => Promise<void>,
): Promise<void> {
  const reader = new LineReader(file.content);
  const readBatch = (): Promise<RecordBatch | null> =>
    guardDecoding(async () => {
      const line = await reader.readLine();
      return line === null ? null : batchSchema.parse(JSON.parse(line));
    });
  // Skips the header.
  await reader.readLine();
  for (let batch = await readBatch(); batch; batch = await readBatch())
    await visitBatch(batch, reader.progress);
}
