import type { Advice } from '@/lib/display/figures';
import { formatQuantity } from '@/lib/display/formatNumber';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import type { BlowInInputKey, BlowInInputs, BlowInValues } from '@/lib/engine/planners/blow-in/blowInInputs';
import type { BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import type { Override } from '@/lib/engine/planners/common/overrides';
import {
  NO_LIMITS,
  NO_MAX,
  NO_MIN,
  type InputLimitsByStep,
  type OverrideRule,
} from '@/lib/features/planners/common/entryChecks';
import { adviseOnCheck } from '@/lib/features/planners/common/planSteps';
import {
  COAL_REPLACEMENT_LIMITS,
  COKE_ALLOWANCE_LIMITS,
  COMBUSTION_LIMITS,
  findFillingRule,
  getBurdenLimits,
  getTappedMassRule,
  MAX_BLAST_RATIO,
} from '@/lib/features/planners/common/sharedLimits';
import { getPlausibleBand } from '@/lib/inputs/plausibility';
import type { BlowInPlan } from '@/lib/storage/tables/planners/plans';
import { listActualBlast } from './blowInBaseline';

// Evidence level of every limit: practice, unless it says otherwise.

/** The assumed maximum of output ÷ rated output. */
const MAX_OUTPUT_RATIO = 1.5;

export function getBlowInInputLimits(
  { basis }: BlowInInputs,
  defaults: BlowInValues,
): InputLimitsByStep<BlowInInputKey> {
  const blastLimits = { amberMax: MAX_BLAST_RATIO * basis.profile.ratedBlastNm3min };
  return {
    start: {
      bankedDays: { greenMin: 10, greenMax: 180 },
      stopDays: NO_LIMITS,
      cokeAllowancePct: COKE_ALLOWANCE_LIMITS,
    },
    inputs: {
      ...COMBUSTION_LIMITS,
      ...getBurdenLimits(defaults),
      initialBlastNm3min: blastLimits,
      blastRiseNm3min: {},
      maxBlastNm3min: { ...blastLimits, greenMax: basis.profile.ratedBlastNm3min },
      initialBlastTempC: NO_MIN,
      blastTempRiseCPerH: {},
      maxBlastTempC: {},
      pluggedTuyereCount: NO_LIMITS,
      tuyeresPerCast: { ...NO_MAX, greenMin: 1 },
      maxTuyereLoadPct: {},
      gasConnectionH: { greenMin: 2, greenMax: 6 },
      gasOxygenLimitPct: NO_MAX,
    },
    filling: {
      woodVolumePct: { ...NO_MIN, greenMax: 14 },
      blankVolumePct: {},
      fluxedBlankVolumePct: {},
      coalReplacementRatio: COAL_REPLACEMENT_LIMITS,
    },
    tapping: {
      castIntervalH: {},
      ladleCapacityT: {},
      pitCastCount: NO_MIN,
      steelPlantSiPct: {},
      firstCastIronTPerM3: {},
      castCount: NO_LIMITS,
    },
    prediction: {
      rampTimeConstantDays: { greenMin: 1.5, greenMax: 18 },
      minFuelKgPerThm: { greenMin: 500 },
      maxCoalKgPerThm: NO_MIN,
    },
  };
}

export function findBlowInOverrideRule(
  override: Override,
  { basis, values }: BlowInInputs,
  result: BlowInResult,
): OverrideRule | null {
  const hour = result.hours.find((entry) => entry.hour === override.target);
  const cast = result.casts.find((entry) => entry.castNumber === override.target);
  const day = result.days.find((entry) => entry.day === override.target);
  const { ratedOutputTpd } = basis.profile;
  switch (override.quantity) {
    case 'blastNm3min':
      // A blast of 0 is a planned stop.
      return { stepId: 'timeline', result: hour?.blastNm3min, limits: override.value === 0 ? NO_MIN : {} };
    case 'blastTempC':
      return {
        stepId: 'timeline',
        result: hour?.blastTemperatureC,
        limits: { ...NO_MIN, greenMax: values.maxBlastTempC },
      };
    case 'openTuyereCount':
      return { stepId: 'timeline', result: hour?.openTuyereCount, limits: NO_MAX };
    case 'castTimeH':
      return { stepId: 'tapping', result: cast?.timeH };
    case 'castIronT':
      return getTappedMassRule(cast, 'iron');
    case 'castSlagT':
      return getTappedMassRule(cast, 'slag');
    case 'firstSiPct':
      return { stepId: 'prediction', result: result.firstSiPct, limits: { greenMin: 2, greenMax: 5 } };
    case 'firstTempC':
      return { stepId: 'prediction', result: result.firstTempC, limits: { ...NO_MIN, greenMax: 1450 } };
    case 'dailyOutputT': {
      const { greenMax } = getPlausibleBand(day?.outputT.calculatedValue ?? 0);
      const limits = {
        greenMax: Math.min(greenMax, ratedOutputTpd),
        amberMax: MAX_OUTPUT_RATIO * ratedOutputTpd,
      };
      return { stepId: 'prediction', result: day?.outputT, limits };
    }
    case 'dailyOreRatio':
      return { stepId: 'prediction', result: day?.oreRatio };
    default:
      return findFillingRule(override, result.filling, 'filling');
  }
}

/** Queries each logged hour whose blast is far above the stored plan's. A lower one is a part-hour stop. */
export function listActualBlastAdvice(plan: BlowInPlan, { ratedBlastNm3min }: FurnaceProfile): Advice[] {
  const plannedNm3min = plan.baseline?.timeline.map((entry) => entry.blastNm3min) ?? [];
  return listActualBlast(plan).flatMap((value, hour) => {
    const amberMax = MAX_BLAST_RATIO * ratedBlastNm3min;
    const { greenMax } = getPlausibleBand(plannedNm3min[hour] || ratedBlastNm3min);
    const formatBlast = (blastNm3min: number): string => formatQuantity(blastNm3min, 0, 'Nm³/min');
    return adviseOnCheck(
      { value: value ?? 0, decimals: 0, band: { greenMax: Math.min(greenMax, amberMax), amberMax } },
      {
        high: `Hour ${hour}: the actual blast of ${formatBlast(value ?? 0)} is far above the plan, and rated blast is ${formatBlast(ratedBlastNm3min)}. The forecast follows it, so check it.`,
      },
    );
  });
}
