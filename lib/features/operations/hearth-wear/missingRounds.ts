import type { SqlConnection } from '@/lib/storage/database';
import { readPreferences, updatePreferences } from '@/lib/storage/tables/system/preferences';

/**
 * A routine furnace file leaves out most old rounds, and names them by the end of their ids. A phone that lacks one
 * cannot tell the campaign's worst reading after an exclusion or a corrected lining, so its history is incomplete.
 */
export const ROUND_KEY_LENGTH = 8;

/** Returns the keys of the rounds of `furnaceId` that another phone has and this one lacks. */
export async function readMissingRoundKeys(connection: SqlConnection, furnaceId: string): Promise<string[]> {
  return (await readPreferences(connection)).missingWearRoundKeys[furnaceId] ?? [];
}

/** Returns the keys of the rounds that this phone knows of and that a file with the rounds `sentIds` leaves out. */
export async function listOmittedRoundKeys(
  connection: SqlConnection,
  furnaceId: string,
  sentIds: readonly string[],
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ key: string }>(
    `SELECT substr(id, -${ROUND_KEY_LENGTH}) AS key FROM wear_readings
     WHERE furnace_id = ? AND id NOT IN (SELECT value FROM json_each(?))`,
    [furnaceId, JSON.stringify(sentIds)],
  );
  return [...rows.map(({ key }) => key), ...(await readMissingRoundKeys(connection, furnaceId))];
}

/** Notes which rounds this phone lacks after merging a file that left out `omittedKeys`. A deleted round is not missing. */
export async function updateMissingRounds(
  connection: SqlConnection,
  furnaceId: string,
  omittedKeys: readonly string[],
  isNewFurnace: boolean,
): Promise<void> {
  const { missingWearRoundKeys } = await readPreferences(connection);
  const storedKeys = missingWearRoundKeys[furnaceId] ?? [];
  const rows = await connection.getAllAsync<{ key: string }>(
    `SELECT value AS key FROM json_each(?2)
     EXCEPT SELECT substr(id, -${ROUND_KEY_LENGTH}) FROM wear_readings WHERE furnace_id = ?1
     EXCEPT SELECT substr(record_id, -${ROUND_KEY_LENGTH}) FROM sync_records
       WHERE furnace_id = ?1 AND table_name = 'wear_readings' AND deleted_data IS NOT NULL`,
    [furnaceId, JSON.stringify([...omittedKeys, ...(isNewFurnace ? [] : storedKeys)])],
  );
  if (rows.length + storedKeys.length > 0)
    await updatePreferences(connection, {
      missingWearRoundKeys: { ...missingWearRoundKeys, [furnaceId]: rows.map(({ key }) => key) },
    });
}
