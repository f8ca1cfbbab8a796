import { toIsoString } from '@/lib/display/clockTime';
import { formatQuantity } from '@/lib/display/formatNumber';
import { abridgeNames } from '@/lib/features/operations/cooling/roundStatus';
import { createId } from '@/lib/storage/createId';
import type { DatabaseOperation, SqlConnection } from '@/lib/storage/database';
import { saveRecord } from '@/lib/storage/records';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import { WEAR_EVENTS_TABLE, type CarbonRise } from '@/lib/storage/tables/operations/wearRounds';
import type { WearPoint } from '@/lib/storage/tables/operations/wearSetup';
import { evaluateWear } from './evaluateWear';
import { readWearRecords } from './wearRecords';

async function readCarbonByKey(connection: SqlConnection, furnace: Furnace): Promise<Map<string, number>> {
  const nowMs = Date.now();
  const { points } = evaluateWear(await readWearRecords(connection, furnace, nowMs), nowMs);
  return new Map(
    points.flatMap(({ point, condition: { remaining } }) =>
      remaining ? [[point.key, remaining.carbonMm]] : [],
    ),
  );
}

/** Runs `operation`, which edits the lining, a point or the radius, and returns the remaining carbon that it raised. */
export async function listCarbonRises(
  connection: SqlConnection,
  furnace: Furnace,
  operation: DatabaseOperation<unknown>,
): Promise<CarbonRise[]> {
  const oldCarbon = await readCarbonByKey(connection, furnace);
  await operation(connection);
  return [...(await readCarbonByKey(connection, furnace))]
    .map(([key, toMm]) => ({ key, fromMm: oldCarbon.get(key) ?? toMm, toMm }))
    .filter(({ fromMm, toMm }) => toMm > fromMm);
}

/** Adds `rises` and their `reason` to the history of `furnaceId`. */
export function recordCarbonRises(
  connection: SqlConnection,
  furnaceId: string,
  rises: CarbonRise[],
  reason: string,
): Promise<void> {
  return saveRecord(connection, WEAR_EVENTS_TABLE, {
    id: createId(),
    furnaceId,
    kind: 'setupCorrection',
    at: toIsoString(Date.now()),
    note: reason,
    rises,
  });
}

/** Returns a text such as "Level 3 from 550 mm to 700 mm". */
export function describeCarbonRises(rises: readonly CarbonRise[], points: readonly WearPoint[]): string {
  const texts = points.flatMap(({ key, name }) =>
    rises
      .filter((rise) => rise.key === key)
      .map(
        ({ fromMm, toMm }) =>
          `${name} from ${formatQuantity(fromMm, 0, 'mm')} to ${formatQuantity(toMm, 0, 'mm')}`,
      ),
  );
  return abridgeNames(texts);
}
