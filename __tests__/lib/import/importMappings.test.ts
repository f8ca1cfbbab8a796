import { findColumnMapping } from '@/lib/import/importMappings';

const SAVED = { id: 'fe cao chargeKg < fe#1 kalk#1', mapping: { 'kalk#1': 'cao' } };

it('finds a mapping that was saved before the screen gained fields', () => {
  expect(findColumnMapping([SAVED], ['fe', 'cao', 's', 'chargeKg'], 'fe#1 kalk#1')).toBe(SAVED);
});

it('ignores the mapping of another screen for the same headers', () => {
  expect(findColumnMapping([SAVED], ['fe', 'cao', 'sharePct'], 'fe#1 kalk#1')).toBeUndefined();
});
