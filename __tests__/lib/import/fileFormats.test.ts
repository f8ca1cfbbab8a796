import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';
import {
  BURDEN_SCHEMA,
  encodeContent,
  readFixture,
  readRecords,
  readTable,
  REFERENCE_MATERIALS,
  REFERENCE_ROWS,
} from '@/__tests__/support/importFiles';
import { drawPdfText, TABLE_FORMATS, writeDocx, writePdf, writeTableFile } from '@/dev/files/writeTableFile';
import { parseMaterialFile } from '@/lib/import/materials/parseMaterialFile';

const ANALYSES = REFERENCE_MATERIALS.map(({ chargeKg, ...analysis }) => analysis);

function joinRows(delimiter = ',', lineEnd = '\n') {
  return REFERENCE_ROWS.map((row) => row.join(delimiter)).join(lineEnd);
}

describe('the sample files', () => {
  // SheetJS logs each conditional number format in an ods file.
  beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterAll(() => jest.restoreAllMocks());

  it.each([
    ['clean.csv', REFERENCE_MATERIALS],
    ['decimal-comma.csv', ANALYSES],
    ['title-and-notes.xlsx', ANALYSES],
    ['transposed.xls', ANALYSES],
    ['two-row-header.ods', REFERENCE_MATERIALS],
    ['narrow-columns.pdf', ANALYSES],
    ['certificate.docx', ANALYSES],
  ])('reads the five materials of %s', async (fileName, expected) => {
    expect(await readRecords(readFixture(fileName), { fileName })).toMatchObject(expected);
  });

  it('lists the serial number and the size as unmapped', async () => {
    const { columns } = await readTable(readFixture('title-and-notes.xlsx'));

    expect(columns.filter(({ key }) => key === null).map(({ label }) => label)).toEqual(['S.No', 'Size']);
  });
});

it.each(TABLE_FORMATS)('reads the reference table written as %s', async (format) => {
  expect(await readRecords(writeTableFile(REFERENCE_ROWS, format))).toEqual(REFERENCE_MATERIALS);
});

describe('text', () => {
  it.each([
    ['semicolons', joinRows(';')],
    ['semicolons and decimal commas', joinRows(';').replaceAll('.', ',')],
    ['tabs and decimal commas', joinRows('\t').replaceAll('.', ',')],
    ['padded vertical bars', joinRows(' | ')],
    ['CRLF line ends', joinRows(',', '\r\n')],
    ['CR line ends', joinRows(',', '\r')],
    ['empty rows', joinRows(',', '\n,,,\n\n')],
    ['title rows with other separators', `Plant 2; shift A\nSinter, pellet and coke, 2026\n\n${joinRows()}`],
    ['a UTF-8 byte order mark', `\uFEFF${joinRows()}`],
    ['UTF-16 LE', new Uint8Array(Buffer.from(`\uFEFF${joinRows('\t')}`, 'utf16le'))],
    ['UTF-16 BE', new Uint8Array(Buffer.from(`\uFEFF${joinRows('\t')}`, 'utf16le').swap16())],
    ['NUL padding after a name', joinRows().replace('Sinter', 'Sinter\0')],
  ])('reads the same with %s', async (_description, content) => {
    expect(await readRecords(content)).toEqual(REFERENCE_MATERIALS);
  });

  it.each(['toUpperCase', 'toLowerCase'])('reads the same after %s', async (method) => {
    const expected = REFERENCE_MATERIALS.map((material) => ({ ...material, name: material.name[method]() }));

    expect(await readRecords(joinRows()[method]())).toEqual(expected);
  });

  it('preserves the decimal commas of an HTML table that is named .xls', async () => {
    const html =
      '<table><tr><td>Material</td><td>Fe</td><td>MgO</td></tr><tr><td>Pellet</td><td>63,91</td><td>0,045</td></tr></table>';

    expect(await readRecords(html, { fileName: 'export.xls' })).toMatchObject([{ fe: 63.91, mgo: 0.045 }]);
  });
});

