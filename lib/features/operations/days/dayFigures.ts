import type { Figure } from '@/lib/display/figures';
import { describeValue, formatQuantity } from '@/lib/display/formatNumber';
import { FUELS } from '@/lib/engine/operations/days/fuels';
import { getLostHours } from '@/lib/engine/operations/delays/summarizeDelays';
import { sumDayFuels } from './dayFuels';
import { describeOutputSource, describePartialOutput } from './dayValues';
import type { ResolvedDay } from './resolveDays';

/** Returns the output, fuel rate and lost hours of `day`. */
export function listDayFigures({ output, fuels, record, delayHours }: ResolvedDay): Figure[] {
  return [
    { label: 'Hot metal', ...describeValue(output && output.massT, 0, 't') },
    { label: 'Fuel rate', ...describeValue(record && sumDayFuels(fuels, FUELS, record).kgPerThm, 1, 'kg/t') },
    { label: 'Lost', ...describeValue(delayHours && getLostHours(delayHours), 1, 'h') },
  ];
}

/** Returns one line about `day` for a list, or null when nothing was entered for it. */
export function summarizeDay(day: ResolvedDay): string | null {
  const { output, fuels, record, delayHours } = day;
  const fuelKgPerThm = record && sumDayFuels(fuels, FUELS, record).kgPerThm;
  const lostH = delayHours ? getLostHours(delayHours) : 0;
  const texts = [
    output && output.source !== 'entered' && `From ${describeOutputSource(day, output.source)}`,
    describePartialOutput(day),
    fuelKgPerThm !== null && `Fuel ${formatQuantity(fuelKgPerThm, 1, 'kg/t')}`,
    lostH > 0 && `${formatQuantity(lostH, 1, 'h')} lost`,
  ];
  return texts.filter(Boolean).join(' · ') || null;
}
