import fc from 'fast-check';
import { EXAMPLE_A } from '@/__tests__/fixtures/burdenExamples';
import { PRICE_BY_TYPE } from '@/__tests__/fixtures/fuelExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { sumBy } from '@/lib/core/arithmetic';
import { calculateBurden } from '@/lib/engine/furnace/burden/calculateBurden';
import { calculateSharePct } from '@/lib/engine/furnace/burden-cost/burdenShares';
import { optimizeBurdenCost } from '@/lib/engine/furnace/burden-cost/optimizeBurdenCost';

const TOLERANCE = 1e-5;
const COKE_PER_KG_OF_SLAG = 0.05;
const SHARE_RANGES = {
  sinter: [55, 85],
  pellet: [5, 35],
  ore: [0, 20],
  coke: [0, 100],
  limestone: [0, 6],
  dolomite: [0, 6],
  quartzite: [0, 6],
};

const EXAMPLE_PROBLEM = {
  burden: EXAMPLE_A,
  candidates: EXAMPLE_A.materials.map((material) => {
    const [minSharePct, maxSharePct] = SHARE_RANGES[material.type];
    return { ...material, pricePerT: PRICE_BY_TYPE[material.type], minSharePct, maxSharePct };
  }),
  slagLimits: { b2Min: 1, b2Max: 1.2, al2o3MaxPct: 18, mgoMinPct: 7, mgoMaxPct: 10, slagMaxKgPerThm: 360 },
  minorLimits: [],
  cokeCoefficients: { slagKgPerThm: 10 * COKE_PER_KG_OF_SLAG, rawFluxKgPerThm: 0, metallicIronKgPerThm: 0 },
};

const CURRENT_RESULT = calculateBurden(EXAMPLE_A).value;

function createFactorsArbitrary(minPct, maxPct) {
  const length = EXAMPLE_A.materials.length;
  return fc.array(
    fc.integer({ min: minPct, max: maxPct }).map((pct) => pct / 100),
    { minLength: length, maxLength: length },
  );
}

/** Varies the prices, the silica of each candidate, the alumina limit and the slag ceiling. */
function createProblemArbitrary(al2o3Range, slagRange) {
  return fc
    .tuple(
      createFactorsArbitrary(50, 150),
      createFactorsArbitrary(90, 100),
      fc.integer(al2o3Range),
      fc.integer(slagRange),
    )
    .map(([priceFactors, silicaFactors, al2o3MaxPct, slagMaxKgPerThm]) => ({
      ...EXAMPLE_PROBLEM,
      candidates: EXAMPLE_PROBLEM.candidates.map((candidate, index) => ({
        ...candidate,
        pricePerT: candidate.pricePerT * priceFactors[index],
        sio2: candidate.sio2 * silicaFactors[index],
      })),
      slagLimits: { ...EXAMPLE_PROBLEM.slagLimits, al2o3MaxPct, slagMaxKgPerThm },
    }));
}

const feasibleProblem = createProblemArbitrary({ min: 18, max: 21 }, { min: 350, max: 420 });
const infeasibleProblem = createProblemArbitrary({ min: 12, max: 17 }, { min: 200, max: 320 });

function solveCharge(problem) {
  const { chargeKg } = optimizeBurdenCost(problem).value;
  return problem.candidates.map((candidate) => ({ ...candidate, chargeKg: chargeKg[candidate.id] }));
}

function calculateCharge(materials) {
  return calculateBurden({ ...EXAMPLE_A, materials }).value;
}

function calculateCostPerThm(materials) {
  return (
    sumBy(materials, (material) => (material.pricePerT * material.chargeKg) / 1000) /
    calculateCharge(materials).hmPerChargeT
  );
}

function listBrokenLimits({ slagLimits }, materials) {
  const { b2, slagPct, slagKgPerThm } = calculateCharge(materials);
  const ranges = [
    ['b2', b2, slagLimits.b2Min, slagLimits.b2Max],
    ['al2o3', slagPct.al2o3, 0, slagLimits.al2o3MaxPct],
    ['mgo', slagPct.mgo, slagLimits.mgoMinPct, slagLimits.mgoMaxPct],
    ['slagRate', slagKgPerThm, 0, slagLimits.slagMaxKgPerThm],
    ...materials.map((material) => [
      material.id,
      calculateSharePct(material, materials),
      material.minSharePct,
      material.maxSharePct,
    ]),
  ];
  return ranges.filter(([, value, min, max]) => value < min - TOLERANCE || value > max + TOLERANCE);
}

function calculateRequiredCokeRate({ slagKgPerThm }) {
  return CURRENT_RESULT.cokeKgPerThm + COKE_PER_KG_OF_SLAG * (slagKgPerThm - CURRENT_RESULT.slagKgPerThm);
}

/** Iterates the coke weight of `materials` to the rate that their slag requires. */
function balanceCoke(materials, iterationCount = 4) {
  if (iterationCount === 0) return materials;
  const result = calculateCharge(materials);
  const factor = calculateRequiredCokeRate(result) / result.cokeKgPerThm;
  const scaled = materials.map((material) =>
    material.type === 'coke' ? { ...material, chargeKg: material.chargeKg * factor } : material,
  );
  return balanceCoke(scaled, iterationCount - 1);
}

const SLAG_LIMIT_KEYS = {
  b2: { min: 'b2Min', max: 'b2Max' },
  al2o3: { max: 'al2o3MaxPct' },
  mgo: { min: 'mgoMinPct', max: 'mgoMaxPct' },
  slagRate: { max: 'slagMaxKgPerThm' },
};

