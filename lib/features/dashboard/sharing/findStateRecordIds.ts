import { MS_PER_HOUR } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { createReadingConverter } from '@/lib/features/operations/hearth-wear/countedReadings';
import { readWearRecords } from '@/lib/features/operations/hearth-wear/wearRecords';
import { listUnitNumbers } from '@/lib/features/operations/shifts/listUnitNumbers';
import type { SqlConnection } from '@/lib/storage/database';
import { MAX_TIMESTAMP } from '@/lib/storage/listLogPage';
import { listRecords, type Table } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { listLatestTapholeLogs, TAPHOLE_LOGS_TABLE } from '@/lib/storage/tables/operations/tapholeLogs';
import { listLatestTuyereLogs, TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';
import { WEAR_ROUNDS_TABLE } from '@/lib/storage/tables/operations/wearRounds';

/** An imported round holds the readings of one day, which a clock change can lengthen. */
const MAX_ROUND_SPAN_MS = 25 * MS_PER_HOUR;

/**
 * Returns the rounds that hold each hearth sensor's worst and latest readings, and every past high. Without them, the
 * receiver would show more carbon than is left.
 */
async function listDecisiveWearRoundIds(connection: SqlConnection, furnace: Furnace): Promise<string[]> {
  const { histories } = await readWearRecords(connection, furnace, Date.now());
  const timesByKey = Object.entries(histories).map(([key, { thinnest, mostWorn, hottest, recent }]) => ({
    key,
    timesMs: [thinnest, mostWorn, hottest, ...recent].flatMap((reading) => reading?.atMs ?? []),
  }));
  const spans = [...new Set(timesByKey.flatMap(({ timesMs }) => timesMs))].map((timeMs) =>
    [timeMs - MAX_ROUND_SPAN_MS, timeMs].map(toIsoString),
  );
  const rounds = await listRecords(
    connection,
    WEAR_ROUNDS_TABLE,
    `WHERE id IN (
       SELECT round.id FROM json_each(?1) AS span CROSS JOIN wear_readings AS round
       WHERE furnace_id = ?2 AND at BETWEEN span.value ->> 0 AND span.value ->> 1
       UNION SELECT id FROM wear_readings WHERE furnace_id = ?2 AND data ->> 'coversUntil' IS NOT NULL)`,
    [JSON.stringify(spans), furnace.id],
  );
  const decisiveRounds = rounds.filter((round) => {
    const convertValues = createReadingConverter(round);
    const isDecisive = timesByKey.some(({ key, timesMs }) => {
      const values = round.readings[key];
      return values && timesMs.includes(convertValues(values).atMs);
    });
    return isDecisive || round.coversUntil !== null;
  });
  return decisiveRounds.map(({ id }) => id);
}

/**
 * Returns the records of `table`, of any age, that today's state follows from. Null for a table whose
 * `keptRecordFilter` names them. Throws when a record is unreadable or the setup is inconsistent.
 */
export async function findStateRecordIds(
  connection: SqlConnection,
  table: Table,
  furnace: Furnace,
): Promise<string[] | null> {
  const { tuyereCount, tapholeCount } = resolveFurnaceProfile(furnace);
  switch (table) {
    case WEAR_ROUNDS_TABLE:
      return listDecisiveWearRoundIds(connection, furnace);
    case TUYERE_ROUNDS_TABLE: {
      const logs = await listLatestTuyereLogs(
        connection,
        furnace.id,
        listUnitNumbers(tuyereCount),
        MAX_TIMESTAMP,
      );
      return logs.map(({ roundId }) => roundId);
    }
    case TAPHOLE_LOGS_TABLE: {
      const logs = await listLatestTapholeLogs(
        connection,
        furnace.id,
        listUnitNumbers(tapholeCount),
        MAX_TIMESTAMP,
      );
      return logs.flat().map(({ id }) => id);
    }
    default:
      return null;
  }
}
