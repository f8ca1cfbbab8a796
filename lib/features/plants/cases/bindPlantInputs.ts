import { bindInputs, type InputBinding } from '@/lib/inputs/inputEntries';
import type { PlantCase } from '@/lib/storage/tables/plants/plantCases';
import { COKE_INPUTS, getCokeDefaults } from './cokeInputs';
import { getPelletDefaults, PELLET_INPUTS } from './pelletInputs';
import { SINTER_DEFAULTS, SINTER_INPUTS } from './sinterInputs';

/** Returns the bindings of the process inputs of `plantCase`'s own plant. */
export function bindPlantInputs(
  plantCase: PlantCase,
  onPatch: (patch: Partial<PlantCase['inputs']>) => void,
): InputBinding[] {
  switch (plantCase.plant) {
    case 'sinter':
      return Object.values(bindInputs(SINTER_INPUTS, plantCase.inputs, SINTER_DEFAULTS, onPatch));
    case 'coke':
      return Object.values(bindInputs(COKE_INPUTS, plantCase.inputs, getCokeDefaults(plantCase), onPatch));
    case 'pellet':
      return Object.values(
        bindInputs(PELLET_INPUTS, plantCase.inputs, getPelletDefaults(plantCase), onPatch),
      );
  }
}
