import { classifyValue } from '@/lib/core/status';

const B2_BAND = { greenMin: 1, greenMax: 1.2, amberMin: 1 - 0.1, amberMax: 1.2 + 0.1 };

it.each([
  [1.204, 'green'],
  [0.996, 'green'],
  [1.206, 'amber'],
  [1.304, 'amber'],
  [0.9, 'amber'],
  [1.306, 'red'],
  [0.89, 'red'],
])('classifies B2 %d as %s at two decimals', (value, expectedStatus) => {
  expect(classifyValue(value, 2, B2_BAND).status).toBe(expectedStatus);
});

it('never returns red for a band without amber limits', () => {
  expect(classifyValue(40, 1, { greenMin: 7, greenMax: 10 }).status).toBe('amber');
});
