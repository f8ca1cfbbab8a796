import type { BlowDownInputKey } from '@/lib/engine/planners/blow-down/blowDownInputs';
import type { DescentZone } from '@/lib/engine/planners/blow-down/stockColumn';
import type { PlanningInputKey } from '@/lib/engine/planners/common/planningInputs';
import { HEARTH_SETTING_INPUTS } from '@/lib/features/operations/hearth/hearthInputs';
import { createInputFactory } from '@/lib/features/planners/common/createInputFactory';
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
const defineProcedureInput = createInputFactory('Your plant’s procedure, or its last blow-down or stop.');
const defineScheduleInput = createInputFactory('The maintenance schedule.');
const defineSurveyInput = createInputFactory('The lining survey and the thermocouple wear model.');
const defineMeasurement = createInputFactory('The top gas analyser and the uptake thermocouples.');

const BLAST_PCT = { unit: '%', min: 0, max: 110, decimals: 0 };
const DEPTH = { unit: 'm', min: 0, max: 60, decimals: 1 };
const LIQUID_FRACTION = { unit: '', min: 0.1, max: 1, decimals: 2 };
const NOT_PREDICTED = 'None: it must be measured';
const FROM_HEARTH_SETTINGS = 'That of the furnace’s hearth level settings';

function defineZoneBlast(zone: DescentZone): InputDefinition {
  return defineProcedureInput(
    `${ZONE_LABELS[zone]} blast`,
    BLAST_PCT,
    defaults[`${zone}BlastPct`],
    `The blast, against rated blast, while the stock level is in the ${ZONE_LABELS[zone].toLowerCase()}.`,
    'The hours in this zone and the spray that they need.',
  );
}

function defineZoneExitTemp(zone: DescentZone): InputDefinition {
  return defineProcedureInput(
    `${ZONE_LABELS[zone]} gas`,
    { unit: '°C', min: 200, max: 1600, decimals: 0 },
    defaults[`${zone}ExitTempC`],
    `The temperature of the gas as it leaves the bed, while the stock level is in the ${ZONE_LABELS[zone].toLowerCase()}.`,
    'The spray that holds the top temperature.',
  );
}

