import { strToU8 } from 'fflate';
import { BURDEN_SCHEMA, readRecords } from '@/__tests__/support/importFiles';
import { writeOds, writeTableFile, writeXlsx } from '@/dev/files/writeTableFile';
import { parseMaterialFile } from '@/lib/import/materials/parseMaterialFile';

const writeText = (text, reference) =>
  `<c r="${reference}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;

function writeSheetWithFarCell(text, columnName) {
  const rows = Array.from({ length: 4999 }, (_, index) => {
    const rowNumber = index + 2;
    return `<row r="${rowNumber}">${writeText('Sinter', `A${rowNumber}`)}<c><v>55</v></c>${writeText(text, columnName + rowNumber)}</row>`;
  });
  return writeXlsx(`<row r="1">${writeText('Material', 'A1')}${writeText('Fe', 'B1')}</row>${rows.join('')}`);
}

it('reads an xlsx with a space in column XFD of each row', async () => {
  expect(await readRecords(writeSheetWithFarCell(' ', 'XFD'))).toHaveLength(4999);
});

it.each([
  ['an xlsx with text in a far column of each row', 'cellLimit', () => writeSheetWithFarCell('x', 'FAA')],
  [
    'a docx with a 5,000 × 25 table',
    'formatLimit',
    () => writeTableFile(Array(5000).fill(Array(25).fill(5)), 'docx'),
  ],
  [
    'an ods with a million repeated cells',
    'formatLimit',
    () =>
      writeOds(
        '<table:table-row table:number-rows-repeated="1000"><table:table-cell table:number-columns-repeated="1000" office:value-type="float" office:value="1"><text:p>1</text:p></table:table-cell></table:table-row>',
      ),
  ],
  [
    'a csv with one long row above thousands',
    'cellLimit',
    () => strToU8(`${'x;'.repeat(4000)}\n${'Sinter;55\n'.repeat(4000)}`),
  ],
])('rejects %s', async (_description, error, createContent) => {
  expect(await parseMaterialFile(createContent(), 'large', BURDEN_SCHEMA)).toEqual({ isOk: false, error });
});

it('reads an ods whose empty cells repeat to the edge of the sheet', async () => {
  const writeCell = (text) =>
    `<table:table-cell office:value-type="string"><text:p>${text}</text:p></table:table-cell>`;
  const emptyCells = '<table:table-cell table:number-columns-repeated="16000"/>';
  const content = writeOds(
    [
      `<table:table-row>${writeCell('Material')}${writeCell('Fe')}${emptyCells}</table:table-row>`,
      `<table:table-row>${writeCell('Sinter')}${writeCell('55')}${emptyCells}</table:table-row>`,
      `<table:table-row table:number-rows-repeated="1048000">${emptyCells}</table:table-row>`,
    ].join(''),
  );

  expect(await readRecords(content)).toMatchObject([{ fe: 55 }]);
});
