import type { ActionPlanDefinition } from './actionPlan';
import { BLAST_LIMITS, BLAST_OFF, GENERAL_SAFETY_NOTE, IN_STEPS, STOP_FURNACE } from './planPhrases';

export const GAS_PLANS: readonly ActionPlanDefinition[] = [
  {
    id: 'gas-cleaning-trip',
    title: 'Gas cleaning trip',
    hazard: 'Furnace gas can come back through the water pipes.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Scrubber water is lost', 'The filter or the top gas turbine trips'],
    keywords: 'GCP TRT scrubber pump venturi bag house ESP precipitator plant dust catcher water seal',
    steps: [
      'At once, evacuate the gas plant, its pump house and the area around its drains.',
      'Warn gas control.',
      'Stop oxygen and coal injection.',
      `Reduce the blast in steps. ${BLAST_LIMITS}`,
      'After a turbine trip, confirm that its bypass has opened.',
      `If scrubber water, a water seal or the gas path is lost, at once ${BLAST_OFF}. Shut the gas to the stoves.`,
    ],
    prohibitions: [
      'Never approach a burst water line without breathing apparatus.',
      'Never shut the gas outlet before the bleeders are open.',
    ],
    linkedPlanIds: ['emergency-blast-off', 'gas-leak'],
  },
  {
    id: 'bleeder-open',
    title: 'Bleeder opens',
    hazard: 'Gas, flame and hot coke can fall over a wide area.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['A roar at the furnace top', 'Top pressure swings'],
    keywords: 'relief explosion valve lifted blowing not closing overpressure, high top pressure',
    steps: [
      'At once, evacuate the furnace top, the ground below it and the area downwind.',
      'Stop charging, oxygen and coal injection.',
      `Reduce the blast in steps. ${BLAST_LIMITS}`,
      'Check from the control room for a slip or a shut gas path.',
      'Once the cause is gone, close the bleeder remotely.',
      `If it has not seated within 15 minutes, ${STOP_FURNACE}.`,
      `If it lifts again and again, ${BLAST_OFF}.`,
    ],
    prohibitions: [
      'Never hold a bleeder shut, or raise its setting.',
      'Never climb to it while the blast is on.',
    ],
    linkedPlanIds: ['slip', 'gas-cleaning-trip', 'emergency-blast-off', 'planned-stop'],
  },
  {
    id: 'stove-valve-failure',
    title: 'Stove valve failure',
    hazard: 'Gas and blast can mix and explode.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['A stove changeover stalls', 'The burner flame is lost', 'A valve loses its cooling water'],
    keywords:
      'cowper change over burner flameout, hot blast or chimney valve stuck or leaking, low blast temperature',
    steps: [
      'At once, evacuate the stove area.',
      'Halt the changeover, keeping a path open for the blast.',
      'Shut that stove’s gas remotely.',
      'Warn the blower house.',
      'Within 10 minutes, isolate the stove as your plant’s procedure says.',
      `If it cannot be isolated, or a valve’s water is lost or leaks inside, ${BLAST_OFF}.`,
      {
        text: 'If the blast temperature falls, cut the coal and charge extra coke.',
        correctionKind: 'injectionLoss',
      },
    ],
    prohibitions: [
      'Never close the last path for the blast.',
      'Never force a valve against pressure.',
      'Never relight a stove without purging it.',
      'Never send full water flow into a hot, dry valve.',
    ],
    linkedPlanIds: ['emergency-blast-off', 'gas-leak'],
  },
  {
    id: 'stove-overheating',
    title: 'Stove or hot blast main overheating',
    hazard: 'The shell can burst.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['The dome, waste gas or shell temperature is above its limit'],
    keywords: 'cowper bustle pipe hot spot red glowing high',
    steps: [
      'At once, evacuate the area.',
      `If the main, or a stove that is on blast, is red, bulging or blowing, ${BLAST_OFF}.`,
      'Otherwise stop firing that stove, and cross-check the reading from a distance.',
      'For a hot stove shell, first put another stove on blast. Then isolate and depressurise this one as your plant’s procedure says.',
      `For a hot main, lower the blast temperature, and reduce the blast ${IN_STEPS}`,
    ],
    prohibitions: [
      'Never approach or hose a red shell that is under pressure.',
      'Never cool the dome by cutting the combustion air.',
    ],
    linkedPlanIds: ['emergency-blast-off', 'stove-valve-failure'],
  },
];
