import { KG_PER_TONNE } from '@/lib/engine/constants';
import { sumBy } from '@/lib/engine/math/arithmetic';
import { isFluxType } from '@/lib/engine/burden/materials';
import type { Filling } from '@/lib/engine/planning/calculateFilling';
import type { FillingLayer, LayerId } from '@/lib/engine/planning/fillingLayers';
import type { NamedMaterial } from '@/lib/features/burden/resolveBurdenInputs';
import { formatNumber, formatQuantity, MISSING_VALUE_TEXT } from '@/lib/inputs/formatNumber';
import type { Figure } from '@/lib/reports/report';
import type { PlanBasis } from './planBasis';

export const LAYER_LABELS: Record<LayerId, string> = {
  sump: 'Sump coke',
  wood: 'Wood',
  hearth: 'Hearth coke',
  cokeBlank: 'Coke blank',
  fluxedBlank: 'Fluxed blank',
  stack1: 'Lean burden 1',
  stack2: 'Lean burden 2',
  stack3: 'Lean burden 3',
  stack4: 'Lean burden 4',
};

export function listFilledLayers(filling: Filling): FillingLayer[] {
  return filling.layers.filter((layer) => layer.volumeM3 > 0);
}

/** Returns "21–34" for the numbers of the layer's charges. */
export function formatChargeNumbers({ firstChargeNumber, chargeCount }: FillingLayer): string {
  if (chargeCount === 0) return MISSING_VALUE_TEXT;
  return chargeCount === 1
    ? String(firstChargeNumber)
    : `${firstChargeNumber}–${firstChargeNumber + chargeCount - 1}`;
}

export function describeLayerContent(layer: FillingLayer): string {
  if (layer.id === 'wood') return `${formatQuantity(layer.volumeM3, 0, 'm³')}, stacked`;
  const masses = { coke: layer.cokeT, ore: layer.oreT, flux: layer.fluxT };
  return Object.entries(masses)
    .filter(([name, massT]) => massT > 0 || name === 'coke')
    .map(([name, massT]) => formatQuantity(massT, 0, `t\u00A0${name}`))
    .join(' · ');
}

/** Returns the materials in one charge of `layer`, with `chargeKg` as weighed. */
export function listChargeMaterials(layer: FillingLayer, basis: PlanBasis): NamedMaterial[] {
  if (layer.chargeCount === 0) return [];
  const kgPerTById = new Map(layer.recipe.materials.map(({ id, chargeKg }) => [id, chargeKg]));
  return basis.burden.materials
    .map((material) => {
      const cokeT = isFluxType(material.type) ? layer.fluxedCokeT : layer.cokeT;
      return { ...material, chargeKg: ((kgPerTById.get(material.id) ?? 0) * cokeT) / layer.chargeCount };
    })
    .filter((material) => material.chargeKg > 0);
}

/** Returns the wet tonnes of each material in the charges of `filling`. */
export function listMaterialTotals(filling: Filling, basis: PlanBasis): { name: string; massT: number }[] {
  const layerMasses = filling.layers.map(
    (layer) =>
      new Map(
        listChargeMaterials(layer, basis).map(({ id, chargeKg }) => [id, chargeKg * layer.chargeCount]),
      ),
  );
  return basis.burden.materials
    .map(({ id, name }) => ({
      name,
      massT: sumBy(layerMasses, (masses) => masses.get(id) ?? 0) / KG_PER_TONNE,
    }))
    .filter((total) => total.massT > 0);
}

export function describeChargeWeights(layer: FillingLayer, basis: PlanBasis): string {
  return listChargeMaterials(layer, basis)
    .map((material) => `${material.name}\u00A0${formatNumber(material.chargeKg, 0)}`)
    .join(' · ');
}

export function listFillingFigures(filling: Filling): Figure[] {
  return [
    { label: 'Coke', value: formatNumber(filling.cokeT, 0), unit: 't' },
    { label: 'Ore', value: formatNumber(filling.oreT, 0), unit: 't' },
    { label: 'Flux', value: formatNumber(filling.fluxT, 0), unit: 't' },
    { label: 'Charges', value: formatNumber(filling.chargeCount, 0) },
  ];
}
