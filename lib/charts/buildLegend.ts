import type { ColorName } from '@/lib/display/tokens';
import { estimateTextWidth, type Shape } from './drawing';

interface LegendItem {
  label: string;
  color: ColorName;
  isDashed?: boolean;
}

const ROW_HEIGHT = 20;
const SWATCH_WIDTH = 22;
const ITEM_GAP = 10;

/** Lays out `items` from `top` downward, wrapping at `width`. */
export function buildLegend(
  items: readonly LegendItem[],
  top: number,
  width: number,
): { shapes: Shape[]; height: number } {
  const shapes: Shape[] = [];
  let x = 0;
  let rowIndex = 0;
  for (const { label, color, isDashed } of items) {
    const itemWidth = SWATCH_WIDTH + estimateTextWidth(label);
    if (x > 0 && x + itemWidth > width) {
      x = 0;
      rowIndex += 1;
    }
    const y = top + (rowIndex + 0.5) * ROW_HEIGHT;
    shapes.push(
      {
        kind: 'line',
        x1: x + 2,
        y1: y,
        x2: x + 15,
        y2: y,
        stroke: color,
        strokeWidth: isDashed ? 2 : 4,
        isDashed,
      },
      { kind: 'text', x: x + SWATCH_WIDTH, y: y + 4, text: label },
    );
    x += itemWidth + ITEM_GAP;
  }
  return { shapes, height: items.length > 0 ? (rowIndex + 1) * ROW_HEIGHT : 0 };
}
