import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { createTestCast, getTimeMs, getTimestamp } from '@/__tests__/support/shiftRecords';
import { CAST_INPUTS } from '@/lib/features/operations/casts/castInputs';
import { findCastError, findDurationQuery } from '@/lib/features/operations/casts/casts';
import { findImplausibility } from '@/lib/inputs/plausibility';

it.each([
  ['a cast of 0 minutes', { opened: '12:00', closed: '12:00' }],
  ['a cast of 24 h 40 min', { opened: '12:00', closedAt: getTimestamp('12:40', 11) }],
])('rejects %s', async (_, fields) => {
  const { connection } = await createTestDatabase();

  expect(await findCastError(connection, createTestCast(fields), getTimeMs('13:00', 11))).toMatchObject({
    field: 'closedAt',
  });
});

it.each([
  ['12:10', true],
  ['13:00', false],
  ['15:00', true],
])('returns for a close at %s that a query is needed: %s', (closed, isQueried) => {
  expect(findDurationQuery(createTestCast({ opened: '12:00', closed }), 80) !== null).toBe(isQueried);
});

it('queries 1,800 t for a cast that is estimated at 180 t', () => {
  expect(findImplausibility(CAST_INPUTS.ironT, 1800, 180)).toMatch(/far from the expected 180/);
});
