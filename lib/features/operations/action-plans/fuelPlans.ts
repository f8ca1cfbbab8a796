import type { ActionPlan } from './actionPlan';
import { GENERAL_SAFETY_NOTE, REDUCE_BLAST } from './planPhrases';

export const FUEL_PLANS: readonly ActionPlan[] = [
  {
    id: 'poor-coke',
    title: 'Wet or weak coke',
    hazard: 'The furnace can chill or hang.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Coke moisture or fines rise', 'The top cools', 'Blast pressure rises'],
    keywords: 'monsoon CSR M40',
    steps: [
      'From the next charge, correct the coke weights for moisture.',
      'Within 1 hour, sample the coke and check the screens.',
      'If the coke is weak, replace 10 to 20 kg/t of coal with coke.',
      `If the coke is weak, go on until the descent is steady. ${REDUCE_BLAST}`,
      'Cast dry.',
      'Sample again every 2 hours.',
    ],
    prohibitions: ['Never force the blast.', 'Never blame high H₂ on rain before checking for water leaks.'],
    linkedPlanIds: ['cooling-furnace', 'hanging'],
  },
];
