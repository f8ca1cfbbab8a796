import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 as formatUuid } from 'uuid';

/**
 * Returns the UUID that holds 122 bits of the SHA-256 of `accessToken`. The server authenticates a
 * request by repeating this, so it stores no token and nobody can claim another's `deviceId`.
 */
export function deriveDeviceId(accessToken: string): string {
  return formatUuid({ random: sha256(utf8ToBytes(accessToken)).slice(0, 16) });
}
