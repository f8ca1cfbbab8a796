import fc from 'fast-check';
import Papa from 'papaparse';
import { BURDEN_SCHEMA, getReadValue, readRecords, REFERENCE_ROWS } from '@/__tests__/support/importFiles';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { detectMaterialTable } from '@/lib/import/materials/detectMaterialTable';
import { readMaterials } from '@/lib/import/materials/readMaterials';
import { readColumn } from '@/lib/import/readColumn';

const { definitions } = BURDEN_SCHEMA;
const PERCENT_KEYS = ['fe', 'sio2', 'al2o3', 'cao', 'mgo', 'c', 'moisture'];
const NAMES = ['Sinter', 'Pellet A', 'CLO', 'Quartz 2', '石灰石', 'Olivine', 'Mix 7'];
const MANY_RUNS = { ...PROPERTY_OPTIONS, numRuns: 500 };

function readWeight(text) {
  const column = { id: 'weight', label: 'Weight', keys: [], unit: null, cells: [text] };
  return getReadValue(readColumn(column, definitions.chargeKg, {}).readings[0]);
}

function isInRange(value, { min, max }) {
  return typeof value !== 'number' || (value >= min && value <= max);
}

it('reads a weight in any regional format exactly, or asks', () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'ru-RU');
  fc.assert(
    fc.property(
      fc.nat(500_000),
      fc.nat(4),
      locales,
      fc.boolean(),
      (digits, decimals, locale, useGrouping) => {
        const weightKg = digits / 10 ** decimals;
        const text = weightKg.toLocaleString(locale, { minimumFractionDigits: decimals, useGrouping });

        expect(readWeight(text)).toBe(/^[1-9]\d{0,2}[.,]\d{3}$/.test(text) ? 'pending' : weightKg);
      },
    ),
    MANY_RUNS,
  );
});

it('never reads arbitrary text as a number outside the range', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,-+eE%<> t±²*'), maxLength: 10 });
  fc.assert(
    fc.property(texts, (text) => {
      expect(isInRange(readWeight(text), definitions.chargeKg)).toBe(true);
    }),
    MANY_RUNS,
  );
});

it('reads every value of a table in any layout', async () => {
  const layouts = fc.record({
    keys: fc.shuffledSubarray(PERCENT_KEYS, { minLength: 2 }),
    names: fc.shuffledSubarray(NAMES, { minLength: 1 }),
    thousandths: fc.array(fc.integer({ min: 1001, max: 50_000 }), { minLength: 49, maxLength: 49 }),
    aliasIndex: fc.nat(9),
    unit: fc.constantFrom('', ' %', ' (%)', ', wt%'),
    otherHeader: fc.constantFrom('Size', 'RDI', 'CaO/SiO2', 'Temp °C'),
    titles: fc.subarray([['Laboratory'], [], ['Report', '2041']]),
    indentCount: fc.nat(2),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    decimalMark: fc.constantFrom('.', ','),
    isTransposed: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(layouts, async ({ keys, names, thousandths, aliasIndex, ...layout }) => {
      const getValue = (rowIndex, columnIndex) => thousandths[7 * rowIndex + columnIndex] / 1000;
      const headers = keys.map(
        (key) => (definitions[key].aliases[aliasIndex] ?? definitions[key].label) + layout.unit,
      );
      const rows = [
        ['Material', layout.otherHeader, ...headers],
        ...names.map((name, rowIndex) => [
          name,
          '9',
          ...keys.map((_, index) => String(getValue(rowIndex, index)).replace('.', layout.decimalMark)),
        ]),
      ];
      const grid = layout.isTransposed ? rows[0].map((_, index) => rows.map((row) => row[index])) : rows;
      const indentedGrid = grid.map((row) => [...Array(layout.indentCount).fill(''), ...row]);

      const records = await readRecords(
        Papa.unparse([...layout.titles, ...indentedGrid], { delimiter: layout.delimiter }),
      );

      expect(records.map(({ type, ...record }) => record)).toEqual(
        names.map((name, rowIndex) => ({
          name,
          ...Object.fromEntries(keys.map((key, index) => [key, getValue(rowIndex, index)])),
        })),
      );
    }),
    MANY_RUNS,
  );
});

it('finds only values within their ranges in an arbitrary grid', () => {
  const cells = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        ...REFERENCE_ROWS[0],
        'Fe2O3',
        'H2O',
        'Sinter',
        'Average',
        'Total',
        'Slag',
        'Type',
        'Unit',
        '%',
        't',
        '',
        '-',
        '12,500',
        '__proto__',
      ),
    },
    fc.double(),
    fc.nat(120),
    fc.string(),
  );
  fc.assert(
    fc.property(
      fc.array(fc.array(cells, { maxLength: 6 }), { maxLength: 8 }),
      fc.boolean(),
      (rows, isCounted) => {
        const readings = detectMaterialTable([{ name: 'Sheet1', rows, isCounted }], BURDEN_SCHEMA)
          .flatMap((table) => readMaterials(table, BURDEN_SCHEMA).materials)
          .flatMap((material) => Object.entries(material.readings));

        expect(
          readings.filter(([key, reading]) => !isInRange(getReadValue(reading), definitions[key])),
        ).toEqual([]);
      },
    ),
    MANY_RUNS,
  );
});