function relaxLimit(problem, { limit, requiredBound }) {
  const bound = requiredBound + (limit.side === 'max' ? TOLERANCE : -TOLERANCE);
  if (limit.quantity !== 'share')
    return {
      ...problem,
      slagLimits: { ...problem.slagLimits, [SLAG_LIMIT_KEYS[limit.quantity][limit.side]]: bound },
    };
  const candidates = problem.candidates.map((candidate) =>
    candidate.id === limit.materialId ? { ...candidate, [`${limit.side}SharePct`]: bound } : candidate,
  );
  return { ...problem, candidates };
}

it('meets every limit when run through calculateBurden', () => {
  fc.assert(
    fc.property(feasibleProblem, (problem) => {
      expect(listBrokenLimits(problem, solveCharge(problem))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('costs no more than any feasible charge near the current or the optimal one', () => {
  const trialFactors = fc.sample(fc.oneof(createFactorsArbitrary(50, 150), createFactorsArbitrary(97, 103)), {
    ...PROPERTY_OPTIONS,
    numRuns: 15,
  });
  let feasibleTrialCount = 0;

  fc.assert(
    fc.property(feasibleProblem, (problem) => {
      const optimum = solveCharge(problem);
      const trialCosts = [optimum, problem.candidates]
        .flatMap((charge) =>
          trialFactors.map((factors) =>
            balanceCoke(
              charge.map((material, index) => ({
                ...material,
                chargeKg: material.chargeKg * factors[index],
              })),
            ),
          ),
        )
        .filter((trial) => listBrokenLimits(problem, trial).length === 0)
        .map(calculateCostPerThm);
      feasibleTrialCount += trialCosts.length;

      expect(calculateCostPerThm(optimum)).toBeLessThanOrEqual(Math.min(...trialCosts) + TOLERANCE);
    }),
    PROPERTY_OPTIONS,
  );
  expect(feasibleTrialCount).toBeGreaterThan(500);
});

it('moves the coke rate with the slag rate', () => {
  const result = calculateCharge(solveCharge(EXAMPLE_PROBLEM));

  expect(result.cokeKgPerThm).toBeCloseTo(calculateRequiredCokeRate(result), 4);
});

it('preserves the hot metal per charge', () => {
  expect(calculateCharge(solveCharge(EXAMPLE_PROBLEM)).hmPerChargeT).toBeCloseTo(
    CURRENT_RESULT.hmPerChargeT,
    5,
  );
});

it('charges more of a coke with less carbon', () => {
  const problem = {
    ...EXAMPLE_PROBLEM,
    cokeCoefficients: { slagKgPerThm: 0, rawFluxKgPerThm: 0, metallicIronKgPerThm: 0 },
  };
  const candidates = problem.candidates.map((candidate) =>
    candidate.type === 'coke' ? { ...candidate, c: 80 } : candidate,
  );

  expect(calculateCharge(solveCharge({ ...problem, candidates })).cokeKgPerThm).toBeCloseTo(
    (CURRENT_RESULT.cokeKgPerThm * 86) / 80,
    4,
  );
});

it('reports the maximum share of the cheapest ore as binding', () => {
  expect(optimizeBurdenCost(EXAMPLE_PROBLEM).value.bindingLimits).toContainEqual({
    quantity: 'share',
    materialId: 'ore',
    side: 'max',
    bound: 20,
  });
});

it('reports relaxations that make an infeasible problem feasible', () => {
  fc.assert(
    fc.property(infeasibleProblem, (problem) => {
      const relaxations = optimizeBurdenCost(problem).error;

      expect(optimizeBurdenCost(relaxations.reduce(relaxLimit, problem)).isOk).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

/** Divides each candidate into `gradeCount` grades that differ in price and alumina, and share its limits. */
function splitCandidates(problem, gradeCount) {
  const candidates = problem.candidates.flatMap((candidate, candidateIndex) =>
    Array.from({ length: gradeCount }, (_, gradeIndex) => ({
      ...candidate,
      id: `${candidate.id}-${gradeIndex}`,
      pricePerT: candidate.pricePerT * (1 + 0.2 * Math.sin(candidateIndex + 3 * gradeIndex)),
      al2o3: candidate.al2o3 * (1 + 0.2 * Math.sin(2 * candidateIndex + gradeIndex)),
      chargeKg: candidate.chargeKg / gradeCount,
      minSharePct: candidate.minSharePct / gradeCount,
      maxSharePct: candidate.maxSharePct / gradeCount,
    })),
  );
  return { ...problem, candidates };
}

describe('with up to 70 materials', () => {
  const gradeCount = fc.integer({ min: 2, max: 10 });
  const options = { ...PROPERTY_OPTIONS, numRuns: 30 };

  it('meets every limit', () => {
    fc.assert(
      fc.property(
        createProblemArbitrary({ min: 20, max: 22 }, { min: 380, max: 420 }),
        gradeCount,
        (usualProblem, count) => {
          const problem = splitCandidates(usualProblem, count);

          expect(listBrokenLimits(problem, solveCharge(problem))).toEqual([]);
        },
      ),
      options,
    );
  });

  it('reports relaxations that make an infeasible problem feasible', () => {
    fc.assert(
      fc.property(infeasibleProblem, gradeCount, (usualProblem, count) => {
        const problem = splitCandidates(usualProblem, count);
        const relaxations = optimizeBurdenCost(problem).error;

        expect(optimizeBurdenCost(relaxations.reduce(relaxLimit, problem)).isOk).toBe(true);
      }),
      options,
    );
  });
});
