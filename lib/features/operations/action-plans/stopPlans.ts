import type { ActionPlan } from './actionPlan';
import { GENERAL_SAFETY_NOTE } from './planPhrases';

export const STOP_PLANS: readonly ActionPlan[] = [
  {
    id: 'planned-stop',
    title: 'Planned short stop',
    hazard: 'Air in the gas system can explode.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['A stop of up to 24 hours'],
    keywords: 'shutdown wind off',
    steps: [
      '8 hours before, if possible, charge the stop burden.',
      '2 hours before, test the coolers for leaks, and prove the purge and the bleeders.',
      'Warn the blower house and gas control.',
      'Cast dry, stopping oxygen and coal and reducing the blast in steps.',
      'Check the tuyeres for slag.',
      'Take the blast off in the order that your plant’s procedure gives.',
      'Confirm that the top sprays and any leaking coolers are shut.',
      'Plug the tuyeres as your plant’s procedure says.',
    ],
    prohibitions: [
      'Never delay an emergency stop for these steps.',
      'Never trust one valve or water seal as isolation.',
      'Never open or light the top without its own procedure.',
    ],
    linkedPlanIds: ['emergency-blast-off', 'restart'],
  },
  {
    id: 'restart',
    title: 'Restart after a stop',
    hazard: 'Hidden water or air can explode.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['The work of the stop is complete'],
    keywords: 'startup wind on',
    steps: [
      '2 hours before, test the coolers. Prove the cooling, the gun, and dry runners and ladles.',
      'Close all permits, and count heads.',
      'Evacuate the furnace top and the tuyere platform.',
      'Purge the gas system, with the bleeders open.',
      'Start at low blast, as your plant’s procedure says.',
      'Join the gas network only with positive pressure and a passed gas test.',
      'Raise the blast every 15 to 30 minutes, while the burden descends.',
      'Cast as the hearth level requires.',
      'Restore coal and oxygen last.',
    ],
    prohibitions: [
      'Never restart with a leak that is not located, or with water possibly inside.',
      'Never hurry after an unprepared stop.',
    ],
    linkedPlanIds: ['chilled-hearth', 'hanging'],
  },
];
