import { scaleLinear } from 'd3-scale';
import { estimateTextWidth, truncateText, type Drawing, type Paint, type Shape } from './drawing';

export interface ChartBar {
  label: string;
  value: number;
  /** `value` as displayed, with its precision and any unit. */
  valueText: string;
  color?: Paint;
}

const ROW_HEIGHT = 38;
const BAR_HEIGHT = 8;
const FONT_SIZE = 13;

/** Lays out one labelled horizontal bar per entry of `bars`. Negative values extend left of zero. */
export function buildBarChart(bars: readonly ChartBar[], width: number): Drawing {
  const values = bars.map((bar) => bar.value);
  const min = Math.min(0, ...values);
  const xScale = scaleLinear([min, Math.max(0, ...values)], [0, width]);
  const zeroX = xScale(0);

  const shapes = bars.flatMap((bar, index): Shape[] => {
    const textY = index * ROW_HEIGHT + 14;
    const track = { kind: 'rect', y: textY + 7, height: BAR_HEIGHT, radius: BAR_HEIGHT / 2 } as const;
    const text = { kind: 'text', y: textY, color: 'text', fontSize: FONT_SIZE } as const;
    const valueX = xScale(bar.value);
    const zeroLine: Shape = {
      kind: 'line',
      x1: zeroX,
      y1: track.y - 2,
      x2: zeroX,
      y2: track.y + BAR_HEIGHT + 2,
      stroke: 'inputBorder',
    };
    return [
      {
        ...text,
        x: 0,
        text: truncateText(bar.label, width - estimateTextWidth(bar.valueText, FONT_SIZE) - 8),
      },
      { ...text, x: width, text: bar.valueText, isBold: true, anchor: 'end' },
      { ...track, x: 0, width, fill: 'surfaceMuted' },
      { ...track, x: Math.min(zeroX, valueX), width: Math.abs(valueX - zeroX), fill: bar.color ?? 'primary' },
      ...(min < 0 ? [zeroLine] : []),
    ];
  });
  const description = bars.map((bar) => `${bar.label} ${bar.valueText}`).join(', ');
  return { width, height: bars.length * ROW_HEIGHT, description, shapes };
}
