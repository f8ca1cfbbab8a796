import { equalTo, greaterEq, lessEq, solve, type Constraint } from 'yalps';
import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { createFailure, createSuccess, type Result } from '@/lib/core/result';
import type { ChemistryMaterial } from '@/lib/engine/furnace/burden/calculateMinorElements';
import { isCokeType, isOreType } from '@/lib/engine/furnace/burden/materials';
import { calculateContributions, type CostProblem } from './costProblem';
import {
  calculateExcess,
  calculateRatio,
  listRatioConstraints,
  type BurdenLimit,
  type RatioConstraint,
  type Unknown,
} from './ratioConstraints';

export interface CostOptimum {
  /** Wet kg per charge by material id, for the same hot metal per charge as the current burden. */
  chargeKg: Record<string, number>;
  bindingLimits: BurdenLimit[];
  /** The cost of the charged materials, without injectants. */
  costPerThm: number;
}

export interface LimitRelaxation {
  limit: BurdenLimit;
  requiredBound: number;
}

/** A row is the objective, a balance, or the index of a ratio constraint. */
type RowKey = 'objective' | 'hotMetal' | 'netCarbon' | 'oreTotal' | 'cokeTotal' | number;
type Column = [RowKey, number][];
/** Wet tonnes per tonne of ore. A missing unknown is 0. */
type Weights = Map<Unknown, number>;

/**
 * The program without its objective. `oreTotal` is the constant 1 and has no column, which keeps the
 * share rows sparse. With it as an unknown, the solver's time is cubic in the material count.
 */
interface LinearModel {
  constraints: RatioConstraint[];
  rows: [RowKey, Constraint][];
  columns: Map<Unknown, Column>;
  /** Tonnes of hot metal per tonne of each candidate. */
  hotMetalYields: number[];
}

const SOLVER_PRECISION = 1e-10;
const RATIO_TOLERANCE = 1e-5;
const RELATIVE_COST_TOLERANCE = 1e-8;
/** Scales a small, distinct cost per material in `findRelaxations`. With equal costs, the solver can cycle. */
const TIE_BREAK_COST = 1e-6;
/** Keeps the cost per tonne of hot metal finite. */
const MIN_HOT_METAL_PER_ORE = 0.01;

/**
 * Excesses that count as equally large violations: about 0.02 of B2, 0.2 points of an oxide, 5 kg/t
 * of slag, 1 point of a share, and a usual step of each minor element. Each is that step times the usual denominator per tonne of ore.
 */
const UNIT_EXCESS: Record<BurdenLimit['quantity'], number> = {
  b2: 0.02 * 73,
  al2o3: 0.2 * 206,
  mgo: 0.2 * 206,
  slagRate: 5 * 0.606,
  p: 0.005 * 0.606,
  mn: 0.02 * 0.606,
  sLoad: 0.1 * 0.606,
  alkaliLoad: 0.1 * 0.606,
  znLoad: 0.01 * 0.606,
  tio2Load: 0.25 * 0.606,
  share: 1,
};

/**
 * The solver repairs the most violated row first. This factor orders the rows as balances, slag limits,
 * share limits, so that it pivots only on the shares of materials that suit the slag. It moves no optimum.
 */
function getRowScale({ quantity }: BurdenLimit): number {
  return quantity === 'share' ? 0.001 : 0.01;
}

