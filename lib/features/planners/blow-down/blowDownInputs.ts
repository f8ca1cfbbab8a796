import type { BlowDownInputKey } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { DescentZone } from '@/lib/engine/planners/blow-down/stockColumn';
import type { PlanningInputKey } from '@/lib/engine/planners/common/planningInputs';
import { HEARTH_SETTING_INPUTS } from '@/lib/features/operations/hearth/hearthInputs';
import planDefaults from '@/lib/features/planners/common/planDefaults.json';
import { PLAN_INPUTS } from '@/lib/features/planners/common/planInputs';
import type { InputDefinition, InputDefinitions } from '@/lib/inputs/inputDefinition';
import type { GasReadingKey } from '@/lib/storage/tables/planners/plans';

export const ZONE_LABELS: Record<DescentZone, string> = {
  upperStack: 'Upper stack',
  lowerStack: 'Lower stack',
  belly: 'Belly',
  bosh: 'Bosh',
};

const defaults = planDefaults.blowDown;
const PROCEDURE_SOURCE = 'Your plant’s procedure, or its last blow-down or stop.';
const SCHEDULE_SOURCE = 'The maintenance schedule.';
const SURVEY_SOURCE = 'The lining survey and the thermocouple wear model.';
const MEASUREMENT_SOURCE = 'The top gas analyser and the uptake thermocouples.';

const BLAST_PCT = { unit: '%', min: 0, max: 110, decimals: 0 } as const;
const DEPTH = { unit: 'm', min: 0, max: 60, decimals: 1 } as const;
const LIQUID_FRACTION = { unit: '', min: 0.1, max: 1, decimals: 2 } as const;
const NOT_PREDICTED = 'None: it must be measured';
const FROM_HEARTH_SETTINGS = 'That of the furnace’s hearth level settings';

function defineZoneBlast(zone: DescentZone): InputDefinition {
  return {
    label: `${ZONE_LABELS[zone]} blast`,
    ...BLAST_PCT,
    defaultValue: defaults[`${zone}BlastPct`],
    help: {
      meaning: `The blast, against rated blast, while the stock level is in the ${ZONE_LABELS[zone].toLowerCase()}.`,
      source: PROCEDURE_SOURCE,
      effect: 'The hours in this zone and the spray that they need.',
    },
  };
}

function defineZoneExitTemperature(zone: DescentZone): InputDefinition {
  return {
    label: `${ZONE_LABELS[zone]} gas`,
    unit: '°C',
    min: 200,
    max: 1600,
    decimals: 0,
    defaultValue: defaults[`${zone}ExitTempC`],
    help: {
      meaning: `The temperature of the gas as it leaves the bed, while the stock level is in the ${ZONE_LABELS[zone].toLowerCase()}.`,
      source: PROCEDURE_SOURCE,
      effect: 'The spray that holds the top temperature.',
    },
  };
}