describe('a spreadsheet cell', () => {
  it.each([
    ['a per cent format', 'xlsx', { t: 'n', v: 0.5582, z: '0.0%' }, 55.82],
    ['a per cent format', 'xls', { t: 'n', v: 0.5582, z: '0.00%' }, 55.82],
    ['a per cent format', 'ods', { t: 'n', v: 0.5582, z: '0.00%' }, 55.82],
    ['a literal per cent sign', 'xlsx', { t: 'n', v: 55.82, z: '0.00"%"' }, 55.82],
    ['a rounded display', 'xlsx', { t: 'n', v: 55.82, z: '0' }, 55.82],
    ['a date format', 'xlsx', { t: 'n', v: 55, z: 'd-mmm' }, 'invalid'],
    ['an error', 'xlsx', { t: 'e', v: 7 }, 'invalid'],
    ['a formula without a result', 'xlsx', { t: 'n', f: '50+5' }, 'invalid'],
  ])('with %s in %s reads correctly', async (_description, bookType, cell, expected) => {
    const worksheet = utils.aoa_to_sheet([
      ['Material', 'Fe', 'SiO2'],
      ['Sinter', cell, 5.41],
    ]);
    const bytes = new Uint8Array(write(utils.book_new(worksheet, 'Sheet1'), { type: 'array', bookType }));

    expect(await readRecords(bytes)).toMatchObject([{ fe: expected }]);
  });
});

describe('a Word cell', () => {
  const writeRun = (text, properties = '') => `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
  const writeRow = (...cells) =>
    `<w:tr>${cells.map((runs) => `<w:tc><w:p>${runs}</w:p></w:tc>`).join('')}</w:tr>`;

  it.each([
    ['a raised footnote digit', writeRun('55.8') + writeRun('1', '<w:vertAlign w:val="superscript"/>')],
    ['a struck-out earlier value', writeRun('1', '<w:strike/>') + writeRun('55.8')],
  ])('ignores %s', async (_description, runs) => {
    const bytes = writeDocx(
      `<w:tbl>${writeRow(writeRun('Material'), writeRun('Fe'))}${writeRow(writeRun('Sinter'), runs)}</w:tbl>`,
    );

    expect(await readRecords(bytes)).toMatchObject([{ fe: 55.8 }]);
  });
});

describe('a refused file', () => {
  const ocrText = `3 Tr ${REFERENCE_ROWS.map((row, index) => drawPdfText(row.join('   '), 30, 30 + 12 * index)).join('')}`;

  it.each([
    ['noTable', 'no-chemistry.xlsx', () => readFixture('no-chemistry.xlsx')],
    ['noTable', 'random.xlsx', () => Uint8Array.from({ length: 4000 }, (_, index) => (index * 7919) % 251)],
    ['unreadable', 'truncated.xlsx', () => readFixture('title-and-notes.xlsx').subarray(0, 2000)],
    ['unreadable', 'truncated.pdf', () => readFixture('narrow-columns.pdf').subarray(0, 500)],
    ['empty', 'empty.csv', () => ''],
    ['unclosedQuote', 'quote.csv', () => joinRows().replace('Pellet', '"Pellet')],
    ['legacyWord', 'report.doc', () => readFixture('transposed.xls')],
    ['scannedPdf', 'scanned.pdf', () => readFixture('scanned.pdf')],
    ['scannedPdf', 'ocr.pdf', () => writePdf([ocrText])],
    ['passwordProtected', 'password.pdf', () => readFixture('password.pdf')],
    ['pageLimit', '31-pages.pdf', () => writePdf(Array(31).fill(''))],
    ['fileSizeLimit', 'large.csv', () => new Uint8Array(10_000_001)],
    [
      'unpackedSizeLimit',
      'packed.xlsx',
      () => zipSync({ 'xl/workbook.xml': new Uint8Array(50_000_001) }, { level: 1 }),
    ],
    ['rowLimit', 'long.csv', () => 'Sinter,55\n'.repeat(5001)],
    ['rowLimit', 'long.xlsx', () => writeTableFile(Array(5300).fill([1]), 'xlsx')],
  ])('fails with %s for %s', async (error, fileName, createContent) => {
    expect(await parseMaterialFile(encodeContent(createContent()), fileName, BURDEN_SCHEMA)).toEqual({
      isOk: false,
      error,
    });
  });
});

it('accepts a table of exactly 5,000 rows', async () => {
  const { materials } = await readTable(`Material,Fe\n${'Sinter,55\n'.repeat(4999)}`);

  expect(materials).toHaveLength(4999);
});

it('reads no further page once the progress listener rejects', async () => {
  const onProgress = jest.fn().mockRejectedValue(new Error('The read was aborted.'));

  await parseMaterialFile(writePdf(['', '', '']), 'report.pdf', BURDEN_SCHEMA, onProgress);

  expect(onProgress.mock.calls).toEqual([[{ fraction: 0.2, message: 'Reading page 1 of 3' }]]);
});
