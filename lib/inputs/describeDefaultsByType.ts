import { getKeys } from '@/lib/core/records';
import { appendUnit, formatEnteredNumber } from '@/lib/display/formatNumber';

/** Returns one line per material type that has a default above 0, such as "Coke 86 %". */
export function describeDefaultsByType<Type extends string>(
  labels: Record<Type, string>,
  getDefaultPct: (type: Type) => number | undefined,
): string {
  const lines = getKeys(labels).flatMap((type) => {
    const defaultPct = getDefaultPct(type);
    return defaultPct ? `${labels[type]} ${appendUnit(formatEnteredNumber(defaultPct), '%')}` : [];
  });
  return [...lines, `Other types ${appendUnit('0', '%')}`].join('\n');
}