export const BLOW_DOWN_SPECIFIC_INPUTS: InputDefinitions<Exclude<BlowDownInputKey, PlanningInputKey>> = {
  outageDays: {
    label: 'Outage',
    unit: 'days',
    min: 1,
    max: 730,
    decimals: 0,
    defaultValue: '100 days for a reline, 45 for a hearth repair or long stoppage, and 10 for a stack repair',
    help: {
      meaning: 'The days from blast off to light-up.',
      source: SCHEDULE_SOURCE,
      effect: 'The advice on banking and the salamander, and the coke in a banked furnace.',
    },
  },
  stopHours: {
    label: 'Length of the stop',
    unit: 'h',
    min: 1,
    max: 240,
    decimals: 0,
    defaultValue: defaults.stopHours,
    help: {
      meaning: 'The hours from blast off to blast on.',
      source: SCHEDULE_SOURCE,
      effect: 'The extra coke and the restart ramp.',
    },
  },
  damageDepthM: {
    label: 'Lowest damage',
    ...DEPTH,
    defaultValue: 'The middle of the lower stack',
    help: {
      meaning: 'The depth of the lowest damaged stave or brick below the stockline.',
      source: SURVEY_SOURCE,
      effect: 'The target level.',
    },
  },
  damageClearanceM: {
    label: 'Clearance',
    ...DEPTH,
    max: 5,
    defaultValue: defaults.damageClearanceM,
    help: {
      meaning: 'How far below the lowest damage the stock must end.',
      source: PROCEDURE_SOURCE,
      effect: 'The target level.',
    },
  },
  coverCokeT: {
    label: 'Coke cover',
    unit: 't',
    min: 0,
    max: 5000,
    decimals: 0,
    defaultValue: 'Two charges of coke',
    help: {
      meaning: 'The dry coke that is charged last, without ore.',
      source: PROCEDURE_SOURCE,
      effect: 'It lengthens the blow-down and lessens its iron.',
    },
  },
  upperStackBlastPct: defineZoneBlast('upperStack'),
  lowerStackBlastPct: defineZoneBlast('lowerStack'),
  bellyBlastPct: defineZoneBlast('belly'),
  boshBlastPct: defineZoneBlast('bosh'),
  upperStackExitTempC: defineZoneExitTemperature('upperStack'),
  lowerStackExitTempC: defineZoneExitTemperature('lowerStack'),
  bellyExitTempC: defineZoneExitTemperature('belly'),
  boshExitTempC: defineZoneExitTemperature('bosh'),
  topTargetC: {
    label: 'Top target',
    unit: '°C',
    min: 100,
    max: 700,
    decimals: 0,
    aliases: ['Top temperature'],
    defaultValue: '350 °C under a bell-less top and 400 °C under a bell',
    help: {
      meaning: 'The top gas temperature that the sprays hold.',
      source: PROCEDURE_SOURCE,
      effect: 'The spray water. Below 200 °C, water is reaching the bed.',
    },
  },
  ventDepthM: {
    label: 'Vent gas from',
    ...DEPTH,
    defaultValue: 'The middle of the lower stack',
    help: {
      meaning: 'The stock level from which the gas is planned to go to the bleeders.',
      source: PROCEDURE_SOURCE,
      effect: 'The gas route. Measured H₂ or O₂ can call for it earlier.',
    },
  },
  hydrogenWarningPct: {
    label: 'H₂ warning',
    unit: '%',
    min: 1,
    max: 12,
    decimals: 1,
    defaultValue: defaults.hydrogenWarningPct,
    help: {
      meaning: 'The hydrogen at which you check for leaks and leave the gas network.',
      source: PROCEDURE_SOURCE,
      effect: 'When a reading turns amber. It is always red from 12 %.',
    },
  },
  oxygenWarningPct: {
    label: 'O₂ warning',
    unit: '%',
    min: 0.1,
    max: 1,
    decimals: 2,
    defaultValue: defaults.oxygenWarningPct,
    help: {
      meaning: 'The oxygen that warns of an explosive mixture.',
      source: PROCEDURE_SOURCE,
      effect: 'When a reading turns amber. It is always red from 1 %.',
    },
  },
  lastHourBlastPct: {
    label: 'Last hour’s blast',
    ...BLAST_PCT,
    min: 10,
    defaultValue: defaults.lastHourBlastPct,
    help: {
      meaning: 'The mean blast, against rated blast, in the hour before blast off.',
      source: PROCEDURE_SOURCE,
      effect: 'When charging starts, and the last cast.',
    },
  },
  restartBlastPct: {
    label: 'Restart blast',
    ...BLAST_PCT,
    min: 10,
    max: 100,
    defaultValue: '70 % after 1 h, falling to 30 % after 10 days',
    help: {
      meaning: 'The blast, against rated blast, in the first hour after the stop.',
      source: PROCEDURE_SOURCE,
      effect: 'The restart ramp and the first cast.',
    },
  },
  restartRampH: {
    label: 'Time to full blast',
    unit: 'h',
    min: 1,
    max: 72,
    decimals: 0,
    isInteger: true,
    defaultValue: '2 h after 1 h, rising to 48 h after 10 days',
    help: {
      meaning: 'The hours from blast on to rated blast.',
      source: PROCEDURE_SOURCE,
      effect: 'The size of each hourly step.',
    },
  },
  bottomWearM: {
    label: 'Bottom wear',
    ...DEPTH,
    max: 4,
    defaultValue: defaults.bottomWearM,
    help: {
      meaning: 'The depth that the hearth bottom has lost since it was built.',
      source: SURVEY_SOURCE,
      effect: 'The salamander and the depth of its taphole.',
    },
  },
  minLiquidFraction: {
    label: 'Liquid fraction, low',
    ...LIQUID_FRACTION,
    defaultValue: '0.3 with a sitting deadman and 0.5 with a floating one',
    help: {
      meaning: 'The least share of the sump that holds iron and not coke.',
      source: SURVEY_SOURCE,
      effect: 'The lower estimate of the salamander.',
    },
  },
  maxLiquidFraction: {
    label: 'Liquid fraction, high',
    ...LIQUID_FRACTION,
    defaultValue: '0.4 with a sitting deadman and 0.6 with a floating one',
    help: {
      meaning: 'The largest share of the sump that holds iron and not coke.',
      source: SURVEY_SOURCE,
      effect: 'The upper estimate, for which ladles and pits are sized.',
    },
  },
  ironFlowTPerMin: {
    ...HEARTH_SETTING_INPUTS.ironFlowTPerMin,
    defaultValue: `${FROM_HEARTH_SETTINGS}, or that of two overlapping tapholes where one is too slow`,
    help: {
      ...HEARTH_SETTING_INPUTS.ironFlowTPerMin.help,
      meaning: 'The average rate at which iron leaves the hearth during a cast, through all open tapholes.',
      effect: 'The length of each cast, and whether the hearth is dry at blast off.',
    },
  },
  residualSlagM: { ...HEARTH_SETTING_INPUTS.residualSlagM, defaultValue: FROM_HEARTH_SETTINGS },
};

export const BLOW_DOWN_INPUTS: InputDefinitions<BlowDownInputKey> = {
  ...BLOW_DOWN_SPECIFIC_INPUTS,
  ...PLAN_INPUTS,
};

export const GAS_READING_INPUTS: InputDefinitions<GasReadingKey> = {
  hydrogenPct: {
    label: 'Measured H₂',
    unit: '%',
    min: 0,
    max: 100,
    decimals: 1,
    defaultValue: NOT_PREDICTED,
    help: {
      meaning: 'Hydrogen in the top gas. It rises when spray or leaking water meets hot coke.',
      source: MEASUREMENT_SOURCE,
      effect: 'Amber at the warning limit and red from 12 %.',
    },
  },
  oxygenPct: {
    label: 'Measured O₂',
    unit: '%',
    min: 0,
    max: 35,
    decimals: 2,
    defaultValue: NOT_PREDICTED,
    help: {
      meaning:
        'Oxygen in the top gas. It is an explosion warning, never a sign that the blow-down is complete.',
      source: MEASUREMENT_SOURCE,
      effect: 'Amber at the warning limit and red from 1 %.',
    },
  },
  topTempC: {
    label: 'Measured top',
    unit: '°C',
    min: 0,
    max: 1400,
    decimals: 0,
    defaultValue: NOT_PREDICTED,
    help: {
      meaning: 'The top gas temperature.',
      source: MEASUREMENT_SOURCE,
      effect: 'Red below 200 °C, and above 400 °C under a bell-less top or 500 °C under a bell.',
    },
  },
};
