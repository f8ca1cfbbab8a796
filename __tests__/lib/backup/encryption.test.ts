import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { BackupError } from '@/lib/backup/BackupError';
import { decryptArchive, encryptArchive } from '@/lib/backup/encryption';

const KEY = new Uint8Array(32).fill(7);
const HEADER_BYTES = 42;
const ENCRYPTED_SEGMENT_BYTES = 8208;

function createContent(length) {
  return {
    content: Uint8Array.from({ length }, (_, index) => index % 251),
    createdAt: new Date('2027-01-09T10:00:00Z'),
  };
}

it.each([1, 8191, 8192, 8193, 30_000])('decrypts %i bytes to the original content', async (length) => {
  const original = createContent(length);

  expect(await decryptArchive(KEY, await encryptArchive(KEY, original))).toEqual(original);
});

it('encrypts equal content to different bytes', async () => {
  const firstArchive = await encryptArchive(KEY, createContent(64));
  const secondArchive = await encryptArchive(KEY, createContent(64));

  expect(firstArchive.subarray(HEADER_BYTES)).not.toEqual(secondArchive.subarray(HEADER_BYTES));
});

it('rejects a change to any byte', async () => {
  const archive = await encryptArchive(KEY, createContent(20));

  await fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), fc.integer({ min: 1, max: 255 }), async (index, mask) => {
      const changedArchive = archive.slice();
      changedArchive[index] ^= mask;

      await expect(decryptArchive(KEY, changedArchive)).rejects.toThrow(BackupError);
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects an archive that is cut at a segment boundary', async () => {
  const archive = await encryptArchive(KEY, createContent(16_384));

  await expect(decryptArchive(KEY, archive.slice(0, -ENCRYPTED_SEGMENT_BYTES))).rejects.toThrow(
    'decryptionFailed',
  );
});

it('rejects a segment at another index', async () => {
  const archive = await encryptArchive(KEY, createContent(16_384));

  archive.copyWithin(HEADER_BYTES, HEADER_BYTES + ENCRYPTED_SEGMENT_BYTES);

  await expect(decryptArchive(KEY, archive)).rejects.toThrow('decryptionFailed');
});
