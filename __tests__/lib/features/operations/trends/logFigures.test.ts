import { addExampleDay, createLogDevice } from '@/__tests__/support/logRecords';
import { getKeys } from '@/lib/core/records';
import { DAY_INPUTS } from '@/lib/features/operations/days/dayInputs';
import { setDayValue } from '@/lib/features/operations/days/dayValues';
import { calculateTargetShare, describeDelayCoverage } from '@/lib/features/operations/trends/logDays';
import {
  calculateLogFigure,
  describeLogFigure,
  FIGURE_KEYS,
} from '@/lib/features/operations/trends/logFigures';
import { deleteRecord, saveRecord, UnreadableRecordError } from '@/lib/storage/records';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { createDayRecord, DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';

let log;

const readFigure = async (key, firstDay = 12, lastDay = firstDay) =>
  calculateLogFigure(key, await log.readDays(firstDay, lastDay));

/** Adds twelve weighed casts that cover the production day `day`. */
async function addFullDayOfCasts(day, ironT = 400) {
  const casts = [];
  for (let hour = 8; hour <= 30; hour += 2)
    casts.push(
      await log.addCast(day + Math.floor(hour / 24), `${String(hour % 24).padStart(2, '0')}:00`, { ironT }),
    );
  return casts;
}

beforeEach(async () => {
  log = await createLogDevice();
});

describe('the worked example', () => {
  it.each([
    ['innerProductivity', '2.09'],
    ['workingProductivity', '2.46'],
    ['availability', '95.8'],
    ['utilization', '97.8'],
    ['airNm3min', '3,840'],
    ['equivalentHours', '0.9'],
    ['blastOff', '1.5'],
    ['lostHours', '2.4'],
    ['coke', '373.6'],
    ['nutCoke', '28.9'],
    ['coal', '150.0'],
    ['fuel', '552.5'],
    ['siDeviation', '0.178'],
    ['inSpecification', '75'],
  ])('returns %s as %s', async (key, expectedText) => {
    await addExampleDay(log);

    expect(describeLogFigure(key, await log.readDays(12)).value).toBe(expectedText);
  });

  it.each([
    ['siPct', 0.567, 3],
    ['inSpecificationByMass', 84.4, 1],
  ])('returns %s as %f', async (key, expectedValue, decimals) => {
    await addExampleDay(log);

    expect(await readFigure(key)).toBeCloseTo(expectedValue, decimals);
  });
});

describe('the output', () => {
  it('returns the sum of weighed casts that cover the day, one that closes at its end included', async () => {
    await addFullDayOfCasts(12);

    expect(await readFigure('output')).toBe(4800);
  });

  it('returns null while one cast is not weighed', async () => {
    const casts = await addFullDayOfCasts(12);
    await saveRecord(log.connection, CASTS_TABLE, { ...casts[3], ironT: null });

    expect(await readFigure('output')).toBeNull();
  });

  it('returns null when the casts cover one shift', async () => {
    for (const time of ['08:00', '10:00', '12:00', '14:00']) await log.addCast(12, time, { ironT: 400 });

    expect(await readFigure('output')).toBeNull();
  });

  it('accepts a gap between casts that a stop explains', async () => {
    const casts = await addFullDayOfCasts(12);
    for (const { id } of casts.slice(2, 6)) await deleteRecord(log.connection, CASTS_TABLE, id);
    await log.addDelay(12, '10:00', 8, 'planned');

    expect(await readFigure('output')).toBe(3200);
  });

  it('counts ladle weights in place of the casts that hold the same metal', async () => {
    await addFullDayOfCasts(12);
    await log.addLadle(12, '18:00', 4750, { isUntimed: true });

    expect(await readFigure('output')).toBe(4750);
  });

  it('returns the complete casts when the ladle weights cover only part of the day', async () => {
    await addFullDayOfCasts(12);
    await log.addLadle(12, '07:00', 210);

    expect(await readFigure('output')).toBe(4800);
  });

  it('returns null for the charges so far of the running day', async () => {
    await log.addDay(31, { chargeCount: 30 }, { burden: { hmPerChargeT: 40 }, isBurdenUsed: true });

    expect(await readFigure('output', 31)).toBeNull();
  });

  it('returns 0 for a day off blast', async () => {
    await log.addDelay(11, '20:00', 40, 'planned');

    expect(await readFigure('output')).toBe(0);
  });

  it('derives from the charges and the stored burden', async () => {
    await log.addDay(12, { chargeCount: 120 }, { burden: { hmPerChargeT: 40 }, isBurdenUsed: true });

    expect(await readFigure('output')).toBe(4800);
  });
});

describe('a period', () => {
  it('divides the summed fuel by the summed output', async () => {
    await log.addDay(12, { outputT: 4000, cokeKgPerThm: 400 });
    await log.addDay(13, { outputT: 1000, cokeKgPerThm: 600 });

    expect(await readFigure('coke', 12, 13)).toBe(440);
  });

  it('counts the coke of a day without output', async () => {
    await log.addDay(12, { outputT: 4000, cokeT: 1600 });
    await log.addDay(13, { outputT: 0, cokeT: 200 });

    expect(await readFigure('coke', 12, 13)).toBe(450);
  });

  it('excludes a missing day from the productivity', async () => {
    await log.addDay(12, { outputT: 4400 });

    expect(await readFigure('innerProductivity', 12, 14)).toBe(2);
  });

  it('excludes a missing day from the target', async () => {
    await log.addDay(12, { outputT: 4500 });
    await log.addTargets({ outputT: 155_000 });
    const { days, targets } = await log.readDays(1, 14);

    expect(calculateTargetShare(days, targets)).toBe(90);
  });

  it('returns no availability for an imported day without delays', async () => {
    await log.addDay(12, { outputT: 4500 }, { importId: 'import' });

    expect(await readFigure('availability')).toBeNull();
  });

  it('states how many days the delay figures rest on', async () => {
    await log.addDelay(12, '08:00', 12, 'planned');

    expect(describeDelayCoverage((await log.readDays(1, 20)).days)).toMatch(/only the 1 of 20 days/);
  });

  it('splits a delay at the boundary of the day', async () => {
    await log.addDelay(13, '04:00', 3, 'tuyere');

    expect([await readFigure('blastOff', 12), await readFigure('blastOff', 13)]).toEqual([2, 1]);
  });

  it('values lost hours at the rate of the days before', async () => {
    for (const day of [9, 10, 11]) await log.addDay(day, { outputT: 4800 });
    await log.addDelay(12, '10:00', 3, 'tuyere');

    expect(await readFigure('lostOutput')).toBe(600);
  });
});

describe('fuels', () => {
  const burden = { hmPerChargeT: 40, cokeKgPerThm: 384, cokeMoisturePct: 4, coalKgPerThm: 150 };

  it('converts a gas volume to a rate', async () => {
    await log.addDay(12, { outputT: 5000, naturalGasKnm3: 400 });

    expect(await readFigure('naturalGas')).toBeCloseTo(60.6, 1);
  });

  it('returns no total while a fuel of the burden is missing', async () => {
    await log.addDay(12, { outputT: 5000, cokeKgPerThm: 380 }, { burden });

    expect(await readFigure('fuel')).toBeNull();
  });

  it('lowers the burden’s dry coke when the day’s coke is wetter', async () => {
    await log.addDay(
      12,
      { outputT: 4800, chargeCount: 120, cokeMoisturePct: 9 },
      { burden, isBurdenUsed: true },
    );

    expect(await readFigure('coke')).toBeCloseTo(364, 6);
  });

  it('replaces an amount when its rate is entered', () => {
    const record = setDayValue(
      setDayValue(createDayRecord('furnace', '2027-01-12'), 'cokeT', 1790),
      'cokeKgPerThm',
      380,
    );

    expect(record.values).toMatchObject({ cokeT: null, cokeKgPerThm: 380 });
  });
});

it('changes some figure with every value of a day record', async () => {
  const baseValues = {
    outputT: 4600,
    cokeT: 1790,
    nutCokeT: 140,
    coalT: 690,
    topGasCoPct: 23,
    topGasCo2Pct: 21,
  };
  async function readAllFigures(record) {
    await saveRecord(log.connection, DAY_RECORDS_TABLE, record);
    const period = await log.readDays(12);
    return JSON.stringify(FIGURE_KEYS.map((key) => calculateLogFigure(key, period)));
  }
  const record = await log.addDay(12, baseValues);
  const baseline = await readAllFigures(record);
  const idleKeys = [];
  for (const key of getKeys(DAY_INPUTS))
    if ((await readAllFigures(setDayValue(record, key, 1.5))) === baseline) idleKeys.push(key);

  expect(idleKeys).toEqual([]);
});

it('rejects a weight that is not a number', async () => {
  await log.addCast(12, '10:00', { ironT: 400 });
  await log.connection.runAsync(`UPDATE casts SET data = json_set(data, '$.ironT', 'many')`, []);

  await expect(log.readDays(12)).rejects.toThrow(UnreadableRecordError);
});

it('assigns a cast to its day on a furnace in another zone than the phone', async () => {
  log = await createLogDevice({ timeZone: 'Asia/Kolkata' });
  await log.addCast(13, '00:20');
  await log.addCast(13, '00:40', { tapholeNo: 2 });

  expect([await readFigure('castCount', 12), await readFigure('castCount', 13)]).toEqual([1, 1]);
});
