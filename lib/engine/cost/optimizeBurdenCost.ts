import { equalTo, lessEq, solve, type Constraint } from 'yalps';
import { isOreType } from '@/lib/engine/burden/materials';
import { KG_PER_TONNE } from '@/lib/engine/constants';
import { sumBy } from '@/lib/engine/math/arithmetic';
import { createFailure, createSuccess, type Result } from '@/lib/engine/result';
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
}

export interface LimitRelaxation {
  limit: BurdenLimit;
  requiredBound: number;
}

/** A row is the objective, an equation, or the index of a ratio constraint. */
type RowKey = 'objective' | 'hotMetal' | 'netCarbon' | 'oreTotal' | 'cokeTotal' | number;
type Column = [RowKey, number][];

/** The program without its objective. Its unknowns are wet tonnes per tonne of hot metal. */
interface LinearModel {
  constraints: RatioConstraint[];
  rows: [RowKey, Constraint][];
  columns: Map<Unknown, Column>;
}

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

function buildModel(problem: CostProblem, netCarbonKgPerThm: number): LinearModel {
  const { candidates } = problem;
  const contributions = calculateContributions(
    problem,
    candidates.map((candidate) => ({ ...candidate, chargeKg: KG_PER_TONNE })),
  );
  const constraints = listRatioConstraints(problem, contributions);
  const rows: LinearModel['rows'] = [
    ['hotMetal', equalTo(1)],
    ['netCarbon', equalTo(netCarbonKgPerThm)],
    ['oreTotal', equalTo(0)],
    ['cokeTotal', equalTo(0)],
  ];
  const columns = new Map<Unknown, Column>([
    ['oreTotal', [['oreTotal', -1]]],
    ['cokeTotal', [['cokeTotal', -1]]],
  ]);
  candidates.forEach(({ type }, index) =>
    columns.set(index, [
      ['hotMetal', contributions[index].hotMetalT],
      ['netCarbon', contributions[index].netCarbonKg],
      ['oreTotal', isOreType(type) ? 1 : 0],
      ['cokeTotal', type === 'coke' ? 1 : 0],
    ]),
  );
  constraints.forEach(({ limit, terms }, rowIndex) => {
    rows.push([rowIndex, lessEq(0)]);
    for (const term of terms)
      columns.get(term.unknown)?.push([rowIndex, calculateExcess(limit, term) / UNIT_EXCESS[limit.quantity]]);
  });
  return { constraints, rows, columns };
}

/** Returns the unknowns that are above 0, or null when infeasible. A column with a null key is a slack. */
function minimizeObjective(
  rows: LinearModel['rows'],
  columns: [Unknown | null, Column][],
): Map<Unknown, number> | null {
  const solution = solve<Unknown | null, RowKey>(
    { direction: 'minimize', objective: 'objective', constraints: rows, variables: columns },
    { precision: SOLVER_PRECISION },
  );
  if (solution.status !== 'optimal') return null;
  return new Map(solution.variables.filter((entry): entry is [Unknown, number] => entry[0] !== null));
}

/** Prices are scaled to at most 1, so that the solver's precision does not depend on the currency. */
function minimizeCost(
  { rows, columns }: LinearModel,
  { candidates }: CostProblem,
): Map<Unknown, number> | null {
  const priceScale = Math.max(1, ...candidates.map((candidate) => candidate.pricePerT));
  const getPrice = (unknown: Unknown): number =>
    typeof unknown === 'number' ? candidates[unknown].pricePerT / priceScale : 0;
  return minimizeObjective(
    rows,
    [...columns].map(([unknown, column]) => [unknown, [...column, ['objective', getPrice(unknown)]]]),
  );
}

/** Finds the charge that breaks the limits least, and returns the limits that it breaks. */
function findRelaxations(model: LinearModel): LimitRelaxation[] {
  const slackColumns = model.constraints.map((_, rowIndex): [null, Column] => [
    null,
    [
      ['objective', 1],
      [rowIndex, -1],
    ],
  ]);
  const weights = minimizeObjective(model.rows, [...model.columns, ...slackColumns]);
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
  const model = buildModel(problem, sumBy(current, (contribution) => contribution.netCarbonKg) / hotMetalT);

  const weights = minimizeCost(model, problem);
  if (!weights) return createFailure(findRelaxations(model));
  return createSuccess({
    chargeKg: Object.fromEntries(
      candidates.map(({ id }, index) => [id, (weights.get(index) ?? 0) * KG_PER_TONNE * hotMetalT]),
    ),
    bindingLimits: model.constraints
      .filter(
        (constraint) =>
          Math.abs(calculateRatio(constraint, weights) - constraint.limit.bound) <= RATIO_TOLERANCE,
      )
      .map((constraint) => constraint.limit),
  });
}
