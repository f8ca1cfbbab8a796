import type { ActionPlanDefinition } from './actionPlan';
import { BLAST_OFF } from './planPhrases';

export const BLAST_PLANS: readonly ActionPlanDefinition[] = [
  {
    id: 'emergency-blast-off',
    title: 'Emergency blast off',
    hazard: 'Air drawn into the gas system can explode.',
    safetyNote: 'Keep the gas system under positive pressure, and do the steps in this order.',
    signs: ['Another action plan or the shift in-charge orders the blast off at once'],
    keywords: 'shutdown stop snort valve crash immediate',
    steps: [
      'Warn the crew, the blower house and gas control. Clear the tuyere platform and the furnace top.',
      'Stop oxygen enrichment and coal injection.',
      'Stop charging and shut off the top sprays.',
      'Close the mixer valve.',
      'Purge the furnace top and the dust catcher with steam or nitrogen.',
      'Open the snort valve to bring the blast pressure down. As it falls, shut the water to any tuyere or cooler that is known to leak.',
      'Open the bleeders. Only when they are open, isolate the furnace from the gas network.',
      'Close the hot blast and cold blast valves.',
      'Cast only if the cast house is safe, the gun works, and runners and ladles are dry.',
      'Check every tuyere for slag, iron and water, standing to the side of it.',
    ],
    prohibitions: [
      'Never isolate from the gas network before the bleeders are open.',
      'Never let the gas system fall below atmospheric pressure.',
    ],
    linkedPlanIds: ['gas-leak', 'tuyere-water-leak', 'restart'],
    revisionNote:
      'Cast only if the cast house is safe, the gun works, and runners and ladles are dry. As the blast comes off, shut the water to any tuyere or cooler that is known to leak.',
  },
  {
    id: 'gas-leak',
    title: 'Gas leak or CO exposure',
    hazard: 'CO has no smell and can kill within minutes.',
    safetyNote:
      'Rescue only with breathing apparatus. The NIOSH limits are 35 ppm over 8 h, with a ceiling of 200 ppm.',
    signs: ['A CO alarm sounds', 'Headache, dizziness or nausea', 'Someone collapses'],
    keywords:
      'carbon monoxide poisoning gassing gassed unconscious fainted dizzy vomiting, worker or man down, casualty rescue detector monitor ppm',
    steps: [
      'Raise the gas alarm, and call the gas rescue team and an ambulance.',
      'Move everyone across the wind, then upwind.',
      'Count heads at the assembly point.',
      'Stop hot work and remove every source of ignition.',
      'Rescue in pairs, each wearing breathing apparatus.',
      'Bring anyone exposed to fresh air, give oxygen and send them to hospital. Start CPR on anyone who is not breathing normally.',
      'Isolate and purge the leaking section. Keep people away from the purge: nitrogen also asphyxiates.',
    ],
    prohibitions: ['Never enter alone or with a filter mask.', 'Never rely on smell.'],
    linkedPlanIds: ['emergency-blast-off'],
  },
  {
    id: 'power-failure',
    title: 'Power failure',
    hazard: 'Cooling water and purge gas may stop with the power.',
    safetyNote: 'Keep everyone off the tuyere platform and the top until both are confirmed.',
    signs: ['The blower stops', 'Cooling pumps stop', 'Charging is lost'],
    keywords:
      'power cut blackout electricity electrical grid supply substation transformer voltage dip lights out',
    steps: [
      'Clear the tuyere platform and the furnace top.',
      'Confirm at once that emergency cooling water and purge gas are flowing. If the water is not, also follow Cooling water failure.',
      `Working the valves by hand, ${BLAST_OFF}.`,
      'Cast with the emergency drives, but only if the gun is proved on its drive, and dry ladles or pits are in position.',
      'Count heads.',
    ],
    prohibitions: ['Never re-energise before every line is confirmed clear.'],
    linkedPlanIds: ['emergency-blast-off', 'cooling-water-failure', 'blower-trip'],
    revisionNote:
      'Cast only if the gun is proved on its emergency drive, and dry ladles or pits are in position.',
  },
  {
    id: 'blower-trip',
    title: 'Blower trip',
    hazard: 'Furnace gas can flow back into the blast main and explode.',
    safetyNote: 'Slag can also run into the tuyeres. Keep everyone out of line with them.',
    signs: ['Blast flow and pressure collapse'],
    keywords: 'turbo blower stop surge, blast failure, low blast pressure or volume',
    steps: [
      'Keep everyone clear of the peepholes.',
      'Close the mixer, hot blast and cold blast valves at once.',
      'Stop oxygen, coal injection, charging and the top sprays.',
      'Complete the shutdown: follow Emergency blast off.',
      'Purge the cold blast main before any restart.',
    ],
    prohibitions: ['Never let furnace gas into the cold blast main.'],
    linkedPlanIds: ['emergency-blast-off', 'power-failure'],
  },
];
