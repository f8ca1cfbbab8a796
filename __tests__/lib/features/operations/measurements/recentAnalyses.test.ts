import { changeCharge, createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import { proposeFlux } from '@/lib/features/furnace/flux/proposeFlux';
import { recordBurdenChange } from '@/lib/features/operations/analyses/burdenChanges';
import { summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';
import { readB2Difference } from '@/lib/features/operations/measurements/readB2Difference';
import { readRecentAnalyses } from '@/lib/features/operations/measurements/recentAnalyses';

const NOW_MS = getLogTime(20, '12:00');
let log;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  log = await createLogDevice();
});
afterEach(() => jest.useRealTimers());

it('returns the measured slag of the last 7 days, and its last day', async () => {
  await log.addSample(5, '10:00', { slagAl2o3Pct: 22 });
  await log.addSample(18, '10:00', { slagAl2o3Pct: 18 });
  await log.addSample(19, '10:00', { slagAl2o3Pct: 19 });

  expect((await readRecentAnalyses(log.connection, log.furnaceBurden)).slagAl2o3Pct).toEqual({
    value: 18.5,
    lastDay: '2027-01-19',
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

it('solves the flux for the target less the measured difference', () => {
  const { result, checks } = proposeFlux(log.furnaceBurden, 0.04).value.proposedEvaluation;

  expect([result.b2, checks.b2.value]).toEqual([expect.closeTo(1.06, 3), expect.closeTo(1.1, 3)]);
});
