import { utils, write } from '@e965/xlsx';
import { readFixture } from '@/__tests__/support/importFiles';
import { writeTableFile, writeXlsx } from '@/dev/files/writeTableFile';
import { IMPORT_LIMITS } from '@/lib/import/importFailure';
import { parseSpreadsheet } from '@/lib/import/parsers/parseSpreadsheet';
import { parseXlsx } from '@/lib/import/parsers/parseXlsx';

async function readRows(bytes) {
  return (await parseXlsx(bytes, IMPORT_LIMITS)).value[0].rows;
}

it.each([
  'title-and-notes.xlsx',
  'no-chemistry.xlsx',
  'plant-files/log-ladle-weights.xlsx',
  'plant-files/log-daily-rows.xlsx',
  'plant-files/transposed-with-other-blocks.xlsx',
])('returns the same cells as SheetJS for %s', async (fileName) => {
  const bytes = readFixture(fileName);

  expect(await parseXlsx(bytes, IMPORT_LIMITS)).toEqual(await parseSpreadsheet(bytes));
});

it('returns every row of a sheet that spans many slices', async () => {
  const rows = Array.from({ length: 4000 }, (_, index) => [`烧结矿 <${index}> & co`, index / 8, index]);

  expect(await readRows(writeTableFile(rows, 'xlsx'))).toEqual(rows);
});

it.each([
  ['prefixed elements', '<x:row><x:c><x:v>5</x:v></x:c></x:row>', 5],
  [
    'runs of rich text',
    '<row><c t="inlineStr"><is><r><t>SiO</t></r><r><rPr><b/></rPr><t>2</t></r></is></c></row>',
    'SiO2',
  ],
  [
    'a phonetic guide',
    '<row><c t="inlineStr"><is><t>焼結鉱</t><rPh sb="0" eb="3"><t>ショウケツコウ</t></rPh></is></c></row>',
    '焼結鉱',
  ],
  [
    'a struck-out run',
    '<row><c t="inlineStr"><is><r><rPr><strike/></rPr><t>1</t></r><r><t>55.8</t></r></is></c></row>',
    '55.8',
  ],
  ['a formula with its result', '<row><c><f>2*A2</f><v>1.5E-2</v></c></row>', 0.015],
  ['character references', '<row><c t="str"><v>&#x4E2D;&#37;_x000A_</v></c></row>', '中%\n'],
])('reads a cell with %s', async (_description, rowsXml, expected) => {
  expect(await readRows(writeXlsx(rowsXml))).toEqual([[expected]]);
});

it.each([
  ['xlsx', 46_056.5, 'dd/mm/yyyy hh:mm', false, '2026-02-03 12:00:00'],
  ['xls', 46_056.5, 'dd/mm/yyyy hh:mm', false, '2026-02-03 12:00:00'],
  ['xlsx', 44_594, 'd-mmm-yy', true, '2026-02-03'],
  ['xlsx', 46_056.999_999_9, 'yyyy-mm-dd hh:mm', false, '2026-02-04'],
  ['xlsx', 0.611_111_111, 'h:mm AM/PM', false, '14:40:00'],
  ['xlsx', 1, '[h]:mm', false, '24:00:00'],
  ['xlsx', 55.8, '[Red]0.0" days"', false, 55.8],
])('reads the %s number %s in the format %s', async (bookType, value, format, date1904, expected) => {
  const workbook = utils.book_new(utils.aoa_to_sheet([[{ t: 'n', v: value, z: format }]]), 'Sheet1');
  workbook.Workbook = { WBProps: { date1904 } };
  const bytes = new Uint8Array(write(workbook, { type: 'array', bookType }));

  const result = await (bookType === 'xlsx' ? parseXlsx(bytes, IMPORT_LIMITS) : parseSpreadsheet(bytes));

  expect(result.value[0].rows).toEqual([[expected]]);
});

it('omits a hidden sheet', async () => {
  const workbook = utils.book_new(utils.aoa_to_sheet([[1]]), 'Old');
  utils.book_append_sheet(workbook, utils.aoa_to_sheet([[2]]), 'R&D > new');
  workbook.Workbook = { Sheets: [{ Hidden: 1 }, { Hidden: 0 }] };

  const result = await parseXlsx(
    new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' })),
    IMPORT_LIMITS,
  );

  expect(result.value).toEqual([{ name: 'R&D > new', rows: [[2]] }]);
});
