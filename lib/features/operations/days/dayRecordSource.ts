import { MS_PER_DAY } from '@/lib/core/constants';
import { RECENT_DAY_COUNT } from '@/lib/engine/operations/days/outputRates';
import { isDefaultBurden } from '@/lib/features/furnace/burden/createBurden';
import type { ProductionDay } from '@/lib/features/operations/shifts/productionDays';
import type { SqlConnection } from '@/lib/storage/database';
import { deleteRecord, findRecord, readFurnaceRecord, saveRecord } from '@/lib/storage/records';
import type { RecordSource } from '@/lib/storage/recordSource';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import {
  createDayRecord,
  DAY_RECORDS_TABLE,
  type DayRecord,
} from '@/lib/storage/tables/operations/dayRecords';
import { LOG_SETTINGS_TABLE } from '@/lib/storage/tables/operations/logSettings';
import { readBurdenAt } from './summarizeBurden';

/** The record of one day, which is not stored until the user enters or accepts something. */
export interface DayDraft {
  record: DayRecord;
  isStored: boolean;
}

async function createDraftRecord(
  connection: SqlConnection,
  furnaceId: string,
  day: ProductionDay,
): Promise<DayRecord | null> {
  const furnaceBurden = await findFurnaceBurden(connection, furnaceId);
  if (!furnaceBurden) return null;
  const { inputs } = await readFurnaceRecord(connection, LOG_SETTINGS_TABLE, furnaceId);
  // A typical burden is no record of the day, and today's burden and blast say little about a day long past.
  const isRecent = Date.now() - day.endMs < RECENT_DAY_COUNT * MS_PER_DAY;
  return {
    ...createDayRecord(furnaceId, day.day),
    burden: await readBurdenAt(connection, furnaceBurden, (day.startMs + day.endMs) / 2),
    isBurdenUsed: isRecent && !isDefaultBurden(furnaceBurden),
    normalBlastNm3min: isRecent ? inputs.normalBlastNm3min : null,
  };
}

/** An update that sets `isStored` stores the record, and one that clears it deletes the record. */
export function selectDayDraft(furnaceId: string, day: ProductionDay): RecordSource<DayDraft> {
  const { id } = createDayRecord(furnaceId, day.day);
  return {
    key: [DAY_RECORDS_TABLE.name, id],
    async findValue(connection) {
      const storedRecord = await findRecord(connection, DAY_RECORDS_TABLE, id);
      const record = storedRecord ?? (await createDraftRecord(connection, furnaceId, day));
      return record && { record, isStored: storedRecord !== null };
    },
    saveValue: (connection, { record, isStored }) =>
      isStored
        ? saveRecord(connection, DAY_RECORDS_TABLE, record)
        : deleteRecord(connection, DAY_RECORDS_TABLE, id),
  };
}
