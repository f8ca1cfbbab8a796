import type { ActionPlanDefinition } from './actionPlan';
import { BLAST_LIMITS, GENERAL_SAFETY_NOTE, IN_STEPS, STOP_FURNACE } from './planPhrases';

export const FUEL_PLANS: readonly ActionPlanDefinition[] = [
  {
    id: 'coal-injection-loss',
    title: 'Loss of coal injection',
    hazard: 'The hearth can chill hours later.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Coal flow stops', 'Flame temperature jumps, although the furnace is losing heat'],
    keywords: 'pulverised coal mill or grinding stop, injection cut off, high flame temperature',
    steps: [
      'At once, stop oxygen enrichment.',
      'Confirm that the coal valves have shut, and that cooling flows to the lances.',
      {
        text: `Within 10 minutes, reduce the blast in steps to the calculated rate. With no calculation, cut it by 10 to 20 %, and further if the burden still descends faster than before. ${BLAST_LIMITS}`,
        correctionKind: 'injectionLoss',
      },
      'Limit the flame temperature as your plant’s procedure says. Steam takes more heat from the hearth, so add it only if the furnace hangs.',
      {
        text: 'Within 30 minutes, charge 0.9 kg of extra coke for each kg of coal lost, counting from the trip.',
        correctionKind: 'injectionLoss',
      },
      'Cast dry.',
      `The hearth cools until that coke reaches it. If silicon and metal temperature keep falling, tell the plant manager, and be ready to ${STOP_FURNACE}.`,
      'Restart the lances one at a time, into clear tuyeres only. Raise the coal as the extra coke burns out.',
    ],
    prohibitions: [
      'Never keep the same ore to coke ratio without the coal.',
      'Never open a coal line that is under pressure.',
    ],
    linkedPlanIds: ['cooling-furnace', 'blocked-tuyere', 'planned-stop'],
  },
  {
    id: 'oxygen-loss',
    title: 'Loss of oxygen',
    hazard: 'Blast can enter the oxygen line.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Oxygen flow falls', 'Flame temperature falls'],
    keywords: 'enrichment ASU oxygen plant supply cut stop low pressure',
    steps: [
      'At once, confirm that the oxygen valves have shut.',
      {
        text: 'Within 5 minutes, cut the coal to your plant’s rate without oxygen, and cut the steam.',
        correctionKind: 'oxygenLoss',
      },
      {
        text: 'Within 30 minutes, charge 0.9 kg of extra coke for each kg of coal that you cut.',
        correctionKind: 'oxygenLoss',
      },
      'Restore the oxygen as your plant’s procedure says, and only then the coal.',
    ],
    prohibitions: [
      'Never admit oxygen at low blast flow, or while its pressure is below the blast pressure.',
      'Never bring oil, grease or a flame near oxygen equipment.',
    ],
    linkedPlanIds: ['cooling-furnace'],
  },
  {
    id: 'poor-coke',
    title: 'Wet or weak coke',
    hazard: 'The furnace can chill or hang.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Coke moisture or fines rise', 'The top cools', 'Blast pressure rises'],
    keywords: 'monsoon rain CSR CRI M40 M10, bad or poor quality, low strength, wet ore or sinter',
    steps: [
      { text: 'From the next charge, correct the coke weights for moisture.', correctionKind: 'wetMaterial' },
      'Within 1 hour, sample the coke and check the screens.',
      {
        text: 'If the coke is weak, replace 10 to 20 kg/t of coal with coke.',
        correctionKind: 'injectionLoss',
      },
      `If the coke is weak and the descent is not steady, reduce the blast ${IN_STEPS}`,
      'Cast dry.',
      'Sample again every 2 hours.',
    ],
    prohibitions: ['Never force the blast.', 'Never blame high H₂ on rain before checking for water leaks.'],
    linkedPlanIds: ['cooling-furnace', 'hanging'],
  },
  {
    id: 'hot-furnace',
    title: 'Hot furnace',
    hazard: 'A hot furnace can hang, and overcorrection chills it.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Silicon and hot metal temperature are high on two casts', 'The burden descends slowly'],
    keywords: 'overheated overheating, excess heat, kish graphite',
    steps: [
      'Within 30 minutes, check the charge weights, and whether extra coke is passing through the furnace.',
      'If extra coke explains the heat, a stop is near or a water leak is suspected, leave the fuel as it is.',
      { text: 'Otherwise cut the coal by 3 to 5 kg/t, or add steam.', correctionKind: 'hotFurnace' },
      'Wait 3 to 4 hours for the effect, and sample every cast.',
      {
        text: 'If the furnace is still hot after 8 hours, cut the coke by 5 kg/t.',
        correctionKind: 'hotFurnace',
      },
    ],
    prohibitions: [
      'Never cut fuel on one sample, before a stop, or with a water leak suspected.',
      'Never add a second correction before the first has taken effect.',
    ],
    linkedPlanIds: ['hanging'],
  },
  {
    id: 'high-sulphur',
    title: 'High sulphur metal',
    hazard: 'It may be the first sign of a chill.',
    safetyNote: GENERAL_SAFETY_NOTE,
    signs: ['Hot metal sulphur is above its specification'],
    keywords: 'off-grade off spec desulphurisation',
    steps: [
      'At once, tell the steel shop, and take another sample.',
      'If silicon or metal temperature is low, leave this plan and follow Cooling furnace.',
      'Within 2 hours, check the slag analysis, the flux weights and the sulphur in the coke and coal.',
      'Only if the furnace is hot, raise B2 by 0.02 to 0.03.',
      'Wait 8 hours for the effect before you change it again.',
    ],
    prohibitions: ['Never raise basicity on a cold furnace.', 'Never improvise additions to a ladle.'],
    linkedPlanIds: ['cooling-furnace'],
  },
];
