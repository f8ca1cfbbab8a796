import type { MethodNote } from '@/lib/display/methodNote';
import type { BlowInPurpose } from '@/lib/engine/planners/blow-in/blowInInputs';
import { FILLING_METHOD_NOTE } from '@/lib/features/planners/common/describeFilling';
import type { CheckId } from '@/lib/features/planners/common/standardChecks';

export const START_TYPES: Record<BlowInPurpose, { title: string; description: string }> = {
  new: {
    title: 'New or relined',
    description: 'An empty furnace, filled with wood, coke blank and lean burden',
  },
  banked: { title: 'Banked', description: 'Sealed full of banking burden for 10 days or more' },
  longStop: { title: 'After a long stop', description: 'Full of stop burden after 1 to 10 days off blast' },
};

const PREPARATION_CHECKS: Record<BlowInPurpose, CheckId[]> = {
  new: [
    'liningStovesDried',
    'pressureTestFurnace',
    'chargingSystemProved',
    'everyoneFurnaceManholes',
    'fillingCheckedAgainst',
    'pluggedTuyeresEvenly',
  ],
  banked: [
    'pressureTestFurnace',
    'newLiningDried',
    'sealsRemovedStock',
    'passageLancedTaphole',
    'tuyeresTapholeOpen',
  ],
  longStop: ['openedJointsTested', 'waterHearthLeaking', 'passageProvedTaphole', 'tuyeresTapholeOpen'],
};

const COMMON_CHECKS: CheckId[] = [
  'coolersTuyeresLeak',
  'emergencyWaterPower',
  'gasSystemPurged',
  'bleedersOpenProved',
  'topGasOxygen',
  'coDetectorsBreathing',
  'blowerTestedStoves',
  'drillClayGun',
  'runnersDrySkimmer',
  'ladlesPitsDry',
  'granulationLockedFirst',
  'gasNetworkSteel',
];

export function listBlowInChecks(purpose: BlowInPurpose): CheckId[] {
  return [...PREPARATION_CHECKS[purpose], ...COMMON_CHECKS];
}

/** Time constants in days. */
export const RAMP_PACES = [
  { value: 1.5, label: 'Fast' },
  { value: 3, label: 'Normal' },
  { value: 15, label: 'New works' },
];

export const LOW_STOCK_NOTE =
  'This distribution holds at the set stockline. Lower layers fall further and land nearer the wall, so check the stream while filling.';

export const SUMP_NOTE =
  'These weights are what the furnace makes. Size pits and ladles for them, but expect less iron at first: some stays below the taphole. Never granulate the first slag.';

export const BLOW_IN_METHOD_NOTES: readonly MethodNote[] = [
  FILLING_METHOD_NOTE,
  {
    title: 'First slag and first cast',
    evidence: 'derived',
    text: 'The blast burns the layers above the tuyeres in order. The first slag forms when the fluxed blank reaches them. The first cast is due at the set amount of iron, or earlier at the amber hearth level. The model is a calibration, not a validation: it was fitted to six published blow-ins of 2,800 to 6,000 m³. Allow ±5 h.',
    formula: 'Carbon, kg/Nm³ = 1.072 × O₂ fraction + 0.000667 × humidity',
  },
  {
    title: 'First silicon and temperature',
    evidence: 'practice',
    text: 'Silicon follows the coke ratio of the whole filling, within 2 to 5 %, ±1. Temperature starts from 1,380 °C ± 60 °C, rises with coke and blast temperature, and falls with the length of the stop. Those three slopes are assumptions.',
    formula: 'Si = 3.0 + 0.8 × (coke ratio − 2)',
  },
  {
    title: 'Ramp-up',
    evidence: 'derived',
    text: 'Published ramps have time constants of 1.5 to 18 days. Ore/coke moves from the top layer’s to your normal burden’s in 14 days. Coal makes up the fuel once coke falls below the lowest fuel rate. Other injected fuels are counted as the coal that replaces as much coke.',
    formula: 'Output ÷ rated = 1 − 0.70 × exp(−days ÷ ramp-up time)',
  },
];
