import { createSampleDevice } from '@/__tests__/support/sampleDevice';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/core/constants';
import { evaluateBlast } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import {
  evaluateThermalState,
  readThermalLog,
} from '@/lib/features/operations/analyses/evaluateThermalState';
import { createCast, findCastError, findDurationQuery } from '@/lib/features/operations/casts/casts';
import { readCoolingStatus } from '@/lib/features/operations/cooling/coolingStatus';
import { findLeakAdvice, listDayQueries } from '@/lib/features/operations/days/dayAdvice';
import { getPlausibleDayRanges } from '@/lib/features/operations/days/plausibleDayValues';
import { findDelayError } from '@/lib/features/operations/delays/delays';
import { evaluateHearth } from '@/lib/features/operations/hearth/evaluateHearth';
import { readEnabledAlerts } from '@/lib/features/operations/hearth/hearthAlerts';
import { readHearthLog } from '@/lib/features/operations/hearth/hearthLog';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { readWearStatus } from '@/lib/features/operations/hearth-wear/wearStatus';
import { readB2Difference } from '@/lib/features/operations/measurements/readB2Difference';
import { readRecentPeriod } from '@/lib/features/operations/trends/logDays';
import { calculateLogFigure } from '@/lib/features/operations/trends/logFigures';
import { listRecords, saveRecord } from '@/lib/storage/records';
import { readBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CORRECTIONS_TABLE } from '@/lib/storage/tables/operations/corrections';
import { DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

async function evaluateHearthAt({ connection, furnaceBurden }, atMs) {
  const log = await readHearthLog(connection, furnaceBurden.furnace.id, atMs);
  return evaluateHearth(log, resolveHearthSettings(furnaceBurden, log.settings), atMs);
}

async function evaluateThermalStateAt({ connection, furnaceBurden }, atMs) {
  return evaluateThermalState(await readThermalLog(connection, furnaceBurden, { untilMs: atMs }), atMs);
}

afterAll(() => jest.restoreAllMocks());

describe.each([
  ['in the afternoon', {}],
  [
    'in the first minute of a production day',
    { now: '2027-01-01T00:30:00Z', timeZone: 'Asia/Kolkata', seed: 1 },
  ],
  ['an hour into a production day', { now: '2027-02-28T10:05:00Z', timeZone: 'America/Sao_Paulo', seed: 2 }],
  [
    'in the last minute of a production day',
    { now: '2028-02-29T21:59:59Z', timeZone: 'Asia/Shanghai', seed: 3 },
  ],
  ['just after summer time starts', { now: '2027-03-28T01:10:00Z', timeZone: 'Europe/Berlin', seed: 4 }],
  ['four days after summer time ends', { now: '2027-11-10T20:00:00Z', timeZone: 'America/Chicago', seed: 5 }],
])('a sample created %s', (_, options) => {
  let device, period, endedDays;
  beforeAll(async () => {
    device = await createSampleDevice(options);
    period = await readRecentPeriod(device.connection, device.furnaceBurden, 60, device.nowMs);
    endedDays = period.days.slice(0, -1);
  });

  it('stores the time zone of the phone', () => {
    expect(device.furnace.timeZone).toBe(options.timeZone ?? 'UTC');
  });

  it('derives the output of 60 days from their casts', () => {
    expect(endedDays.map(({ output }) => output?.source)).toEqual(Array(60).fill('casts'));
  });

  it('records the charges that make the output of each day', () => {
    for (const { record, output } of endedDays)
      expect(Math.abs(record.values.chargeCount * record.burden.hmPerChargeT - output.massT)).toBeLessThan(
        21,
      );
  });

  it('records a fuel rate within 12 kg/t of the burden on each day', () => {
    for (const day of endedDays) {
      const { cokeKgPerThm, coalKgPerThm } = day.record.burden;
      expect(Math.abs(calculateLogFigure('fuel', period, [day]) - cokeKgPerThm - coalKgPerThm)).toBeLessThan(
        12,
      );
    }
  });

  it('records slag analyses with the basicity of the burden', async () => {
    const { difference } = await readB2Difference(device.connection, device.furnaceBurden, device.nowMs);

    expect(Math.abs(difference)).toBeLessThan(0.02);
  });

  it('records no day value that the form would query', () => {
    const queries = endedDays.flatMap((day) => [
      ...listDayQueries(day, device.nowMs),
      ...Object.entries(getPlausibleDayRanges(day, device.furnace)).filter(([key, range]) => {
        const value = day.record.values[key];
        return value !== null && (value < range.min || value > range.max);
      }),
      ...[findLeakAdvice(day, endedDays) ?? []].flat(),
    ]);

    expect(queries).toEqual([]);
  });

  it('stores only casts and delays that their forms accept', async () => {
    const { connection, nowMs } = device;
    const { maxCastMin } = (await evaluateHearthAt(device, nowMs)).settings;
    const errors = [];
    for (const cast of await listRecords(connection, CASTS_TABLE))
      errors.push(await findCastError(connection, cast, nowMs), findDurationQuery(cast, maxCastMin));
    for (const delay of await listRecords(connection, DELAYS_TABLE))
      errors.push(await findDelayError(connection, delay, nowMs));

    expect(errors.length).toBeGreaterThan(1200);
    expect(errors.filter(Boolean)).toEqual([]);
  });

  it('evaluates the hearth as green and under half full', async () => {
    const { status, level } = await evaluateHearthAt(device, device.nowMs);

    expect(status).toBe('green');
    expect(level.levelPct).toBeLessThan(50);
  });

  it('evaluates the thermal state as normal', async () => {
    expect((await evaluateThermalStateAt(device, device.nowMs)).statusLabel.label).toBe('Normal');
  });

  it('evaluates the thermal state as cold in the cold spell', async () => {
    const atMs = device.nowMs - 31 * MS_PER_HOUR;

    expect((await evaluateThermalStateAt(device, atMs)).statusLabel.label).toBe('Cold');
  });

  it('stores one correction, which adds coke', async () => {
    const [correction, ...others] = await listRecords(device.connection, CORRECTIONS_TABLE);

    expect(others).toEqual([]);
    expect(correction.weights[0].newKg).toBeGreaterThan(correction.weights[0].oldKg);
  });

  it('evaluates the cooling with one amber finding', async () => {
    const { findings } = await readCoolingStatus(device.connection, device.furnace, device.nowMs);

    expect(findings).toMatchObject([{ tone: 'amber', title: expect.stringMatching(/east/) }]);
  });

  it('evaluates the hearth wear as green', async () => {
    expect(await readWearStatus(device.connection, device.furnace, device.nowMs)).toMatchObject({
      statusLabel: { tone: 'green' },
      findings: [],
    });
  });

  it('evaluates the calibrated heat balance as green', async () => {
    const settings = await readBlastSettings(device.connection, device.furnace.id);

    expect(evaluateBlast(device.furnaceBurden, settings).value.status).toBe('green');
  });
});

it('generates the same days from the same seed', async () => {
  const [first, second] = [await createSampleDevice(), await createSampleDevice()];
  const listValues = async ({ connection }) =>
    (await listRecords(connection, DAY_RECORDS_TABLE, 'ORDER BY day')).map(({ values }) => values);

  expect(await listValues(second)).toEqual(await listValues(first));
});

describe('a sample that is left alone', () => {
  let device;
  beforeAll(async () => {
    device = await createSampleDevice();
  });

  it('never evaluates the hearth as red', async () => {
    const statuses = new Set();
    for (let ageMin = 0; ageMin <= 300; ageMin += 5)
      statuses.add((await evaluateHearthAt(device, device.nowMs + ageMin * MS_PER_MINUTE)).status);

    expect([...statuses]).toEqual(['green', 'amber', null]);
  });

  it('labels the hearth as ended three days later', async () => {
    const { statusLabel } = await evaluateHearthAt(device, device.nowMs + 3 * MS_PER_DAY);

    expect(statusLabel).toEqual({ tone: 'neutral', label: 'Sample ended' });
  });

  it.each([
    ['cooling', readCoolingStatus],
    ['hearth wear', readWearStatus],
  ])('returns no %s alarm three days later', async (_, readStatus) => {
    expect(await readStatus(device.connection, device.furnace, device.nowMs + 3 * MS_PER_DAY)).toMatchObject({
      statusLabel: { tone: 'neutral' },
      findings: [],
    });
  });

  it('schedules no alert, even when alerts are enabled for it', async () => {
    await updatePreferences(device.connection, { alertFurnaceIds: [device.furnace.id] });

    expect(await readEnabledAlerts(device.connection)).toEqual([]);
  });
});

it('resumes the hearth of an ended sample from a dry cast of the user', async () => {
  const device = await createSampleDevice();
  const nowMs = device.nowMs + 3 * MS_PER_DAY;
  const cast = createCast(device.furnace.id, 1, nowMs - 2 * MS_PER_HOUR);
  await saveRecord(device.connection, CASTS_TABLE, {
    ...cast,
    closedAt: new Date(nowMs).toISOString(),
    isDry: true,
  });

  expect((await evaluateHearthAt(device, nowMs)).level).not.toBeNull();
});
