import { isInShareBasis } from './burdenShares';
import type { Contribution, CostCandidate, CostProblem } from './costProblem';

export type SlagQuantity = 'b2' | 'al2o3' | 'mgo' | 'slagRate';
type LimitSide = 'min' | 'max';

export type BurdenLimit = { side: LimitSide; bound: number } & (
  { quantity: SlagQuantity } | { quantity: 'share'; materialId: string }
);

/**
 * A limit on Σ numerator × weight ÷ Σ denominator × weight, with one term per candidate. Multiplied
 * out, it is linear in the weights.
 */
export interface RatioConstraint {
  limit: BurdenLimit;
  terms: { numerator: number; denominator: number }[];
}

const SLAG_TERMS: Record<SlagQuantity, (contribution: Contribution) => RatioConstraint['terms'][number]> = {
  b2: ({ slagOxidesKg }) => ({ numerator: slagOxidesKg.cao, denominator: slagOxidesKg.sio2 }),
  al2o3: ({ slagOxidesKg, slagKg }) => ({ numerator: 100 * slagOxidesKg.al2o3, denominator: slagKg }),
  mgo: ({ slagOxidesKg, slagKg }) => ({ numerator: 100 * slagOxidesKg.mgo, denominator: slagKg }),
  slagRate: ({ slagKg, hotMetalT }) => ({ numerator: slagKg, denominator: hotMetalT }),
};

/** Omits a limit that no charge can break. */
function listShareConstraints(
  candidate: CostCandidate,
  candidates: readonly CostCandidate[],
): RatioConstraint[] {
  const { id: materialId, type, minSharePct, maxSharePct } = candidate;
  const terms = candidates.map((other) => ({
    numerator: other === candidate ? 100 : 0,
    denominator: isInShareBasis(type, other.type) ? 1 : 0,
  }));
  const buildConstraint = (side: LimitSide, bound: number): RatioConstraint => ({
    limit: { quantity: 'share', materialId, side, bound },
    terms,
  });
  const constraints: RatioConstraint[] = [];
  if (minSharePct > 0) constraints.push(buildConstraint('min', minSharePct));
  if (maxSharePct < 100 || !isInShareBasis(type, type)) constraints.push(buildConstraint('max', maxSharePct));
  return constraints;
}

/** `contributions` holds one entry per candidate of `problem`, each for the same weight. */
export function listRatioConstraints(
  { slagLimits, candidates }: CostProblem,
  contributions: readonly Contribution[],
): RatioConstraint[] {
  const buildConstraint = (quantity: SlagQuantity, side: LimitSide, bound: number): RatioConstraint => ({
    limit: { quantity, side, bound },
    terms: contributions.map(SLAG_TERMS[quantity]),
  });
  return [
    buildConstraint('b2', 'min', slagLimits.b2Min),
    buildConstraint('b2', 'max', slagLimits.b2Max),
    buildConstraint('al2o3', 'max', slagLimits.al2o3MaxPct),
    buildConstraint('mgo', 'min', slagLimits.mgoMinPct),
    buildConstraint('mgo', 'max', slagLimits.mgoMaxPct),
    buildConstraint('slagRate', 'max', slagLimits.slagMaxKgPerThm),
    ...candidates.flatMap((candidate) => listShareConstraints(candidate, candidates)),
  ];
}

export function calculateRatio({ terms }: RatioConstraint, weights: readonly number[]): number {
  const sumTerms = (part: 'numerator' | 'denominator'): number =>
    terms.reduce((total, term, index) => total + term[part] * weights[index], 0);
  return sumTerms('numerator') / sumTerms('denominator');
}

/** Returns how far a unit weight of a candidate pushes past the limit. A feasible charge sums to 0 or less. */
export function calculateExcess({ limit, terms }: RatioConstraint, candidateIndex: number): number {
  const { numerator, denominator } = terms[candidateIndex];
  const aboveBound = numerator - limit.bound * denominator;
  return limit.side === 'max' ? aboveBound : -aboveBound;
}
