import type { InterpolationTable } from '@/lib/core/interpolation';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import type { FillingLayer } from '@/lib/engine/planners/common/fillingLayers';
import { calculateLevelFraction } from '@/lib/engine/planners/common/hearthLevel';

/** The coke of the charges that follow the filling. No plan within the input limits burns this much. */
const FOLLOWING_COKE_T = 1e7;

/** Cumulative products against the tonnes of carbon burnt at the tuyeres. */
export interface ProductionCurve {
  ironT: InterpolationTable;
  slagT: InterpolationTable;
  /** The hearth level that all the iron and slag would reach, as a fraction of taphole to tuyere. */
  levelFraction: InterpolationTable;
  /** The carbon burnt when the first fluxed layer reaches the tuyeres. */
  firstSlagCarbonT: number;
  /** The carbon burnt when the first ore reaches the tuyeres. */
  firstOreCarbonT: number;
}

/**
 * Consumes `layers` above the tuyeres in order. The top layer's recipe continues after them.
 * Iron and slag are proportional to the carbon burnt within each layer. Evidence level: derived.
 */
export function buildProductionCurve(
  layers: readonly FillingLayer[],
  profile: FurnaceProfile,
): ProductionCurve {
  const points = [{ carbonT: 0, ironT: 0, slagT: 0 }];
  function appendPoint(carbonT: number, ironT: number, slagT: number): void {
    const last = points[points.length - 1];
    points.push({ carbonT: last.carbonT + carbonT, ironT: last.ironT + ironT, slagT: last.slagT + slagT });
  }

  for (const { cokeT, ironT, slagT, recipe, fractionAboveTuyeres: fraction } of layers)
    appendPoint(fraction * cokeT * recipe.tuyereCarbonRatio, fraction * ironT, fraction * slagT);
  const { tuyereCarbonRatio, ironRatio, slagRatio } = layers[layers.length - 1].recipe;
  appendPoint(
    FOLLOWING_COKE_T * tuyereCarbonRatio,
    FOLLOWING_COKE_T * ironRatio,
    FOLLOWING_COKE_T * slagRatio,
  );

  return {
    ironT: points.map((point) => [point.carbonT, point.ironT]),
    slagT: points.map((point) => [point.carbonT, point.slagT]),
    levelFraction: points.map((point) => [
      point.carbonT,
      calculateLevelFraction(point.ironT, point.slagT, profile),
    ]),
    firstSlagCarbonT: points[layers.findIndex((layer) => layer.id === 'fluxedBlank')].carbonT,
    firstOreCarbonT: points[layers.findIndex((layer) => layer.oreT > 0)].carbonT,
  };
}
