import { readRecords, readTable } from '@/__tests__/support/importFiles';
import { drawPdfText, writePdf } from '@/dev/files/writeTableFile';

/** Draws each line, which maps an x position to its text, 12 pt below the previous one. */
function drawLines(...lines) {
  return lines
    .flatMap((line, index) =>
      Object.entries(line).map(([x, text]) => drawPdfText(text, Number(x), 30 + 12 * index)),
    )
    .join('');
}

const HEADER = { 30: 'Material', 130: 'Fe', 230: 'SiO2' };
const SINTER = { 30: 'Sinter', 130: 55.8, 230: 5.4 };

it('separates numbers that are 2 pt apart', async () => {
  const bytes = writePdf([
    drawLines({ 30: 'Raw material', 130: 'Fe', 152: 'SiO2' }, { 30: 'Sinter', 130: 55.82, 152: 5.41 }),
  ]);

  expect(await readRecords(bytes)).toMatchObject([{ fe: 55.82, sio2: 5.41 }]);
});

it('pairs right-aligned numbers with left-aligned headers', async () => {
  const bytes = writePdf([drawLines(HEADER, { 30: 'Sinter', 205: 55.8, 305: 5.4 })]);

  expect(await readRecords(bytes)).toMatchObject([{ fe: 55.8, sio2: 5.4 }]);
});

it('pairs left-aligned values with centered headers', async () => {
  const bytes = writePdf([drawLines({ 65: 'Material', 175: 'Fe', 270: 'SiO2' }, SINTER)]);

  expect(await readRecords(bytes)).toMatchObject([{ name: 'Sinter', fe: 55.8, sio2: 5.4 }]);
});

it('maps no number when it could belong to either of two headers', async () => {
  const bytes = writePdf([drawLines({ ...HEADER, 330: 'CaO', 430: 'MgO' }, { ...SINTER, 380: 2.1 })]);

  expect((await readTable(bytes)).columns.at(-1)).toMatchObject({ label: 'CaO MgO', key: null });
});

it.each([
  ['repeats the header', [HEADER]],
  ['has no header', []],
])('continues on a page that %s', async (_description, headerLines) => {
  const bytes = writePdf([
    drawLines(HEADER, SINTER, {}, { 30: 'Central laboratory', 230: 'Page 1 of 2' }),
    drawLines(...headerLines, { 30: 'Pellet', 230: 3.6 }),
  ]);

  expect(await readRecords(bytes)).toMatchObject([
    { name: 'Sinter' },
    { name: 'Pellet', fe: null, sio2: 3.6 },
  ]);
});

it('reads a table that is turned on its page', async () => {
  const bytes = writePdf([`0 1 -1 0 700 0 cm ${drawLines(HEADER, SINTER)}`]);

  expect(await readRecords(bytes)).toMatchObject([{ fe: 55.8, sio2: 5.4 }]);
});

it('ignores a raised footnote digit', async () => {
  const bytes = writePdf([drawLines(HEADER, SINTER).replace('(55.8) Tj', '(55.8) Tj 3 Ts (1) Tj 0 Ts')]);

  expect(await readRecords(bytes)).toMatchObject([{ fe: 55.8 }]);
});

it('joins a name that wraps above its values', async () => {
  const bytes = writePdf([
    drawLines(HEADER, {}, { 30: 'coke', 130: 0.6, 230: 6.9 }) + drawPdfText('Nut', 30, 45),
  ]);

  expect(await readRecords(bytes)).toMatchObject([{ name: 'Nut coke' }]);
});
