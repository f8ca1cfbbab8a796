import { formatQuantity } from '@/lib/display/formatNumber';
import { countDays, getMonthDays } from '@/lib/features/operations/shifts/productionDays';
import type { MonthlyTarget, TargetValues } from '@/lib/storage/tables/operations/monthlyTargets';

export function hasTargets({ values }: MonthlyTarget): boolean {
  return Object.values(values).some((value) => value !== null);
}

/** Returns the targets of `source` for `month`, with the same output per day. */
export function copyTargets({ values, month: sourceMonth }: MonthlyTarget, month: string): TargetValues {
  const dayRatio = countDays(getMonthDays(month)) / countDays(getMonthDays(sourceMonth));
  return { ...values, outputT: values.outputT && Math.round(values.outputT * dayRatio) };
}

/** Returns a text such as "153,450 t · fuel 533 kg/t", or null for a month without targets. */
export function summarizeTargets(target: MonthlyTarget): string | null {
  const { outputT, fuelKgPerThm } = target.values;
  const texts = [
    outputT && formatQuantity(outputT, 0, 't'),
    fuelKgPerThm && `fuel ${formatQuantity(fuelKgPerThm, 0, 'kg/t')}`,
  ].filter(Boolean);
  return hasTargets(target) ? texts.join(' · ') || 'Set' : null;
}
