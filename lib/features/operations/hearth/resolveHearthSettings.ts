import { roundToDecimals } from '@/lib/core/arithmetic';
import { HOURS_PER_DAY, KG_PER_TONNE } from '@/lib/core/constants';
import {
  calculateMinIronFlow,
  estimateCastingPractice,
} from '@/lib/engine/furnace/setup/estimateCastingPractice';
import type { HearthParameters } from '@/lib/engine/operations/hearth/hearthEvents';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { FurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import type { ShiftSettings } from '@/lib/storage/tables/operations/shiftSettings';
import { HEARTH_SETTING_INPUTS } from './hearthInputs';

/** Applies while the burden has no result. */
const DEFAULT_SLAG_KG_PER_THM = 350;

type SettingValues = Record<keyof typeof HEARTH_SETTING_INPUTS, number>;

export interface HearthSettings extends HearthParameters, SettingValues {
  defaultProductionTph: number;
  /** The defaults, rounded as they are displayed. */
  defaults: SettingValues;
}

export function resolveHearthSettings(furnaceBurden: FurnaceBurden, settings: ShiftSettings): HearthSettings {
  const profile = resolveFurnaceProfile(furnaceBurden.furnace);
  const practice = estimateCastingPractice(profile.innerVolumeM3);
  const burden = evaluateBurden(furnaceBurden);
  const slagKgPerThm = burden.isOk ? Math.round(burden.value.result.slagKgPerThm) : DEFAULT_SLAG_KG_PER_THM;
  const minFlowTPerMin = calculateMinIronFlow(profile.ratedOutputTpd);
  const ironFlowTPerMin = roundToDecimals(Math.max(practice.ironFlowTPerMin, minFlowTPerMin), 1);
  const slagTPerThm = (settings.slagKgPerThm ?? slagKgPerThm) / KG_PER_TONNE;
  const defaults = {
    slagKgPerThm,
    residualSlagM: roundToDecimals(practice.residualSlagM, 2),
    ironFlowTPerMin,
    slagFlowTPerMin: roundToDecimals((settings.ironFlowTPerMin ?? ironFlowTPerMin) * slagTPerThm, 2),
    drillTimeMin: HEARTH_SETTING_INPUTS.drillTimeMin.defaultValue,
    maxCastMin: practice.maxCastMin,
  };
  return {
    ...resolveInputs(settings, defaults),
    diameterM: profile.hearthDiameterM,
    porosity: profile.hearthPorosity,
    tapholeToTuyereM: profile.tapholeToTuyereM,
    tapholeCount: profile.tapholeCount,
    defaultProductionTph: Math.round(profile.ratedOutputTpd / HOURS_PER_DAY),
    defaults,
  };
}
