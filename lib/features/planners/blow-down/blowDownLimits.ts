import type {
  BlowDownInputKey,
  BlowDownInputs,
  BlowDownValues,
} from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { BlowDownResult } from '@/lib/engine/planners/blow-down/calculateBlowDownPlan';
import type { Salamander } from '@/lib/engine/planners/blow-down/calculateSalamander';
import type { BlastHour } from '@/lib/engine/planners/blow-down/planShutdown';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { calculateZoneDepths, type DescentZone } from '@/lib/engine/planners/blow-down/stockColumn';
import type { Override } from '@/lib/engine/planners/common/overrides';
import {
  NO_LIMITS,
  NO_MAX,
  NO_MIN,
  type EntryLimits,
  type InputLimitsByStep,
  type OverrideRule,
} from '@/lib/features/planners/common/entryChecks';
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
import { HYDROGEN_VENT_PCT, OXYGEN_STOP_PCT } from './gasLimits';

// Evidence level of every limit: practice, unless it says otherwise.

export function getBlowDownInputLimits(
  inputs: BlowDownInputs,
  defaults: BlowDownValues,
  result: BlowDownResult | undefined,
): InputLimitsByStep<BlowDownInputKey> {
  const { purpose, basis, values } = inputs;
  const { method } = selectStrategy(inputs);
  const tuyereDepthM = calculateZoneDepths(basis.profile).bosh;
  const targetDepthM = result?.method === 'descent' ? result.targetDepthM.value : tuyereDepthM;
  // Gas that is planned no hotter than the top target gets no spray at all.
  const sprayedZoneLimits = { amberMin: values.topTargetC + 1 };
  const blastLimits = (zone: DescentZone): EntryLimits => ({
    greenMax: Math.min(100, getPlausibleBand(defaults[`${zone}BlastPct`]).greenMax),
  });
  return {
    purpose: {
      outageDays: purpose === 'longStop' && method === 'descent' ? { ...NO_MAX, greenMin: 10 } : NO_LIMITS,
      stopHours: NO_LIMITS,
      damageDepthM: NO_LIMITS,
      damageClearanceM: { ...NO_MIN, greenMax: 2 },
    },
    burden: {
      ...getBurdenLimits(defaults),
      cokeAllowancePct: COKE_ALLOWANCE_LIMITS,
      coalReplacementRatio: COAL_REPLACEMENT_LIMITS,
      coverCokeT: {},
      blankVolumePct: {},
      fluxedBlankVolumePct: {},
    },
    timeline: {
      ...COMBUSTION_LIMITS,
      upperStackBlastPct: blastLimits('upperStack'),
      lowerStackBlastPct: blastLimits('lowerStack'),
      bellyBlastPct: blastLimits('belly'),
      boshBlastPct: blastLimits('bosh'),
      upperStackExitTempC: {},
      lowerStackExitTempC: sprayedZoneLimits,
      bellyExitTempC: sprayedZoneLimits,
      boshExitTempC: sprayedZoneLimits,
      topTargetC: {},
      // A descent that passes the typical venting level must vent before it ends.
      ventDepthM: { amberMax: targetDepthM > defaults.ventDepthM ? targetDepthM - 0.1 : tuyereDepthM },
      // A warning at the red limit never shows.
      hydrogenWarningPct: { greenMax: defaults.hydrogenWarningPct, amberMax: HYDROGEN_VENT_PCT - 0.1 },
      oxygenWarningPct: { greenMax: defaults.oxygenWarningPct, amberMax: OXYGEN_STOP_PCT - 0.01 },
      lastHourBlastPct: {},
      restartBlastPct: {},
      restartRampH: {},
    },
    tapping: {
      castIntervalH: {},
      ladleCapacityT: {},
      ironFlowTPerMin: {},
      residualSlagM: {},
      bottomWearM: {},
      minLiquidFraction: { greenMin: 0.3, greenMax: 0.6, amberMax: values.maxLiquidFraction },
      maxLiquidFraction: { greenMin: Math.max(0.3, values.minLiquidFraction), greenMax: 0.6 },
    },
  };
}

/** Ladles for less than half the lower estimate are unsafe, and the sump cannot hold more than when full. */
function getSalamanderLimits({ maxT }: Salamander, values: BlowDownValues): EntryLimits {
  const fullSumpT = maxT.calculatedValue / Math.max(values.minLiquidFraction, values.maxLiquidFraction);
  const lowerEstimateT = fullSumpT * values.minLiquidFraction;
  return { greenMin: lowerEstimateT, amberMin: lowerEstimateT / 2, amberMax: fullSumpT };
}

export function findBlowDownOverrideRule(
  override: Override,
  { basis, values }: BlowDownInputs,
  result: BlowDownResult,
): OverrideRule | null {
  const descent = result.method === 'descent' ? result : undefined;
  const restart = result.method === 'stop' ? result.restart : undefined;
  const charge = result.method === 'bank' ? undefined : result.charge;
  const findHour = <Hour extends BlastHour>(hours: readonly Hour[] = []): Hour | undefined =>
    hours.find((entry) => entry.hour === override.target);
  const cast = result.casts.find((entry) => entry.castNumber === override.target);
  // A blast of 0 is a planned stop.
  const blastLimits =
    override.value === 0 ? NO_MIN : { amberMax: MAX_BLAST_RATIO * basis.profile.ratedBlastNm3min };
  switch (override.quantity) {
    case 'targetDepthM':
      return { stepId: 'purpose', result: descent?.targetDepthM, limits: NO_MIN };
    case 'oreReductionPct':
      return { stepId: 'burden', result: charge?.oreReductionPct, limits: descent ? NO_LIMITS : NO_MIN };
    case 'cokeKgPerThm':
      return { stepId: 'burden', result: charge?.cokeKgPerThm, limits: NO_MIN };
    case 'leadTimeH':
      return { stepId: 'burden', result: result.leadTimeH, limits: NO_MIN };
    case 'blastNm3min':
      return {
        stepId: 'timeline',
        result: findHour<BlastHour>(result.hours)?.blastNm3min,
        limits: blastLimits,
      };
    case 'restartBlastNm3min':
      return { stepId: 'timeline', result: findHour(restart?.hours)?.blastNm3min, limits: blastLimits };
    case 'restartCastH':
      return { stepId: 'timeline', result: restart?.firstCastH };
    case 'sprayTph':
      return { stepId: 'timeline', result: findHour(descent?.hours)?.sprayTph };
    case 'sprayCapacityTph':
      return { stepId: 'timeline', result: descent?.sprayCapacityTph, limits: NO_MIN };
    case 'castOpenH': {
      // The hour counts from an arbitrary origin, so its limits are a difference and not a ratio.
      const calculatedH = cast?.openH.calculatedValue ?? 0;
      const limits = {
        greenMin: calculatedH - values.castIntervalH / 2,
        greenMax: calculatedH + values.castIntervalH / 2,
      };
      return { stepId: 'tapping', result: cast?.openH, limits };
    }
    case 'castIronT':
      return getTappedMassRule(cast, 'iron');
    case 'castSlagT':
      return getTappedMassRule(cast, 'slag');
    case 'salamanderT':
      return (
        result.salamander && {
          stepId: 'tapping',
          result: result.salamander.maxT,
          limits: getSalamanderLimits(result.salamander, values),
        }
      );
    default:
      return result.method === 'bank'
        ? findFillingRule(override, result.filling, 'burden')
        : { stepId: 'burden', result: result.charge.recipe.fluxKgPerT[override.materialId ?? ''] };
  }
}
