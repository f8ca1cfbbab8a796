import { estimateTextWidth, type Point } from '@/lib/charts/drawing';
import { clampValue } from '@/lib/core/arithmetic';
import {
  getAzimuthDifference,
  projectPosition,
  type CameraPose,
  type Position,
  type ViewportSize,
} from './cameraPose';

export interface SceneLabel {
  id: string;
  title: string;
  /** A second line. Only the `column` layout shows it, when its rows are high enough. */
  detail?: string;
  anchor: Position;
  /** Centers a pin here, clear of what it names. Without it, or out of view, the pin is next to its anchor. */
  pinPosition?: Position;
  /** The azimuth of the cutaway that holds the anchor. The label is hidden from behind it. */
  facingDeg?: number;
}

/** `pins` places each label next to its anchor; `column` stacks them at the right edge. */
export type LabelLayout = 'pins' | 'column';

export interface PlacedLabel {
  label: SceneLabel;
  anchorPoint: Point;
  left: number;
  top: number;
  width: number;
  height: number;
}

type ProjectedLabel = Pick<PlacedLabel, 'label' | 'anchorPoint'> & { pinPoint?: Point | null };

export const PIN_FONT_SIZE = 12;
const PIN_HEIGHT = 22;
const PIN_PADDING = 10;
const PIN_GAP = 3;
/** Candidate offsets of a pin from its anchor, in rows, in order of preference. */
const PIN_ROW_OFFSETS = [-1, -2, 1, -3, 2, -4, 3, -5, 4];
const COLUMN_ROW_HEIGHT = 48;
const TWO_LINE_HEIGHT = 34;
const COLUMN_WIDTH = 112;
/** Clears the caption and the pause button. */
const COLUMN_TOP = 48;
const EDGE_MARGIN = 6;
/** Beyond this, the near wall of a cutaway covers its section faces. */
const MAX_FACING_DIFFERENCE_DEG = 62;

function isOverlapping(first: PlacedLabel, second: PlacedLabel): boolean {
  return (
    first.left < second.left + second.width + PIN_GAP &&
    second.left < first.left + first.width + PIN_GAP &&
    Math.abs(first.top - second.top) < first.height + 1
  );
}

/** A pin with no free position is omitted, so earlier labels have priority. */
function placePins(labels: ProjectedLabel[], size: ViewportSize, fontScale: number): PlacedLabel[] {
  const placedLabels: PlacedLabel[] = [];
  const height = PIN_HEIGHT * fontScale;
  for (const { label, anchorPoint, pinPoint } of labels) {
    const origin = pinPoint ?? anchorPoint;
    const rowOffsets = pinPoint ? [0, ...PIN_ROW_OFFSETS] : PIN_ROW_OFFSETS;
    const width = estimateTextWidth(label.title, PIN_FONT_SIZE * fontScale) + PIN_PADDING;
    const left = clampValue(origin.x - width / 2, EDGE_MARGIN, size.width - width - EDGE_MARGIN);
    const placement = rowOffsets
      .map((rowOffset) => {
        const top = origin.y - height / 2 + rowOffset * (height + PIN_GAP);
        return { label, anchorPoint, left, top, width, height };
      })
      .filter(({ top }) => top >= EDGE_MARGIN && top + height <= size.height - EDGE_MARGIN)
      .find((candidate) => !placedLabels.some((placed) => isOverlapping(placed, candidate)));
    if (placement) placedLabels.push(placement);
  }
  return placedLabels;
}

/** Each row starts level with its anchor, and moves only as far as its neighbors and the edges require. */
function placeColumn(labels: ProjectedLabel[], size: ViewportSize, fontScale: number): PlacedLabel[] {
  const sortedLabels = [...labels].sort((first, second) => first.anchorPoint.y - second.anchorPoint.y);
  const height = Math.min(COLUMN_ROW_HEIGHT, (size.height - COLUMN_TOP) / labels.length);
  const width = COLUMN_WIDTH * fontScale;
  const hasDetail = height >= TWO_LINE_HEIGHT * fontScale;
  let minTop = COLUMN_TOP;
  return sortedLabels.map((projected, index) => {
    const maxTop = size.height - (labels.length - index) * height;
    const top = clampValue(projected.anchorPoint.y, minTop, maxTop);
    minTop = top + height;
    const label = hasDetail ? projected.label : { ...projected.label, detail: undefined };
    return { ...projected, label, left: size.width - width - 2 * EDGE_MARGIN, top, width, height };
  });
}

/** Returns non-overlapping boxes for the `labels` whose anchors are in view from `pose`. */
export function layOutLabels(
  labels: readonly SceneLabel[],
  layout: LabelLayout,
  pose: CameraPose,
  size: ViewportSize,
  fontScale = 1,
): PlacedLabel[] {
  const projectedLabels = labels.flatMap((label) => {
    const anchorPoint = projectPosition(label.anchor, pose, size);
    const pinPoint = label.pinPosition && projectPosition(label.pinPosition, pose, size);
    const differenceDeg = getAzimuthDifference(label.facingDeg ?? pose.azimuthDeg, pose.azimuthDeg);
    return anchorPoint && Math.abs(differenceDeg) <= MAX_FACING_DIFFERENCE_DEG
      ? [{ label, anchorPoint, pinPoint }]
      : [];
  });
  return (layout === 'pins' ? placePins : placeColumn)(projectedLabels, size, fontScale);
}

/** Zones are wide bands, so a horizontal distance from an anchor counts for less. */
const HORIZONTAL_WEIGHT = 0.5;
const MAX_TAP_DISTANCE = 56;

/** Returns the label whose anchor is nearest to the tapped `point`, or null for a tap on a label or far from all. */
export function findTappedLabel(placedLabels: readonly PlacedLabel[], { x, y }: Point): SceneLabel | null {
  const isOnLabel = placedLabels.some(
    ({ left, top, width, height }) => x >= left && x <= left + width && y >= top && y <= top + height,
  );
  const [nearest] = placedLabels
    .map(({ label, anchorPoint }) => ({
      label,
      distance: Math.hypot(HORIZONTAL_WEIGHT * (anchorPoint.x - x), anchorPoint.y - y),
    }))
    .sort((first, second) => first.distance - second.distance);
  return !isOnLabel && nearest?.distance <= MAX_TAP_DISTANCE ? nearest.label : null;
}
