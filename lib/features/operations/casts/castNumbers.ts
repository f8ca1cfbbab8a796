import { DAY_MARGIN_MS } from '@/lib/features/operations/days/resolveDays';
import type { SqlConnection } from '@/lib/storage/database';

/** The casts and samples that are searched for the last number. */
const RECENT_RECORD_COUNT = 30;

/** Returns `castNo` with its last run of digits counted on, as "A-0100" after "A-0099". Without digits it returns null. */
export function incrementCastNumber(castNo: string): string | null {
  const match = /^(.*?)(\d{1,15})(\D*)$/.exec(castNo);
  return match && match[1] + String(Number(match[2]) + 1).padStart(match[2].length, '0') + match[3];
}

/** Returns the number after that of the latest cast or sample, skipping those in recent use. It is null until one has a number. */
export async function findNextCastNumber(
  connection: SqlConnection,
  furnaceId: string,
): Promise<string | null> {
  const rows = await connection.getAllAsync<{ castNo: string | null; at: string }>(
    `SELECT * FROM (SELECT cast_no AS castNo, opened_at AS at FROM casts WHERE furnace_id = ?1 ORDER BY opened_at DESC LIMIT ?2)
     UNION ALL
     SELECT * FROM (SELECT cast_no, at FROM cast_samples
       WHERE furnace_id = ?1 AND NOT EXISTS (SELECT 1 FROM casts WHERE casts.id = cast_id) ORDER BY at DESC LIMIT ?2)
     ORDER BY at DESC`,
    [furnaceId, RECENT_RECORD_COUNT],
  );
  const last = rows.find(({ castNo }) => castNo !== null);
  if (!last?.castNo) return null;
  const usedNumbers = new Set(
    rows
      .filter(({ at }) => Date.parse(last.at) - Date.parse(at) <= DAY_MARGIN_MS)
      .map(({ castNo }) => castNo),
  );
  let next = incrementCastNumber(last.castNo);
  while (next !== null && usedNumbers.has(next)) next = incrementCastNumber(next);
  return next;
}
