import type { Drawing, Shape } from '@/lib/charts/drawing';
import { TONE_COLORS, type Tone } from '@/lib/display/tokens';

const HEIGHT = 104;
const AXIS_Y = 40;
const LABEL_Y = 99;
/** The distance from each edge to the center of the phone and of the server. */
const END_OFFSET = 40;
const SERVER_UNIT_TOPS = [7, 31, 55];

function buildPhoneShapes(x: number): Shape[] {
  return [
    { kind: 'rect', x: x - 22, y: 2, width: 44, height: 76, radius: 9, fill: 'shell' },
    { kind: 'path', d: `M${x - 8},17q8,6 16,0M${x - 10},28q10,7 20,0`, stroke: 'steel', strokeWidth: 3.5 },
    { kind: 'path', d: `M${x - 12},39q12,8 24,0`, stroke: 'ore', strokeWidth: 3.5 },
    { kind: 'rect', x: x - 13, y: 54, width: 26, height: 13, radius: 3, fill: 'hotMetalGradient' },
  ];
}

function buildLockShapes(x: number, tone: Tone): Shape[] {
  const { foreground, background } = TONE_COLORS[tone];
  return [
    { kind: 'circle', x, y: AXIS_Y, radius: 24, fill: background },
    { kind: 'path', d: `M${x - 6},${AXIS_Y - 2}v-4a6,6 0 0 1 12,0v4`, stroke: foreground, strokeWidth: 2.5 },
    { kind: 'rect', x: x - 10, y: AXIS_Y - 3, width: 20, height: 15, radius: 3, fill: foreground },
    { kind: 'circle', x, y: AXIS_Y + 4.5, radius: 2.2, fill: background },
  ];
}

function buildServerShapes(x: number, tone: Tone): Shape[] {
  return SERVER_UNIT_TOPS.flatMap((y): Shape[] => [
    {
      kind: 'rect',
      x: x - 30,
      y,
      width: 60,
      height: 19,
      radius: 5,
      fill: 'surfaceMuted',
      stroke: 'rangeBand',
    },
    { kind: 'circle', x: x - 19, y: y + 9.5, radius: 3, fill: TONE_COLORS[tone].foreground },
    { kind: 'path', d: `M${x - 4},${y + 9.5}h24`, stroke: 'rangeBand', strokeWidth: 3 },
  ]);
}

/** Returns the phone, the lock and the server in the colors of `tone`. The link is solid when it is green. */
export function buildBackupDrawing(width: number, tone: Tone): Drawing {
  const [phoneX, lockX, serverX] = [END_OFFSET, width / 2, width - END_OFFSET];
  return {
    width,
    height: HEIGHT,
    description: 'Your work is encrypted between this phone and the online copy',
    shapes: [
      {
        kind: 'path',
        d: `M${phoneX + 30},${AXIS_Y}H${serverX - 38}`,
        stroke: TONE_COLORS[tone].foreground,
        strokeWidth: 1.5,
        isDashed: tone !== 'green',
      },
      ...buildPhoneShapes(phoneX),
      ...buildLockShapes(lockX, tone),
      ...buildServerShapes(serverX, tone),
      { kind: 'text', x: phoneX, y: LABEL_Y, text: 'This phone', anchor: 'middle' },
      { kind: 'text', x: lockX, y: LABEL_Y, text: 'Encrypted', anchor: 'middle' },
      { kind: 'text', x: serverX, y: LABEL_Y, text: 'Online copy', anchor: 'middle' },
    ],
  };
}
