import type { MethodNote } from '@/lib/display/methodNote';
import type { CorrectionKind } from '@/lib/storage/tables/operations/correctionKind';

export const TRANSIT_NOTE: MethodNote = {
  title: 'Arrival at the tuyeres',
  evidence: 'derived',
  text: 'The charges that fill the working volume must descend first. The time follows the delays and the production rates in the log. It is not validated and is probably short, because burnt coke and melted ore free space: 5 to 8 hours is usually quoted. The count of charges holds at any blast.',
  formula: 'charges = working volume ÷ packed charge volume\nhours = charges ÷ charges per hour',
};

const REPLACEMENT_NOTE: MethodNote = {
  title: 'Coke for lost injection',
  evidence: 'derived',
  text: 'Coke replaces the lost fuel in each new charge. The burden that is already in the furnace lacks it too, and that deficit is charged at once. The flux is solved again to keep B2 and MgO. None of this is validated on a furnace.',
  formula:
    'extra coke = ratio × lost rate × hot metal per charge ÷ (1 − moisture)\ndeficit = ratio × lost flow × min(outage, descent + time already lost)',
};

const BLAST_NOTE: MethodNote = {
  title: 'Oxygen, injection and air',
  evidence: 'derived',
  text: 'The raceway heat balance of Blast and fuel gives the oxygen, or the injection, that holds the flame temperature. The air is then cut until no more coke burns than before, so that the under-fuelled burden does not descend faster. It is never raised. The flows start from your normal blast, or else from the heat balance, so go by the percentage where your meter differs. None of this is validated on a furnace.',
  formula: 'air = normal air × coke burnt before ÷ coke burnt now',
};

const KIND_NOTES: Record<CorrectionKind, MethodNote[]> = {
  coldFurnace: [
    {
      title: 'Extra coke',
      evidence: 'secondHand',
      text: 'A rule of thumb: 4 kg/t of coke for each 0.1 % of silicon below its target (Geerdes et al.), or for each 10 °C, which is practice. The larger amount applies, and at least one step. It does not hold beyond 0.4 % or 60 °C below target, below half the target silicon, or with a red thermal state.',
      formula: 'total = rate × hot metal per charge × charges in the furnace ÷ (1 − moisture)',
    },
  ],
  hotFurnace: [
    {
      title: 'Less fuel',
      evidence: 'practice',
      text: 'The amounts are those of the action plan: cut the coal by 3 to 5 kg/t, which acts within 3 to 4 hours, and the coke by 5 kg/t if the furnace is still hot after 8 hours.',
    },
  ],
  wetMaterial: [
    {
      title: 'Wet weight',
      evidence: 'derived',
      text: 'The new weight keeps the dry mass of the charge, rounded to the step of the scales. The heat that dries the extra water is not made up.',
      formula: 'new weight = weight × (100 − old moisture) ÷ (100 − new moisture)',
    },
  ],
  injectionLoss: [REPLACEMENT_NOTE, BLAST_NOTE],
  oxygenLoss: [BLAST_NOTE, REPLACEMENT_NOTE],
  shortStop: [
    {
      title: 'Stop burden',
      evidence: 'practice',
      text: 'This is the stop burden of the blow-down planner. The ore per coke falls by 5 % for a stop of 8 hours, 10 % for 24 and 17 % for 72, and coke then replaces all injection, scrap and HBI. The flux is solved again to keep B2 and MgO.',
      formula: 'coke rate = (normal coke ÷ (1 − reduction) + replaced coke) × (1 + allowance)',
    },
  ],
};

export function listCorrectionNotes(kind: CorrectionKind): MethodNote[] {
  return [...KIND_NOTES[kind], TRANSIT_NOTE];
}
