import { attachUnitSigns, formatEnteredNumber, formatNumber } from '@/lib/display/formatNumber';

it.each([
  [1234567.891, 1, '1,234,567.9'],
  [-1250, 0, '−1,250'],
  [-0.001, 2, '0.00'],
  [0.12345, 5, '0.12345'],
  [NaN, 1, '–'],
  [Infinity, 1, '–'],
  [null, 1, '–'],
])('formats %d with %d decimals as "%s"', (value, decimals, expected) => {
  expect(formatNumber(value, decimals)).toBe(expected);
});

it.each([
  [1000, '1,000'],
  [0.045, '0.045'],
  [0, '0'],
])('formats the entered value %d as "%s"', (value, expected) => {
  expect(formatEnteredNumber(value)).toBe(expected);
});

it('retains a per cent or degree sign on the line of its number', () => {
  expect(attachUnitSigns('Up to 10 % MgO at 1,450 °C')).toBe('Up to 10\u00A0% MgO at 1,450\u00A0°C');
});
