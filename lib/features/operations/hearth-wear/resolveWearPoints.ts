import { clampValue, roundToDecimals, sumBy } from '@/lib/core/arithmetic';
import { MM_PER_M } from '@/lib/core/constants';
import type { WearPointModel } from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import { MATERIAL_PROPERTIES, type LiningLayer } from '@/lib/engine/operations/hearth-wear/lining';
import {
  BOTTOM_LIMITS,
  calculateGradeLimits,
  WALL_LIMITS,
  type WearLimits,
} from '@/lib/engine/operations/hearth-wear/wearLimits';
import { resolveFurnaceProfile } from '@/lib/features/furnace/setup/resolveFurnaceProfile';
import { compareNames } from '@/lib/features/operations/cooling/roundStatus';
import type { Furnace } from '@/lib/storage/tables/furnace/furnaces';
import {
  HEARTH_PARTS,
  type HearthPart,
  type StoredLining,
  type WearPoint,
  type WearSettings,
} from '@/lib/storage/tables/operations/wearSetup';
import { LIMIT_GROUPS, listGroupLimits } from './wearLimitInputs';

export interface WearSetup {
  furnace: Furnace;
  settings: WearSettings;
  points: readonly WearPoint[];
}

export interface ResolvedWearPoint {
  point: WearPoint;
  model: WearPointModel;
  limits: WearLimits;
}

type StoredLayer = StoredLining['layers'][number];

/** Returns the layers up to the first that is not carbon. */
function listCarbonLayers({ layers }: StoredLining): StoredLayer[] {
  const endIndex = layers.findIndex(({ material }) => !MATERIAL_PROPERTIES[material].isCarbon);
  return endIndex < 0 ? layers : layers.slice(0, endIndex);
}

function sumThickness(layers: readonly StoredLayer[]): number {
  return sumBy(layers, ({ thicknessMm }) => thicknessMm);
}

export function getBuiltCarbon(lining: StoredLining): number {
  return sumThickness(listCarbonLayers(lining));
}

export function getDefaultRadius(furnace: Furnace, wall: StoredLining | null): number {
  return roundToDecimals(
    resolveFurnaceProfile(furnace).hearthDiameterM / 2 + sumThickness(wall?.layers ?? []) / MM_PER_M,
    2,
  );
}

export function resolveRadius({ furnace, settings }: Omit<WearSetup, 'points'>): number {
  return settings.inputs.radiusM ?? getDefaultRadius(furnace, settings.wall);
}

/** Returns the layers with `carbonMm` of carbon. The innermost carbon layer takes up the difference from `stored`. */
function buildLayers(stored: StoredLining, carbonMm: number): LiningLayer[] {
  const carbonCount = listCarbonLayers(stored).length;
  const layers: LiningLayer[] = [];
  let depthMm = 0;
  for (const [index, { material, thicknessMm, conductivityWPerMK }] of stored.layers.entries()) {
    const carbonEndMm = index === carbonCount - 1 ? carbonMm : Math.min(carbonMm, depthMm + thicknessMm);
    const endMm = index < carbonCount ? carbonEndMm : depthMm + thicknessMm;
    const { k0, k1 } =
      conductivityWPerMK === null ? MATERIAL_PROPERTIES[material] : { k0: conductivityWPerMK, k1: 0 };
    if (endMm > depthMm) layers.push({ k0, k1, endDepthM: endMm / MM_PER_M });
    depthMm = endMm;
  }
  return layers;
}

function buildPointModel(
  { part, inputs }: Pick<WearPoint, 'part' | 'inputs'>,
  stored: StoredLining,
  radiusM: number,
): WearPointModel {
  const carbonMm = inputs.carbonMm ?? getBuiltCarbon(stored);
  const layers = buildLayers(stored, carbonMm);
  const builtLiningM = layers[layers.length - 1].endDepthM;
  // The setup refuses a depth outside the lining, but two phones' edits can still combine into one.
  const convertDepth = (depthMm: number): number =>
    clampValue((depthMm - stored.datumOffsetMm) / MM_PER_M, 0, builtLiningM);
  return {
    lining: { radiusM: part === 'wall' ? Math.max(radiusM, 2 * builtLiningM) : null, layers },
    coldDepthM: inputs.coldDepthMm === null ? null : convertDepth(inputs.coldDepthMm),
    hotDepthM: convertDepth(inputs.hotDepthMm),
    builtCarbonM: carbonMm / MM_PER_M,
    builtLiningM,
  };
}

/** Returns the default limits. A wall of a better carbon than ordinary takes the flux and cold face of its own grade. */
export function getDefaultWearLimits(setup: Omit<WearSetup, 'points'>): Record<HearthPart, WearLimits> {
  const { wall } = setup.settings;
  const layers = wall ? listCarbonLayers(wall) : [];
  const isOrdinary = layers.every(
    ({ material, conductivityWPerMK }) => material === 'ordinaryCarbon' && conductivityWPerMK === null,
  );
  if (!wall || isOrdinary) return { wall: WALL_LIMITS, bottom: BOTTOM_LIMITS };
  const carbonLining = {
    radiusM: resolveRadius(setup),
    layers: buildLayers({ ...wall, layers }, sumThickness(layers)),
  };
  return { wall: { ...WALL_LIMITS, ...calculateGradeLimits(carbonLining) }, bottom: BOTTOM_LIMITS };
}

export function resolveWearLimits(setup: Omit<WearSetup, 'points'>): Record<HearthPart, WearLimits> {
  const limits = { ...getDefaultWearLimits(setup) };
  for (const group of LIMIT_GROUPS) {
    for (const part of group.parts) {
      const levels = listGroupLimits(group).map(({ level, key }) => [
        level,
        setup.settings.inputs[key] ?? limits[part][group.kind][level],
      ]);
      limits[part] = { ...limits[part], [group.kind]: Object.fromEntries(levels) };
    }
  }
  return limits;
}

/** Orders points by sector, then down the wall, then outward from the bottom's center. */
function comparePoints(first: WearPoint, second: WearPoint): number {
  return (
    first.inputs.angleDeg - second.inputs.angleDeg ||
    HEARTH_PARTS.indexOf(first.part) - HEARTH_PARTS.indexOf(second.part) ||
    (second.inputs.levelM ?? 0) - (first.inputs.levelM ?? 0) ||
    (first.inputs.offsetM ?? 0) - (second.inputs.offsetM ?? 0) ||
    compareNames(first, second)
  );
}

export function resolveWearPoints(setup: WearSetup): ResolvedWearPoint[] {
  const radiusM = resolveRadius(setup);
  const limits = resolveWearLimits(setup);
  return [...setup.points].sort(comparePoints).map((point) => {
    const lining = setup.settings[point.part];
    if (!lining) throw new Error(`Wear point ${point.id} is in the ${point.part}, which has no lining.`);
    return { point, model: buildPointModel(point, lining, radiusM), limits: limits[point.part] };
  });
}
