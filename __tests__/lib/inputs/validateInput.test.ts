import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { formatFieldText } from '@/lib/display/formatNumber';
import { MATERIAL_INPUTS } from '@/lib/features/furnace/burden/materialInputs';
import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { validateInputText } from '@/lib/inputs/validateInput';

const WEIGHT = MATERIAL_INPUTS.chargeKg;
const WIDE_FRACTIONAL = { ...WEIGHT, decimals: 2 };

it.each([
  ['1,5', 1.5],
  [' 12. ', 12],
  ['46,000', 46_000],
  ['46 000', 46_000],
  ['46,000.5', 46_000.5],
  ['46.000,5', 46_000.5],
  ['1,20,000', 120_000],
  ['４６０', 460],
  ['', null],
])('reads the weight "%s" as %d', (text, expected) => {
  expect(validateInputText(WEIGHT, text)).toEqual({ isOk: true, value: expected });
});

it.each([
  ['0,045', 0.045],
  ['55,820', 55.82],
  ['5.412', 5.412],
  [',5', 0.5],
])('reads the percentage "%s" as %d', (text, expected) => {
  expect(validateInputText(MATERIAL_INPUTS.fe, text).value).toBe(expected);
});

it.each(['1.2.3', '-5', '0', '1e9', '1000000000', 'abc', '.', '1 5', '0x10', 'Infinity', '600,000'])(
  'rejects the weight "%s" with its range',
  (text) => {
    expect(validateInputText(WEIGHT, text).error).toMatch(/from 1 to 500,000\skg/);
  },
);

it('rejects the weight "46.000" as ambiguous', () => {
  expect(validateInputText(WEIGHT, '46.000').error).toBe('This can be read two ways. Type 46000 or 46.');
});

it('rejects "1,250" as ambiguous when both readings are in range', () => {
  expect(validateInputText(WIDE_FRACTIONAL, '1,250').error).toBe(
    'This can be read two ways. Type 1250 or 1.25.',
  );
});

it('rejects a fraction for a count', () => {
  expect(validateInputText(FURNACE_INPUTS.tuyereCount, '20.5').error).toMatch(/whole number/);
});

it('reads 4600 after the last digit of a displayed 46000 is deleted', () => {
  expect(validateInputText(WEIGHT, formatFieldText(46_000).slice(0, -1)).value).toBe(4600);
});

it('reads back every value that a field displays', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 500_000_000 }), (thousandths) => {
      expect(validateInputText(WIDE_FRACTIONAL, formatFieldText(thousandths / 1000)).value).toBe(
        thousandths / 1000,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
