import { sumBy } from '@/lib/core/arithmetic';
import {
  isCokeType,
  isOreType,
  type ChargeMaterial,
  type MaterialType,
} from '@/lib/engine/furnace/burden/materials';

/** A coke is a share of all coke. Any other material is a share of the sinter, pellet and lump ore together. */
export function isInShareBasis(type: MaterialType, otherType: MaterialType): boolean {
  return isCokeType(type) ? isCokeType(otherType) : isOreType(otherType);
}

/** Returns the wet weight of `material` as per cent of its basis in `materials`, or 0 when that basis is empty. */
export function calculateSharePct(material: ChargeMaterial, materials: readonly ChargeMaterial[]): number {
  const basisKg = sumBy(materials, (other) =>
    isInShareBasis(material.type, other.type) ? other.chargeKg : 0,
  );
  return basisKg === 0 ? 0 : (100 * material.chargeKg) / basisKg;
}