export const BLOW_DOWN_SPECIFIC_INPUTS: InputDefinitions<Exclude<BlowDownInputKey, PlanningInputKey>> = {
  outageDays: defineScheduleInput(
    'Outage',
    { unit: 'days', min: 1, max: 730, decimals: 0 },
    '100 days for a reline, 45 for a hearth repair or long stoppage, and 10 for a stack repair',
    'The days from blast off to light-up.',
    'The advice on banking and the salamander, and the coke in a banked furnace.',
  ),
  stopHours: defineScheduleInput(
    'Length of the stop',
    { unit: 'h', min: 1, max: 240, decimals: 0 },
    defaults.stopHours,
    'The hours from blast off to blast on.',
    'The extra coke and the restart ramp.',
  ),
  damageDepthM: defineSurveyInput(
    'Lowest damage',
    DEPTH,
    'The middle of the lower stack',
    'The depth of the lowest damaged stave or brick below the stockline.',
    'The target level.',
  ),
  damageClearanceM: defineProcedureInput(
    'Clearance',
    { ...DEPTH, max: 5 },
    defaults.damageClearanceM,
    'How far below the lowest damage the stock must end.',
    'The target level.',
  ),
  coverCokeT: defineProcedureInput(
    'Coke cover',
    { unit: 't', min: 0, max: 5000, decimals: 0 },
    'Two charges of coke',
    'The dry coke that is charged last, without ore.',
    'It lengthens the blow-down and lessens its iron.',
  ),
  upperStackBlastPct: defineZoneBlast('upperStack'),
  lowerStackBlastPct: defineZoneBlast('lowerStack'),
  bellyBlastPct: defineZoneBlast('belly'),
  boshBlastPct: defineZoneBlast('bosh'),
  upperStackExitTempC: defineZoneExitTemp('upperStack'),
  lowerStackExitTempC: defineZoneExitTemp('lowerStack'),
  bellyExitTempC: defineZoneExitTemp('belly'),
  boshExitTempC: defineZoneExitTemp('bosh'),
  topTargetC: defineProcedureInput(
    'Top target',
    { unit: '°C', min: 100, max: 700, decimals: 0, aliases: ['Top temperature'] },
    '350 °C under a bell-less top and 400 °C under a bell',
    'The top gas temperature that the sprays hold.',
    'The spray water. Below 200 °C, water is reaching the bed.',
  ),
  ventDepthM: defineProcedureInput(
    'Vent gas from',
    DEPTH,
    'The middle of the lower stack',
    'The stock level from which the gas is planned to go to the bleeders.',
    'The gas route. Measured H₂ or O₂ can call for it earlier.',
  ),
  hydrogenWarningPct: defineProcedureInput(
    'H₂ warning',
    { unit: '%', min: 1, max: 12, decimals: 1 },
    defaults.hydrogenWarningPct,
    'The hydrogen at which you check for leaks and leave the gas network.',
    'When a reading turns amber. It is always red from 12 %.',
  ),
  oxygenWarningPct: defineProcedureInput(
    'O₂ warning',
    { unit: '%', min: 0.1, max: 1, decimals: 2 },
    defaults.oxygenWarningPct,
    'The oxygen that warns of an explosive mixture.',
    'When a reading turns amber. It is always red from 1 %.',
  ),
  lastHourBlastPct: defineProcedureInput(
    'Last hour’s blast',
    { ...BLAST_PCT, min: 10 },
    defaults.lastHourBlastPct,
    'The mean blast, against rated blast, in the hour before blast off.',
    'When charging starts, and the last cast.',
  ),
  restartBlastPct: defineProcedureInput(
    'Restart blast',
    { ...BLAST_PCT, min: 10, max: 100 },
    '70 % after 1 h, falling to 30 % after 10 days',
    'The blast, against rated blast, in the first hour after the stop.',
    'The restart ramp and the first cast.',
  ),
  restartRampH: defineProcedureInput(
    'Time to full blast',
    { unit: 'h', min: 1, max: 72, decimals: 0, isInteger: true },
    '2 h after 1 h, rising to 48 h after 10 days',
    'The hours from blast on to rated blast.',
    'The size of each hourly step.',
  ),
  bottomWearM: defineSurveyInput(
    'Bottom wear',
    { ...DEPTH, max: 4 },
    defaults.bottomWearM,
    'The depth that the hearth bottom has lost since it was built.',
    'The salamander and the depth of its taphole.',
  ),
  minLiquidFraction: defineSurveyInput(
    'Liquid fraction, low',
    LIQUID_FRACTION,
    '0.3 with a sitting deadman and 0.5 with a floating one',
    'The least share of the sump that holds iron and not coke.',
    'The lower estimate of the salamander.',
  ),
  maxLiquidFraction: defineSurveyInput(
    'Liquid fraction, high',
    LIQUID_FRACTION,
    '0.4 with a sitting deadman and 0.6 with a floating one',
    'The largest share of the sump that holds iron and not coke.',
    'The upper estimate, for which ladles and pits are sized.',
  ),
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
  hydrogenPct: defineMeasurement(
    'Measured H₂',
    { unit: '%', min: 0, max: 100, decimals: 1 },
    NOT_PREDICTED,
    'Hydrogen in the top gas. It rises when spray or leaking water meets hot coke.',
    'Amber at the warning limit and red from 12 %.',
  ),
  oxygenPct: defineMeasurement(
    'Measured O₂',
    { unit: '%', min: 0, max: 35, decimals: 2 },
    NOT_PREDICTED,
    'Oxygen in the top gas. It is an explosion warning, never a sign that the blow-down is complete.',
    'Amber at the warning limit and red from 1 %.',
  ),
  topTempC: defineMeasurement(
    'Measured top',
    { unit: '°C', min: 0, max: 1400, decimals: 0 },
    NOT_PREDICTED,
    'The top gas temperature.',
    'Red below 200 °C, and above 400 °C under a bell-less top or 500 °C under a bell.',
  ),
};
