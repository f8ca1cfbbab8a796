import { parseNumberCell } from '@/lib/import/parseNumberCell';
import { parseDecimalInput } from '@/lib/inputs/parseDecimalInput';

const NUMBERS = [
  ['١٥٠', 150],
  ['۱٫۵', 1.5],
  ['१५०', 150],
  ['১৫০', 150],
  ['١٫٢٥٠', 1.25],
  ['٤٦٬٠٠٠', 46_000],
];

it.each(NUMBERS)('parses %s in a field as %d', (text, value) => {
  expect(parseDecimalInput(text)).toEqual({ kind: 'number', value });
});

it.each(NUMBERS)('parses %s in a file as %d', (text, value) => {
  expect(parseNumberCell(text)).toMatchObject({ kind: 'number', value });
});
