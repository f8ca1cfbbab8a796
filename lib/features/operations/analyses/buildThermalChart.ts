import { scaleLinear } from 'd3-scale';
import { createAxisScale, fitTextCenter } from '@/lib/charts/axisScale';
import { buildMarkShapes, getTrendDomain } from '@/lib/charts/buildTrendChart';
import { buildPolylinePath, estimateTextWidth, type Point, type Shape } from '@/lib/charts/drawing';
import type { PointChart } from '@/lib/charts/pointChart';
import type { TrendMark } from '@/lib/charts/trendModel';
import { formatDayTime, formatTime } from '@/lib/display/formatDate';
import { formatCount, formatHeading } from '@/lib/display/formatNumber';
import type { ColorName } from '@/lib/display/tokens';
import {
  ANALYSIS_VALIDITY_MS,
  compareWithRange,
  THERMAL_KEYS,
  type ThermalKey,
  type ThermalState,
  type ValueRange,
} from '@/lib/engine/operations/analyses/thermalState';
import type { ThermalEvaluation } from './evaluateThermalState';
import { SAMPLE_INPUTS } from './sampleInputs';
import { judgeValue } from './specification';
import type { ExpectedRanges } from './thermalAdvice';

export const CHART_CAST_COUNT = 20;
const MIN_SLOT_COUNT = 6;
const PANEL_HEIGHT = 76;
const HEADING_HEIGHT = 22;
const MARK_ROW_HEIGHT = 18;
const NEXT_WIDTH = 34;
const RANGE_BAR_WIDTH = 10;

type Sample = ThermalEvaluation['samples'][number];

/** Returns the x of `atMs` between the casts around it, or undefined before the first. */
function locateTime(
  atMs: number,
  samples: readonly Sample[],
  getX: (index: number) => number,
): number | undefined {
  const nextIndex = samples.findIndex((sample) => sample.atMs >= atMs);
  if (nextIndex === 0) return undefined;
  if (nextIndex < 0) return getX(samples.length - 1) + RANGE_BAR_WIDTH;
  const [before, after] = [samples[nextIndex - 1].atMs, samples[nextIndex].atMs];
  return getX(nextIndex - 1 + (atMs - before) / (after - before));
}

function getPointColor(
  key: ThermalKey,
  value: number,
  range: ValueRange,
  { limits, redTemperatureC }: ThermalEvaluation,
): ColorName {
  if (key === 'temperatureC' && Math.round(value) < redTemperatureC) return 'danger';
  return compareWithRange(value, key, range) !== 0 || judgeValue(key, value, limits) !== 'within'
    ? 'warning'
    : 'primary';
}

function buildSeriesShapes(
  key: ThermalKey,
  samples: readonly Sample[],
  project: (index: number, value: number) => Point,
  getColor: (value: number) => ColorName,
): Shape[] {
  const segments: Point[][] = [];
  const dots: Shape[] = [];
  for (const [index, { [key]: value, atMs }] of samples.entries()) {
    if (value === null) continue;
    const previous = samples[index - 1];
    if (index === 0 || previous[key] === null || atMs - previous.atMs > ANALYSIS_VALIDITY_MS)
      segments.push([]);
    const point = project(index, value);
    const fill = getColor(value);
    segments[segments.length - 1].push(point);
    dots.push({ kind: 'circle', ...point, radius: fill === 'primary' ? 2.5 : 4, fill });
  }
  return [
    { kind: 'path', d: segments.map(buildPolylinePath).join(''), stroke: 'primary', strokeWidth: 1.75 },
    ...dots,
  ];
}

