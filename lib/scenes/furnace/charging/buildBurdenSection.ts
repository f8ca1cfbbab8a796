import type { BufferGeometry } from 'three';
import { interpolateLinear, interpolateTable, type InterpolationTable } from '@/lib/core/interpolation';
import type { BurdenDistribution } from '@/lib/engine/furnace/charging/simulateBurdenDistribution';
import { calculateVolumeBelow } from '@/lib/engine/furnace/setup/furnaceGeometry';
import { createGrid, sampleEvenly, type ColorRamp } from '@/lib/scenes/grids';
import type { SectionShape, ShapeState } from './sectionLayers';
import { createCellCurve, getInnerRadius, type RadialCurve, type VesselLayout } from './vesselLayout';

/** Coke and ore before the lump texture darkens them to about their token colors. */
export const BURDEN_COLORS = { coke: '#434C58', ore: '#D4734A' };
/** Drawn lump sizes as fractions of the throat radius. Lumps to scale would be smaller than a pixel. */
export const LUMP_FRACTIONS = { coke: 0.052, ore: 0.026 };

const COLUMN_COUNT = 30;
const ROW_HEIGHT_FRACTION = 0.3;
const VOLUME_SAMPLE_COUNT = 16;
/** A band reaches this far under the lining, which hides its edge where the wall bends between two rows. */
const WALL_OVERLAP = 1.025;
/** The part of the stock's relief that layers keep at the bottom of the stack. */
const RESIDUAL_RELIEF = 0.2;

/** The part of a section face between two curves. */
export interface Band {
  getTopY: RadialCurve;
  getBottomY: RadialCurve;
  /** The radius fraction of its inner edge. Default: the axis. */
  startFraction?: number;
}

/** Returns the number of charges that lie above the point at radius `fraction` and elevation `y`. */
export type LayerCounter = (fraction: number, y: number) => number;

/** Layers keep their volume as they descend, so they thin and flatten where the stack widens. */
export function createLayerCounter(layout: VesselLayout, distribution: BurdenDistribution): LayerCounter {
  const { profile, stockY, stackBottomY, throatRadiusM } = layout;
  const { chargeThicknessM } = distribution;
  const chargeVolumeM3 = chargeThicknessM * Math.PI * throatRadiusM ** 2;
  const chargeCounts: InterpolationTable = [
    ...Array.from({ length: VOLUME_SAMPLE_COUNT + 1 }, (_, index): [number, number] => {
      const y = (stockY * index) / VOLUME_SAMPLE_COUNT;
      return [y, (profile.innerVolumeM3 - calculateVolumeBelow(profile, y)) / chargeVolumeM3];
    }),
    [2 * stockY, -stockY / chargeThicknessM],
  ];
  const reliefFactors: InterpolationTable = [
    [stackBottomY - throatRadiusM, RESIDUAL_RELIEF],
    [stockY - throatRadiusM, 1],
  ];
  const getReliefM = createCellCurve(distribution.surfaceM);
  return (fraction, y) =>
    interpolateTable(chargeCounts, y - getReliefM(fraction) * interpolateTable(reliefFactors, y));
}

/** Returns the geometry of `band`. `ramp` runs from its top to its bottom. */
export function buildBand(
  layout: VesselLayout,
  { getTopY, getBottomY, startFraction = 0 }: Band,
  ramp: ColorRamp,
  countLayers?: LayerCounter,
): BufferGeometry {
  const rowCount = Math.max(
    4,
    Math.ceil((getTopY(1) - getBottomY(1)) / (ROW_HEIGHT_FRACTION * layout.throatRadiusM)),
  );
  const columns = sampleEvenly(COLUMN_COUNT, (across) => {
    const fraction = interpolateLinear(startFraction, 1, across);
    const drawnFraction = across === 1 ? WALL_OVERLAP : fraction;
    return { fraction, drawnFraction, topY: getTopY(fraction), bottomY: getBottomY(fraction) };
  });
  const rows = sampleEvenly(rowCount, (depth) => ({ depth, color: ramp(depth) }));
  return createGrid(columns, rows, ({ fraction, drawnFraction, topY, bottomY }, { depth, color }) => {
    const y = interpolateLinear(topY, bottomY, depth);
    const x = getInnerRadius(layout, y) * drawnFraction;
    return { x, y, color, layerUv: countLayers && [fraction, countLayers(fraction, y)] };
  });
}

/** Returns the texture movement of burden that has descended by `chargeCount` charges. */
export function getDescentState(distribution: BurdenDistribution, chargeCount: number): ShapeState {
  return { layerDescent: chargeCount, lumpDescentM: chargeCount * distribution.chargeThicknessM };
}

interface LayeredBand extends Band, Pick<SectionShape, 'id' | 'side' | 'pivot' | 'getState'> {
  cokeRamp: ColorRamp;
  oreRamp: ColorRamp;
}

/** Returns a band of coke, and the ore layers of `distribution` over it. */
export function buildLayeredBand(
  layout: VesselLayout,
  distribution: BurdenDistribution,
  band: LayeredBand,
): SectionShape[] {
  const { id, side, pivot, getState } = band;
  const common = { side, pivot, getState };
  return [
    {
      ...common,
      id: `${id}-coke`,
      geometry: buildBand(layout, band, band.cokeRamp),
      lumpSizeM: LUMP_FRACTIONS.coke * layout.throatRadiusM,
    },
    {
      ...common,
      id: `${id}-ore`,
      geometry: buildBand(layout, band, band.oreRamp, createLayerCounter(layout, distribution)),
      lumpSizeM: LUMP_FRACTIONS.ore * layout.throatRadiusM,
      oreLayers: distribution,
    },
  ];
}
