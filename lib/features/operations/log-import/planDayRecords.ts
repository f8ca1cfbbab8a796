import { buildRecord, getKeys } from '@/lib/core/records';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { FUEL_DEFINITIONS, FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import type { SqlConnection } from '@/lib/storage/database';
import { listRecords } from '@/lib/storage/records';
import {
  createDayRecord,
  DAY_RECORDS_TABLE,
  type DayRecord,
  type DayValueKey,
} from '@/lib/storage/tables/operations/dayRecords';
import type { DayEntry } from './logEntries';

export interface DayPlan {
  /** New and stored records, with the empty values of `keys` filled. */
  filledDays: { record: DayRecord; keys: string[] }[];
  /** The days that add nothing. */
  knownCount: number;
  /** The days for which the file has another value than the stored one, which is kept. */
  differingCount: number;
}

/** A fuel is entered as its amount or as its rate, so either one makes it entered. */
function isEntered({ values }: DayRecord, key: DayValueKey): boolean {
  const fuelKeys = FUELS.map((fuel): DayValueKey[] => [
    FUEL_DEFINITIONS[fuel].amountKey,
    FUEL_RATE_KEYS[fuel],
  ]).find((keys) => keys.includes(key));
  return (fuelKeys ?? [key]).some((other) => values[other] !== null);
}

/** Returns the values that `entries` add to the day records of `furnaceId`. Nothing that is entered is replaced. */
export async function planDayRecords(
  connection: SqlConnection,
  furnaceId: string,
  entries: readonly DayEntry[],
  importId: string,
): Promise<DayPlan> {
  const storedRecords = await listRecords(
    connection,
    DAY_RECORDS_TABLE,
    'WHERE furnace_id = ? AND day IN (SELECT value FROM json_each(?))',
    [furnaceId, JSON.stringify(entries.map(({ day }) => day))],
  );
  const recordsByDay = new Map(storedRecords.map((record) => [record.day, record]));
  const plan: DayPlan = { filledDays: [], knownCount: 0, differingCount: 0 };
  for (const { day, values } of entries) {
    const stored = recordsByDay.get(day);
    const record = stored ?? { ...createDayRecord(furnaceId, day), importId };
    const keys = getKeys(values).filter((key) => !stored || !isEntered(stored, key));
    if (getKeys(values).some((key) => record.values[key] !== null && record.values[key] !== values[key]))
      plan.differingCount += 1;
    if (keys.length === 0) plan.knownCount += 1;
    else
      plan.filledDays.push({
        record: {
          ...record,
          values: { ...record.values, ...buildRecord(keys, (key) => values[key] ?? null) },
        },
        keys,
      });
  }
  return plan;
}