/** Lays out silicon over temperature for the last 20 casts, with the usual ranges, the expected ones and `marks`. */
export function buildThermalChart(
  evaluation: ThermalEvaluation,
  thermal: ThermalState,
  expected: ExpectedRanges,
  marks: readonly TrendMark[],
  width: number,
): PointChart {
  const samples = evaluation.samples.slice(-CHART_CAST_COUNT);
  const arrivedMarks = marks.filter(({ atMs }) => atMs > samples[0].atMs && atMs <= evaluation.nowMs);
  const firstTop = HEADING_HEIGHT + (arrivedMarks.length > 0 ? MARK_ROW_HEIGHT : 0);
  const panels = THERMAL_KEYS.filter((key) => samples.some((sample) => sample[key] !== null)).map(
    (key, index) => {
      const { label, unit, decimals } = SAMPLE_INPUTS[key];
      const ranges = [thermal.usualRanges[key], expected[key] ?? []].flat();
      const values = [
        ...samples.flatMap((sample) => sample[key] ?? []),
        ...ranges.flatMap(({ min, max }) => [min, max]),
      ];
      const top = firstTop + index * (PANEL_HEIGHT + HEADING_HEIGHT + 12);
      const axis = createAxisScale(
        { label, unit, domain: getTrendDomain(values, decimals), tickCount: 3 },
        [],
        [top + PANEL_HEIGHT, top],
        false,
      );
      return { key, top, heading: formatHeading(label, unit), ...axis };
    },
  );
  const bottom = panels[panels.length - 1].top + PANEL_HEIGHT;
  const left =
    Math.max(...panels.flatMap(({ ticks }) => ticks.map(({ text }) => estimateTextWidth(text)))) + 8;
  const hasNext = panels.some(({ key }) => expected[key]);
  const lastX = width - (hasNext ? NEXT_WIDTH : 2 * RANGE_BAR_WIDTH);
  const getX = scaleLinear(
    [samples.length - Math.max(MIN_SLOT_COUNT, samples.length), samples.length - 1],
    [left + 6, lastX],
  );

  const panelShapes = panels.flatMap(({ key, top, heading, scale, ticks }, index): Shape[] => {
    const usual = thermal.usualRanges[key];
    const next = expected[key];
    const toBox = ({ min, max }: ValueRange): { y: number; height: number } => ({
      y: scale(max),
      height: Math.max(2, scale(min) - scale(max)),
    });
    const nextBox = next && {
      x: width - RANGE_BAR_WIDTH - 6,
      width: RANGE_BAR_WIDTH,
      radius: RANGE_BAR_WIDTH / 2,
      ...toBox(next),
    };
    return [
      { kind: 'text', x: 0, y: index === 0 ? 12 : top - 10, text: heading },
      { kind: 'rect', x: left, width: width - left, radius: 4, fill: 'surfaceMuted', ...toBox(usual) },
      ...ticks.map(({ value, text }): Shape => ({
        kind: 'text',
        x: left - 6,
        y: scale(value) + 4,
        text,
        anchor: 'end',
      })),
      ...(nextBox
        ? [{ kind: 'rect', ...nextBox, fill: 'primarySurface', stroke: 'primary', isDashed: true } as const]
        : []),
      ...buildSeriesShapes(
        key,
        samples,
        (castIndex, value) => ({ x: getX(castIndex), y: scale(value) }),
        (value) => getPointColor(key, value, usual, evaluation),
      ),
    ];
  });
  const tickIndexes = samples.length >= 14 && width >= 300 ? [0, Math.floor(samples.length / 2)] : [0];
  const timeShapes = tickIndexes.map((index): Shape => {
    const text = formatDayTime(samples[index].atMs);
    const x = Math.max(left + estimateTextWidth(text) / 2, fitTextCenter(text, getX(index), width));
    return { kind: 'text', x, y: bottom + 18, text, anchor: 'middle' };
  });
  const lastText = hasNext ? 'Next' : formatTime(samples[samples.length - 1].atMs);
  const lastShapes: Shape[] =
    hasNext || samples.length >= 4
      ? [{ kind: 'text', x: width, y: bottom + 18, text: lastText, anchor: 'end' }]
      : [];
  const markShapes = buildMarkShapes(
    arrivedMarks.map(({ atMs, label }) => ({ x: locateTime(atMs, samples, getX) ?? left, label })),
    [left, width],
    [bottom, firstTop - 7],
  );
  return {
    drawing: {
      width,
      height: bottom + 24,
      description: `Silicon and temperature of the last ${formatCount(samples.length, 'cast')}`,
      shapes: [...panelShapes, ...markShapes, ...timeShapes, ...lastShapes],
    },
    targets: samples.map((sample, index) =>
      panels.flatMap(({ key, scale }) =>
        sample[key] === null ? [] : { x: getX(index), y: scale(sample[key]) },
      ),
    ),
  };
}
