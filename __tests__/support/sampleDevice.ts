import { addSampleFurnace } from '@/lib/features/dashboard/sample/addSampleFurnace';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { createTestDatabase } from './createTestDatabase';

/** Returns a database with the sample furnace and its history, created at `now` on a phone in `timeZone`. */
export async function createSampleDevice({
  now = '2027-03-10T13:20:30Z',
  timeZone = 'UTC',
  seed = undefined,
} = {}) {
  const { connection, database } = await createTestDatabase();
  const zoneSpy = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ ...Intl.DateTimeFormat().resolvedOptions(), timeZone });
  const nowMs = Date.parse(now);
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  const furnaceId = await database.write((transaction) => addSampleFurnace(transaction, seed));
  zoneSpy.mockRestore();
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  return {
    connection,
    database,
    furnaceBurden,
    furnace: furnaceBurden.furnace,
    nowMs: nowMs - (nowMs % 60_000),
  };
}
