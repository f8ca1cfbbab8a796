import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { createTestCast, DRY_CAST, getTimeMs, SMALL_FURNACE } from '@/__tests__/support/shiftRecords';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { findCastError } from '@/lib/features/operations/casts/casts';
import { readHearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { listLogPage } from '@/lib/storage/listLogPage';
import { saveRecords, UnreadableRecordError } from '@/lib/storage/records';
import { CASTS_TABLE, selectCasts } from '@/lib/storage/tables/operations/casts';

const furnaceId = SMALL_FURNACE.furnace.id;
let connection;

beforeEach(async () => {
  ({ connection } = await createTestDatabase());
  await addFurnace(connection, SMALL_FURNACE);
  await saveRecords(connection, CASTS_TABLE, [DRY_CAST]);
});

it.each([
  [{ opened: '14:05' }, 'openedAt', /14:05 is in the future/],
  [{ opened: '13:00', closed: '12:50' }, 'closedAt', /close is before the taphole was opened at 13:00/],
  [{ opened: '13:00', slag: '12:50' }, 'slagStartedAt', /before the taphole was opened/],
  [{ opened: '13:00', slag: '13:40', closed: '13:30' }, 'slagStartedAt', /after the close at 13:30/],
  [{ opened: '11:30' }, 'openedAt', /overlaps the cast opened on taphole 1 at 11:00/],
])('rejects the cast %j at its field %s', async (times, field, expectedMessage) => {
  expect(await findCastError(connection, createTestCast(times), getTimeMs('14:00'))).toEqual({
    field,
    message: expect.stringMatching(expectedMessage),
  });
});

it('accepts an overlap on another taphole', async () => {
  expect(
    await findCastError(connection, createTestCast({ opened: '11:30', tapholeNo: 2 }), getTimeMs('14:00')),
  ).toBeNull();
});

it('accepts a cast that opens in the minute in which the last one closed', async () => {
  expect(await findCastError(connection, createTestCast({ opened: '12:00' }), getTimeMs('14:00'))).toBeNull();
});

it('reads only the last cast from before the balance window', async () => {
  await saveRecords(connection, CASTS_TABLE, [createTestCast({ opened: '08:00', closed: '09:00' })]);

  expect((await readHearthLog(connection, furnaceId, getTimeMs('12:00', 20))).casts).toEqual([DRY_CAST]);
});

it('rejects a balance with an unreadable cast', async () => {
  await connection.runAsync(`UPDATE casts SET data = json_remove(data, '$.tapholeNo')`, []);

  await expect(readHearthLog(connection, furnaceId, getTimeMs('13:00'))).rejects.toThrow(
    UnreadableRecordError,
  );
});

it('pages through casts of equal time without a gap or a repeat', async () => {
  const casts = Array.from({ length: 45 }, () => createTestCast({ opened: '13:00' }));
  await saveRecords(connection, CASTS_TABLE, casts);
  const pagedIds = [];
  let cursor = null;

  do {
    const page = await listLogPage(connection, selectCasts(furnaceId), cursor);
    pagedIds.push(...page.records.map((cast) => cast.id));
    cursor = page.nextCursor;
  } while (cursor);

  expect(pagedIds).toEqual([
    ...casts
      .map((cast) => cast.id)
      .sort()
      .reverse(),
    DRY_CAST.id,
  ]);
});
