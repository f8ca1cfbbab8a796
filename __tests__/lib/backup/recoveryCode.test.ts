import { hkdfSync } from 'node:crypto';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import {
  createRecoveryCode,
  deriveBackupKeys,
  recoveryCodeSchema,
  splitRecoveryCode,
} from '@/lib/backup/recoveryCode';

const CODE = '0123456789ABCDEFGHJKMNPQRSNPYJ';

it('creates 30 characters without I, L, O or U', () => {
  expect(createRecoveryCode()).toMatch(/^[0-9A-HJKMNP-TV-Z]{30}$/);
});

it('creates a different code each time', () => {
  expect(createRecoveryCode()).not.toBe(createRecoveryCode());
});

it.each([
  ['lower case', CODE.toLowerCase()],
  ['spaces and a line break', ` ${splitRecoveryCode(CODE).join('  ')}\n`],
  ['dashes', splitRecoveryCode(CODE).join('-')],
  ['O for 0 and l for 1', CODE.replace('0', 'O').replace('1', 'l')],
])('accepts %s', (_description, text) => {
  expect(recoveryCodeSchema.parse(text)).toBe(CODE);
});

it('rejects one mistyped character', () => {
  fc.assert(
    fc.property(fc.nat(CODE.length - 1), fc.constantFrom(...CODE), (index, character) => {
      fc.pre(CODE[index] !== character);
      const mistypedCode = CODE.slice(0, index) + character + CODE.slice(index + 1);

      expect(recoveryCodeSchema.safeParse(mistypedCode).error.issues[0].message).toMatch(/typing mistake/);
    }),
    PROPERTY_OPTIONS,
  );
});

it('names the length of a code that is too short', () => {
  expect(recoveryCodeSchema.safeParse(CODE.slice(1)).error.issues[0].message).toMatch(
    /30 letters and digits/,
  );
});

it('derives the same keys as the HKDF of node:crypto', () => {
  const deriveExpectedKey = (purpose) =>
    Buffer.from(hkdfSync('sha256', CODE, 'ironstave-backup-1', purpose, 32));

  const { accessToken, encryptionKey } = deriveBackupKeys(CODE);

  expect(accessToken).toBe(deriveExpectedKey('access-token').toString('hex'));
  expect(Buffer.from(encryptionKey)).toEqual(deriveExpectedKey('encryption-key'));
});
