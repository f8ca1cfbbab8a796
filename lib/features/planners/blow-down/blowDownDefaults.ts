import { interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import { getKeys } from '@/lib/core/records';
import type {
  BlowDownInputKey,
  BlowDownScope,
  BlowDownValues,
} from '@/lib/engine/planners/blow-down/blowDownInputs';
import { estimateCastInterval, estimateIronFlow } from '@/lib/engine/planners/blow-down/castingEstimates';
import { selectStrategy } from '@/lib/engine/planners/blow-down/selectStrategy';
import { calculateZoneDepths, DESCENT_ZONES } from '@/lib/engine/planners/blow-down/stockColumn';
import { resolveSlagBands } from '@/lib/features/furnace/burden/bandInputs';
import { getFluxTargetDefaults } from '@/lib/features/furnace/flux/fluxInputs';
import { fitDefault, getSharedDefaults } from '@/lib/features/planners/common/getSharedDefaults';
import type { PlanBasis } from '@/lib/features/planners/common/planBasis';
import planDefaults from '@/lib/features/planners/common/planDefaults.json';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { BlowDownPlan } from '@/lib/storage/tables/planners/plans';
import { BLOW_DOWN_INPUTS } from './blowDownInputs';

// Both tables are indexed by the hours of the stop. Evidence level: practice.
const RESTART_BLAST_PCT: InterpolationTable = [
  [1, 70],
  [8, 60],
  [24, 50],
  [72, 40],
  [240, 30],
];
const RESTART_RAMP_H: InterpolationTable = [
  [1, 2],
  [8, 4],
  [24, 8],
  [72, 20],
  [240, 48],
];
const TOP_TARGET_C = { bellless: 350, bell: 400 };
const LIGHT_CHARGE_SI_PCT = 1;
const COVER_CHARGE_COUNT = 2;
const SITTING_DEADMAN = { minLiquidFraction: 0.3, maxLiquidFraction: 0.4 };
const FLOATING_DEADMAN = { minLiquidFraction: 0.5, maxLiquidFraction: 0.6 };

const DESCENT_KEYS: BlowDownInputKey[] = [
  ...DESCENT_ZONES.flatMap((zone) => [`${zone}BlastPct`, `${zone}ExitTempC`] as const),
  'coverCokeT',
  'topTargetC',
  'ventDepthM',
  'oxygenPct',
  'humidityGPerNm3',
  'reductionCarbonTPerThm',
];

/** Returns the inputs that a plan with `scope` reads. */
export function listBlowDownInputKeys(scope: BlowDownScope): BlowDownInputKey[] {
  const { method, shouldTapSalamander } = selectStrategy(scope);
  const conditionalKeys: [boolean, BlowDownInputKey[]][] = [
    [method === 'descent', DESCENT_KEYS],
    [method !== 'descent', ['lastHourBlastPct']],
    [method === 'stop', ['stopHours', 'restartBlastPct', 'restartRampH']],
    [method !== 'stop', ['outageDays']],
    [method === 'bank', ['blankVolumePct', 'fluxedBlankVolumePct']],
    [method !== 'bank', ['coalReplacementRatio']],
    [scope.purpose === 'stack', ['damageDepthM', 'damageClearanceM']],
    [shouldTapSalamander, ['bottomWearM', 'minLiquidFraction', 'maxLiquidFraction']],
  ];
  const unusedKeys = conditionalKeys.flatMap(([isUsed, keys]) => (isUsed ? [] : keys));
  return getKeys(BLOW_DOWN_INPUTS).filter((key) => !unusedKeys.includes(key));
}

type SlagDefaults = typeof planDefaults.fillingSlag & { siPct: number };

/** A banking burden makes a blow-in slag. Any other keeps the alumina limits of normal operation. */
function getSlagDefaults(plan: BlowDownPlan, { furnaceBurden }: PlanBasis): SlagDefaults {
  if (selectStrategy(plan).method === 'bank')
    return { ...planDefaults.fillingSlag, siPct: planDefaults.blowInByPurpose.banked.siPct };
  const bands = resolveSlagBands(furnaceBurden);
  return {
    ...planDefaults.lightChargeSlag,
    siPct: LIGHT_CHARGE_SI_PCT,
    al2o3CeilingPct: resolveInputs(furnaceBurden.burden.fluxTargets, getFluxTargetDefaults(furnaceBurden))
      .al2o3CeilingPct,
    al2o3GreenMax: bands.al2o3GreenMax,
    al2o3AmberMax: bands.al2o3AmberMax,
  };
}

export function getBlowDownDefaults(plan: BlowDownPlan, basis: PlanBasis): BlowDownValues {
  const shared = getSharedDefaults(basis);
  const casting = {
    ironFlowTPerMin: fitDefault(
      BLOW_DOWN_INPUTS.ironFlowTPerMin,
      estimateIronFlow(basis, basis.hearth.ironFlowTPerMin),
    ),
    residualSlagM: basis.hearth.residualSlagM,
  };
  const castIntervalH = estimateCastInterval(basis, resolveInputs(plan.inputs, casting));
  const stopHours = plan.inputs.stopHours ?? planDefaults.blowDown.stopHours;
  const { upperStack, lowerStack } = calculateZoneDepths(basis.profile);
  const midLowerStackM = fitDefault(BLOW_DOWN_INPUTS.ventDepthM, (upperStack + lowerStack) / 2);
  return {
    ...shared,
    ...casting,
    ...planDefaults.blowDown,
    ...getSlagDefaults(plan, basis),
    ...(plan.options.isDeadmanFloating ? FLOATING_DEADMAN : SITTING_DEADMAN),
    // Rounded down, so that the hearth stays below its amber level.
    castIntervalH: fitDefault(BLOW_DOWN_INPUTS.castIntervalH, Math.floor(10 * castIntervalH) / 10),
    outageDays: planDefaults.outageDaysByPurpose[plan.purpose],
    damageDepthM: midLowerStackM,
    ventDepthM: midLowerStackM,
    coverCokeT: Math.round(COVER_CHARGE_COUNT * (plan.inputs.cokePerChargeT ?? shared.cokePerChargeT)),
    topTargetC: TOP_TARGET_C[basis.furnaceBurden.furnace.topType],
    restartBlastPct: Math.round(interpolateTable(RESTART_BLAST_PCT, stopHours)),
    restartRampH: Math.round(interpolateTable(RESTART_RAMP_H, stopHours)),
  };
}
