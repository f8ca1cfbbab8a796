import { FURNACE_INPUTS } from '@/lib/features/furnace/setup/furnaceInputs';
import { nameSchema } from '@/lib/inputs/names';
import type { SyncedRecord } from '@/lib/storage/recordCells';
import type { Table } from '@/lib/storage/records';
import type { SyncScope } from '@/lib/storage/syncedRecords';
import { BURDENS_TABLE } from '@/lib/storage/tables/furnace/burdens';
import { FURNACES_TABLE, type Furnace } from '@/lib/storage/tables/furnace/furnaces';

/** A furnace cannot open without its record in each of these. */
export const REQUIRED_TABLES: readonly Table[] = [FURNACES_TABLE, BURDENS_TABLE];
const RESERVED_FIELDS = ['id', 'furnaceId'];
const FIELD_PATTERN = /^[a-z]\w*$/i;

function isKnownTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Every shift screen loops over the counts and converts with the time zone, so they must be usable. */
function isUsableFurnace(furnace: Furnace): boolean {
  const areCountsValid = (['tuyereCount', 'tapholeCount'] as const).every((key) => {
    const count = furnace[key];
    return count === null || (Number.isInteger(count) && count >= 1 && count <= FURNACE_INPUTS[key].max);
  });
  return (
    areCountsValid &&
    !furnace.isSample &&
    !furnace.isExercise &&
    nameSchema.safeParse(furnace.name).success &&
    isKnownTimeZone(furnace.timeZone)
  );
}

/** Returns whether `record` may be in a furnace file. A sender leaves any other out, and a receiver refuses it. */
export function isValidRecord(
  { table, furnaceId }: SyncScope,
  { id, data, deletion }: SyncedRecord,
): boolean {
  const fields = Object.keys(data);
  // A combined record points to a smaller id, so that a chain of them ends.
  if (deletion)
    return !REQUIRED_TABLES.includes(table) && fields.length === 0 && (deletion === true || deletion < id);
  if (fields.some((field) => RESERVED_FIELDS.includes(field) || !FIELD_PATTERN.test(field))) return false;
  if (table !== FURNACES_TABLE) return table.schema.safeParse({ ...data, id, furnaceId }).success;
  const furnace = FURNACES_TABLE.schema.safeParse({ ...data, id }).data;
  return id === furnaceId && furnace !== undefined && isUsableFurnace(furnace);
}
