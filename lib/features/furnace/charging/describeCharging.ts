import { roundToDecimals } from '@/lib/core/arithmetic';
import { calculateCircleArea } from '@/lib/core/geometry';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatNumber, formatQuantity, formatSignedNumber } from '@/lib/display/formatNumber';
import {
  calculateZoneMean,
  RADIAL_ZONES,
  type RadialZone,
} from '@/lib/engine/furnace/charging/calculatePermeability';
import { calculateOreCokeRatio, type BatchMaterial } from '@/lib/engine/furnace/charging/chargeMixes';
import type { MatrixPresetId } from '@/lib/engine/furnace/charging/matrixPresets';
import type {
  BelllessTop,
  ChargingBatch,
  FurnaceTop,
  RingLanding,
} from '@/lib/engine/furnace/charging/ringLandings';
import type { ChargingEvaluation } from './evaluateCharging';

const BATCH_LABELS: Record<BatchMaterial, string> = { coke: 'Coke', ore: 'Ore' };
export const ZONE_LABELS: Record<RadialZone, string> = { centre: 'Centre', middle: 'Middle', wall: 'Wall' };

/** Ore ÷ coke is infinite where coke is absent, so it is displayed up to this value. */
const MAX_ORE_COKE_RATIO = 20;

export const PRESET_DESCRIPTIONS: Record<MatrixPresetId, { title: string; subtitle: string }> = {
  typical: { title: 'Centre coke', subtitle: 'The typical matrix: an open centre and a protected wall' },
  strongCenter: {
    title: 'Strong centre',
    subtitle: 'More central gas and a cooler wall, for high coal rates',
  },
  openWall: { title: 'Open wall', subtitle: 'Ore moved inward, so that wall gas can clear a scaffold' },
  noCenterCoke: { title: 'No centre coke', subtitle: 'Even layers for gas use, with little central flow' },
};

const ORE_COKE_DECIMALS = 2;

/** Returns a name such as "Ore", "Ore 2" or "Centre coke". A number tells batches of one kind apart. */
export function getBatchName(batches: readonly ChargingBatch[], batchIndex: number): string {
  const labels = batches.map(({ material, isCenterCoke }) =>
    isCenterCoke ? 'Centre coke' : BATCH_LABELS[material],
  );
  const label = labels[batchIndex];
  const batchNumber = labels.slice(0, batchIndex + 1).filter((other) => other === label).length;
  return labels.indexOf(label) === labels.lastIndexOf(label) ? label : `${label} ${batchNumber}`;
}

/** Returns a name such as "Ore ring 2" for the ring at `ringIndex` of the whole matrix. */
export function getRingName({ batches, rings }: BelllessTop, ringIndex: number): string {
  const { batchIndex } = rings[ringIndex];
  const ringNumber = rings.slice(0, ringIndex + 1).filter((ring) => ring.batchIndex === batchIndex).length;
  return `${getBatchName(batches, batchIndex)} ring ${ringNumber}`;
}

/** Returns a caption such as "Ore · ring 2 · 39.0°". */
export function describeLanding(
  { batches }: FurnaceTop,
  { batchIndex, ringNumber, angleDeg }: RingLanding,
): string {
  const source =
    angleDeg === null ? 'large bell' : `ring ${ringNumber} · ${formatQuantity(angleDeg, 1, '°')}`;
  return `${getBatchName(batches, batchIndex)} · ${source}`;
}

/** Returns the ore/coke mass ratio of two layer thicknesses, limited to `MAX_ORE_COKE_RATIO`. */
export function getOreCokeRatio({ mixes }: ChargingEvaluation, oreM: number, cokeM: number): number {
  return Math.min(MAX_ORE_COKE_RATIO, calculateOreCokeRatio(mixes, cokeM, oreM));
}

export function formatOreCokeRatio(ratio: number, decimals = ORE_COKE_DECIMALS): string {
  return ratio >= MAX_ORE_COKE_RATIO ? `≥${MAX_ORE_COKE_RATIO}` : formatNumber(ratio, decimals);
}

/** Returns the ore/coke ratio of each zone from the axis outward, or none when there are no layers. */
function listZoneRatios(charging: ChargingEvaluation): number[] {
  if (!charging.distribution.isOk) return [];
  const { oreThicknessM, cokeThicknessM } = charging.distribution.value;
  return RADIAL_ZONES.map((zone) =>
    getOreCokeRatio(
      charging,
      calculateZoneMean(oreThicknessM, zone),
      calculateZoneMean(cokeThicknessM, zone),
    ),
  );
}

/** Returns the ore/coke ratio of each zone, with its change from `previous` as the note. */
export function listOreCokeFigures(charging: ChargingEvaluation, previous?: ChargingEvaluation): Figure[] {
  const previousRatios = previous ? listZoneRatios(previous) : [];
  const roundRatio = (ratio: number): number => roundToDecimals(ratio, ORE_COKE_DECIMALS);
  return listZoneRatios(charging).map((ratio, index) => ({
    label: `${ZONE_LABELS[RADIAL_ZONES[index]]} O/C`,
    value: formatOreCokeRatio(ratio),
    note:
      previousRatios.length > 0
        ? `${formatSignedNumber(roundRatio(ratio) - roundRatio(previousRatios[index]), ORE_COKE_DECIMALS)} change`
        : undefined,
  }));
}

export function listBatchFigures({ mixes, top }: ChargingEvaluation): Figure[] {
  return top.batches.map(({ material, share }, index) => {
    const volumeM3 = share * mixes[material].volumeM3;
    const thicknessM = volumeM3 / calculateCircleArea(top.throatDiameterM);
    return {
      label: `${getBatchName(top.batches, index)} batch`,
      ...describeValue(volumeM3, 1, 'm³'),

      note: `${formatQuantity(share * mixes[material].massT, 1, 't')} · ${formatQuantity(thicknessM, 2, 'm')} layer`,
    };
  });
}

/** Returns the landing radius of each batch of a bell top. A chute's radii are listed with its rings. */
export function listBellLandingFigures({ top, landings }: ChargingEvaluation): Figure[] {
  if (top.topType !== 'bell') return [];
  return landings.map(({ batchIndex, radiusM }) => ({
    label: `${getBatchName(top.batches, batchIndex)} lands at`,
    ...describeValue(radiusM, 2, 'm'),
  }));
}
