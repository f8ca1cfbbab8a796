import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { addFurnace, createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createCast } from '@/lib/features/operations/casts/casts';
import { readLogPeriod } from '@/lib/features/operations/trends/logDays';
import { createId } from '@/lib/storage/createId';
import { saveRecord } from '@/lib/storage/records';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { createDayRecord, DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';
import { LADLE_WEIGHTS_TABLE } from '@/lib/storage/tables/operations/ladleWeights';
import { createMonthlyTarget, MONTHLY_TARGETS_TABLE } from '@/lib/storage/tables/operations/monthlyTargets';
import { createTestDatabase } from './createTestDatabase';

/** Returns the UTC `time` ("13:20") on `day` of January 2027 in epoch milliseconds. */
export function getLogTime(day, time) {
  return Date.parse(`2027-01-${String(day).padStart(2, '0')}T${time}Z`);
}

const getLogTimestamp = (day, time) => new Date(getLogTime(day, time)).toISOString();

/** Returns a stored 2,200 m³ furnace on UTC with its own burden, and functions that add records to its log. */
export async function createLogDevice(fields = {}) {
  const { connection } = await createTestDatabase();
  const sample = createSampleFurnace();
  const furnaceBurden = {
    ...sample,
    furnace: { ...sample.furnace, name: 'BF 2', isSample: false, timeZone: 'UTC', ...fields },
  };
  await addFurnace(connection, furnaceBurden);
  return { furnaceBurden, ...createLogWriter(connection, furnaceBurden) };
}

export function createLogWriter(connection, furnaceBurden) {
  const furnaceId = furnaceBurden.furnace.id;
  async function addRecord(table, fields) {
    const record = table.schema.parse({ id: createId(), furnaceId, ...fields });
    await saveRecord(connection, table, record);
    return record;
  }
  return {
    connection,
    furnaceId,
    addRecord,
    /** Adds a cast that closes at `time`, 100 minutes after it opened. */
    addCast: (day, time, fields = {}) =>
      addRecord(CASTS_TABLE, {
        ...createCast(furnaceId, 1, getLogTime(day, time) - 100 * MS_PER_MINUTE),
        closedAt: getLogTimestamp(day, time),
        isDry: true,
        ...fields,
      }),
    addSample: (day, time, values, fields = {}) =>
      addRecord(CAST_SAMPLES_TABLE, { at: getLogTimestamp(day, time), values, ...fields }),
    addLadle: (day, time, ironT, fields = {}) =>
      addRecord(LADLE_WEIGHTS_TABLE, { at: getLogTimestamp(day, time), ironT, ...fields }),
    addDelay(day, time, hours, cause, fields = {}) {
      const endedAt = new Date(getLogTime(day, time) + hours * MS_PER_HOUR).toISOString();
      return addRecord(DELAYS_TABLE, {
        cause,
        kind: 'off',
        startedAt: getLogTimestamp(day, time),
        endedAt,
        confirmedAt: endedAt,
        ...fields,
      });
    },
    addDay: (day, values, fields = {}) =>
      addRecord(DAY_RECORDS_TABLE, {
        ...createDayRecord(furnaceId, `2027-01-${String(day).padStart(2, '0')}`),
        values,
        ...fields,
      }),
    addTargets: (values) =>
      addRecord(MONTHLY_TARGETS_TABLE, { ...createMonthlyTarget(furnaceId, '2027-01'), values }),
    readDays: (firstDay, lastDay = firstDay) =>
      readLogPeriod(
        connection,
        furnaceBurden,
        {
          firstDay: getLogTimestamp(firstDay, '00:00').slice(0, 10),
          lastDay: getLogTimestamp(lastDay, '00:00').slice(0, 10),
        },
        getLogTime(31, '12:00'),
      ),
  };
}

/** Adds the worked example of the daily figures as 12 January. */
export async function addExampleDay({ addCast, addSample, addDelay, addDay }) {
  await addDay(
    12,
    { outputT: 4600, cokeT: 1790, cokeMoisturePct: 4, nutCokeT: 140, nutCokeMoisturePct: 5, coalT: 690 },
    { normalBlastNm3min: 4000 },
  );
  await addDelay(12, '08:00', 1, 'tuyere');
  await addDelay(12, '11:00', 0.5, 'ladles');
  await addDelay(12, '14:00', 3, 'condition', { kind: 'reduced', flowNm3min: 2800, normalFlowNm3min: 4000 });
  for (const [time, siPct, ironT] of [
    ['08:00', 0.45, 500],
    ['11:00', 0.6, 450],
    ['14:00', 0.85, 250],
    ['17:00', 0.5, 400],
  ]) {
    const cast = await addCast(12, time, { ironT });
    await addSample(12, time, { siPct }, { castId: cast.id });
  }
}

/** Returns `furnaceBurden` with `addedKg` more of each material of `type`. */
export function changeCharge(furnaceBurden, type, addedKg) {
  return {
    ...furnaceBurden,
    materials: furnaceBurden.materials.map((material) =>
      material.type === type ? { ...material, chargeKg: material.chargeKg + addedKg } : material,
    ),
  };
}
