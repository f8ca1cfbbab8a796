import { createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveBlastBands, resolveTopGasBand } from '@/lib/features/furnace/heat-balance/blastBandInputs';
import { readFurnaceRanges } from '@/lib/features/operations/measurements/furnaceRanges';
import { listBlastOffers, listSlagOffers } from '@/lib/features/operations/measurements/rangeOffers';
import { createBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

const NOW_MS = getLogTime(20, '12:00');
let log;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  log = await createLogDevice();
});
afterEach(() => jest.useRealTimers());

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

describe('listSlagOffers', () => {
  function applyOffers(ranges) {
    const { burden } = log.furnaceBurden;
    const patches = listSlagOffers(ranges, log.furnaceBurden).map(({ patch }) => patch);
    return evaluateBurden({
      ...log.furnaceBurden,
      burden: { ...burden, bands: Object.assign({}, burden.bands, ...patches) },
    }).value.checks;
  }

  it('moves the green B2 band and not its red limits', () => {
    expect(applyOffers({ slagB2: { min: 1.123, max: 1.257 } }).b2.band).toEqual({
      greenMin: 1.12,
      greenMax: 1.26,
      amberMin: 0.9,
      amberMax: 1.3,
    });
  });

  it('clamps a range to the red limit', () => {
    expect(applyOffers({ slagAl2o3Pct: { min: 19, max: 22.4 } }).al2o3.band).toEqual({
      greenMax: 21,
      amberMax: 21,
    });
  });

  it('returns no offer for a range beyond the red limit', () => {
    expect(listSlagOffers({ slagAl2o3Pct: { min: 21.5, max: 23 } }, log.furnaceBurden)).toEqual([]);
  });
});

it('moves the green top gas band and not its red limits', () => {
  const bands = resolveBlastBands(createBlastSettings(log.furnaceId), 'sinterCoal');
  const [{ patch }] = listBlastOffers({ topGasTemperatureC: { min: 95, max: 140 } }, bands);

  expect(resolveTopGasBand({ ...bands, ...patch })).toEqual({
    greenMin: 95,
    greenMax: 140,
    amberMin: 90,
    amberMax: 350,
  });
});