function buildModel(problem: CostProblem, netCarbonKgPerThm: number): LinearModel {
  const { candidates } = problem;
  const contributions = calculateContributions(
    problem,
    candidates.map((candidate) => ({ ...candidate, chargeKg: KG_PER_TONNE })),
  );
  const constraints = listRatioConstraints(problem, contributions);
  const rows: LinearModel['rows'] = [
    ['hotMetal', greaterEq(MIN_HOT_METAL_PER_ORE)],
    ['netCarbon', equalTo(0)],
    ['oreTotal', equalTo(1)],
    ['cokeTotal', equalTo(0)],
  ];
  const columns = new Map<Unknown, Column>([['cokeTotal', [['cokeTotal', -1]]]]);
  contributions.forEach(({ hmPerChargeT, netCarbonKg }, index) =>
    columns.set(index, [
      ['hotMetal', hmPerChargeT],
      ['netCarbon', (netCarbonKg - netCarbonKgPerThm * hmPerChargeT) / KG_PER_TONNE],
      ['oreTotal', isOreType(candidates[index].type) ? 1 : 0],
      ['cokeTotal', isCokeType(candidates[index].type) ? 1 : 0],
    ]),
  );
  constraints.forEach(({ limit, terms }, rowIndex) => {
    let constantExcess = 0;
    for (const term of terms) {
      const excess = (getRowScale(limit) * calculateExcess(limit, term)) / UNIT_EXCESS[limit.quantity];
      if (term.unknown === 'oreTotal') constantExcess = excess;
      else columns.get(term.unknown)?.push([rowIndex, excess]);
    }
    rows.push([rowIndex, lessEq(-constantExcess)]);
  });
  return {
    constraints,
    rows,
    columns,
    hotMetalYields: contributions.map(({ hmPerChargeT }) => hmPerChargeT),
  };
}

/** Returns null when infeasible. A column with a null key is a slack. */
function minimizeObjective(rows: LinearModel['rows'], columns: [Unknown | null, Column][]): Weights | null {
  const solution = solve<Unknown | null, RowKey>(
    { direction: 'minimize', objective: 'objective', constraints: rows, variables: columns },
    { precision: SOLVER_PRECISION },
  );
  if (solution.status !== 'optimal') return null;
  const entries = solution.variables.filter((entry): entry is [Unknown, number] => entry[0] !== null);
  return new Map(entries).set('oreTotal', 1);
}

/** `valuesPerT` holds one value per candidate. */
function sumWeighted(valuesPerT: readonly number[], weights: Weights): number {
  return valuesPerT.reduce((sum, value, index) => sum + value * (weights.get(index) ?? 0), 0);
}

/**
 * Minimizes cost ÷ hot metal by Dinkelbach's method: the first solve credits hot metal at
 * `initialCostPerThm`, and each later one at the lowest cost found, until the cost stops falling.
 * Prices are scaled to at most 1, so that the solver's precision does not depend on the currency.
 */
function minimizeCost(
  { rows, columns, hotMetalYields }: LinearModel,
  { candidates }: CostProblem,
  initialCostPerThm: number,
): Weights | null {
  const priceScale = Math.max(1, ...candidates.map((candidate) => candidate.pricePerT));
  const prices = candidates.map((candidate) => candidate.pricePerT / priceScale);

  function minimizeNetCost(creditPerThm: number): Weights | null {
    const netPrices = prices.map((price, index) => price - creditPerThm * hotMetalYields[index]);
    // The ores sum to 1, so an equal offset moves no optimum. The solver pivots less with no negative price.
    const oreOffset = -Math.min(0, ...netPrices);
    const getNetPrice = (unknown: Unknown): number =>
      typeof unknown === 'number'
        ? netPrices[unknown] + (isOreType(candidates[unknown].type) ? oreOffset : 0)
        : 0;
    return minimizeObjective(
      rows,
      [...columns].map(([unknown, column]) => [unknown, [...column, ['objective', getNetPrice(unknown)]]]),
    );
  }

  let bestWeights: Weights | null = null;
  let bestCostPerThm = Infinity;
  let weights = minimizeNetCost(initialCostPerThm / priceScale);
  while (weights) {
    const costPerThm = sumWeighted(prices, weights) / sumWeighted(hotMetalYields, weights);
    if (costPerThm >= bestCostPerThm * (1 - RELATIVE_COST_TOLERANCE)) break;
    bestWeights = weights;
    bestCostPerThm = costPerThm;
    weights = minimizeNetCost(costPerThm);
  }
  return bestWeights;
}

