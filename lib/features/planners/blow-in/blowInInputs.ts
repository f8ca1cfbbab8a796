import type { BlowInInputKey } from '@/lib/engine/planners/blow-in/blowInInputs';
import type { PlanningInputKey } from '@/lib/engine/planners/common/planningInputs';
import { createInputFactory } from '@/lib/features/planners/common/createInputFactory';
import { BLAST_RANGE, BLAST_TEMP_RANGE } from '@/lib/features/planners/common/overrideInputs';
import planDefaults from '@/lib/features/planners/common/planDefaults.json';
import { PLAN_INPUTS } from '@/lib/features/planners/common/planInputs';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';

const defaults = planDefaults.blowIn;
const defineProcedureInput = createInputFactory('Your plant’s blow-in procedure, or its last blow-in.');
const defineLogInput = createInputFactory('The control room log.');

const COUNT = { unit: '', min: 0, decimals: 0, isInteger: true };

export const BLOW_IN_SPECIFIC_INPUTS: InputDefinitions<Exclude<BlowInInputKey, PlanningInputKey>> = {
  bankedDays: defineLogInput(
    'Time banked',
    { unit: 'days', min: 10, max: 365, decimals: 0 },
    defaults.bankedDays,
    'The days from blast off to light-up of a banked furnace.',
    'The coke that it holds, and the temperature of the first iron.',
  ),
  stopDays: defineLogInput(
    'Length of the stop',
    { unit: 'days', min: 1, max: 10, decimals: 1 },
    defaults.stopDays,
    'The days from blast off to blast on.',
    'The stop burden that the furnace holds, and the temperature of the first iron.',
  ),
  woodVolumePct: defineProcedureInput(
    'Wood volume',
    { unit: '%', min: 0, max: 15, decimals: 0 },
    defaults.woodVolumePct,
    'The share of the inner volume that is stacked with wood. Type 0 for an all-coke hearth.',
    'Coke fills the rest of the hearth.',
  ),
  initialBlastNm3min: defineProcedureInput(
    'Initial blast',
    { ...BLAST_RANGE, aliases: ['Starting blast', 'Initial wind'] },
    '40 % of rated blast up to 1,000 m³, falling to 25 % at 2,800 m³',
    'The blast in the first hour.',
    'More blast brings the first slag and the first cast forward.',
  ),
  blastRiseNm3min: defineProcedureInput(
    'Hourly blast rise',
    { ...BLAST_RANGE, max: 1000 },
    '1 % of rated blast',
    'The blast that is added each hour.',
    'A faster rise brings the first cast forward, and risks hanging.',
  ),
  maxBlastNm3min: defineProcedureInput(
    'Highest blast',
    { ...BLAST_RANGE, min: 10 },
    '85 % of rated blast',
    'The blast at which the hourly rise ends.',
    'The tonnes in the later casts.',
  ),
  initialBlastTempC: defineProcedureInput(
    'Blast temperature',
    { ...BLAST_TEMP_RANGE, aliases: ['HBT', 'Hot blast temperature'] },
    '750 °C on a new lining, 900 °C when banked and 1,000 °C after a long stop',
    'The hot blast temperature from light-up to the first cast.',
    'Whether the coke lights, and the temperature of the first iron.',
  ),
  blastTempRiseCPerH: defineProcedureInput(
    'Temperature rise',
    { unit: '°C/h', min: 0, max: 50, decimals: 0 },
    defaults.blastTempRiseCPerH,
    'The rise of the blast temperature after the first cast.',
    'The hourly temperatures.',
  ),
  maxBlastTempC: defineProcedureInput(
    'Highest temperature',
    BLAST_TEMP_RANGE,
    defaults.maxBlastTempC,
    'The hottest blast that the stoves give in the first days.',
    'Where the temperature rise ends.',
  ),
  pluggedTuyereCount: defineProcedureInput(
    'Plugged tuyeres',
    { ...COUNT, max: 50 },
    '20 % on a new lining, 60 % when banked and 55 % after a long stop',
    'The tuyeres that are closed with clay at light-up.',
    'The blast that the furnace can take until more are opened.',
  ),
  tuyeresPerCast: defineProcedureInput(
    'Opened per cast',
    { ...COUNT, max: 6 },
    defaults.tuyeresPerCast,
    'The tuyeres that are opened after each dry, hot cast.',
    'How soon the blast can rise further.',
  ),
  maxTuyereLoadPct: defineProcedureInput(
    'Tuyere load limit',
    { unit: '%', min: 50, max: 200, decimals: 0 },
    defaults.maxTuyereLoadPct,
    'The most blast through one open tuyere, against its flow at rated blast.',
    'The calculated blast is held at this limit.',
  ),
  gasConnectionH: defineProcedureInput(
    'Earliest gas test',
    { ...COUNT, unit: 'h', min: 1, max: 12 },
    defaults.gasConnectionH,
    'The first hour at which the top gas is tested for the network.',
    'The timeline only. The test decides, not the hour.',
  ),
  gasOxygenLimitPct: defineProcedureInput(
    'Top gas O₂ limit',
    { unit: '%', min: 0.1, max: 5, decimals: 2 },
    defaults.gasOxygenLimitPct,
    'The oxygen that the top gas must be below before it enters the network.',
    'A limit above 1 % risks an explosion and makes the plan invalid.',
  ),
  firstCastIronTPerM3: defineProcedureInput(
    'Iron at first cast',
    { unit: 't/m³', min: 0.01, max: 0.1, decimals: 3 },
    '0.04, or 0.02 when banked, because much of that hearth is cold',
    'The iron made by the first cast, per m³ of inner volume.',
    'The time of the first cast, unless the hearth reaches its amber level earlier.',
  ),
  castCount: defineProcedureInput(
    'Casts to plan',
    { ...COUNT, min: 2, max: 24 },
    defaults.castCount,
    'The number of casts that the plan lists.',
    'The timeline ends with the last of them.',
  ),
  pitCastCount: defineProcedureInput(
    'Casts to dry pit',
    { ...COUNT, max: 24 },
    defaults.pitCastCount,
    'The first casts, whose cold iron and slag bypass the skimmer.',
    'Where the iron goes, and the ladles.',
  ),
  steelPlantSiPct: defineProcedureInput(
    'Steel plant Si limit',
    { unit: '%', min: 0.3, max: 6, decimals: 1 },
    defaults.steelPlantSiPct,
    'The most silicon that the steel plant accepts.',
    'Iron above it goes to the pig caster.',
  ),
  rampTimeConstantDays: defineProcedureInput(
    'Ramp-up time',
    { unit: 'days', min: 0.5, max: 30, decimals: 1 },
    defaults.rampTimeConstantDays,
    'The days in which 63 % of the gap to rated output closes.',
    'The day-by-day production.',
  ),
  minFuelKgPerThm: defineProcedureInput(
    'Lowest fuel rate',
    { unit: 'kg/t', min: 450, max: 800, decimals: 0 },
    defaults.minFuelKgPerThm,
    'The least coke and coal together during the ramp-up.',
    'Coal starts when the coke rate falls below it.',
  ),
  maxCoalKgPerThm: defineProcedureInput(
    'Highest coal rate',
    { unit: 'kg/t', min: 0, max: 300, decimals: 0, aliases: ['PCI', 'PCI rate'] },
    'The furnace’s normal coal rate',
    'The most coal that is injected during the ramp-up. Type 0 without injection.',
    'The lowest coke rate.',
  ),
};

export const BLOW_IN_INPUTS: InputDefinitions<BlowInInputKey> = {
  ...BLOW_IN_SPECIFIC_INPUTS,
  ...PLAN_INPUTS,
};

export const ACTUAL_BLAST_INPUT = defineLogInput(
  'Actual blast',
  BLAST_RANGE,
  'The plan, resumed from the blast blown so far',
  'The mean blast over one hour. Type 0 for a stop; half an hour off blast halves the mean.',
  'The forecast of first slag and first cast.',
);
