import { createContext, useContext } from 'react';
import { SI_UNITS, type UnitChoices } from '@/lib/display/displaySettings';

interface UnitsState {
  choices: UnitChoices;
  updateChoices: (update: (current: UnitChoices) => UnitChoices) => void;
}

export const UnitsContext = createContext<UnitsState>({ choices: SI_UNITS, updateChoices: () => {} });

export function useUnits(): UnitsState {
  return useContext(UnitsContext);
}
