import { PLANNING_INPUT_KEYS, type PlanningInputs } from '@/lib/engine/planners/common/planningInputs';

export const BLOW_DOWN_PURPOSES = ['reline', 'hearth', 'stack', 'tuyere', 'longStop'] as const;
export type BlowDownPurpose = (typeof BLOW_DOWN_PURPOSES)[number];

export const BLOW_DOWN_INPUT_KEYS = [
  ...PLANNING_INPUT_KEYS,
  'outageDays',
  'stopHours',
  'damageDepthM',
  'damageClearanceM',
  'coverCokeT',
  'upperStackBlastPct',
  'lowerStackBlastPct',
  'bellyBlastPct',
  'boshBlastPct',
  'upperStackExitTempC',
  'lowerStackExitTempC',
  'bellyExitTempC',
  'boshExitTempC',
  'topTargetC',
  'ventDepthM',
  'hydrogenWarningPct',
  'oxygenWarningPct',
  'lastHourBlastPct',
  'restartBlastPct',
  'restartRampH',
  'bottomWearM',
  'minLiquidFraction',
  'maxLiquidFraction',
  'ironFlowTPerMin',
  'residualSlagM',
] as const;
export type BlowDownInputKey = (typeof BLOW_DOWN_INPUT_KEYS)[number];
export type BlowDownValues = Record<BlowDownInputKey, number>;

export interface BlowDownOptions {
  /** Long stoppage: banked full instead of blown down. */
  isBanked: boolean;
  /** Stack repair. */
  shouldTapSalamander: boolean;
  /** Hearth repair. */
  shouldKeepCarbonBlocks: boolean;
  isDeadmanFloating: boolean;
  hasBagFilter: boolean;
}

export interface BlowDownScope {
  purpose: BlowDownPurpose;
  options: BlowDownOptions;
}

export interface BlowDownInputs extends PlanningInputs, BlowDownScope {
  values: BlowDownValues;
}
