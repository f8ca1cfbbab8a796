import { sumBy } from '@/lib/core/arithmetic';
import { MOLAR_MASS_KG_PER_KMOL as MOLAR_MASS, NM3_PER_KMOL } from '@/lib/core/constants';
import { buildRecord, getKeys } from '@/lib/core/records';

/** The fuels, other than coal, that enter through the tuyeres. */
export const INJECTANT_KINDS = ['naturalGas', 'cokeOvenGas', 'hydrogen', 'oil', 'tar'] as const;

export type InjectantKind = (typeof INJECTANT_KINDS)[number];

/** Elements are mass per cent. */
export interface InjectantAnalysis extends Record<'c' | 'h' | 'o' | 'n' | 's', number> {
  /** The heat that splits the fuel into its elements at 25 °C. */
  crackingMjPerKg: number;
  /** The gas density, or null for a liquid. */
  densityKgPerNm3: number | null;
}

export interface Injectant extends InjectantAnalysis {
  kind: InjectantKind;
  kgPerThm: number;
}

/** The sums over the injectants, per tonne of hot metal. */
export type InjectantTotals = Record<
  'massKg' | 'carbonKg' | 'hydrogenKg' | 'oxygenKg' | 'nitrogenKg' | 'crackingMj',
  number
>;

/** kg of coke that 1 kg replaces in the heat balance of a typical furnace. Evidence level: derived. */
export const COKE_REPLACEMENT_RATIOS: Record<InjectantKind, number> = {
  naturalGas: 1.02,
  cokeOvenGas: 0.83,
  hydrogen: 2.38,
  oil: 1.1,
  tar: 1.1,
};

/** Atoms per molecule, and the negative of the standard enthalpy of formation (published). */
const GAS_SPECIES = {
  ch4: { c: 1, h: 4, o: 0, n: 0, crackingMjPerKmol: 74.87 },
  c2h6: { c: 2, h: 6, o: 0, n: 0, crackingMjPerKmol: 84 },
  c3h8: { c: 3, h: 8, o: 0, n: 0, crackingMjPerKmol: 104.7 },
  c2h4: { c: 2, h: 4, o: 0, n: 0, crackingMjPerKmol: -52.47 },
  co: { c: 1, h: 0, o: 1, n: 0, crackingMjPerKmol: 110.53 },
  co2: { c: 1, h: 0, o: 2, n: 0, crackingMjPerKmol: 393.51 },
  h2: { c: 0, h: 2, o: 0, n: 0, crackingMjPerKmol: 0 },
  n2: { c: 0, h: 0, o: 0, n: 2, crackingMjPerKmol: 0 },
};

export type GasSpecies = keyof typeof GAS_SPECIES;

const ATOMIC_MASS = { c: MOLAR_MASS.c, h: MOLAR_MASS.h2 / 2, o: MOLAR_MASS.o, n: MOLAR_MASS.n2 / 2 };

/** Returns the mass analysis of an ideal gas. `volumePct` is scaled to total 100, and must total above 0. */
export function convertGasAnalysis(
  volumePct: Partial<Record<GasSpecies, number>>,
): InjectantAnalysis & { densityKgPerNm3: number } {
  const sumSpecies = (getValue: (species: GasSpecies) => number): number =>
    sumBy(getKeys(volumePct), (species) => (volumePct[species] ?? 0) * getValue(species));
  const elements = getKeys(ATOMIC_MASS);
  const elementKg = buildRecord(
    elements,
    (element) => ATOMIC_MASS[element] * sumSpecies((species) => GAS_SPECIES[species][element]),
  );
  const totalKg = sumBy(elements, (element) => elementKg[element]);
  return {
    ...buildRecord(elements, (element) => (100 * elementKg[element]) / totalKg),
    s: 0,
    crackingMjPerKg: sumSpecies((species) => GAS_SPECIES[species].crackingMjPerKmol) / totalKg,
    densityKgPerNm3: totalKg / sumSpecies(() => NM3_PER_KMOL),
  };
}

export function createHydrogenInjectant(kgPerThm: number): Injectant {
  return { ...convertGasAnalysis({ h2: 100 }), kind: 'hydrogen', kgPerThm };
}

export function sumInjectants(injectants: readonly Injectant[]): InjectantTotals {
  const sumElement = (element: 'c' | 'h' | 'o' | 'n'): number =>
    sumBy(injectants, (injectant) => (injectant.kgPerThm * injectant[element]) / 100);
  return {
    massKg: sumBy(injectants, (injectant) => injectant.kgPerThm),
    carbonKg: sumElement('c'),
    hydrogenKg: sumElement('h'),
    oxygenKg: sumElement('o'),
    nitrogenKg: sumElement('n'),
    crackingMj: sumBy(injectants, (injectant) => injectant.kgPerThm * injectant.crackingMjPerKg),
  };
}

/** Returns the coke in kg per tonne of hot metal that `injectants` replace. */
export function estimateReplacedCoke(injectants: readonly Injectant[]): number {
  return sumBy(injectants, ({ kind, kgPerThm }) => COKE_REPLACEMENT_RATIOS[kind] * kgPerThm);
}
