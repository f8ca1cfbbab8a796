import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import { isCokeType } from '@/lib/engine/furnace/burden/materials';
import { isInShareBasis } from './burdenShares';
import {
  calculateMinorContribution,
  type Contribution,
  type CostCandidate,
  type CostProblem,
  type MinorQuantity,
} from './costProblem';

export type SlagQuantity = 'b2' | 'al2o3' | 'mgo' | 'slagRate';
type LimitSide = 'min' | 'max';

export type BurdenLimit = { side: LimitSide; bound: number } & (
  { quantity: SlagQuantity | MinorQuantity } | { quantity: 'share'; materialId: string }
);

/** An unknown of the linear program: the weight of the candidate with that index, or the total of a share basis. */
export type Unknown = number | 'oreTotal' | 'cokeTotal';

interface RatioTerm {
  unknown: Unknown;
  numerator: number;
  denominator: number;
}

/** A limit on Σ numerator × unknown ÷ Σ denominator × unknown. Multiplied out, it is linear. */
export interface RatioConstraint {
  limit: BurdenLimit;
  terms: RatioTerm[];
}

const SLAG_TERMS: Record<SlagQuantity, (contribution: Contribution) => Omit<RatioTerm, 'unknown'>> = {
  b2: ({ slagOxidesKg }) => ({ numerator: slagOxidesKg.cao, denominator: slagOxidesKg.sio2 }),
  al2o3: ({ slagOxidesKg, slagKg }) => ({ numerator: 100 * slagOxidesKg.al2o3, denominator: slagKg }),
  mgo: ({ slagOxidesKg, slagKg }) => ({ numerator: 100 * slagOxidesKg.mgo, denominator: slagKg }),
  slagRate: ({ slagKg, hmPerChargeT }) => ({ numerator: slagKg, denominator: hmPerChargeT }),
};

/** Omits a limit that no charge can break. Dividing by a total keeps each share at two terms. */
function listShareConstraints(candidate: CostCandidate, index: number): RatioConstraint[] {
  const { id: materialId, type, minSharePct, maxSharePct } = candidate;
  const terms: RatioTerm[] = [
    { unknown: index, numerator: 100, denominator: 0 },
    { unknown: isCokeType(type) ? 'cokeTotal' : 'oreTotal', numerator: 0, denominator: 1 },
  ];
  const buildConstraint = (side: LimitSide, bound: number): RatioConstraint => ({
    limit: { quantity: 'share', materialId, side, bound },
    terms,
  });
  const constraints: RatioConstraint[] = [];
  if (minSharePct > 0) constraints.push(buildConstraint('min', minSharePct));
  if (maxSharePct < 100 || !isInShareBasis(type, type)) constraints.push(buildConstraint('max', maxSharePct));
  return constraints;
}

function listMinorElementConstraints(
  { burden, candidates, minorLimits }: CostProblem,
  contributions: readonly Contribution[],
): RatioConstraint[] {
  return minorLimits.map((limit) => ({
    limit,
    terms: contributions.map(({ hmPerChargeT }, index) => ({
      unknown: index,
      numerator: calculateMinorContribution(
        burden,
        { ...candidates[index], chargeKg: KG_PER_TONNE },
        hmPerChargeT,
        limit.quantity,
      ),
      denominator: hmPerChargeT,
    })),
  }));
}

/** `contributions` holds one entry per candidate of `problem`, each for one wet tonne. */
export function listRatioConstraints(
  problem: CostProblem,
  contributions: readonly Contribution[],
): RatioConstraint[] {
  const { slagLimits, candidates } = problem;
  const buildConstraint = (quantity: SlagQuantity, side: LimitSide, bound: number): RatioConstraint => ({
    limit: { quantity, side, bound },
    terms: contributions.map((contribution, index) => ({
      unknown: index,
      ...SLAG_TERMS[quantity](contribution),
    })),
  });
  return [
    buildConstraint('b2', 'min', slagLimits.b2Min),
    buildConstraint('b2', 'max', slagLimits.b2Max),
    buildConstraint('al2o3', 'max', slagLimits.al2o3MaxPct),
    buildConstraint('mgo', 'min', slagLimits.mgoMinPct),
    buildConstraint('mgo', 'max', slagLimits.mgoMaxPct),
    buildConstraint('slagRate', 'max', slagLimits.slagMaxKgPerThm),
    ...listMinorElementConstraints(problem, contributions),
    ...candidates.flatMap(listShareConstraints),
  ];
}

/** An unknown that `weights` lacks is 0. */
export function calculateRatio({ terms }: RatioConstraint, weights: ReadonlyMap<Unknown, number>): number {
  const sumTerms = (part: 'numerator' | 'denominator'): number =>
    sumBy(terms, (term) => term[part] * (weights.get(term.unknown) ?? 0));
  return sumTerms('numerator') / sumTerms('denominator');
}

/** Returns how far one unit of the unknown of `term` pushes past `limit`. A feasible charge sums to 0 or less. */
export function calculateExcess(limit: BurdenLimit, term: RatioTerm): number {
  const aboveBound = term.numerator - limit.bound * term.denominator;
  return limit.side === 'max' ? aboveBound : -aboveBound;
}
