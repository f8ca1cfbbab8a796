import { sumBy } from '@/lib/core/arithmetic';
import { KG_PER_TONNE } from '@/lib/core/constants';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatNumber, formatQuantity } from '@/lib/display/formatNumber';
import {
  calculateDryMass,
  isCokeType,
  isOreType,
  type ChargeMaterial,
  type MaterialType,
} from '@/lib/engine/furnace/burden/materials';

/** Returns the share of a charged ore in all ore, or of one of several fuels in all fuel, or else its dry rate. */
export function describeChargeShare(
  material: ChargeMaterial,
  materials: readonly ChargeMaterial[],
  hmPerChargeT: number | null,
): string | null {
  const basis = materials.filter(
    (other) =>
      other.chargeKg > 0 &&
      (isOreType(material.type)
        ? isOreType(other.type)
        : isCokeType(material.type) && isCokeType(other.type)),
  );
  if (isOreType(material.type) || basis.length > 1) {
    const sharePct = (100 * material.chargeKg) / sumBy(basis, (other) => other.chargeKg);
    return `${formatQuantity(sharePct, 1, '%')} of ${isOreType(material.type) ? 'ore' : 'fuel'}`;
  }
  return hmPerChargeT === null ? null : formatQuantity(calculateDryMass(material) / hmPerChargeT, 0, 'kg/t');
}

/** Returns the wet totals of one charge. */
export function listChargeTotals(materials: readonly ChargeMaterial[]): Figure[] {
  const sumWetT = (isIncluded: (type: MaterialType) => boolean): number =>
    sumBy(materials, ({ type, chargeKg }) => (isIncluded(type) ? chargeKg : 0)) / KG_PER_TONNE;
  const totalT = sumWetT(() => true);
  const decimals = totalT < 10 ? 2 : 1;
  return [
    { label: 'All ore', ...describeValue(sumWetT(isOreType), decimals, 't') },
    { label: 'Ore/fuel', value: formatNumber(sumWetT(isOreType) / sumWetT(isCokeType), 2) },
    { label: 'Whole charge', ...describeValue(totalT, decimals, 't') },
  ];
}
