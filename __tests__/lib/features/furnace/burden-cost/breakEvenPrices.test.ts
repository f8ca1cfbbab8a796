import { createBurden, EXAMPLE_D } from '@/__tests__/fixtures/chemistryExamples';
import { PRICE_BY_TYPE } from '@/__tests__/fixtures/fuelExamples';
import { calculateBurden } from '@/lib/engine/furnace/burden/calculateBurden';
import { calculateMinorElements } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { calculateSharePct } from '@/lib/engine/furnace/burden-cost/burdenShares';
import {
  calculateBreakEvenPrice,
  optimizeBurdenCost,
} from '@/lib/engine/furnace/burden-cost/optimizeBurdenCost';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { getMinorValue } from '@/lib/features/furnace/burden/minorChecks';
import { listBreakEvenPrices } from '@/lib/features/furnace/burden-cost/breakEvenPrices';
import { calculateBurdenCost, listUnpricedNames } from '@/lib/features/furnace/burden-cost/burdenCost';
import { listCostAdvice } from '@/lib/features/furnace/burden-cost/costAdvice';
import { proposeLeastCost } from '@/lib/features/furnace/burden-cost/proposeLeastCost';
import { MINOR_LIMIT_BANDS } from '@/lib/features/furnace/burden-cost/resolveCostProblem';
import { COEFFICIENT_DEFAULTS } from '@/lib/features/furnace/periods/periodInputs';
import { createCostSettings } from '@/lib/storage/tables/furnace/costSettings';

const SHARE_RANGES = {
  sinter: [50, 80],
  pellet: [0, 40],
  ore: [0, 20],
  coke: [0, 100],
  limestone: [0, 10],
  dolomite: [0, 10],
  quartzite: [0, 10],
};
const OFFER = {
  ...EXAMPLE_D.materials[2],
  id: 'offer',
  chargeKg: 0,
  fe: 60,
  sio2: 5,
  al2o3: 2,
  p: 0.12,
  moisture: 5,
};

/** Derived: Example E. */
function createProblem(minorLimits) {
  return {
    burden: EXAMPLE_D,
    candidates: EXAMPLE_D.materials.map((material) => {
      const [minSharePct, maxSharePct] = SHARE_RANGES[material.type];
      return { ...material, pricePerT: PRICE_BY_TYPE[material.type], minSharePct, maxSharePct };
    }),
    slagLimits: {
      b2Min: 1.05,
      b2Max: 1.15,
      al2o3MaxPct: 18,
      mgoMinPct: 7,
      mgoMaxPct: 10,
      slagMaxKgPerThm: 400,
    },
    minorLimits,
    cokeCoefficients: COEFFICIENT_DEFAULTS,
  };
}

function proposeWith(options, offerPricePerT = null) {
  const furnaceBurden = createBurden(options);
  const prices = furnaceBurden.materials.map(({ id, type }, index) => [
    id,
    index < 7 ? PRICE_BY_TYPE[type] : offerPricePerT,
  ]);
  const settings = {
    ...createCostSettings(furnaceBurden.furnace.id),
    coalPricePerT: 180,
    pricesByMaterial: Object.fromEntries(prices),
  };
  return proposeLeastCost(furnaceBurden, settings);
}

describe.each([
  [[], 314.52, 0.116, 118.5],
  [[{ quantity: 'p', side: 'max', bound: 0.11 }], 324.48, 0.11, -24.3],
])('Example E with the limits %j', (minorLimits, costPerThm, pPct, breakEvenPerT) => {
  const problem = createProblem(minorLimits);
  const optimum = optimizeBurdenCost(problem).value;

  it(`costs ${costPerThm} per tonne`, () => {
    expect(optimum.costPerThm).toBeCloseTo(costPerThm, 1);
  });

  it(`has ${pPct} per cent P`, () => {
    const inputs = {
      ...EXAMPLE_D,
      materials: EXAMPLE_D.materials.map((material) => ({
        ...material,
        chargeKg: optimum.chargeKg[material.id],
      })),
    };

    expect(calculateMinorElements(inputs, calculateBurden(inputs).value).hotMetalPct.p).toBeCloseTo(pPct, 3);
  });

  it(`prices the offer at ${breakEvenPerT}`, () => {
    expect(calculateBreakEvenPrice(problem, optimum.costPerThm, OFFER, 1)).toBeCloseTo(breakEvenPerT, 0);
  });
});

