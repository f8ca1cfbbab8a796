import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { clampValue } from '@/lib/core/arithmetic';
import { formatEnteredNumber } from '@/lib/display/formatNumber';
import { convertToDisplayUnit, convertToStoredUnit } from '@/lib/display/units';
import type { Unit } from '@/lib/display/unitTable';
import { estimateTextWidth } from './drawing';

export interface ChartAxis {
  label: string;
  /** The stored unit of the values. The axis shows the user's unit, with round ticks in it. */
  unit?: Unit;
  /** Default: the extent of the data; the y axis also includes 0. */
  domain?: readonly [number, number];
  ticks?: readonly number[];
  /** About how many ticks to choose. Default 4. */
  tickCount?: number;
  formatTick?: (value: number) => string;
}

export type Scale = ScaleLinear<number, number>;

const TICK_COUNT = 4;

function getDomain(axis: ChartAxis, values: number[]): readonly [number, number] {
  if (axis.domain) return axis.domain;
  if (values.length === 0) return [0, 1];
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [min, max > min ? max : min + 1];
}

/** Returns the scale of `axis`, which takes stored values, and its ticks. `isRounded` extends it to round ends. */
export function createAxisScale(
  axis: ChartAxis,
  values: number[],
  range: [number, number],
  isRounded: boolean,
): { scale: Scale; ticks: { value: number; text: string }[] } {
  const { unit = '', formatTick, tickCount = TICK_COUNT } = axis;
  const displayScale = scaleLinear(
    getDomain(axis, values).map((value) => convertToDisplayUnit(value, unit)),
    range,
  );
  if (isRounded) displayScale.nice(tickCount);
  const convertToStored = (value: number): number => convertToStoredUnit(value, unit);
  const ticks = (axis.ticks ?? displayScale.ticks(tickCount).map(convertToStored)).map((value) => ({
    value,
    text: formatTick?.(value) ?? formatEnteredNumber(convertToDisplayUnit(value, unit)),
  }));
  return { scale: scaleLinear(displayScale.domain().map(convertToStored), range), ticks };
}

/** Returns the x nearest to `centerX` at which centered `text` stays inside `width`. */
export function fitTextCenter(text: string, centerX: number, width: number): number {
  const halfWidth = estimateTextWidth(text) / 2;
  return clampValue(centerX, halfWidth, width - halfWidth - 1);
}
