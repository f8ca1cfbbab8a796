import type { MethodNote } from '@/lib/display/methodNote';
import type { Plant } from '@/lib/storage/tables/plants/plantCases';

const OXIDE_BALANCE_NOTE: MethodNote = {
  title: 'Mix and flux',
  evidence: 'derived',
  text: 'Iron, oxides, P, Mn and TiO₂ in the dry feeds all stay in the product, and fuel leaves only its ash. Limestone and dolomite are solved for basicity first and MgO second, and neither can be negative. Dust losses are left out.',
  formula: 'Product = Σ dry mass × (1 − loss on ignition) + 0.111 × FeO oxidised',
};

export const PLANT_METHOD_NOTES: Record<Plant, readonly MethodNote[]> = {
  sinter: [
    OXIDE_BALANCE_NOTE,
    {
      title: 'Strand',
      evidence: 'practice',
      text: 'Return fines and water load the strand and leave the chemistry unchanged. Flame front speed, FeO and return fines are your inputs: they are not predicted from the fuel or the blend. For comparison, RINL publishes capacities equal to 1.15 and 1.22 t/m²·h. The green bands are usual operating ranges.',
      formula:
        'Productivity = 60 × flame front speed × bulk density × yield\nStrand speed = length × flame front speed ÷ bed depth',
    },
  ],
  coke: [
    {
      title: 'Yield, ash and sulphur',
      evidence: 'practice',
      text: 'The blend is a dry-mass average. Coke keeps all the ash, 65 % of the sulphur and 1 % volatile matter, and the rest of it is taken as carbon.',
      formula:
        'Yield = (100 − coal VM) ÷ 99 + 0.01\nCoke ash = coal ash ÷ yield\nCoke S = 0.65 × coal S ÷ yield',
    },
    {
      title: 'CSR and CRI',
      evidence: 'practice',
      text: 'CSR is the average of the coals’ measured values, ±6 because coals interact. General formulas from coal properties are biased on other deposits (ACARP C35025), so none is used.',
      formula: 'CSR ≈ 100 − 1.45 × CRI',
    },
    {
      title: 'Output and by-products',
      evidence: 'derived',
      text: 'A battery works all 8,760 hours of the year. For RINL’s 335 ovens the formula gives 3.78 Mt a year against a published 3.70. Gas is weighed at 0.45 kg/Nm³, liquor is the remainder, and spare gas assumes that the ovens burn their own.',
      formula: 'Output = ovens × 24 ÷ cycle × dry charge × yield × furnace-size share',
    },
  ],
  pellet: [
    OXIDE_BALANCE_NOTE,
    {
      title: 'Fuel',
      evidence: 'practice',
      text: 'Typical heat, its green band and solid fuel run from the hematite to the magnetite figure with the blend’s FeO. Burners supply what the carbon in the mix does not, at 32.8 MJ per kg of carbon.',
    },
    {
      title: 'Grate and basicity',
      evidence: 'published',
      text: 'Zhaofeng makes 2.6 Mt a year on 342 m², a grate factor of 23, and the largest machines reach 33. China’s design code advises against a basicity of 0.3 to 0.8. The other green bands are practice.',
      formula: 'Output = grate area × grate factor × operating days',
    },
  ],
};
