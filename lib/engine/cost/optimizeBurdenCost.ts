import { equalTo, lessEq, solve, type Constraint } from 'yalps';
import { KG_PER_TONNE } from '@/lib/engine/constants';
import { sumBy } from '@/lib/engine/math/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/engine/result';
import { calculateContributions, type Contribution, type CostProblem } from './costProblem';
import {
  calculateExcess,
  calculateRatio,
  listRatioConstraints,
  type BurdenLimit,
  type RatioConstraint,
} from './ratioConstraints';

export interface CostOptimum {
  /** Wet kg per charge by material id, for the same hot metal per charge as the current burden. */
  chargeKg: Record<string, number>;
  bindingLimits: BurdenLimit[];
}

export interface LimitRelaxation {
  limit: BurdenLimit;
  requiredBound: number;
}

/** Its unknowns are the wet tonnes of each candidate per tonne of hot metal. */
interface LinearModel {
  contributions: Contribution[];
  constraints: RatioConstraint[];
  netCarbonKgPerThm: number;
}

/** A row is the objective, one of the two equations, or the index of a constraint. */
type RowKey = 'objective' | 'hotMetal' | 'netCarbon' | number;
type Column = [RowKey, number][];

const SOLVER_PRECISION = 1e-10;
const RATIO_TOLERANCE = 1e-5;

/**
 * Excesses that count as equally large violations: about 0.02 of B2, 0.2 points of an oxide, 5 kg/t
 * of slag and 1 point of a share. Each is that step times the usual denominator per tonne of hot metal.
 */
const UNIT_EXCESS: Record<BurdenLimit['quantity'], number> = {
  b2: 0.02 * 120,
  al2o3: 0.2 * 340,
  mgo: 0.2 * 340,
  slagRate: 5,
  share: 1.65,
};

/** Returns the weight of each candidate, or null when infeasible. `slackColumns` are further unknowns. */
function minimizeObjective(
  model: LinearModel,
  getObjective: (candidateIndex: number) => number,
  slackColumns: Column[] = [],
): number[] | null {
  const { contributions, constraints } = model;
  const rows: [RowKey, Constraint][] = [
    ['hotMetal', equalTo(1)],
    ['netCarbon', equalTo(model.netCarbonKgPerThm)],
    ...constraints.map((_, rowIndex): [RowKey, Constraint] => [rowIndex, lessEq(0)]),
  ];
  const candidateColumns = contributions.map(({ hotMetalT, netCarbonKg }, index): Column => [
    ['objective', getObjective(index)],
    ['hotMetal', hotMetalT],
    ['netCarbon', netCarbonKg],
    ...constraints.map((constraint, rowIndex): Column[number] => [
      rowIndex,
      calculateExcess(constraint, index) / UNIT_EXCESS[constraint.limit.quantity],
    ]),
  ]);
  const solution = solve<number, RowKey>(
    {
      direction: 'minimize',
      objective: 'objective',
      constraints: rows,
      variables: [...candidateColumns, ...slackColumns].entries(),
    },
    { includeZeroVariables: true, precision: SOLVER_PRECISION },
  );
  if (solution.status !== 'optimal') return null;
  return solution.variables.slice(0, contributions.length).map(([, weight]) => weight);
}

/** Finds the charge that breaks the limits least, and returns the limits that it breaks. */
function findRelaxations(model: LinearModel): LimitRelaxation[] {
  const slackColumns = model.constraints.map((_, rowIndex): Column => [
    ['objective', 1],
    [rowIndex, -1],
  ]);
  const weights = minimizeObjective(model, () => 0, slackColumns);
  if (!weights) return [];
  return model.constraints
    .map((constraint) => ({ limit: constraint.limit, requiredBound: calculateRatio(constraint, weights) }))
    .filter(({ limit, requiredBound }) => {
      const violation = limit.side === 'max' ? requiredBound - limit.bound : limit.bound - requiredBound;
      return Number.isFinite(violation) && violation > RATIO_TOLERANCE;
    });
}

/**
 * Returns the cheapest charge that meets every limit of `problem` with the same net carbon per tonne
 * of hot metal as the current burden. A failure lists relaxations that together make it feasible; the
 * list is empty when no relaxation does.
 */
export function optimizeBurdenCost(problem: CostProblem): Result<CostOptimum, LimitRelaxation[]> {
  const { burden, candidates } = problem;
  const current = calculateContributions(problem, burden.materials);
  const hotMetalT = sumBy(current, (contribution) => contribution.hotMetalT);
  const contributions = calculateContributions(
    problem,
    candidates.map((candidate) => ({ ...candidate, chargeKg: KG_PER_TONNE })),
  );
  const model = {
    contributions,
    constraints: listRatioConstraints(problem, contributions),
    netCarbonKgPerThm: sumBy(current, (contribution) => contribution.netCarbonKg) / hotMetalT,
  };

  // Prices are scaled to at most 1, so that the solver's precision does not depend on the currency.
  const priceScale = Math.max(1, ...candidates.map((candidate) => candidate.pricePerT));
  const weights = minimizeObjective(model, (index) => candidates[index].pricePerT / priceScale);
  if (!weights) return createFailure(findRelaxations(model));
  return createSuccess({
    chargeKg: Object.fromEntries(
      candidates.map(({ id }, index) => [id, weights[index] * KG_PER_TONNE * hotMetalT]),
    ),
    bindingLimits: model.constraints
      .filter(
        (constraint) =>
          Math.abs(calculateRatio(constraint, weights) - constraint.limit.bound) <= RATIO_TOLERANCE,
      )
      .map((constraint) => constraint.limit),
  });
}
