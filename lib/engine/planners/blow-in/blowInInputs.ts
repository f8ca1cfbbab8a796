import { PLANNING_INPUT_KEYS, type PlanningInputs } from '@/lib/engine/planners/common/planningInputs';

export const BLOW_IN_PURPOSES = ['new', 'banked', 'longStop'] as const;
export type BlowInPurpose = (typeof BLOW_IN_PURPOSES)[number];

export const BLOW_IN_INPUT_KEYS = [
  ...PLANNING_INPUT_KEYS,
  'bankedDays',
  'stopDays',
  'woodVolumePct',
  'initialBlastNm3min',
  'blastRiseNm3min',
  'maxBlastNm3min',
  'initialBlastTempC',
  'blastTempRiseCPerH',
  'maxBlastTempC',
  'pluggedTuyereCount',
  'tuyeresPerCast',
  'maxTuyereLoadPct',
  'gasConnectionH',
  'gasOxygenLimitPct',
  'firstCastIronTPerM3',
  'castCount',
  'pitCastCount',
  'steelPlantSiPct',
  'rampTimeConstantDays',
  'minFuelKgPerThm',
  'maxCoalKgPerThm',
] as const;
export type BlowInInputKey = (typeof BLOW_IN_INPUT_KEYS)[number];
export type BlowInValues = Record<BlowInInputKey, number>;

export interface BlowInInputs extends PlanningInputs {
  purpose: BlowInPurpose;
  values: BlowInValues;
}

/** Returns the days for which the furnace has stood full, which is 0 for a new lining. */
export function getStopDays({ purpose, values }: Pick<BlowInInputs, 'purpose' | 'values'>): number {
  return { new: 0, banked: values.bankedDays, longStop: values.stopDays }[purpose];
}