/** Finds the charge that breaks the limits least, and returns the limits that it breaks. */
function findRelaxations(model: LinearModel): LimitRelaxation[] {
  const slackColumns = model.constraints.map(({ limit }, rowIndex): [null, Column] => [
    null,
    [
      ['objective', 1],
      [rowIndex, -getRowScale(limit)],
    ],
  ]);
  const materialColumns = [...model.columns].map(([unknown, column], index): [Unknown, Column] => [
    unknown,
    [...column, ['objective', TIE_BREAK_COST * (1 + index / model.columns.size)]],
  ]);
  const weights = minimizeObjective(model.rows, [...materialColumns, ...slackColumns]);
  if (!weights) return [];
  return model.constraints
    .map((constraint) => ({ limit: constraint.limit, requiredBound: calculateRatio(constraint, weights) }))
    .filter(({ limit, requiredBound }) => {
      const violation = limit.side === 'max' ? requiredBound - limit.bound : limit.bound - requiredBound;
      return Number.isFinite(violation) && violation > RATIO_TOLERANCE;
    });
}

/** `weights` is null when no charge meets the limits. `initialCostPerThm` only seeds the search. */
function solveProblem(
  problem: CostProblem,
  initialCostPerThm?: number,
): { model: LinearModel; weights: Weights | null; hmPerChargeT: number } {
  const { burden, candidates } = problem;
  const current = calculateContributions(problem, burden.materials);
  const hmPerChargeT = sumBy(current, (contribution) => contribution.hmPerChargeT);
  const model = buildModel(
    problem,
    sumBy(current, (contribution) => contribution.netCarbonKg) / hmPerChargeT,
  );
  const currentCost = sumBy(candidates, ({ pricePerT, chargeKg }) => (pricePerT * chargeKg) / KG_PER_TONNE);
  return {
    model,
    weights: minimizeCost(model, problem, initialCostPerThm ?? currentCost / hmPerChargeT),
    hmPerChargeT,
  };
}

function calculateCostPerThm(
  { candidates }: CostProblem,
  { hotMetalYields }: LinearModel,
  weights: Weights,
): number {
  return (
    sumWeighted(
      candidates.map(({ pricePerT }) => pricePerT),
      weights,
    ) / sumWeighted(hotMetalYields, weights)
  );
}

/**
 * Returns the price per wet tonne at which `sharePct` of `offer` leaves the cost at `optimumCostPerThm`:
 * (optimum − cost with the offer free) ÷ its wet tonnes per tonne of hot metal. A negative price means that it
 * is not worth taking free. It is null when no charge with that share meets the limits. Evidence level: derived.
 */
export function calculateBreakEvenPrice(
  problem: CostProblem,
  optimumCostPerThm: number,
  offer: ChemistryMaterial,
  sharePct: number,
): number | null {
  const candidates = [
    { ...offer, pricePerT: 0, minSharePct: sharePct, maxSharePct: sharePct },
    ...problem.candidates.filter(({ id }) => id !== offer.id),
  ];
  const offerProblem = { ...problem, candidates };
  const { model, weights } = solveProblem(offerProblem, optimumCostPerThm);
  const offerWeight = weights?.get(0);
  if (!weights || !offerWeight) return null;
  const offerTPerThm = offerWeight / sumWeighted(model.hotMetalYields, weights);
  return (optimumCostPerThm - calculateCostPerThm(offerProblem, model, weights)) / offerTPerThm;
}

/**
 * Returns the cheapest charge that meets every limit of `problem` with the same net carbon per tonne
 * of hot metal as the current burden. A failure lists relaxations that together make it feasible; the
 * list is empty when no relaxation does.
 */
export function optimizeBurdenCost(problem: CostProblem): Result<CostOptimum, LimitRelaxation[]> {
  const { candidates } = problem;
  const { model, weights, hmPerChargeT } = solveProblem(problem);
  if (!weights) return createFailure(findRelaxations(model));

  const oreKg = (KG_PER_TONNE * hmPerChargeT) / sumWeighted(model.hotMetalYields, weights);
  return createSuccess({
    chargeKg: Object.fromEntries(candidates.map(({ id }, index) => [id, (weights.get(index) ?? 0) * oreKg])),
    costPerThm: calculateCostPerThm(problem, model, weights),
    bindingLimits: model.constraints
      .filter(
        (constraint) =>
          Math.abs(calculateRatio(constraint, weights) - constraint.limit.bound) <= RATIO_TOLERANCE,
      )
      .map((constraint) => constraint.limit),
  });
}
