import type { ColorName } from '@/lib/display/tokens';
import { estimateTextWidth, type Drawing, type Shape } from './drawing';

/** `start`, `end` and `floatEnd` are fractions of the time axis, and `progress` of the bar. */
export interface GanttBar {
  id: string;
  label: string;
  durationText: string;
  /** The dates, and whether the task is critical. */
  detailText: string;
  start: number;
  end: number;
  floatEnd: number;
  progress: number;
  isCritical: boolean;
  predecessorIds: readonly string[];
}

/** Bars under one time axis. */
export interface GanttSection {
  title: string;
  ticks: { position: number; label: string }[];
  bars: GanttBar[];
}

export const GANTT_COLORS = {
  critical: 'primary',
  flexible: 'inputBorder',
  done: 'success',
} satisfies Record<string, ColorName>;

const AXIS_HEIGHT = 22;
const ROW_HEIGHT = 22;
const BAR_HEIGHT = 10;
const FONT_SIZE = 11;
const MIN_LABEL_WIDTH_FRACTION = 0.4;
/** Leaves room for the label of a tick at the end of the axis. */
const RIGHT_MARGIN = 28;

/** Lays `section` out for a page: names at the left, bars and dependency lines at the right. */
export function buildGanttChart({ title, ticks, bars }: GanttSection, width: number): Drawing {
  const labelWidth = Math.max(
    MIN_LABEL_WIDTH_FRACTION * width,
    ...bars.map((bar) => Math.min(0.7 * width, estimateTextWidth(bar.label, FONT_SIZE))),
  );
  const getX = (position: number): number => labelWidth + position * (width - labelWidth - RIGHT_MARGIN);
  const getY = (index: number): number => AXIS_HEIGHT + (index + 0.5) * ROW_HEIGHT;
  const height = AXIS_HEIGHT + bars.length * ROW_HEIGHT;
  const indexesById = new Map(bars.map((bar, index) => [bar.id, index]));

  const axis = ticks.flatMap(({ position, label }): Shape[] => [
    { kind: 'text', x: getX(position), y: 12, text: label, fontSize: FONT_SIZE, anchor: 'middle' },
    {
      kind: 'line',
      x1: getX(position),
      y1: AXIS_HEIGHT - 4,
      x2: getX(position),
      y2: height,
      stroke: 'border',
    },
  ]);
  const links = bars.flatMap((bar, index) =>
    bar.predecessorIds.flatMap((id): Shape[] => {
      const sourceIndex = indexesById.get(id);
      if (sourceIndex === undefined) return [];
      return [
        {
          kind: 'path',
          d: `M${getX(bars[sourceIndex].end)},${getY(sourceIndex)}V${getY(index)}H${getX(bar.start)}`,
          stroke: 'rangeBand',
        },
      ];
    }),
  );
  const rows = bars.flatMap((bar, index): Shape[] => {
    const barWidth = Math.max(2, getX(bar.end) - getX(bar.start));
    const rectangle = {
      kind: 'rect',
      x: getX(bar.start),
      y: getY(index) - BAR_HEIGHT / 2,
      height: BAR_HEIGHT,
      radius: 2,
    } as const;
    return [
      {
        kind: 'text',
        x: 0,
        y: getY(index) + 4,
        text: bar.label,
        color: 'text',
        fontSize: FONT_SIZE,
        isBold: bar.isCritical,
      },
      { ...rectangle, width: barWidth, fill: GANTT_COLORS[bar.isCritical ? 'critical' : 'flexible'] },
      { ...rectangle, width: barWidth * bar.progress, fill: GANTT_COLORS.done },
    ];
  });
  return { width, height, description: `Gantt chart: ${title}`, shapes: [...axis, ...links, ...rows] };
}
