import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { BackupCredentials } from '@/lib/api/ApiClient';
import { deriveDeviceId } from '@/lib/api/deriveDeviceId';

/** Crockford's Base32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 130 random bits, so the key derivation needs no stretching. */
const SECRET_LENGTH = 26;
const CHECKSUM_LENGTH = 4;
const CODE_LENGTH = SECRET_LENGTH + CHECKSUM_LENGTH;
const GROUP_PATTERN = /.{5}/g;
const KEY_BYTES = 32;
const KEY_SALT = 'ironstave-backup-1';

export interface BackupKeys extends BackupCredentials {
  encryptionKey: Uint8Array;
}

/** Returns one character for the low five bits of each of `bytes`. */
function encodeCharacters(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

function appendChecksum(secret: string): string {
  return secret + encodeCharacters(sha256(utf8ToBytes(secret)).subarray(0, CHECKSUM_LENGTH));
}

function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Parses typed text to a canonical code. It ignores case, spaces and dashes, and reads O as 0, and I and L as 1. */
export const recoveryCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} letters and digits of your recovery code.`)
  .refine(
    (code) => code === appendChecksum(code.slice(0, SECRET_LENGTH)),
    'This code has a typing mistake. Check each group.',
  );

export function createRecoveryCode(): string {
  return appendChecksum(encodeCharacters(randomBytes(SECRET_LENGTH)));
}

export function splitRecoveryCode(recoveryCode: string): string[] {
  return recoveryCode.match(GROUP_PATTERN) ?? [];
}

/** Derives independent keys with HKDF-SHA-256. The server never receives `encryptionKey`. */
export function deriveBackupKeys(recoveryCode: string): BackupKeys {
  const deriveKey = (purpose: string): Uint8Array =>
    hkdf(sha256, utf8ToBytes(recoveryCode), utf8ToBytes(KEY_SALT), utf8ToBytes(purpose), KEY_BYTES);
  const accessToken = bytesToHex(deriveKey('access-token'));
  return { deviceId: deriveDeviceId(accessToken), accessToken, encryptionKey: deriveKey('encryption-key') };
}
