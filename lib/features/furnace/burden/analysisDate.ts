import { differenceInCalendarDays, formatISO, isSameYear, parseISO } from 'date-fns';
import { formatDate, formatDay } from '@/lib/display/formatDate';
import { PROXIMATE_KEYS } from '@/lib/engine/furnace/burden/fuelAnalysis';
import { ANALYSIS_KEYS, MINOR_KEYS } from '@/lib/engine/furnace/burden/materials';
import type { Material } from '@/lib/storage/tables/furnace/materials';

const ANALYSIS_VALUE_KEYS = [...ANALYSIS_KEYS, ...MINOR_KEYS, ...PROXIMATE_KEYS];

/** Returns the local date of `time` as it is stored, such as "2027-01-09". */
export function formatCalendarDate(time: Date | number): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns "Analysed today", "Analysed yesterday" or a text such as "Analysed 3 Jan". */
export function describeAnalysisDate(analyzedOn: string, nowMs: number): string {
  const date = parseISO(analyzedOn);
  const ageDays = differenceInCalendarDays(nowMs, date);
  if (ageDays === 0 || ageDays === 1) return ageDays === 0 ? 'Analysed today' : 'Analysed yesterday';
  return `Analysed ${isSameYear(date, nowMs) ? formatDay(date) : formatDate(date)}`;
}

/** Returns `material` dated `today` when its analysis differs from that of `previous` and its date does not. */
export function dateChangedAnalysis(
  material: Material,
  previous: Material | undefined,
  today: string,
): Material {
  const isChanged = ANALYSIS_VALUE_KEYS.some((key) => material[key] !== (previous?.[key] ?? null));
  if (!isChanged || material.analyzedOn !== (previous?.analyzedOn ?? null)) return material;
  return {
    ...material,
    analyzedOn: ANALYSIS_VALUE_KEYS.some((key) => material[key] !== null) ? today : null,
  };
}
