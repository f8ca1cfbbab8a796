import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/lib/core/constants';
import { calculateHeatBalance } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import {
  calculateChargingRate,
  calculateOutput,
  calculateOutputFromBlast,
  convertCoalFlowToRate,
  convertCoalRateToFlow,
} from '@/lib/engine/operations/corrections/shiftFormulas';
import { getInjectionRate } from '@/lib/engine/operations/corrections/solveBlastCorrection';
import { resolveBlastInputs } from '@/lib/features/furnace/heat-balance/resolveBlastInputs';
import type { InputDefinition, InputValues } from '@/lib/inputs/inputDefinition';
import type { CorrectionContext } from './correctionContext';

const PRESENT_VALUE = 'That of the burden at the present production rate';

export const CONVERTER_INPUTS = {
  outputTpd: {
    label: 'Daily output',
    unit: 't/d',
    min: 1,
    max: 20000,
    decimals: 0,
    defaultValue: PRESENT_VALUE,
    help: {
      meaning: 'The hot metal per day.',
      source: 'Your target, or the day record.',
      effect: 'More output takes more charges and more air.',
    },
  },
  chargesPerHour: {
    label: 'Charges an hour',
    unit: '',
    min: 0.1,
    max: 60,
    decimals: 2,
    defaultValue: PRESENT_VALUE,
    help: {
      meaning: 'The charging rate.',
      source: 'The stockhouse counter.',
      effect: 'More charges make more output.',
    },
  },
  airNm3min: {
    label: 'Air flow',
    unit: 'Nm³/min',
    min: 1,
    max: 15000,
    decimals: 0,
    defaultValue: PRESENT_VALUE,
    help: {
      meaning: 'The blast without its added oxygen.',
      source: 'The blower’s flow meter.',
      effect: 'More air makes more output.',
    },
  },
  injectionTph: {
    label: 'Injection flow',
    unit: 't/h',
    min: 0,
    max: 200,
    decimals: 2,
    defaultValue: PRESENT_VALUE,
    help: {
      meaning: 'The injected fuel as it is weighed, with its moisture.',
      source: 'The injection plant.',
      effect: 'A larger flow gives a higher rate.',
    },
  },
  injectionKgPerThm: {
    label: 'Injection rate',
    unit: 'kg/t',
    min: 0,
    max: 400,
    decimals: 1,
    defaultValue: PRESENT_VALUE,
    help: {
      meaning: 'The dry injected fuel per tonne of hot metal.',
      source: 'The burden.',
      effect: 'A higher rate takes a larger flow.',
    },
  },
} satisfies Record<string, InputDefinition>;

export type ConverterKey = keyof typeof CONVERTER_INPUTS;

/** The typed values. At most one of each group is set: output, charges and air; and flow and rate of injection. */
export type ConverterEntries = Partial<InputValues<ConverterKey>>;

/** The properties of a furnace that the converters need. */
export interface ConverterBasis {
  outputTpd: number;
  hotMetalPerChargeT: number;
  /** The blast air, or null while the heat balance has no result. */
  airNm3PerThm: number | null;
  injectionKgPerThm: number;
  injectionMoisturePct: number;
}

export function resolveConverterBasis(context: CorrectionContext): ConverterBasis {
  const {
    furnaceBurden,
    blastSettings,
    productionTph,
    normalBlastNm3min,
    normalResult,
    burden,
    injectedFuels,
  } = context;
  const inputs = resolveBlastInputs(furnaceBurden, blastSettings);
  const balance = calculateHeatBalance(inputs);
  const calculatedNm3PerThm = balance.isOk ? balance.value.airNm3PerThm : null;
  const fuel = injectedFuels.at(0) ?? 'coal';
  return {
    outputTpd: productionTph * HOURS_PER_DAY,
    hotMetalPerChargeT: normalResult.hmPerChargeT,
    airNm3PerThm:
      normalBlastNm3min === null
        ? calculatedNm3PerThm
        : (normalBlastNm3min * MINUTES_PER_HOUR) / productionTph,
    injectionKgPerThm: getInjectionRate(burden, fuel),
    injectionMoisturePct: fuel === 'coal' ? inputs.conditions.coalMoisturePct : 0,
  };
}

function resolveOutput(
  basis: ConverterBasis,
  { outputTpd, chargesPerHour, airNm3min }: ConverterEntries,
): number {
  if (chargesPerHour) return calculateOutput(chargesPerHour, basis.hotMetalPerChargeT);
  if (airNm3min && basis.airNm3PerThm) return calculateOutputFromBlast(airNm3min, basis.airNm3PerThm);
  return outputTpd ?? basis.outputTpd;
}

/** Returns every converter value that follows from `entries`. The injection is converted at the resulting output. */
export function convertEntries(basis: ConverterBasis, entries: ConverterEntries): InputValues<ConverterKey> {
  const outputTpd = resolveOutput(basis, entries);
  const productionTph = outputTpd / HOURS_PER_DAY;
  const flowTph = entries.injectionTph ?? null;
  const injectionKgPerThm =
    flowTph === null
      ? (entries.injectionKgPerThm ?? basis.injectionKgPerThm)
      : convertCoalFlowToRate(flowTph, basis.injectionMoisturePct, productionTph);
  return {
    outputTpd,
    chargesPerHour: calculateChargingRate(outputTpd, basis.hotMetalPerChargeT),
    airNm3min: basis.airNm3PerThm && outputTpd / calculateOutputFromBlast(1, basis.airNm3PerThm),
    injectionKgPerThm,
    injectionTph: convertCoalRateToFlow(injectionKgPerThm, basis.injectionMoisturePct, productionTph),
  };
}
