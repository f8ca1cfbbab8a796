import { roundToDecimals } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY } from '@/lib/core/constants';
import { toIsoString } from '@/lib/display/clockTime';
import type { MaterialType } from '@/lib/engine/furnace/burden/materials';
import { calculateBurdenTransit } from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import { evaluateBurden, type BurdenEvaluation } from '@/lib/features/furnace/burden/evaluateBurden';
import { evaluateBlast, type BlastEvaluation } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import { applyCalibration, proposeCalibration } from '@/lib/features/furnace/heat-balance/proposeCalibration';
import { createRecipe } from '@/lib/features/furnace/recipes/recipes';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { unwrapResult } from '@/lib/features/learning/lessons/samples/sampleResults';
import { summarizeBurden } from '@/lib/features/operations/days/summarizeBurden';
import { createId } from '@/lib/storage/createId';
import { createBlastSettings, type BlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { createCostSettings, type CostSettings } from '@/lib/storage/tables/furnace/costSettings';
import type { Recipe } from '@/lib/storage/tables/furnace/recipes';
import type { BurdenChange, BurdenSummary } from '@/lib/storage/tables/operations/burdenChanges';
import { resolveSampleTime, type SampleTime, type SampleTimeline } from './sampleTimeline';

/** The plant replaced coke with injected coal at this time. */
const BURDEN_CHANGE_TIME: SampleTime = { ageDays: 22, hour: 0 };
const EARLIER_COAL_KG_PER_THM = 138;
const EARLIER_EXTRA_COKE_KG = 450;

const PRICE_PER_T_BY_TYPE: Partial<Record<MaterialType, number>> = {
  sinter: 110,
  pellet: 150,
  ore: 105,
  coke: 330,
  limestone: 25,
  dolomite: 30,
  quartzite: 20,
};
const COAL_PRICE_PER_T = 180;

/** One burden of the history, with what the app calculates for it. */
export interface SampleBurden {
  furnaceBurden: FurnaceBurden;
  /** The time at which the burden was first charged. */
  startMs: number;
  recipeName: string;
  summary: BurdenSummary;
  evaluation: BurdenEvaluation;
  blast: BlastEvaluation;
}

function evaluateSampleBurden(
  furnaceBurden: FurnaceBurden,
  startMs: number,
  recipeName: string,
): SampleBurden {
  const summary = summarizeBurden(furnaceBurden);
  if (!summary) throw new Error(`The sample burden "${recipeName}" has no result.`);
  return {
    furnaceBurden,
    startMs,
    recipeName,
    summary,
    evaluation: unwrapResult(evaluateBurden(furnaceBurden)),
    blast: unwrapResult(evaluateBlast(furnaceBurden, createBlastSettings(furnaceBurden.furnace.id))),
  };
}

export interface SampleBurdens {
  earlier: SampleBurden;
  current: SampleBurden;
}

export function generateBurdens(timeline: SampleTimeline): SampleBurdens {
  const { furnace, burden, materials } = timeline.furnaceBurden;
  const earlierBurden = {
    furnace,
    burden: { ...burden, inputs: { ...burden.inputs, coalKgPerThm: EARLIER_COAL_KG_PER_THM } },
    materials: materials.map((material) =>
      material.type === 'coke'
        ? { ...material, chargeKg: (material.chargeKg ?? 0) + EARLIER_EXTRA_COKE_KG }
        : material,
    ),
  };
  return {
    earlier: evaluateSampleBurden(earlierBurden, timeline.days[0].startMs, 'Less coal, more coke'),
    current: evaluateSampleBurden(
      timeline.furnaceBurden,
      resolveSampleTime(timeline, BURDEN_CHANGE_TIME),
      'Standard burden',
    ),
  };
}

export function getBurdenAt({ earlier, current }: SampleBurdens, atMs: number): SampleBurden {
  return atMs < current.startMs ? earlier : current;
}

export function generateRecipes({ earlier, current }: SampleBurdens): Recipe[] {
  return [earlier, current].map(({ furnaceBurden, recipeName, startMs }) => ({
    ...unwrapResult(createRecipe(furnaceBurden, recipeName)),
    createdAt: toIsoString(startMs),
  }));
}

export function generateBurdenChange({ earlier, current }: SampleBurdens): BurdenChange {
  const { furnace } = current.furnaceBurden;
  return {
    id: createId(),
    furnaceId: furnace.id,
    at: toIsoString(current.startMs),
    before: earlier.summary,
    after: current.summary,
    transitH: calculateTransitHours(current),
  };
}

/** Returns the hours from the stockline to the tuyeres at the rated output. */
function calculateTransitHours({ furnaceBurden, evaluation }: SampleBurden): number {
  const { workingVolumeM3, ratedOutputTpd } = resolveFurnaceProfile(furnaceBurden.furnace);
  const charge = { materials: evaluation.inputs.materials, hotMetalT: evaluation.result.hmPerChargeT };
  return calculateBurdenTransit(charge, workingVolumeM3, ratedOutputTpd / HOURS_PER_DAY).transitH;
}

export function generateCostSettings({ furnace, materials }: FurnaceBurden): CostSettings {
  return {
    ...createCostSettings(furnace.id),
    coalPricePerT: COAL_PRICE_PER_T,
    pricesByMaterial: Object.fromEntries(
      materials.map(({ id, type }) => [id, PRICE_PER_T_BY_TYPE[type] ?? null]),
    ),
  };
}

/** Returns blast settings that are calibrated on the coke rate and top gas of the current burden. */
export function generateBlastSettings(
  { furnaceBurden, evaluation, blast }: SampleBurden,
  atMs: number,
): BlastSettings {
  const emptySettings = createBlastSettings(furnaceBurden.furnace.id);
  const measuredPeriod = {
    ...emptySettings.measuredPeriod,
    cokeKgPerThm: Math.round(evaluation.result.cokeKgPerThm),
    coUtilizationPct: roundToDecimals(blast.result.coUtilizationPct, 1),
    topGasTemperatureC: Math.round(blast.result.topGasTemperatureC),
  };
  const settings = { ...emptySettings, measuredPeriod };
  const proposal = proposeCalibration(furnaceBurden, settings);
  if (!proposal) throw new Error('The measured period of the sample furnace is incomplete.');
  return applyCalibration(settings, unwrapResult(proposal), toIsoString(atMs));
}
