import type { OverrideQuantity } from '@/lib/engine/planners/common/overrides';
import type { InputDefinitions } from '@/lib/inputs/inputDefinition';
import { createInputFactory } from './createInputFactory';

const defineOverride = createInputFactory(
  'The plan calculates it. Type a value to replace the calculated one.',
);

export const BLAST_RANGE = { unit: 'Nm³/min', min: 0, max: 12_000, decimals: 0 };
export const BLAST_TEMP_RANGE = { unit: '°C', min: 300, max: 1350, decimals: 0 };
const ORE_RATIO_RANGE = { unit: 't/t', min: 0.1, max: 6, decimals: 2 };
const CAST_MASS_RANGE = { unit: 't', min: 0, max: 5000, decimals: 0 };
const SPRAY_RANGE = { unit: 't/h', min: 0, max: 1000, decimals: 0 };

export const OVERRIDE_INPUTS: InputDefinitions<OverrideQuantity> = {
  layerCokeT: defineOverride(
    'Layer coke',
    { unit: 't', min: 0, max: 20_000, decimals: 0, aliases: ['Coke blank'] },
    'From the layer’s volume',
    'The dry coke in one layer. The coke blank is the layer without ore or flux directly above the tuyeres.',
    'The burden layers share the space that is left. More coke heats the hearth and delays the first cast.',
  ),
  layerOreRatio: defineOverride(
    'Layer ore/coke',
    ORE_RATIO_RANGE,
    'From the start type and the length of the stop',
    'Dry ore per tonne of coke in one layer.',
    'The layer’s iron and flux, and the heat of the first casts.',
  ),
  fluxKgPerT: defineOverride(
    'Flux',
    { unit: 'kg/t coke', min: 0, max: 2000, decimals: 0 },
    'From the flux balance',
    'One flux, as weighed, per dry tonne of the coke whose ash it treats.',
    'The slag checks. The other fluxes keep their solved weights.',
  ),
  bankingCokeRatio: defineOverride(
    'Banking coke ratio',
    { unit: 't/t', min: 0.8, max: 6, decimals: 2 },
    '1.2 for 10 days, rising to 3.1 for 180 days',
    'Coke per tonne of iron over the whole filling of a banked furnace.',
    'The size of both coke blanks.',
  ),
  oreReductionPct: defineOverride(
    'Ore/coke reduction',
    { unit: '%', min: 0, max: 60, decimals: 1 },
    '15 % for a blow-down; for a stop, 5 % at 8 h, rising to 40 % at 10 days',
    'How much lighter than normal the burden is made, before coal is replaced.',
    'The coke rate and the extra coke.',
  ),
  cokeKgPerThm: defineOverride(
    'Coke rate',
    { unit: 'kg/t', min: 300, max: 2000, decimals: 0 },
    'The lightened coke rate plus the coke for the coal',
    'Dry coke per tonne of iron in the last burden.',
    'The ore and flux per charge, and the extra coke.',
  ),
  blastNm3min: defineOverride(
    'Blast',
    BLAST_RANGE,
    'From the blast steps of the plan',
    'The blast during one hour. Type 0 for a planned stop.',
    'Every later hour continues from it, and all times move.',
  ),
  restartBlastNm3min: defineOverride(
    'Blast on restart',
    BLAST_RANGE,
    'From the restart ramp',
    'The blast during one hour after the stop.',
    'The rest of the ramp and the time of the first cast.',
  ),
  blastTempC: defineOverride(
    'Hot blast',
    BLAST_TEMP_RANGE,
    'From the blast temperature and its rise',
    'The blast temperature during one hour.',
    'Every later hour continues from it.',
  ),
  openTuyereCount: defineOverride(
    'Open tuyeres',
    { unit: '', min: 1, max: 50, decimals: 0, isInteger: true },
    'From the plugged tuyeres and the casts made',
    'The tuyeres that blow during one hour.',
    'The most blast that the furnace can take from then on.',
  ),
  castTimeH: defineOverride(
    'Cast time',
    { unit: 'h', min: 0.5, max: 200, decimals: 1 },
    'From the iron and slag made',
    'The hours after light-up at which the taphole is opened.',
    'The tonnes and hearth level of this cast, and all later casts.',
  ),
  castOpenH: defineOverride(
    'Opening time',
    { unit: 'h', min: -96, max: 96, decimals: 1 },
    'From the cast interval and the iron flow',
    'The hour of a blow-down’s timeline at which the taphole is opened. In a stop or bank, hours before blast off are negative.',
    'The cast runs until it is dry, and the later casts share the time that is left.',
  ),
  castIronT: defineOverride(
    'Iron tapped',
    CAST_MASS_RANGE,
    'The iron that the hearth holds',
    'The iron in one planned cast.',
    'Its ladles. Iron that is not tapped raises the hearth level and joins the next cast.',
  ),
  castSlagT: defineOverride(
    'Slag tapped',
    CAST_MASS_RANGE,
    'The slag that the hearth holds',
    'The slag in one planned cast.',
    'Slag that is not tapped raises the hearth level and joins the next cast.',
  ),
  firstSiPct: defineOverride(
    'First silicon',
    { unit: '%', min: 0.2, max: 8, decimals: 1 },
    'From the coke ratio of the filling',
    'Silicon in the first iron.',
    'The silicon of later casts, and so where their iron goes.',
  ),
  firstTempC: defineOverride(
    'First temperature',
    { unit: '°C', min: 1150, max: 1550, decimals: 0 },
    'From the coke ratio, blast temperature and stop',
    'The temperature of the first iron.',
    'The temperature of later casts.',
  ),
  dailyOutputT: defineOverride(
    'Output',
    { unit: 't/d', min: 0, max: 20_000, decimals: 0 },
    'From the rated output and the ramp-up time',
    'The hot metal of one day.',
    'Later days close the gap to rated output from it.',
  ),
  dailyOreRatio: defineOverride(
    'Ore/coke',
    ORE_RATIO_RANGE,
    'Between the top layer’s and the furnace’s own',
    'Dry ore per tonne of coke on one day.',
    'The coke and coal rates of this day and the later ones.',
  ),
  targetDepthM: defineOverride(
    'Target level',
    { unit: 'm', min: 0.5, max: 60, decimals: 1 },
    'The tuyeres, or below the damage in a stack repair',
    'The depth below the stockline at which the blow-down ends.',
    'The duration, the spray and the casts.',
  ),
  sprayTph: defineOverride(
    'Spray',
    SPRAY_RANGE,
    'From the heat in the top gas',
    'The water sprayed into the top during one hour.',
    'The top temperature.',
  ),
  sprayCapacityTph: defineOverride(
    'Spray capacity',
    SPRAY_RANGE,
    'Twice the peak spray',
    'The most water that your top sprays deliver.',
    'Too little lets the top pass its temperature limit.',
  ),
  salamanderT: defineOverride(
    'Salamander',
    { unit: 't', min: 0, max: 10_000, decimals: 0 },
    'From the sump, its wear and the upper liquid fraction',
    'The most iron that may lie below the taphole.',
    'The ladles and pit volume to prepare.',
  ),
  leadTimeH: defineOverride(
    'Charging lead time',
    { unit: 'h', min: 0.5, max: 96, decimals: 1 },
    'The time that the burden takes to descend',
    'The hours before blast off at which the stop or banking burden starts. In a blow-down, the hours before the last charge.',
    'The start of the timeline and, except in a bank, the number of light charges and their extra coke.',
  ),
  restartCastH: defineOverride(
    'First cast after restart',
    { unit: 'h', min: 0.1, max: 48, decimals: 1 },
    'When the hearth reaches its amber level',
    'The hours from blast on to the opening of the first cast after a planned stop.',
    'The hearth level at that cast.',
  ),
};
