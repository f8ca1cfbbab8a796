import type { MethodNote } from '@/lib/display/methodNote';
import { MASS_BALANCE_NOTE } from '@/lib/features/furnace/burden/burdenMethod';

export const COST_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Least cost',
    evidence: 'derived',
    text: 'A linear programme finds the cheapest weights that make the same hot metal per charge, inside the green bands of B2, Al₂O₃ and MgO, the slag rate ceiling and each share limit. Cost covers charged materials and injected coal, without blast, oxygen or credits for gas and slag. It knows nothing of strength, reducibility, phosphorus or alkalis: the share limits stand for those.',
  },
  {
    title: 'Coke correction',
    evidence: 'practice',
    text: 'The current charge sets the thermal level. The new one brings the same carbon per tonne, plus coke for extra slag and raw flux, less coke for extra metallic iron. The slag coefficient is a second-hand rule of thumb from Geerdes and others; the raw flux coefficient comes from the heat balance of this app.',
  },
  MASS_BALANCE_NOTE,
];
