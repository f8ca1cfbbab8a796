import { classifyValue, type Band, type Classification } from '@/lib/core/status';
import type { Figure, StatusLabel } from './figures';
import { describeValue } from './formatNumber';
import { convertEnteredValue, convertToDisplayUnit, getDisplayDecimals } from './units';
import type { Unit } from './unitTable';

/** A result with limits. Screens show it with `RangeResult`. */
export interface RangeCheck {
  label: string;
  value: number;
  decimals: number;
  unit: Unit;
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
  const { label, note } = check;
  return {
    label,
    note,
    ...describeValue(check.value, check.decimals, check.unit),
    status: check.unratedLabel
      ? { tone: 'neutral', label: check.unratedLabel }
      : describeClassification(classifyRangeCheck(check)),
  };
}

/** Returns what a range bar draws, in the user's unit. The status comes from the stored unit, so that phones agree. */
export function convertRangeCheck({
  value,
  decimals,
  unit,
  band,
  scale,
}: RangeCheck): Pick<RangeCheck, 'value' | 'decimals' | 'band' | 'scale'> {
  const convertLimit = (limit: number | undefined): number | undefined =>
    limit === undefined ? undefined : convertEnteredValue(limit, decimals, unit);
  return {
    value: convertToDisplayUnit(value, unit),
    decimals: getDisplayDecimals(decimals, unit),
    band: { greenMin: convertLimit(band.greenMin), greenMax: convertLimit(band.greenMax) },
    scale: [convertToDisplayUnit(scale[0], unit), convertToDisplayUnit(scale[1], unit)],
  };
}
