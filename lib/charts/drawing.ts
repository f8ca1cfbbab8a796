import type { ColorName, Colors } from '@/lib/display/tokens';

/** A theme color, or the vertical gradient of hot metal. */
export type Paint = ColorName | 'hotMetalGradient';

interface ShapeStyle {
  fill?: Paint;
  stroke?: ColorName;
  strokeWidth?: number;
  isDashed?: boolean;
  opacity?: number;
}

interface TextShape {
  kind: 'text';
  x: number;
  /** The baseline. */
  y: number;
  text: string;
  /** Default `textSecondary`. */
  color?: ColorName;
  /** Default `DEFAULT_FONT_SIZE`. */
  fontSize?: number;
  isBold?: boolean;
  anchor?: 'start' | 'middle' | 'end';
}

export type Shape =
  | ({ kind: 'path'; d: string } & ShapeStyle)
  | ({ kind: 'rect'; x: number; y: number; width: number; height: number; radius?: number } & ShapeStyle)
  | ({ kind: 'circle'; x: number; y: number; radius: number } & ShapeStyle)
  | ({ kind: 'line'; x1: number; y1: number; x2: number; y2: number } & ShapeStyle)
  | TextShape;

/** A theme-independent picture. `DrawingView` shows it on screen and `renderDrawingSvg` in a report. */
export interface Drawing {
  width: number;
  height: number;
  /** What a screen reader announces. */
  description: string;
  shapes: Shape[];
}

export interface Point {
  x: number;
  y: number;
}

export const DEFAULT_FONT_SIZE = 12;

/** Returns an upper estimate of the rendered width of `text`. */
export function estimateTextWidth(text: string, fontSize = DEFAULT_FONT_SIZE): number {
  const wideCount = text.match(/[MW%@\u2E80-\uFFEF]/g)?.length ?? 0;
  const capitalCount = text.match(/[A-LN-VX-Zmw]/g)?.length ?? 0;
  return fontSize * (wideCount + 0.75 * capitalCount + 0.57 * (text.length - wideCount - capitalCount));
}

/** Shortens `text` with an ellipsis when its estimated width exceeds `maxWidth`. */
export function truncateText(text: string, maxWidth: number, fontSize = DEFAULT_FONT_SIZE): string {
  const width = estimateTextWidth(text, fontSize);
  if (width <= maxWidth) return text;
  const fittingLength = Math.floor((text.length * maxWidth) / width);
  return `${text.slice(0, Math.max(0, fittingLength - 1))}…`;
}

/** Returns SVG path data for the line through `points`. */
export function buildPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
}

export function buildPolygonPath(points: readonly Point[]): string {
  return `${buildPolylinePath(points)}Z`;
}

interface SvgStyle {
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray: string | undefined;
  opacity: number;
}

/** Returns the SVG attributes of `style`. `gradientId` is the element id of the hot metal gradient. */
export function resolveShapeStyle(style: ShapeStyle, colors: Colors, gradientId: string): SvgStyle {
  const resolvePaint = (paint: Paint): string =>
    paint === 'hotMetalGradient' ? `url(#${gradientId})` : colors[paint];
  return {
    fill: style.fill ? resolvePaint(style.fill) : 'none',
    stroke: style.stroke ? colors[style.stroke] : 'none',
    strokeWidth: style.strokeWidth ?? 1,
    strokeDasharray: style.isDashed ? '4 4' : undefined,
    opacity: style.opacity ?? 1,
  };
}

/** Returns SVG path data for a disc at each of `points`. One path draws faster than a circle for each. */
export function buildDotsPath(points: readonly Point[], radius: number): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return points
    .map(
      ({ x, y }) =>
        `M${(x - radius).toFixed(1)},${y.toFixed(1)}${arc} ${2 * radius},0${arc} ${-2 * radius},0`,
    )
    .join('');
}
