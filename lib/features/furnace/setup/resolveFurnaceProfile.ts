import { roundToDecimals } from '@/lib/core/arithmetic';
import { buildRecord, getKeys } from '@/lib/core/records';
import { formatCount, formatQuantity } from '@/lib/display/formatNumber';
import {
  estimateFurnaceProfile,
  SUMP_DEPTH_PER_HEARTH_DIAMETER,
  WORKING_VOLUME_FRACTION,
  type FurnaceProfile,
} from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import { solveStackHeight } from '@/lib/engine/furnace/setup/furnaceGeometry';
import { resolveInputs } from '@/lib/inputs/inputEntries';
import type { Furnace, FurnaceInputs, FurnaceKind } from '@/lib/storage/tables/furnace/furnaces';
import { FURNACE_INPUTS } from './furnaceInputs';

const DEFAULT_INNER_VOLUME_M3: Record<FurnaceKind, number> = {
  sinterCoal: 2200,
  pelletGas: 2200,
  charcoal: 250,
};
/** Bounds that keep a default consistent with an entered neighboring dimension. */
const MIN_HEARTH_ABOVE_TUYERES_M = 0.1;
const MIN_BELLY_TO_HEARTH_RATIO = 1.05;

export function resolveInnerVolume({ innerVolumeM3, workingVolumeM3, kind }: Furnace): number {
  if (innerVolumeM3 !== null) return innerVolumeM3;
  return workingVolumeM3 === null
    ? DEFAULT_INNER_VOLUME_M3[kind]
    : Math.round(workingVolumeM3 / WORKING_VOLUME_FRACTION);
}

/** Returns the default of every furnace input, rounded as it is displayed. */
export function getFurnaceDefaults(furnace: Furnace): Record<keyof FurnaceInputs, number> {
  const estimate = estimateFurnaceProfile(resolveInnerVolume(furnace));
  const hearthDiameterM = furnace.hearthDiameterM ?? estimate.hearthDiameterM;
  const defaults = {
    ...estimate,
    bellyDiameterM: Math.max(estimate.bellyDiameterM, MIN_BELLY_TO_HEARTH_RATIO * hearthDiameterM),
    hearthHeightM: Math.max(
      estimate.hearthHeightM,
      (furnace.tapholeToTuyereM ?? 0) + MIN_HEARTH_ABOVE_TUYERES_M,
    ),
    tapholeToTuyereM: Math.min(
      estimate.tapholeToTuyereM,
      (furnace.hearthHeightM ?? Infinity) - MIN_HEARTH_ABOVE_TUYERES_M,
    ),
    sumpDepthM: SUMP_DEPTH_PER_HEARTH_DIAMETER * hearthDiameterM,
  };
  return buildRecord(getKeys(FURNACE_INPUTS), (key) =>
    roundToDecimals(defaults[key], FURNACE_INPUTS[key].decimals),
  );
}

/** Returns the complete profile of `furnace`, with the stack height that holds its inner volume. */
export function resolveFurnaceProfile(furnace: Furnace): FurnaceProfile {
  const values = resolveInputs(furnace, getFurnaceDefaults(furnace));
  return { ...values, stackHeightM: solveStackHeight(values, values.innerVolumeM3) };
}

/** Returns a line such as "2,200 m³ · 30 tuyeres", with the volume that the user entered. */
export function describeFurnace(furnace: Furnace): string {
  const profile = resolveFurnaceProfile(furnace);
  const volumeM3 = furnace.workingVolumeM3 ?? profile.innerVolumeM3;
  const isTypical = furnace.workingVolumeM3 === null && furnace.innerVolumeM3 === null;
  const kind = furnace.workingVolumeM3 === null ? 'inner' : 'working';
  return `${formatQuantity(volumeM3, 0, 'm³')} ${isTypical ? 'assumed' : kind} · ${formatCount(profile.tuyereCount, 'tuyere')}`;
}
