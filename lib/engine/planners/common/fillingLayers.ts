import { clampValue, sumBy } from '@/lib/core/arithmetic';
import { calculateCircleArea } from '@/lib/core/geometry';
import type { Overridable } from '@/lib/core/overridable';
import {
  calculateInnerHeight,
  calculateVolumeBelow,
  solveElevation,
} from '@/lib/engine/furnace/setup/furnaceGeometry';
import {
  calculatePackedVolume,
  type BurdenMasses,
} from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import type { ChargeRecipe } from './chargeRecipe';
import { resolveOverride } from './overrides';
import type { PlanningInputs } from './planningInputs';

export const STACK_LAYER_IDS = ['stack1', 'stack2', 'stack3', 'stack4'] as const;
export type StackLayerId = (typeof STACK_LAYER_IDS)[number];
export type LayerId = 'sump' | 'wood' | 'hearth' | 'cokeBlank' | 'fluxedBlank' | StackLayerId;

/** Keeps the floating-point error of an exact multiple from adding a charge. */
const CHARGE_COUNT_TOLERANCE = 1e-9;

export interface FillingDesign {
  recipes: Record<'coke' | 'fluxedBlank' | StackLayerId, ChargeRecipe>;
  /** The wood in per cent of the inner volume. Null when the hearth still holds its old coke. */
  woodVolumePct: number | null;
  /** The factor on the volumes of both coke blanks. */
  blankScale: number;
}

export interface SizedLayer extends BurdenMasses {
  id: LayerId;
  recipe: ChargeRecipe;
  coke: Overridable;
  /** The coke whose ash this layer's flux treats. The fluxed blank also serves the blank below it. */
  fluxedCokeT: number;
  ironT: number;
  slagT: number;
  volumeM3: number;
}

export interface FillingLayer extends SizedLayer {
  bottomElevationM: number;
  topElevationM: number;
  /** The part of the layer that lies above the tuyeres and so descends to them. */
  fractionAboveTuyeres: number;
  /** The number of charges: 0 for wood and for coke that is already in the hearth. */
  chargeCount: number;
  firstChargeNumber: number;
}

/** Volumes in m³, measured from the bottom of the filling. */
interface FillingSpace {
  belowTapholeM3: number;
  belowTuyeresM3: number;
  totalM3: number;
}

/** The sump is part of the filling only when the furnace starts empty. */
export function calculateFillingSpace({ basis, values }: PlanningInputs, isEmpty: boolean): FillingSpace {
  const { profile } = basis;
  const belowTapholeM3 = isEmpty ? calculateCircleArea(profile.hearthDiameterM) * profile.sumpDepthM : 0;
  const stockElevationM = calculateInnerHeight(profile) - values.stocklineDepthM;
  return {
    belowTapholeM3,
    belowTuyeresM3: belowTapholeM3 + calculateVolumeBelow(profile, profile.tapholeToTuyereM),
    totalM3: belowTapholeM3 + calculateVolumeBelow(profile, stockElevationM),
  };
}

/**
 * Returns the layers from the bottom up. Hearth coke fills up to the tuyeres, and the stack layers
 * without a coke override share the remaining volume equally.
 * Evidence level: practice.
 */
