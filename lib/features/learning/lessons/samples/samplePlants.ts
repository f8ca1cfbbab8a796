import type { BlendShare } from '@/lib/engine/plants/cases/blend';
import {
  calculateCokeBalance,
  type CokeBalance,
  type CokeInputs,
} from '@/lib/engine/plants/cases/calculateCokeBalance';
import {
  calculatePelletBalance,
  type PelletBalance,
  type PelletInputs,
} from '@/lib/engine/plants/cases/calculatePelletBalance';
import {
  calculateSinterBalance,
  type SinterBalance,
  type SinterInputs,
} from '@/lib/engine/plants/cases/calculateSinterBalance';
import type { CokeEvaluation } from '@/lib/features/plants/cases/cokeResults';
import { createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import {
  evaluateCokeCase,
  evaluatePelletCase,
  evaluateSinterCase,
} from '@/lib/features/plants/cases/evaluatePlantCase';
import type { PelletEvaluation } from '@/lib/features/plants/cases/pelletResults';
import type { SinterEvaluation } from '@/lib/features/plants/cases/sinterResults';
import { cacheValue, unwrapResult } from './sampleResults';

/** Returns `blend` with `sharesPct` as its shares, in order. */
export function applyBlendShares<Item extends BlendShare>(
  blend: readonly Item[],
  sharesPct: readonly number[],
): Item[] {
  return blend.map((item, index) => ({ ...item, sharePct: sharesPct[index] }));
}

export const evaluateSampleSinter = cacheValue((): SinterEvaluation =>
  unwrapResult(evaluateSinterCase(createPlantCase('sinter', 'Sample'))),
);

/** The blend is hard, semi-hard and semi-soft coal, in that order. */
export const evaluateSampleCoke = cacheValue((): CokeEvaluation =>
  unwrapResult(evaluateCokeCase(createPlantCase('coke', 'Sample'))),
);

/** The blend is hematite and magnetite, in that order. */
export const evaluateSamplePellet = cacheValue((): PelletEvaluation =>
  unwrapResult(evaluatePelletCase(createPlantCase('pellet', 'Sample'))),
);

export function calculateSinterVariant(changes: Partial<SinterInputs>): SinterBalance {
  return unwrapResult(calculateSinterBalance({ ...evaluateSampleSinter().inputs, ...changes }));
}

export function calculateCokeVariant(changes: Partial<CokeInputs>): CokeBalance {
  return unwrapResult(calculateCokeBalance({ ...evaluateSampleCoke().inputs, ...changes }));
}

export function calculatePelletVariant(changes: Partial<PelletInputs>): PelletBalance {
  return unwrapResult(calculatePelletBalance({ ...evaluateSamplePellet().inputs, ...changes }));
}
