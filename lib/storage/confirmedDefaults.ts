import { z } from 'zod';
import type { SqlConnection } from './database';
import { findRecord, listReadableRecords, saveRecord, type Table } from './records';

/** The empty inputs of one `InputGroup` whose defaults the user has accepted. They keep following their source. */
const confirmedDefaultsSchema = z.object({ id: z.string(), inputIds: z.array(z.string()) });

export const CONFIRMED_DEFAULTS_TABLE: Table<z.infer<typeof confirmedDefaultsSchema>> = {
  name: 'confirmed_defaults',
  schema: confirmedDefaultsSchema,
};

/** Returns the ids of the confirmed inputs of `groupIds`, each as "group id/input id". */
export async function listConfirmedDefaults(
  connection: SqlConnection,
  groupIds: readonly string[],
): Promise<string[]> {
  const { records } = await listReadableRecords(
    connection,
    CONFIRMED_DEFAULTS_TABLE,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(groupIds)],
  );
  return records.flatMap(({ id, inputIds }) => inputIds.map((inputId) => `${id}/${inputId}`));
}

export async function confirmDefaults(
  connection: SqlConnection,
  groupId: string,
  inputIds: readonly string[],
): Promise<void> {
  const stored = await findRecord(connection, CONFIRMED_DEFAULTS_TABLE, groupId);
  await saveRecord(connection, CONFIRMED_DEFAULTS_TABLE, {
    id: groupId,
    inputIds: [...new Set([...(stored?.inputIds ?? []), ...inputIds])],
  });
}
