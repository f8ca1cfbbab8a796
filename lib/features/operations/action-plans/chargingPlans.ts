import type { ActionPlanDefinition } from './actionPlan';
import {
  CONTROL_TOP_TEMPERATURE,
  GENERAL_SAFETY_NOTE,
  IN_STEPS,
  REDUCE_BLAST,
  STOP_FURNACE,
} from './planPhrases';

export const CHARGING_PLANS: readonly ActionPlanDefinition[] = [
  {
    id: 'stockline-probe-failure',
    title: 'Stockline reading lost',
    hazard: 'The burden may be hanging.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['The stock rods or radar disagree, or their readings freeze'],
    keywords: 'stock rod stockrod radar blind probe level indicator stuck',
    steps: [
      'At once, pause charging.',
      'Compare the probes with each other, and with blast pressure and top temperature.',
      'If blast pressure is rising, follow Hanging.',
      'Resume charging on a probe that you have proved.',
      `With no proven probe, charge only as your plant’s procedure says, and reduce the blast ${IN_STEPS}`,
      `After 30 minutes without a level, ${STOP_FURNACE}.`,
    ],
    prohibitions: ['Never overfill the furnace.', 'Never free a rod by hand while the blast is on.'],
    linkedPlanIds: ['hanging', 'high-top-temperature', 'planned-stop'],
  },
  {
    id: 'top-gear-failure',
    title: 'Chute or top gear failure',
    hazard: 'Gas can escape at the gearbox.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['The chute, a bell or a seal valve sticks', 'The gearbox is above 70 °C'],
    keywords:
      'hot gearbox, BLT hopper rotation rotating tilt bell-less stop, big or small bell not opening, charging failure',
    steps: [
      'At once, evacuate the furnace top.',
      'Stop charging and oxygen enrichment.',
      REDUCE_BLAST,
      'Check the gearbox water and nitrogen remotely.',
      CONTROL_TOP_TEMPERATURE,
      'Cast the furnace.',
      'If the gearbox has been hot for 20 minutes, or is still heating, stop the chute and keep reducing the blast towards a stop.',
      `After 30 minutes without charging, ${STOP_FURNACE}.`,
    ],
    prohibitions: [
      'Never open the upper and lower seal valves, or both bells, together.',
      'Never keep charging through a stuck chute.',
    ],
    linkedPlanIds: ['high-top-temperature', 'planned-stop'],
  },
  {
    id: 'stockhouse-stoppage',
    title: 'Stockhouse stoppage',
    hazard: 'The top overheats as the stock falls.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['A belt, skip or weigher stops', 'Bins are empty'],
    keywords:
      'raw material, coke, sinter or ore shortage, conveyor, hoist, feeder, bunker, charging stop or failure',
    steps: [
      'At once, get a repair time.',
      'Within 10 minutes, stop oxygen enrichment.',
      `Reduce the blast to match the charging that is left, ${IN_STEPS}`,
      CONTROL_TOP_TEMPERATURE,
      'Cast the furnace.',
      `After 30 minutes without charging, or with the stock 3 m low, ${STOP_FURNACE}.`,
      'Resume charging with extra coke: 5 to 12 % when less than 3 m low, and 15 to 25 % when deeper.',
      'Balance the flux again for any substitute material.',
    ],
    prohibitions: [
      'Never charge ore without its coke.',
      'Never enter a bin, or touch a belt that can start.',
    ],
    linkedPlanIds: ['high-top-temperature', 'planned-stop'],
  },
];
