import { addCast, createSender } from '@/__tests__/support/testPhone';
import { readAuthorNames } from '@/lib/storage/syncedRecords';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

it('returns the name only for a record that was created after the name was set', async () => {
  const { connection } = await createSender();
  await addCast(connection, '2027-03-10T06:00:00.000Z', null, { id: 'earlier' });
  await updatePreferences(connection, { userName: 'A shift' });
  await addCast(connection, '2027-03-10T09:00:00.000Z', null, { id: 'later' });

  expect(await readAuthorNames(connection, CASTS_TABLE, ['earlier', 'later'])).toEqual({ later: 'A shift' });
});
