import type { BurdenInputs } from '@/lib/engine/furnace/burden/calculateBurden';
import { isCokeType, isOreType, type MaterialType } from '@/lib/engine/furnace/burden/materials';

/** Returns the ids of `keys` in the heaviest charged material whose type `isIncluded` selects. */
export function listMainMaterialIds(
  { materials }: BurdenInputs,
  isIncluded: (type: MaterialType) => boolean,
  keys: readonly string[],
): string[] {
  const [heaviest] = materials
    .filter(({ type }) => isIncluded(type))
    .sort((first, second) => second.chargeKg - first.chargeKg);
  return heaviest ? keys.map((key) => `${heaviest.id}/${key}`) : [];
}

/** Returns the inputs that move the slag and the fuel rate most, for "Uses defaults". */
export function listKeyInputIds(inputs: BurdenInputs): string[] {
  return [
    ...listMainMaterialIds(inputs, isOreType, ['chargeKg', 'fe', 'sio2', 'cao']),
    ...listMainMaterialIds(inputs, isCokeType, ['chargeKg', 'moisture']),
    inputs.coalKgPerThm > 0 ? 'coalKgPerThm' : 'naturalGasKgPerThm',
    'hotMetalSiPct',
  ];
}

/** Returns the inputs that move the results of `view` most. */
export function listKeyMinorIds(inputs: BurdenInputs, view: 'metal' | 'loads'): string[] {
  const isMetal = view === 'metal';
  return [
    ...listMainMaterialIds(inputs, isOreType, isMetal ? ['p', 'mn', 'tio2'] : ['k2o', 'zn', 'tio2']),
    ...listMainMaterialIds(inputs, isCokeType, isMetal ? ['s', 'p'] : ['s', 'k2o']),
    isMetal ? 'hotMetalSiPct' : 'coalS',
  ];
}
