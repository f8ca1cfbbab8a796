import { changeCharge, createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import { sumBy } from '@/lib/core/arithmetic';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { createMaterial, createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import {
  describeBurdenChange,
  getLastArrivalTime,
  readBurdenChangeLog,
  recordBurdenChange,
} from '@/lib/features/operations/analyses/burdenChanges';
import { FUEL_RATE_KEYS } from '@/lib/features/operations/days/dayFuels';
import { readBurdenAt, summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';

const NOW_MS = getLogTime(20, '12:00');
let log;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  log = await createLogDevice();
});
afterEach(() => jest.useRealTimers());

describe('recordBurdenChange', () => {
  const readChanges = () => readBurdenChangeLog(log.connection, log.furnaceId, NOW_MS);

  it('stores one record of consecutive edits', async () => {
    const [first, second] = [40, 400].map((addedKg) => changeCharge(log.furnaceBurden, 'coke', addedKg));
    await recordBurdenChange(log.connection, log.furnaceBurden, first, NOW_MS - 2000);
    await recordBurdenChange(log.connection, first, second, NOW_MS);

    expect((await readChanges()).changes.map(describeBurdenChange)).toEqual([
      expect.stringMatching(/^\+10\skg\/t coke/),
    ]);
  });

  it('returns no change for an edit that is reverted', async () => {
    const changed = changeCharge(log.furnaceBurden, 'coke', 400);
    await recordBurdenChange(log.connection, log.furnaceBurden, changed, NOW_MS - 2000);
    await recordBurdenChange(log.connection, changed, log.furnaceBurden, NOW_MS);

    expect((await readChanges()).changes).toEqual([]);
  });

  async function recordEdits(...burdens) {
    for (const [index, burden] of burdens.slice(1).entries())
      await recordBurdenChange(log.connection, burdens[index], burden, NOW_MS - 60_000 + index * 1000);
    return (await readChanges()).changes.map(describeBurdenChange);
  }

  it('stores a change that passes through a burden without a result', async () => {
    const withoutOre = { ...log.furnaceBurden, materials: [] };

    expect(
      await recordEdits(log.furnaceBurden, withoutOre, changeCharge(log.furnaceBurden, 'coke', 400)),
    ).toEqual([expect.stringMatching(/^\+10\skg\/t coke/)]);
  });

  it('returns no change for the edits that first enter a burden', async () => {
    const typical = createStartingBurden(log.furnaceBurden.furnace);

    expect(
      await recordEdits(typical, changeCharge(log.furnaceBurden, 'coke', 4000), log.furnaceBurden),
    ).toEqual([]);
  });

  it('returns no change for a new silicon assumption', async () => {
    const { burden } = log.furnaceBurden;
    const changed = {
      ...log.furnaceBurden,
      burden: { ...burden, inputs: { ...burden.inputs, hotMetalSiPct: 1.2 } },
    };

    expect(await recordEdits(log.furnaceBurden, changed)).toEqual([]);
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

  it('returns the earlier burden for the day before', async () => {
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
