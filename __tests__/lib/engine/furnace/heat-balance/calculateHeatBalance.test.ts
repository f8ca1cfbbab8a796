import { EXAMPLE_C, patchMaterials } from '@/__tests__/fixtures/fuelExamples';
import { sumBy } from '@/lib/core/arithmetic';
import { calculateHeatBalance } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';

const HOT_METAL_PER_CHARGE_T = 40.27;

function solveExample({ burden = {}, conditions = {} } = {}) {
  return calculateHeatBalance({
    burden: { ...EXAMPLE_C.burden, ...burden },
    conditions: { ...EXAMPLE_C.conditions, ...conditions },
  });
}

const example = solveExample().value;

describe('example C', () => {
  it.each([
    ['cokeKgPerThm', 383.1, 0.2],
    ['airNm3PerThm', 1053, 0.5],
    ['topGasNm3PerThm', 1644, 0.5],
    ['topGasTemperatureC', 186, 0.5],
    ['flameTemperatureC', 2258, 0.5],
  ])('returns %s of %d within %d', (key, expected, tolerance) => {
    expect(Math.abs(example[key] - expected)).toBeLessThanOrEqual(tolerance);
  });

  it.each([
    ['co', 24.55],
    ['co2', 21.25],
    ['h2', 3.27],
  ])('returns top gas with %s at %d per cent', (species, expectedPct) => {
    expect(example.topGasPct[species]).toBeCloseTo(expectedPct, 2);
  });

  it.each([
    ['10 kg more coal', -9.0, { burden: { coalKgPerThm: 160 } }],
    ['50 °C hotter blast', -6.1, { conditions: { blastTemperatureC: 1230 } }],
    ['5 g more humidity', 3.2, { conditions: { blastHumidityGPerNm3: 20 } }],
    [
      '10 kg of limestone',
      1.85,
      { burden: patchMaterials(EXAMPLE_C.burden, 'limestone', { chargeKg: 10 * HOT_METAL_PER_CHARGE_T }) },
    ],
  ])('returns %s with %d kg of coke', (_name, expectedKg, change) => {
    expect(solveExample(change).value.cokeKgPerThm - example.cokeKgPerThm).toBeCloseTo(expectedKg, 1);
  });
});

it('balances heat in against heat out', () => {
  expect(sumBy(Object.values(example.heatFlowsMjPerThm), (heatMj) => heatMj)).toBeCloseTo(0, 6);
});

it('balances carbon in against carbon out', () => {
  const dolomiteCarbonKg = ((600 / HOT_METAL_PER_CHARGE_T) * 0.46 * 12.011) / 44.009;
  const carbonInKg = 0.86 * example.cokeKgPerThm + 0.81 * 150 + dolomiteCarbonKg;
  const gasCarbonKg =
    (((example.topGasPct.co + example.topGasPct.co2) / 100) * example.topGasNm3PerThm * 12.011) / 22.414;

  expect(gasCarbonKg + 45 + 0.3 * 15).toBeCloseTo(carbonInKg, 1);
});

it('draws the operating line through W at a shaft efficiency of 100 %', () => {
  const { tuyeres, slope, wustiteEquilibrium } = solveExample({ conditions: { shaftEfficiencyPct: 100 } })
    .value.ristLine;

  expect(tuyeres.y + slope * wustiteEquilibrium.x).toBeCloseTo(wustiteEquilibrium.y, 9);
});

it('returns the same coke rate whatever coke weight is charged', () => {
  const { value } = solveExample({ burden: patchMaterials(EXAMPLE_C.burden, 'coke', { chargeKg: 20_000 }) });

  expect(value.cokeKgPerThm).toBeCloseTo(example.cokeKgPerThm, 1);
});

it('saves 25 to 35 kg of coke with 100 kg of HBI', () => {
  const hbi = {
    id: 'hbi',
    type: 'other',
    chargeKg: 4460,
    fe: 92,
    sio2: 3,
    al2o3: 1,
    cao: 1,
    mgo: 0,
    c: 1,
    moisture: 0,
    feo: 0,
    boundWater: 0,
  };

  const { value } = solveExample({ burden: { materials: [...EXAMPLE_C.burden.materials, hbi] } });

  expect(Math.abs(example.cokeKgPerThm - value.cokeKgPerThm - 30)).toBeLessThanOrEqual(5);
});

it('charges no calcination to burnt lime', () => {
  const burden = patchMaterials(EXAMPLE_C.burden, 'limestone', { chargeKg: 400, cao: 93.7 });

  const { value } = solveExample({ burden });

  expect(value.heatFlowsMjPerThm.dryingAndCalcination).toBeCloseTo(
    example.heatFlowsMjPerThm.dryingAndCalcination,
    0,
  );
});

it.each([
  ['noCoke', { burden: patchMaterials(EXAMPLE_C.burden, 'coke', { chargeKg: 0 }) }],
  [
    'cokeBelowCarburization',
    { burden: patchMaterials(EXAMPLE_C.burden, 'quartzite', { chargeKg: 14_000, sio2: 5, c: 90 }) },
  ],
  [
    'negativeDirectReduction',
    { conditions: { lowerHeatLossMjPerThm: 3000, shaftEfficiencyPct: 100, blastTemperatureC: 500 } },
  ],
  ['topGasTooCold', { conditions: { upperHeatLossMjPerThm: 1000 } }],
])('fails with %s', (error, change) => {
  expect(solveExample(change)).toEqual({ isOk: false, error });
});
