import type { MethodNote } from '@/lib/display/methodNote';
import { MASS_BALANCE_NOTE } from '@/lib/features/furnace/burden/burdenMethod';

export const COST_METHOD_NOTES: readonly MethodNote[] = [
  {
    title: 'Least cost',
    evidence: 'derived',
    text: 'A linear programme finds the cheapest weights that make the same hot metal per charge, inside the green bands of B2, Al₂O₃ and MgO, the slag rate ceiling, each share limit and each hot metal or load limit that you enter. Cost covers charged materials and injected fuels, without blast, oxygen or credits for gas and slag. Hot metal sulphur and titanium are not linear in the weights, so limit their loads. It knows nothing of strength or reducibility: the share limits stand for those.',
  },
  {
    title: 'Coke correction',
    evidence: 'practice',
    text: 'The current charge sets the thermal level. The new one brings the same carbon per tonne, plus coke for extra slag and raw flux, less coke for extra metallic iron. The slag coefficient is a second-hand rule of thumb from Geerdes and others; the raw flux coefficient comes from the heat balance of this app.',
  },
  {
    title: 'Break-even price',
    evidence: 'derived',
    text: 'The charge is solved once more with the material free and held at the share to price. The price holds for that share, with the other prices and the limits as they are.',
    formula: 'Break-even = (least cost − cost with it free) ÷ its wet weight',
  },
  MASS_BALANCE_NOTE,
];
