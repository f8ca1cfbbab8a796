import { sumBy } from '@/lib/core/arithmetic';
import { formatCount } from '@/lib/display/formatNumber';
import type { SqlConnection } from '@/lib/storage/database';
import type { Table } from '@/lib/storage/records';

type EntryNames = [singular: string, plural?: string];

const NAMES_BY_TABLE: Partial<Record<string, EntryNames>> = {
  casts: ['cast'],
  cast_samples: ['analysis', 'analyses'],
  ladle_weights: ['ladle weight'],
  delays: ['delay'],
  day_records: ['day record'],
  monthly_targets: ['monthly target'],
  corrections: ['correction'],
  burden_changes: ['burden change'],
  recipes: ['recipe'],
  operating_periods: ['operating period'],
  hearth_readings: ['hearth reading'],
  tuyere_rounds: ['tuyere round'],
  taphole_logs: ['taphole check'],
  cooling_circuits: ['cooling circuit'],
  cooling_rounds: ['cooling round'],
  wear_points: ['thermocouple point'],
  wear_readings: ['thermocouple round'],
  shift_notes: ['shift note'],
  watch_items: ['watch item'],
  incidents: ['incident'],
  plans: ['plan'],
};
const OTHER_NAMES: EntryNames = ['other entry', 'other entries'];

/**
 * Returns texts such as "2 casts" for the entries of sample `furnaceId` that the user added or changed. Only those
 * have a row in `sync_records`.
 */
export async function listUserEntries(
  connection: SqlConnection,
  tables: readonly Table[],
  furnaceId: string,
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ tableName: string; count: number }>(
    `SELECT table_name AS tableName, count(*) AS count FROM sync_records
     WHERE furnace_id = ?1 AND record_id <> ?1 AND deleted_data IS NULL GROUP BY table_name ORDER BY count DESC`,
    [furnaceId],
  );
  const texts = rows.flatMap(({ tableName, count }) => {
    const names = NAMES_BY_TABLE[tableName];
    return names ? formatCount(count, ...names) : [];
  });
  const otherRows = rows.filter(
    ({ tableName }) =>
      !NAMES_BY_TABLE[tableName] && tables.some(({ name, label }) => name === tableName && label),
  );
  const otherCount = sumBy(otherRows, ({ count }) => count);
  return otherCount > 0 ? [...texts, formatCount(otherCount, ...OTHER_NAMES)] : texts;
}
