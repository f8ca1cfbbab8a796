import type { ActionPlanDefinition } from './actionPlan';
import { BLAST_LIMITS, GENERAL_SAFETY_NOTE, STOP_FURNACE } from './planPhrases';

export const UTILITY_PLANS: readonly ActionPlanDefinition[] = [
  {
    id: 'instrument-air-loss',
    title: 'Instrument air failure',
    hazard: 'Valves may move without a command.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Instrument air pressure falls', 'Valves drift'],
    keywords: 'compressor compressed pneumatic',
    steps: [
      'At once, start the standby air supply. If the pressure recovers, find the cause and go no further.',
      'If the pressure keeps falling, stop oxygen, coal injection, charging and stove firing. Confirm that each has stopped.',
      'Verify the cooling water and the top pressure.',
      `Reduce the blast in steps. ${BLAST_LIMITS}`,
      'If cooling water or top pressure cannot be controlled, follow Emergency blast off, working the valves by hand.',
    ],
    prohibitions: [
      'Never connect oxygen to the air system.',
      'Never connect nitrogen unless the system is built for it: it suffocates people indoors.',
    ],
    linkedPlanIds: ['emergency-blast-off', 'coal-injection-loss'],
  },
  {
    id: 'nitrogen-loss',
    title: 'Nitrogen failure',
    hazard: 'Coal can ignite, and furnace gas can flow back.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Nitrogen pressure is low', 'The top gearbox warms'],
    keywords: 'inert purge gas supply',
    steps: [
      'At once, evacuate the furnace top and the coal plant.',
      'Call for the nitrogen reserve.',
      'Stop oxygen, coal injection and the mills as your plant’s procedure says.',
      `Reduce the blast in steps. ${BLAST_LIMITS}`,
      'Within 10 minutes, prove the steam purge. Guard against gas flowing back into the nitrogen lines, as your plant’s procedure says.',
      `If the gearbox has lost its sealing gas, act while purge gas remains, and ${STOP_FURNACE}.`,
      'With no purge of any kind, keep the gas system above atmospheric pressure, and call the plant manager.',
      {
        text: 'If the furnace stays on blast, replace the lost coal with coke.',
        correctionKind: 'injectionLoss',
      },
    ],
    prohibitions: ['Never purge with air or oxygen.', 'Never open gas equipment that has not been purged.'],
    linkedPlanIds: ['top-gear-failure', 'coal-injection-loss', 'planned-stop'],
  },
  {
    id: 'control-system-failure',
    title: 'Control system failure',
    hazard: 'Automatic trips may not work.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Screens freeze', 'Commands have no effect'],
    keywords: 'PLC DCS SCADA HMI computer automation server network UPS frozen blank hang down',
    steps: [
      'At once, call the blower house and gas control.',
      'Stop oxygen, coal injection, charging, the top sprays and stove firing by the hardwired controls.',
      'Read cooling water, blast pressure and top pressure on independent gauges.',
      'If any of them is unsafe, or is not known within 5 minutes, follow Emergency blast off, working the valves by hand.',
    ],
    prohibitions: [
      'Never trust a frozen screen.',
      'Never reboot before people are clear and you know how the valves will respond.',
    ],
    linkedPlanIds: ['emergency-blast-off', 'power-failure'],
  },
];