it('returns the same cost when the offer is bought at its break-even price', () => {
  const problem = createProblem([]);
  const { costPerThm } = optimizeBurdenCost(problem).value;
  const offer = {
    ...OFFER,
    pricePerT: calculateBreakEvenPrice(problem, costPerThm, OFFER, 5),
    minSharePct: 5,
    maxSharePct: 5,
  };

  expect(
    optimizeBurdenCost({ ...problem, candidates: [...problem.candidates, offer] }).value.costPerThm,
  ).toBeCloseTo(costPerThm, 4);
});

it('returns no break-even price for a share that breaks the limits', () => {
  expect(calculateBreakEvenPrice(createProblem([]), 314.52, OFFER, 60)).toBeNull();
});

it.each([
  ['pGreenMax', 0.11, { p: 0.06 }],
  ['mnGreenMax', 0.17, { mn: 0.25 }],
  ['mnGreenMin', 0.165, { mn: 0.06 }],
  ['sLoadGreenMax', 3.9, { s: 0.25 }],
  ['alkaliLoadGreenMax', 2.9, { k2o: 0.3 }],
  ['znLoadGreenMax', 0.13, { zn: 0.03 }],
  ['tio2LoadGreenMax', 5, { tio2: 1.2 }],
  ['tio2LoadGreenMin', 3.15, { tio2: 0.05 }],
])('constrains the cheapest charge at an entered %s of %d', (key, bound, ore) => {
  const { proposed } = proposeWith({
    materials: { ore },
    bands: { [key]: bound, al2o3GreenMax: 20, mgoMin: 6 },
  }).value;

  expect(getMinorValue(proposed.minor, MINOR_LIMIT_BANDS[key].quantity) / bound).toBeCloseTo(1, 3);
});

it('reports the phosphorus limit that no charge meets', () => {
  expect(proposeWith({ bands: { pGreenMax: 0.05 } }).error).toMatch(
    /Phosphorus: raise the maximum from 0\.050/,
  );
});

it('warns when the cheapest charge breaks a default limit', () => {
  const furnaceOptions = { materials: { ore: { p: 0.4 } } };

  expect(listCostAdvice(createBurden(furnaceOptions), proposeWith(furnaceOptions).value)).toContainEqual({
    tone: expect.stringMatching(/amber|red/),
    text: expect.stringContaining('Phosphorus is'),
  });
});

it('prices a stocked material that has no price', () => {
  const prices = listBreakEvenPrices(proposeWith({ added: [{ type: 'hbi', isCharged: false }] }).value);

  expect(prices.at(-1)).toMatchObject({ name: 'HBI', pricePerT: null, breakEvenPerT: expect.any(Number) });
});

it('limits cheap nut coke to 25 per cent of all coke', () => {
  const { proposed } = proposeWith(
    { materials: { coke: { chargeKg: 15_000 } }, added: [{ type: 'nutCoke', chargeKg: 1000 }] },
    200,
  ).value;

  expect(calculateSharePct(proposed.inputs.materials.at(-1), proposed.inputs.materials)).toBeCloseTo(25, 1);
});

describe('an injectant', () => {
  const furnaceBurden = createBurden({ inputs: { naturalGasKgPerThm: 30 } });
  const pricesByMaterial = Object.fromEntries(furnaceBurden.materials.map(({ id }) => [id, 0]));
  const settings = { ...createCostSettings(furnaceBurden.furnace.id), coalPricePerT: 0, pricesByMaterial };

  it('requires a price', () => {
    expect(listUnpricedNames(furnaceBurden, settings)).toEqual(['Natural gas']);
  });

  it('adds its weight times its price to the cost', () => {
    const priced = { ...settings, pricesByInjectant: { ...settings.pricesByInjectant, naturalGas: 400 } };

    expect(
      calculateBurdenCost(furnaceBurden, priced, evaluateBurden(furnaceBurden).value).totalPerThm,
    ).toBeCloseTo(12, 9);
  });
});
