import { sumBy } from '@/lib/core/arithmetic';
import { buildRecord } from '@/lib/core/records';
import { toIsoString } from '@/lib/display/clockTime';
import { formatNumber } from '@/lib/display/formatNumber';
import type { ProgressListener } from '@/lib/import/cells';
import { mapInBatches } from '@/lib/import/mapInBatches';
import { createId } from '@/lib/storage/createId';
import type { SqlConnection } from '@/lib/storage/database';
import {
  deleteRecord,
  findRecord,
  listRecords,
  saveRecord,
  saveRecords,
  type StoredRecord,
  type Table,
} from '@/lib/storage/records';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { DAY_RECORDS_TABLE, type DayRecord } from '@/lib/storage/tables/operations/dayRecords';
import { LADLE_WEIGHTS_TABLE } from '@/lib/storage/tables/operations/ladleWeights';
import {
  LOG_IMPORTS_TABLE,
  type FilledFields,
  type LogImport,
} from '@/lib/storage/tables/operations/logImports';
import type { LogContext, LogEntries } from './logEntries';
import { planCastRecords, type CastPlan } from './planCastRecords';
import { planDayRecords, type DayPlan } from './planDayRecords';
import { findLogDays } from './summarizeLog';

/** What importing some entries would do to the stored log. */
export interface ImportCounts {
  added: LogImport['counts'];
  knownCount: number;
  differingCount: number;
}

type ImportPlan = Omit<CastPlan, 'knownCount'> & Pick<DayPlan, 'filledDays'> & { counts: ImportCounts };

const SAVE_BATCH_SIZE = 1000;

async function planImport(
  connection: SqlConnection,
  furnaceId: string,
  entries: LogEntries,
  importId: string,
): Promise<ImportPlan> {
  const castPlan = await planCastRecords(connection, furnaceId, entries.casts, importId);
  const { filledDays, knownCount, differingCount } = await planDayRecords(
    connection,
    furnaceId,
    entries.days,
    importId,
  );
  const added = {
    casts: castPlan.casts.length + castPlan.filledCasts.length,
    samples: castPlan.samples.length,
    weights: castPlan.weights.length,
    days: filledDays.length,
  };
  return {
    ...castPlan,
    filledDays,
    counts: { added, knownCount: castPlan.knownCount + knownCount, differingCount },
  };
}

export async function countLogImport(
  connection: SqlConnection,
  furnaceId: string,
  entries: LogEntries,
): Promise<ImportCounts> {
  return (await planImport(connection, furnaceId, entries, '')).counts;
}

function groupFilledFields(filled: readonly { record: StoredRecord; keys: string[] }[]): FilledFields[] {
  const groups = new Map<string, FilledFields>();
  for (const { record, keys } of filled) {
    if (!groups.get(keys.join())?.ids.push(record.id)) groups.set(keys.join(), { keys, ids: [record.id] });
  }
  return [...groups.values()];
}

/**
 * Stores what is new in `entries`, and the record by which that can be undone. It must run in one
 * transaction, so that a rejection by `onProgress` leaves the log as it was.
 */
export async function saveLogImport(
  connection: SqlConnection,
  context: LogContext,
  fileName: string,
  entries: LogEntries,
  onProgress?: ProgressListener,
): Promise<LogImport> {
  const [id, furnaceId] = [createId(), context.furnace.id];
  await onProgress?.({ fraction: 0, message: 'Comparing with the log' });
  const plan = await planImport(connection, furnaceId, entries, id);
  const totalCount = sumBy(Object.values(plan.counts.added), (count) => count);
  let savedCount = 0;
  const saveAll = <Item extends StoredRecord>(
    table: Table<Item>,
    records: readonly Item[],
  ): Promise<unknown> =>
    mapInBatches(records, SAVE_BATCH_SIZE, async (batch) => {
      const message = `${formatNumber(savedCount, 0)} of ${formatNumber(totalCount, 0)} saved`;
      await onProgress?.({ fraction: savedCount / totalCount, message });
      await saveRecords(connection, table, batch);
      savedCount += batch.length;
    });
  await saveAll(CASTS_TABLE, [...plan.casts, ...plan.filledCasts.map(({ record }) => record)]);
  await saveAll(CAST_SAMPLES_TABLE, plan.samples);
  await saveAll(LADLE_WEIGHTS_TABLE, plan.weights);
  await saveAll(
    DAY_RECORDS_TABLE,
    plan.filledDays.map(({ record }) => record),
  );
  await onProgress?.({ fraction: 1, message: 'Finishing' });
  const logImport = {
    id,
    furnaceId,
    createdAt: toIsoString(Date.now()),
    fileName,
    ...findLogDays(entries, context.calendar.timeZone),
    counts: plan.counts.added,
    filledCasts: groupFilledFields(plan.filledCasts),
    filledDays: groupFilledFields(plan.filledDays),
  };
  await saveRecord(connection, LOG_IMPORTS_TABLE, logImport);
  return logImport;
}

function listByIds<Item extends StoredRecord>(
  connection: SqlConnection,
  table: Table<Item>,
  ids: readonly string[],
): Promise<Item[]> {
  return listRecords(connection, table, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Returns whether an import created `record`, and nothing is left in it. */
function isLeftEmpty({ importId, values, note, isBurdenUsed }: DayRecord): boolean {
  return (
    Boolean(importId) &&
    note === '' &&
    !isBurdenUsed &&
    Object.values(values).every((value) => value === null)
  );
}

/** Removes every record and value that the import `importId` added. What was entered beside them stays. */
export async function undoLogImport(connection: SqlConnection, importId: string): Promise<void> {
  const logImport = await findRecord(connection, LOG_IMPORTS_TABLE, importId);
  if (!logImport) return;
  for (const { name } of [CAST_SAMPLES_TABLE, LADLE_WEIGHTS_TABLE, CASTS_TABLE]) {
    await connection.runAsync(
      `DELETE FROM ${name} WHERE furnace_id = ? AND iif(json_valid(data), data ->> 'importId', NULL) = ?`,
      [logImport.furnaceId, importId],
    );
  }
  for (const { keys, ids } of logImport.filledCasts) {
    const casts = await listByIds(connection, CASTS_TABLE, ids);
    await saveRecords(
      connection,
      CASTS_TABLE,
      casts.map((cast) => ({ ...cast, ...buildRecord(keys, () => null) })),
    );
  }
  for (const { keys, ids } of logImport.filledDays) {
    const records = (await listByIds(connection, DAY_RECORDS_TABLE, ids)).map((record) => ({
      ...record,
      values: { ...record.values, ...buildRecord(keys, () => null) },
    }));
    await saveRecords(
      connection,
      DAY_RECORDS_TABLE,
      records.filter((record) => !isLeftEmpty(record)),
    );
    for (const { id } of records.filter(isLeftEmpty)) await deleteRecord(connection, DAY_RECORDS_TABLE, id);
  }
  await deleteRecord(connection, LOG_IMPORTS_TABLE, importId);
}
