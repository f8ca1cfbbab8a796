import { getTimeMs, getTimestamp } from '@/__tests__/support/shiftRecords';
import { evaluateTaphole } from '@/lib/features/operations/tapholes/evaluateTaphole';

/** `lengthsM` are newest first, against a target of 3 m. */
function evaluateLengths(lengthsM, drillTimeMin = 10, day = 10) {
  const logs = lengthsM.map((lengthM) => ({ lengthM, drillTimeMin, at: getTimestamp('12:00') }));
  return evaluateTaphole(logs, 3, getTimeMs('13:00', day));
}

it.each([
  [[2.7], 'green', 'Good'],
  [[3.3], 'green', 'Good'],
  [[3.35], 'amber', 'Long'],
  [[2.4], 'amber', 'Short'],
  [[2.35], 'red', 'Too short'],
  [[2.6, 2.6], 'amber', 'Short'],
  [[2.6, 2.6, 2.6], 'red', 'Short 3 times'],
  [[2.6, 3, 2.6, 2.6], 'amber', 'Short'],
])('classifies the lengths %j as %s', (lengthsM, tone, label) => {
  expect(evaluateLengths(lengthsM)).toMatchObject({ tone, label });
});

it.each([
  [15, 'green'],
  [16, 'amber'],
  [30, 'amber'],
  [31, 'red'],
])('classifies %d min of drilling as %s', (drillTimeMin, expectedTone) => {
  expect(evaluateLengths([3], drillTimeMin).tone).toBe(expectedTone);
});

it('returns the age of a stale check, and no green', () => {
  expect(evaluateLengths([3], 10, 13)).toMatchObject({
    tone: 'neutral',
    reason: expect.stringMatching(/3 days ago/),
  });
});

it('returns red for a stale short hole', () => {
  expect(evaluateLengths([2], 10, 13).tone).toBe('red');
});
