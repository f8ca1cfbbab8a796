import { calculateCircleArea } from '@/lib/core/geometry';
import type { Advice, Figure } from '@/lib/display/figures';
import { formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import { BATCH_MATERIALS, type BatchMaterial } from '@/lib/engine/furnace/charging/batches';
import {
  calculateZoneMean,
  RADIAL_ZONES,
  type RadialZone,
} from '@/lib/engine/furnace/charging/calculatePermeability';
import type { MatrixPresetId } from '@/lib/engine/furnace/charging/matrixPresets';
import type { RingLanding } from '@/lib/engine/furnace/charging/ringLandings';
import type { ChargingEvaluation } from './evaluateCharging';

export const BATCH_LABELS: Record<BatchMaterial, string> = { coke: 'Coke', ore: 'Ore' };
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

/** Returns a name such as "Ore ring 2" for the ring at `ringIndex` of the whole matrix. */
export function getRingName(rings: readonly { material: BatchMaterial }[], ringIndex: number): string {
  const { material } = rings[ringIndex];
  const ringNumber = rings.slice(0, ringIndex + 1).filter((ring) => ring.material === material).length;
  return `${BATCH_LABELS[material]} ring ${ringNumber}`;
}

/** Returns a caption such as "Ore · ring 2 · 39.0°". */
export function describeLanding({ material, ringNumber, angleDeg }: RingLanding): string {
  const source =
    angleDeg === null ? 'large bell' : `ring ${ringNumber} · ${formatQuantity(angleDeg, 1, '°')}`;
  return `${BATCH_LABELS[material]} · ${source}`;
}

/** Returns the ore/coke mass ratio of two layer thicknesses, limited to `MAX_ORE_COKE_RATIO`. */
export function getOreCokeRatio({ batches }: ChargingEvaluation, oreM: number, cokeM: number): number {
  const oreT = (oreM * batches.ore.massT) / batches.ore.volumeM3;
  const cokeT = (cokeM * batches.coke.massT) / batches.coke.volumeM3;
  return oreT > 0 ? Math.min(MAX_ORE_COKE_RATIO, oreT / cokeT) : 0;
}

export function formatOreCokeRatio(ratio: number, decimals = 1): string {
  return ratio >= MAX_ORE_COKE_RATIO ? `≥${MAX_ORE_COKE_RATIO}` : formatNumber(ratio, decimals);
}

/** Returns the ore/coke ratio of each zone, or no figures when there are no layers. */
export function listOreCokeFigures(charging: ChargingEvaluation): Figure[] {
  if (!charging.distribution.isOk) return [];
  const { oreThicknessM, cokeThicknessM } = charging.distribution.value;
  return RADIAL_ZONES.map((zone) => ({
    label: `${ZONE_LABELS[zone]} O/C`,
    value: formatOreCokeRatio(
      getOreCokeRatio(
        charging,
        calculateZoneMean(oreThicknessM, zone),
        calculateZoneMean(cokeThicknessM, zone),
      ),
    ),
  }));
}

export function listBatchFigures({ batches, top }: ChargingEvaluation): Figure[] {
  return BATCH_MATERIALS.map((material) => {
    const { massT, volumeM3 } = batches[material];
    const thicknessM = volumeM3 / calculateCircleArea(top.throatDiameterM);
    return {
      label: `${BATCH_LABELS[material]} batch`,
      value: formatNumber(volumeM3, 1),
      unit: 'm³',
      note: `${formatQuantity(massT, 1, 't')} · ${formatQuantity(thicknessM, 2, 'm')} layer`,
    };
  });
}

/** Returns one warning for each batch whose stream hits the wall above the stock. */
export function listWallWarnings({ landings, top }: Pick<ChargingEvaluation, 'landings' | 'top'>): Advice[] {
  return BATCH_MATERIALS.flatMap((material): Advice[] => {
    const ringNumbers = landings
      .filter((landing) => landing.material === material && landing.isHittingWall && landing.turns > 0)
      .map((landing) => landing.ringNumber);
    if (ringNumbers.length === 0) return [];
    const isBell = top.topType === 'bell';
    const source = isBell
      ? 'the bell'
      : `${ringNumbers.length === 1 ? 'ring' : 'rings'} ${ringNumbers.join(', ')}`;
    const remedy = isBell ? 'Raise the stock level.' : 'Reduce the angle or raise the stock level.';
    const text = `${BATCH_LABELS[material]} from ${source} hits the wall above the stock, which wears the throat armour and breaks the burden. ${remedy}`;
    return [{ tone: 'amber', text }];
  });
}

/** Returns the landing radius of each batch of a bell top. A chute's radii are listed with its rings. */
export function listBellLandingFigures({ top, landings }: ChargingEvaluation): Figure[] {
  if (top.topType !== 'bell') return [];
  return landings.map(({ material, radiusM }) => ({
    label: `${BATCH_LABELS[material]} lands at`,
    value: formatNumber(radiusM, 2),
    unit: 'm',
  }));
}
