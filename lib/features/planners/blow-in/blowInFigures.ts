import { sumBy } from '@/lib/core/arithmetic';
import type { Figure } from '@/lib/display/figures';
import { describeValue, formatCount, formatNumber, formatRange } from '@/lib/display/formatNumber';
import type { Unit } from '@/lib/display/unitTable';
import type { BlowInCast, BlowInResult } from '@/lib/engine/planners/blow-in/calculateBlowInPlan';
import { MIN_FIRST_CAST_H } from '@/lib/engine/planners/blow-in/simulateBlowIn';
import type { PlanningBasis } from '@/lib/engine/planners/common/planningInputs';
import { SILICON_TOLERANCE_PCT } from './blowInAdvice';

const TIME_TOLERANCE_H = 5;
const TEMPERATURE_TOLERANCE_C = 60;

const DESTINATION_LABELS: Record<BlowInCast['destination'], string> = {
  pit: 'Dry pit',
  pigCaster: 'Pig caster',
  steelPlant: 'Steel plant',
};

function describePrediction(
  label: string,
  value: number,
  tolerance: number,
  decimals: number,
  unit: Unit,
): Figure {
  const note = formatRange(Math.max(0, value - tolerance), value + tolerance, decimals, unit);
  return { label, ...describeValue(value, decimals, unit), note };
}

function describeTime(label: string, timeH: number, earliestH: number): Figure {
  const minH = Math.max(Math.min(earliestH, timeH), timeH - TIME_TOLERANCE_H);
  return {
    label,
    value: formatNumber(timeH, 1),
    unit: 'h',
    note: formatRange(minH, timeH + TIME_TOLERANCE_H, 0, 'h'),
  };
}

export function listBlowInHeadlines(result: BlowInResult): Figure[] {
  return [
    describeTime('First slag', result.firstSlagH, 0),
    describeTime('First cast', result.firstCastH, MIN_FIRST_CAST_H),
    describePrediction('Silicon', result.firstSiPct.value, SILICON_TOLERANCE_PCT, 1, '%'),
  ];
}

export function listPredictionFigures({ firstTempC, days }: BlowInResult): Figure[] {
  return [
    describePrediction('First iron', firstTempC.value, TEMPERATURE_TOLERANCE_C, 0, '°C'),
    {
      label: `Iron in ${days.length} days`,
      ...describeValue(
        sumBy(days, (day) => day.outputT.value),
        0,
        't',
      ),

      note: 'from the first cast',
    },
  ];
}

/** Returns a text such as "Pig caster, 2 ladles". */
export function describeDestination({ destination, ladleCount }: BlowInCast): string {
  const label = DESTINATION_LABELS[destination];
  return destination === 'pit' ? label : `${label}, ${formatCount(ladleCount, 'ladle')}`;
}

/** The ramp-up counts every injected fuel as the coal that replaces as much coke. */
export function getRampCoalLabel({ burden }: PlanningBasis): string {
  return burden.injectants.length > 0 ? 'Injection as coal' : 'Coal';
}
