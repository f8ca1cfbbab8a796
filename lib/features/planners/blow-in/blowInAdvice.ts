import type { Band } from '@/lib/core/status';
import { convertProse } from '@/lib/display/convertProse';
import type { Advice } from '@/lib/display/figures';
import { formatQuantity, formatRange } from '@/lib/display/formatNumber';
import type { BlowInInputs } from '@/lib/engine/planners/blow-in/blowInInputs';
import type { BlowInFailure, BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import { MAX_BLOW_IN_HOURS } from '@/lib/engine/planners/blow-in/simulateBlowIn';
import {
  describeFillingFailure,
  listFillingAdvice,
  listHearthLevelAdvice,
} from '@/lib/features/planners/common/planChecks';
import { adviseOnCheck, type PlanFailure, type StepFindings } from '@/lib/features/planners/common/planSteps';

// Evidence level of every band: practice.
const BANDS_BY_PURPOSE = {
  new: {
    blastTemperatureC: { greenMin: 650, greenMax: 800 },
    pluggedPct: { greenMax: 35 },
    firstCastH: { greenMin: 12, greenMax: 30 },
    firstTempC: { greenMin: 1300 },
  },
  banked: {
    blastTemperatureC: { greenMin: 800 },
    pluggedPct: { greenMin: 50, greenMax: 90 },
    firstCastH: { greenMin: 6, greenMax: 30 },
    firstTempC: { greenMin: 1250 },
  },
  longStop: {
    blastTemperatureC: { greenMin: 800 },
    pluggedPct: { greenMin: 50, greenMax: 90 },
    firstCastH: { greenMin: 2, greenMax: 8 },
    firstTempC: { greenMin: 1250 },
  },
};
const GAS_OXYGEN_BAND = { greenMax: 1, amberMax: 1 };
const TUYERES_PER_CAST_BAND = { greenMax: 2 };
export const MIN_COAL_BLAST_TEMP_C = 950;
export const SILICON_TOLERANCE_PCT = 1;

function adviseOnBlastTemperature(blastTemperatureC: number, band: Band): Advice[] {
  return adviseOnCheck(
    { value: blastTemperatureC, decimals: 0, band },
    {
      low: convertProse(
        `The blast may be too cold to light the coke and heat the hearth. Heat the stoves for ${band.greenMin} °C or more.`,
      ),
      high: convertProse('Blast above 800 °C heats a new lining too fast. Lower the blast temperature.'),
    },
  );
}

function adviseOnPluggedTuyeres(pluggedPct: number, band: Band): Advice[] {
  const pluggedText = `${formatQuantity(pluggedPct, 0, '%')} of the tuyeres are plugged.`;
  return adviseOnCheck(
    { value: pluggedPct, decimals: 0, band },
    {
      low: `${pluggedText} A cold hearth cannot drain that many: plug at least half, and leave those above the taphole open.`,
      high: `${pluggedText} The hearth would heat unevenly: plug no more than ${band.greenMax} %.`,
    },
  );
}

function adviseOnOpenedTuyeres(openedCount: number): Advice[] {
  return adviseOnCheck(
    { value: openedCount, decimals: 0, band: TUYERES_PER_CAST_BAND },
    { high: 'Tuyeres would open faster than their liquid can drain. Open 1 or 2 after each cast.' },
  );
}

function listInputAdvice({ purpose, basis, values }: BlowInInputs): Advice[] {
  const bands = BANDS_BY_PURPOSE[purpose];
  const pluggedPct = (100 * values.pluggedTuyereCount) / basis.profile.tuyereCount;
  return [
    ...adviseOnCheck(
      { value: values.gasOxygenLimitPct, decimals: 2, band: GAS_OXYGEN_BAND },
      {
        high: 'Top gas with more than 1 % O₂ can explode in the gas system. Set the O₂ limit to 1 % or less.',
      },
    ),
    ...adviseOnBlastTemperature(values.initialBlastTempC, bands.blastTemperatureC),
    ...adviseOnPluggedTuyeres(pluggedPct, bands.pluggedPct),
    ...adviseOnOpenedTuyeres(values.tuyeresPerCast),
  ];
}

function listTimelineAdvice({ purpose, basis }: BlowInInputs, { hours, firstCastH }: BlowInResult): Advice[] {
  const band = BANDS_BY_PURPOSE[purpose].firstCastH;
  const usualText = `the usual ${formatRange(band.greenMin, band.greenMax, 0, 'h')}`;
  const advice = adviseOnCheck(
    { value: firstCastH, decimals: 0, band },
    {
      low: `The first cast comes before ${usualText}, so the hearth has little time to heat. Add coke blank or lower the blast.`,
      high: `The first cast comes after ${usualText}. Raise the blast or cut the coke blank.`,
    },
  );
  const overloaded = hours.find((entry) => entry.blastNm3min.value > Math.ceil(entry.tuyereLimitNm3min));
  if (overloaded) {
    const limit = formatQuantity(overloaded.tuyereLimitNm3min, 0, 'Nm³/min');
    advice.push({
      tone: 'amber',
      text: `In hour ${overloaded.hour} the open tuyeres take ${limit} at most. Lower that hour’s blast.`,
    });
  }
  const excessive = hours.find((entry) => entry.blastNm3min.value > basis.profile.ratedBlastNm3min);
  if (excessive) {
    const rated = formatQuantity(basis.profile.ratedBlastNm3min, 0, 'Nm³/min');
    advice.push({
      tone: 'red',
      text: `The blast in hour ${excessive.hour} is above the furnace’s rated ${rated}. Lower it.`,
    });
  }
  return advice;
}

/** Holds the entered tuyeres and temperatures of single hours to the bands of the inputs that they replace. */
function listEnteredHourAdvice(
  { purpose, basis }: BlowInInputs,
  { hours, firstCastH }: BlowInResult,
): Advice[] {
  const bands = BANDS_BY_PURPOSE[purpose];
  const { tuyereCount } = basis.profile;
  return hours.flatMap(({ hour, openTuyereCount, blastTemperatureC }) => {
    const isBeforeFirstCast = hour < firstCastH;
    const advice: Advice[] = [];
    if (blastTemperatureC.isOverridden) {
      const band = isBeforeFirstCast
        ? bands.blastTemperatureC
        : { greenMin: bands.blastTemperatureC.greenMin };
      advice.push(...adviseOnBlastTemperature(blastTemperatureC.value, band));
    }
    if (openTuyereCount.isOverridden && isBeforeFirstCast)
      advice.push(
        ...adviseOnPluggedTuyeres(100 * (1 - openTuyereCount.value / tuyereCount), bands.pluggedPct),
      );
    if (openTuyereCount.isOverridden && hour > 0)
      advice.push(...adviseOnOpenedTuyeres(openTuyereCount.value - hours[hour - 1].openTuyereCount.value));
    return advice.map(({ tone, text }) => ({ tone, text: `Hour ${hour}: ${text}` }));
  });
}

function listTappingAdvice({ values }: BlowInInputs, { casts }: BlowInResult): Advice[] {
  return [
    ...listHearthLevelAdvice(casts),
    ...adviseOnCheck(
      { value: values.pitCastCount, decimals: 0, band: { greenMin: 1, amberMin: 1 } },
      {
        low: 'The first iron is cold and mixed with slag, and can freeze the skimmer or a ladle. Send at least one cast to a dry pit.',
      },
    ),
  ];
}

function listPredictionAdvice({ purpose, values }: BlowInInputs, result: BlowInResult): Advice[] {
  const siliconText = `The flux is balanced for ${formatQuantity(values.siPct, 1, '%')} Si, but the first iron has about ${formatQuantity(result.firstSiPct.value, 1, '%')}, which moves its basicity. Set Target Si closer to it.`;
  const siliconBand = {
    greenMin: values.siPct - SILICON_TOLERANCE_PCT,
    greenMax: values.siPct + SILICON_TOLERANCE_PCT,
  };
  const lowestFuelKgPerThm = Math.min(...result.days.map((day) => day.cokeKgPerThm + day.coalKgPerThm));
  return [
    ...adviseOnCheck(
      { value: result.firstSiPct.value, decimals: 1, band: siliconBand },
      { low: siliconText, high: siliconText },
    ),
    ...adviseOnCheck(
      { value: result.firstTempC.value, decimals: 0, band: BANDS_BY_PURPOSE[purpose].firstTempC },
      {
        low: 'The first iron is cold enough to freeze in the runners. Add coke blank or raise the blast temperature.',
      },
    ),
    ...adviseOnCheck(
      {
        value: values.maxBlastTempC,
        decimals: 0,
        band: values.maxCoalKgPerThm > 0 ? { greenMin: MIN_COAL_BLAST_TEMP_C } : {},
      },
      {
        low: convertProse(
          `Coal needs blast above ${MIN_COAL_BLAST_TEMP_C} °C. Raise the highest temperature, or set the highest coal rate to 0.`,
        ),
      },
    ),
    ...adviseOnCheck(
      { value: lowestFuelKgPerThm, decimals: 0, band: { greenMin: Math.floor(values.minFuelKgPerThm) } },
      {
        low: `The fuel rate falls to ${formatQuantity(lowestFuelKgPerThm, 0, 'kg/t')} during the ramp-up. Lower the ore/coke that you entered.`,
      },
    ),
  ];
}

export function listBlowInFindings(inputs: BlowInInputs, result: BlowInResult): StepFindings {
  return {
    inputs: listInputAdvice(inputs),
    filling: listFillingAdvice(result.filling, inputs.purpose, inputs.values, inputs.basis.profile),
    timeline: [...listTimelineAdvice(inputs, result), ...listEnteredHourAdvice(inputs, result)],
    tapping: listTappingAdvice(inputs, result),
    prediction: listPredictionAdvice(inputs, result),
  };
}

export function describeBlowInFailure(failure: BlowInFailure): PlanFailure {
  switch (failure.code) {
    case 'zeroBlast':
      return {
        stepId: 'inputs',
        text: 'The initial blast is zero, so no coke burns. Enter a blast above zero.',
      };
    case 'initialBlastAboveMax':
      return {
        stepId: 'inputs',
        text: 'The highest blast is below the initial blast. Raise the one or lower the other.',
      };
    case 'initialTemperatureAboveMax':
      return {
        stepId: 'inputs',
        text: 'The highest temperature is below the blast temperature at light-up. Raise the one or lower the other.',
      };
    case 'noOpenTuyere':
      return {
        stepId: 'inputs',
        text: 'Every tuyere is plugged, so no blast can enter. Plug fewer tuyeres.',
      };
    case 'blastTooLow':
      return {
        stepId: 'inputs',
        text: `The blast is too low to make these casts within ${MAX_BLOW_IN_HOURS} h. Raise the blast or its hourly rise, or plan fewer casts.`,
      };
    case 'tooManyOpenTuyeres':
      return {
        stepId: 'timeline',
        text: `Hour ${failure.hour} has more open tuyeres than the furnace has. Lower or reset that entry.`,
      };
    case 'castOutOfOrder':
      return {
        stepId: 'tapping',
        text: `Cast ${failure.castNumber} is not later than the cast before it. Change or reset its time.`,
      };
    default:
      return { stepId: 'filling', text: describeFillingFailure(failure) };
  }
}
