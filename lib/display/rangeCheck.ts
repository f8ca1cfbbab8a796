import { classifyValue, type Band, type Classification } from '@/lib/core/status';
import type { Figure, StatusLabel } from './figures';
import { formatNumber } from './formatNumber';

/** A result with limits. Screens show it with `RangeResult`. */
export interface RangeCheck {
  label: string;
  value: number;
  decimals: number;
  unit: string;
  band: Band;
  /** The values at the two ends of the range bar. */
  scale: readonly [number, number];
  note?: string;
  /** Replaces the status of a value that the evidence cannot support, such as "Uncalibrated". */
  unratedLabel?: string;
}

export function classifyRangeCheck({ value, decimals, band }: RangeCheck): Classification {
  return classifyValue(value, decimals, band);
}

/** Returns "In range", "Low" or "High" for amber, and "Too low" or "Too high" for red. */
export function describeClassification({ status, position }: Classification): StatusLabel {
  if (position === 'within') return { tone: status, label: 'In range' };
  if (status === 'red') return { tone: status, label: `Too ${position}` };
  return { tone: status, label: position === 'low' ? 'Low' : 'High' };
}

export function describeRangeCheck(check: RangeCheck): Figure & { status: StatusLabel } {
  const { label, unit, note } = check;
  return {
    label,
    unit,
    note,
    value: formatNumber(check.value, check.decimals),
    status: check.unratedLabel
      ? { tone: 'neutral', label: check.unratedLabel }
      : describeClassification(classifyRangeCheck(check)),
  };
}
