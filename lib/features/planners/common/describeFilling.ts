import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import type { Figure, TableData } from '@/lib/display/figures';
import {
  describeValue,
  formatHeading,
  formatNumber,
  formatQuantity,
  formatValue,
} from '@/lib/display/formatNumber';
import type { MethodNote } from '@/lib/display/methodNote';
import { isFluxType } from '@/lib/engine/furnace/burden/materials';
import type { FurnaceProfile } from '@/lib/engine/furnace/setup/estimateFurnaceProfile';
import type { Filling } from '@/lib/engine/planners/common/calculateFilling';
import type { FillingLayer, LayerId } from '@/lib/engine/planners/common/fillingLayers';
import type { NamedMaterial } from '@/lib/features/furnace/burden/resolveMaterial';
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

export function listChargedLayers(filling: Filling): FillingLayer[] {
  return filling.layers.filter((layer) => layer.chargeCount > 0);
}

/** Returns "21–34" for the numbers of the layer's charges. */
export function formatChargeNumbers({ firstChargeNumber, chargeCount }: FillingLayer): string {
  return chargeCount === 1
    ? String(firstChargeNumber)
    : `${firstChargeNumber}–${firstChargeNumber + chargeCount - 1}`;
}

export function describeLayerContent(layer: FillingLayer): string {
  if (layer.id === 'wood') return `${formatQuantity(layer.volumeM3, 0, 'm³')}, stacked`;
  const masses = { coke: layer.cokeT, ore: layer.oreT, flux: layer.fluxT };
  return Object.entries(masses)
    .filter(([name, massT]) => massT > 0 || name === 'coke')
    .map(([name, massT]) => `${formatQuantity(massT, 0, 't')}\u00A0${name}`)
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

/** Returns one column of wet kg per charge for each layer, and the wet tonnes of each material in all. */
export function buildChargeSheetTable(filling: Filling, basis: PlanBasis): TableData {
  const charges = listChargedLayers(filling).map((layer) => ({
    layer,
    weightsKg: new Map(listChargeMaterials(layer, basis).map(({ id, chargeKg }) => [id, chargeKg])),
  }));
  const materialRows = basis.burden.materials
    .filter(({ id }) => charges.some(({ weightsKg }) => weightsKg.has(id)))
    .map(({ id, name }) => {
      const totalKg = sumBy(charges, ({ layer, weightsKg }) => layer.chargeCount * (weightsKg.get(id) ?? 0));
      return [
        name,
        ...charges.map(({ weightsKg }) => formatValue(weightsKg.get(id) ?? null, 0, 'kg')),
        formatValue(totalKg / KG_PER_TONNE, 0, 't'),
      ];
    });
  return {
    columns: [
      { label: 'Material', weight: 1.4 },
      ...charges.map(({ layer }) => ({ label: LAYER_LABELS[layer.id], isNumeric: true })),
      { label: formatHeading('In all', 't'), isNumeric: true },
    ],
    rows: [['Charges', ...charges.map(({ layer }) => formatChargeNumbers(layer)), ''], ...materialRows],
  };
}

export function listFillingFigures(filling: Filling): Figure[] {
  return [
    { label: 'Coke', ...describeValue(filling.cokeT, 0, 't') },
    { label: 'Ore', ...describeValue(filling.oreT, 0, 't') },
    { label: 'Flux', ...describeValue(filling.fluxT, 0, 't') },
    { label: 'Charges', value: formatNumber(filling.chargeCount, 0) },
  ];
}

export const FILLING_METHOD_NOTE: MethodNote = {
  title: 'Filling',
  evidence: 'practice',
  text: 'Layers are sized on your profile from your own coke and ore mix, and the flux of each is solved at the target silicon. The fluxed blank also carries the flux for the ash of the blank below it. A banked furnace takes the blanks that give its coke ratio. The default filling is calibrated on one published record, NMDC Nagarnar (2023).',
  formula: 'Volume = (coke ÷ 0.50 + ore ÷ 1.80 + flux ÷ 1.50) × (1 − compression)',
};

/** Returns the filling's volume against the furnace's. The sump lies below the inner volume. */
export function listVolumeFigures({ layers }: Filling, { innerVolumeM3 }: FurnaceProfile): Figure[] {
  const totalM3 = sumBy(layers, (layer) => layer.volumeM3);
  const sumpM3 = layers.find((layer) => layer.id === 'sump')?.volumeM3 ?? 0;
  return [
    {
      label: 'Filling',
      ...describeValue(totalM3, 0, 'm³'),

      note: sumpM3 > 0 ? `${formatQuantity(sumpM3, 0, 'm³')} in the sump` : undefined,
    },
    {
      label: 'Inner volume',
      ...describeValue(innerVolumeM3, 0, 'm³'),

      note: `${formatQuantity((100 * (totalM3 - sumpM3)) / innerVolumeM3, 0, '%')} filled`,
    },
  ];
}
