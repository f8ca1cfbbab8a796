import fc from 'fast-check';
import { createUnits, selectUnits } from '@/__tests__/support/displayUnits';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { roundToDecimals } from '@/lib/core/arithmetic';
import { getKeys } from '@/lib/core/records';
import { convertProse } from '@/lib/display/convertProse';
import { formatDate } from '@/lib/display/formatDate';
import { formatNumber } from '@/lib/display/formatNumber';
import { describeRangeCheck } from '@/lib/display/rangeCheck';
import { convertEnteredValue, convertToDisplayUnit, convertToStoredUnit } from '@/lib/display/units';
import { UNIT_CONVERSIONS } from '@/lib/display/unitTable';
import { INPUTS_BY_TOPIC } from '@/lib/features/learning/glossary/inputTopics';
import { findSourceConversion } from '@/lib/import/units';
import { getInputRule, validateInputValue } from '@/lib/inputs/validateInput';

const US = createUnits('us');
const INDIA = createUnits('india');

it.each([
  ['m', US, 3.2808399],
  ['mm', US, 1 / 25.4],
  ['m²', US, 10.76391],
  ['m³', US, 35.314667],
  ['t', US, 1.1023113],
  ['kg', US, 2.2046226],
  ['kg/t', US, 2],
  ['USD/t', US, 0.90718474],
  ['Nm³/min', INDIA, 60],
  ['Nm³/min', US, 37.325793],
  ['Nm³/min', createUnits('us', 70), 38.044053],
  ['Nm³/h', US, 0.6220966],
  ['Nm³/t', US, 33.86139],
  ['g/Nm³', US, 0.41345024],
  ['kPa', INDIA, 0.010197162],
  ['kPa gauge', US, 0.14503774],
  ['kPa low', INDIA, 101.97162],
  ['kPa low', US, 4.0146308],
  ['°C', US, 33.8],
  ['°C difference', US, 1.8],
  ['°C/h', US, 1.8],
  ['MJ/t', INDIA, 0.2388459],
  ['MJ/t', US, 0.42992261],
  ['GJ/t', INDIA, 0.2388459],
  ['GJ/t', US, 0.85984523],
  ['MJ/Nm³', INDIA, 238.8459],
  ['MJ/Nm³', US, 25.393087],
  ['kW/m²', INDIA, 859.84523],
  ['kW/m²', US, 316.99833],
  ['MW heat', INDIA, 0.85984523],
  ['MW heat', US, 3.4121416],
  ['MW', US, 1],
  ['m³/h', US, 4.4028675],
  ['t/m³', US, 62.427961],
  ['m/s', US, 3.2808399],
  ['t/(m³·d)', US, 3.121398],
  ['t/(m²·d)', US, 0.10240807],
])('converts 1 %s as the reference table does (%#)', (unit, choices, expectedValue) => {
  expect(convertToDisplayUnit(1, unit, choices) / expectedValue).toBeCloseTo(1, 6);
});

it('reads back a value typed in any unit as it was typed', () => {
  const valueArbitrary = fc
    .tuple(fc.integer({ min: -1e4, max: 1e7 }), fc.nat(4))
    .map(([digits, decimals]) => roundToDecimals(digits / 10 ** decimals, decimals));
  fc.assert(
    fc.property(
      fc.constantFrom(...getKeys(UNIT_CONVERSIONS)),
      fc.constantFrom(US, INDIA),
      valueArbitrary,
      (unit, choices, value) => {
        expect(convertEnteredValue(convertToStoredUnit(value, unit, choices), 0, unit, choices)).toBeCloseTo(
          value,
          9,
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});

it('rounds a value that was typed in another unit', () => {
  expect(convertEnteredValue(46_000, 0, 'kg', US)).toBe(101_413);
});

it('accepts both displayed limits of every input', () => {
  const rejected = Object.values(INPUTS_BY_TOPIC)
    .flat()
    .filter((definition) => {
      const { min, max } = getInputRule(definition, US);
      return ![min, max].every(
        (limit) => validateInputValue(definition, convertToStoredUnit(limit, definition.unit, US)).isOk,
      );
    });

  expect(rejected).toEqual([]);
});

it('rates a check by its stored unit', () => {
  selectUnits('us');
  const check = {
    label: 'Top',
    value: 350.4,
    decimals: 0,
    unit: '°C',
    band: { greenMax: 350 },
    scale: [0, 500],
  };

  expect(describeRangeCheck(check)).toMatchObject({ value: '663', unit: '°F', status: { tone: 'green' } });
});

it.each([
  ['Aim for 300 to 350 °C.', 'Aim for 572 to 662 °F.'],
  ['100 °C more saves 9 to 12 kg of coke per tonne.', '180 °F more saves 18 to 24 lb of coke per ton.'],
  ['End 1 to 2 m below it.', 'End 3.3 to 6.6 ft below it.'],
])('converts the prose "%s"', (text, expectedText) => {
  selectUnits('us');

  expect(convertProse(text).replaceAll('\u00A0', ' ')).toBe(expectedText);
});

it('writes a decimal comma and groups with spaces in such a region', () => {
  selectUnits('si', { decimalMark: ',' });

  expect(formatNumber(12_345.6, 1)).toBe('12\u00A0345,6');
});

it('writes the month first in such a region', () => {
  selectUnits('si', { dateOrder: 'monthFirst' });

  expect(formatDate(new Date(2027, 2, 10))).toBe('Mar 10, 2027');
});

it.each([
  ['°F', '°C', 2192, 1200],
  ['psig', 'kPa gauge', 14.503774, 100],
  ['kg/cm2(g)', 'kPa gauge', 1, 98.0665],
  ['NT', 'kg', 1, 907.18474],
  ['lb/NTHM', 'kg/t', 760, 380],
  ['scfm', 'Nm³/min', 37.325793, 1],
  ['Nm3/hr', 'Nm³/min', 60, 1],
])('imports %s as %s', (sourceUnit, unit, value, expectedValue) => {
  const { factor, offset } = findSourceConversion(sourceUnit, unit);

  expect((value - offset) * factor).toBeCloseTo(expectedValue, 4);
});
