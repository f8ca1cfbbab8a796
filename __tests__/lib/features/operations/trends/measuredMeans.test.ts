import { addExampleDay, createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import { sumBy } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { createMaterial } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import {
  describeBurdenChange,
  getLastArrivalTime,
  readBurdenChangeLog,
  recordBurdenChange,
} from '@/lib/features/operations/analyses/burdenChanges';
import { FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import { readBurdenAt, summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';
import {
  readB2Difference,
  readFurnaceRanges,
  readMeasuredMeans,
  readPeriodMeans,
} from '@/lib/features/operations/trends/measuredMeans';

const NOW_MS = getLogTime(20, '12:00');
let log;

function changeCharge(furnaceBurden, type, addedKg) {
  return {
    ...furnaceBurden,
    materials: furnaceBurden.materials.map((material) =>
      material.type === type ? { ...material, chargeKg: material.chargeKg + addedKg } : material,
    ),
  };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  log = await createLogDevice();
});
afterEach(() => jest.useRealTimers());

describe('readPeriodMeans', () => {
  const readMeans = async () => {
    await addExampleDay(log);
    return readPeriodMeans(log.connection, log.furnaceBurden, {
      firstDay: '2027-01-10',
      lastDay: '2027-01-14',
    });
  };

  it('counts only the days with an output', async () => {
    expect((await readMeans()).dayCount).toBe(1);
  });

  it('includes nut coke in the coke rate', async () => {
    expect((await readMeans()).values.cokeKgPerThm).toBeCloseTo(402.5, 1);
  });

  it('returns the output per 24 hours on blast', async () => {
    expect((await readMeans()).values.outputTpd).toBeCloseTo((4600 * 24) / 22.5, 6);
  });

  it('returns no wind rate that was only filled in', async () => {
    expect((await readMeans()).values.airNm3min).toBeNull();
  });
});

it('returns the measured slag of the last 7 days', async () => {
  await log.addSample(5, '10:00', { slagAl2o3Pct: 22 });
  await log.addSample(18, '10:00', { slagAl2o3Pct: 18 });
  await log.addSample(19, '10:00', { slagAl2o3Pct: 19 });

  expect((await readMeasuredMeans(log.connection, log.furnaceBurden)).slagAl2o3Pct).toEqual({
    value: 18.5,
    castCount: 2,
  });
});

describe('readB2Difference', () => {
  async function addAnalyses(days) {
    for (const day of days)
      await log.addSample(day, '10:00', { slagB2: summarizeBurden(log.furnaceBurden).slagB2 + 0.04 });
  }

  it('returns measured minus calculated B2', async () => {
    await addAnalyses([16, 17, 18]);

    expect(await readB2Difference(log.connection, log.furnaceBurden)).toEqual({
      difference: expect.closeTo(0.04, 6),
      dayCount: 3,
    });
  });

  it('returns null for two days', async () => {
    await addAnalyses([17, 18]);

    expect(await readB2Difference(log.connection, log.furnaceBurden)).toBeNull();
  });

  it('compares slag with the burden that made it', async () => {
    await addAnalyses([16, 17, 18]);
    const changed = changeCharge(log.furnaceBurden, 'sinter', 9000);
    await recordBurdenChange(log.connection, log.furnaceBurden, changed, getLogTime(18, '08:00'));

    expect((await readB2Difference(log.connection, changed)).difference).toBeCloseTo(0.04, 6);
  });
});

describe('readFurnaceRanges', () => {
  async function readB2Range(count) {
    for (let index = 0; index < count; index += 1)
      await log.addSample(10, `10:${10 + index}`, { slagB2: 1 + index / 100 });
    return (await readFurnaceRanges(log.connection, log.furnaceBurden)).slagB2;
  }

  it('returns the 10th to 90th percentile', async () => {
    expect(await readB2Range(31)).toMatchObject({ min: expect.closeTo(1.03), max: expect.closeTo(1.27) });
  });

  it('returns no range for 23 analyses', async () => {
    expect(await readB2Range(23)).toBeNull();
  });
});

describe('recordBurdenChange', () => {
  const readChanges = () => readBurdenChangeLog(log.connection, log.furnaceId, NOW_MS);

  it('keeps one record of consecutive edits', async () => {
    const [first, second] = [40, 400].map((addedKg) => changeCharge(log.furnaceBurden, 'coke', addedKg));
    await recordBurdenChange(log.connection, log.furnaceBurden, first, NOW_MS - 2000);
    await recordBurdenChange(log.connection, first, second, NOW_MS);

    expect((await readChanges()).changes.map(describeBurdenChange)).toEqual([
      expect.stringMatching(/^\+10\skg\/t coke/),
    ]);
  });

  it('keeps no record of an edit that is taken back', async () => {
    const changed = changeCharge(log.furnaceBurden, 'coke', 400);
    await recordBurdenChange(log.connection, log.furnaceBurden, changed, NOW_MS - 2000);
    await recordBurdenChange(log.connection, changed, log.furnaceBurden, NOW_MS);

    expect((await readChanges()).changes).toEqual([]);
  });

  it('marks the arrival later by the length of a stop', async () => {
    await recordBurdenChange(
      log.connection,
      log.furnaceBurden,
      changeCharge(log.furnaceBurden, 'coke', 400),
      getLogTime(20, '06:00'),
    );
    await log.addDelay(20, '08:00', 2, 'tuyere');
    const { changes, delays } = await readChanges();

    expect(
      getLastArrivalTime(changes[0], delays, NOW_MS) - getLastArrivalTime(changes[0], [], NOW_MS),
    ).toBeCloseTo(2 * MS_PER_HOUR, 0);
  });

  it('leaves the day before with its own burden', async () => {
    const changed = changeCharge(log.furnaceBurden, 'coke', 400);
    await recordBurdenChange(log.connection, log.furnaceBurden, changed, NOW_MS);

    expect(await readBurdenAt(log.connection, changed, getLogTime(19, '18:00'))).toEqual(
      summarizeBurden(log.furnaceBurden),
    );
  });
});

it('summarizes nut coke and injectants apart from coke', () => {
  const { furnace, burden, materials } = log.furnaceBurden;
  const furnaceBurden = {
    furnace,
    burden: { ...burden, inputs: { ...burden.inputs, naturalGasKgPerThm: 30 } },
    materials: [...materials, { ...createMaterial(furnace.id, 'nutCoke'), chargeKg: 1200 }],
  };
  const summary = summarizeBurden(furnaceBurden);

  expect(sumBy(FUELS, (fuel) => summary[FUEL_RATE_KEYS[fuel]] ?? 0)).toBeCloseTo(
    evaluateBurden(furnaceBurden).value.result.fuelKgPerThm,
    6,
  );
});
