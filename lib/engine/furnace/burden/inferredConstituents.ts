import { sumBy } from '@/lib/core/arithmetic';
import { MOLAR_MASS_KG_PER_KMOL } from '@/lib/core/constants';
import { ANALYSIS_KEYS, type Analysis, type ChargeMaterial, type MaterialType } from './materials';

/** Returns the dry mass per cent that `analysis` leaves for oxygen, CO2 and minor constituents. */
function calculateRemainderPct(analysis: Analysis): number {
  return Math.max(0, 100 - sumBy(ANALYSIS_KEYS, (key) => analysis[key]));
}

function isCarbonateType(type: MaterialType): boolean {
  return type === 'limestone' || type === 'dolomite';
}

/**
 * Returns the dry mass per cent of iron that `analysis` has no room to hold even as FeO, as in scrap or HBI.
 * Evidence level: derived.
 */
export function inferMetallicFePct(analysis: Analysis): number {
  const { fe, o } = MOLAR_MASS_KG_PER_KMOL;
  return Math.max(0, analysis.fe - (calculateRemainderPct(analysis) * fe) / o);
}

/** Returns the dry mass per cent of CO2 bound to CaO and MgO. The analysis of a burnt flux has no room for it. */
export function inferCarbonateCo2Pct(material: ChargeMaterial): number {
  if (!isCarbonateType(material.type)) return 0;
  const { co2, cao, mgo } = MOLAR_MASS_KG_PER_KMOL;
  return Math.min(calculateRemainderPct(material), co2 * (material.cao / cao + material.mgo / mgo));
}
