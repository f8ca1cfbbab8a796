import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import {
  concatBytes,
  createView,
  equalBytes,
  randomBytes,
  utf8ToBytes,
  type Cipher,
} from '@noble/ciphers/utils.js';
import { BackupError } from './BackupError';
import { mapInTimeSlices, splitChunks } from './timeSlicing';

/*
 * An archive is a header followed by XChaCha20-Poly1305 segments. The header holds the signature, the
 * archive version, the creation time, the content length and a random nonce prefix. Every segment
 * authenticates the header and has its index in its nonce, so none can be changed, moved or removed.
 */
const SIGNATURE = utf8ToBytes('IRONSTAVE');
const ARCHIVE_VERSION = 1;
const NONCE_BYTES = 24;
const NONCE_PREFIX_BYTES = 20;
const VERSION_OFFSET = SIGNATURE.length;
const TIME_OFFSET = VERSION_OFFSET + 1;
const LENGTH_OFFSET = TIME_OFFSET + 8;
const NONCE_OFFSET = LENGTH_OFFSET + 4;
const HEADER_BYTES = NONCE_OFFSET + NONCE_PREFIX_BYTES;
const SEGMENT_BYTES = 8192;
const TAG_BYTES = 16;

export interface ArchiveContent {
  content: Uint8Array;
  createdAt: Date;
}

function createSegmentCipher(key: Uint8Array, header: Uint8Array, segmentIndex: number): Cipher {
  const nonce = new Uint8Array(NONCE_BYTES);
  nonce.set(header.subarray(NONCE_OFFSET));
  createView(nonce).setUint32(NONCE_PREFIX_BYTES, segmentIndex);
  return xchacha20poly1305(key, nonce, header);
}

export async function encryptArchive(
  key: Uint8Array,
  { content, createdAt }: ArchiveContent,
): Promise<Uint8Array<ArrayBuffer>> {
  const header = new Uint8Array(HEADER_BYTES);
  header.set(SIGNATURE);
  header[VERSION_OFFSET] = ARCHIVE_VERSION;
  createView(header).setFloat64(TIME_OFFSET, createdAt.getTime());
  createView(header).setUint32(LENGTH_OFFSET, content.length);
  header.set(randomBytes(NONCE_PREFIX_BYTES), NONCE_OFFSET);
  const segments = await mapInTimeSlices(splitChunks(content, SEGMENT_BYTES), (segment, index) =>
    createSegmentCipher(key, header, index).encrypt(segment),
  );
  return concatBytes(header, ...segments);
}

export function hasArchiveSignature(bytes: Uint8Array): boolean {
  return equalBytes(bytes.subarray(0, SIGNATURE.length), SIGNATURE);
}

/** Throws a `BackupError` unless `archive` starts with a header that this release can read. */
export function checkArchiveHeader(archive: Uint8Array): void {
  if (archive.length <= HEADER_BYTES || !hasArchiveSignature(archive)) throw new BackupError('notBackup');
  if (archive[VERSION_OFFSET] > ARCHIVE_VERSION) throw new BackupError('newerFormat');
}

/** Throws a `BackupError` when `key` is wrong or `archive` was changed. */
export async function decryptArchive(key: Uint8Array, archive: Uint8Array): Promise<ArchiveContent> {
  checkArchiveHeader(archive);
  const header = archive.subarray(0, HEADER_BYTES);
  const segments = await mapInTimeSlices(
    splitChunks(archive.subarray(HEADER_BYTES), SEGMENT_BYTES + TAG_BYTES),
    (segment, index) => createSegmentCipher(key, header, index).decrypt(segment),
  ).catch((cause) => {
    throw new BackupError('decryptionFailed', { cause });
  });
  const content = concatBytes(...segments);
  if (content.length !== createView(header).getUint32(LENGTH_OFFSET))
    throw new BackupError('decryptionFailed');
  return { content, createdAt: new Date(createView(header).getFloat64(TIME_OFFSET)) };
}