export function sizeLayers(inputs: PlanningInputs, design: FillingDesign): SizedLayer[] {
  const { basis, values, overrides } = inputs;
  const { recipes, woodVolumePct, blankScale } = design;
  const space = calculateFillingSpace(inputs, woodVolumePct !== null);
  const getVolumeM3 = (volumePct: number): number => (basis.profile.innerVolumeM3 * volumePct) / 100;
  const sumVolumes = (layers: SizedLayer[]): number => sumBy(layers, (layer) => layer.volumeM3);

  function createLayer(id: LayerId, recipe: ChargeRecipe, volumeM3: number, servedCokeT = 0): SizedLayer {
    const calculatedCokeT = Math.max(0, volumeM3) / recipe.volumeM3PerT;
    const coke = resolveOverride(overrides, { quantity: 'layerCokeT', target: id }, calculatedCokeT);
    const fluxedCokeT = coke.value + servedCokeT;
    const masses = {
      cokeT: coke.value,
      oreT: coke.value * recipe.oreRatio,
      fluxT: fluxedCokeT * recipe.fluxRatio,
    };
    return {
      ...masses,
      id,
      recipe,
      coke,
      fluxedCokeT,
      ironT: coke.value * recipe.ironRatio,
      slagT: fluxedCokeT * recipe.slagRatio - servedCokeT * recipes.coke.slagRatio,
      volumeM3: calculatePackedVolume(masses, values),
    };
  }

  const layers: SizedLayer[] = [];
  if (woodVolumePct !== null) {
    const woodM3 = Math.min(getVolumeM3(woodVolumePct), space.belowTuyeresM3 - space.belowTapholeM3);
    layers.push(createLayer('sump', recipes.coke, space.belowTapholeM3));
    layers.push({ ...createLayer('wood', recipes.coke, 0), volumeM3: woodM3 });
  }
  layers.push(createLayer('hearth', recipes.coke, space.belowTuyeresM3 - sumVolumes(layers)));

  const blank = createLayer('cokeBlank', recipes.coke, blankScale * getVolumeM3(values.blankVolumePct));
  const blankFluxT = blank.coke.calculatedValue * recipes.fluxedBlank.fluxRatio;
  const blankFluxM3 = calculatePackedVolume({ cokeT: 0, oreT: 0, fluxT: blankFluxT }, values);
  const fluxedBlankM3 = blankScale * getVolumeM3(values.fluxedBlankVolumePct) - blankFluxM3;
  layers.push(blank, createLayer('fluxedBlank', recipes.fluxedBlank, fluxedBlankM3, blank.cokeT));

  const fixedLayers = STACK_LAYER_IDS.map((id) => createLayer(id, recipes[id], 0)).filter(
    (layer) => layer.coke.isOverridden,
  );
  // An overridden layer calculates the share that it would get if it were reset.
  const getShareM3 = (id: StackLayerId): number => {
    const otherFixedLayers = fixedLayers.filter((layer) => layer.id !== id);
    const freeM3 = space.totalM3 - sumVolumes(layers) - sumVolumes(otherFixedLayers);
    return freeM3 / (STACK_LAYER_IDS.length - otherFixedLayers.length);
  };
  return [...layers, ...STACK_LAYER_IDS.map((id) => createLayer(id, recipes[id], getShareM3(id)))];
}

/**
 * Gives `layers` their elevations and numbers their charges. A layer is divided into whole, equal
 * charges, none with more coke than `cokePerChargeT`.
 */
export function positionLayers(
  inputs: PlanningInputs,
  layers: SizedLayer[],
  isEmpty: boolean,
): FillingLayer[] {
  const { profile } = inputs.basis;
  const space = calculateFillingSpace(inputs, isEmpty);

  function countCharges({ id, cokeT, fluxT }: SizedLayer): number {
    if (cokeT + fluxT === 0 || (id === 'hearth' && !isEmpty)) return 0;
    return Math.max(1, Math.ceil(cokeT / inputs.values.cokePerChargeT - CHARGE_COUNT_TOLERANCE));
  }

  const positionedLayers: FillingLayer[] = [];
  let bottomM3 = 0;
  let firstChargeNumber = 1;
  for (const layer of layers) {
    const topM3 = bottomM3 + layer.volumeM3;
    const chargeCount = countCharges(layer);
    positionedLayers.push({
      ...layer,
      bottomElevationM: solveElevation(profile, bottomM3 - space.belowTapholeM3),
      topElevationM: solveElevation(profile, topM3 - space.belowTapholeM3),
      fractionAboveTuyeres:
        layer.volumeM3 > 0 ? clampValue((topM3 - space.belowTuyeresM3) / layer.volumeM3, 0, 1) : 0,
      chargeCount,
      firstChargeNumber,
    });
    bottomM3 = topM3;
    firstChargeNumber += chargeCount;
  }
  return positionedLayers;
}
