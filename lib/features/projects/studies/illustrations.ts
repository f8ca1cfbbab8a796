import type { Drawing, Shape } from '@/lib/charts/drawing';

export const SKYLINE_DRAWING: Drawing = {
  width: 256,
  height: 140,
  description: 'An iron complex with stockpiles, a blast furnace, stoves and a cooling tower',
  shapes: [
    { kind: 'path', d: 'M14,124L108,34M50,90V134M76,65V134', stroke: 'steel', strokeWidth: 3 },
    { kind: 'path', d: 'M2,134L28,108L54,134Z', fill: 'ore' },
    { kind: 'path', d: 'M42,134L62,115L82,134Z', fill: 'slag' },
    {
      kind: 'path',
      d: 'M104,48L97,38V20L112,6L127,20V38L120,48M130,100H150',
      stroke: 'steel',
      strokeWidth: 4,
    },
    {
      kind: 'path',
      d: 'M105,28H119L116,39L123,48L133,94L128,108V134H96V108L91,94L101,48L108,39Z',
      fill: 'shell',
    },
    { kind: 'rect', x: 101, y: 114, width: 22, height: 15, radius: 2, fill: 'hotMetalGradient' },
    ...[142, 160, 178].map((x): Shape => ({
      kind: 'path',
      d: `M${x},134V74a7.5,7.5 0 0 1 15,0V134Z`,
      fill: 'steel',
    })),
    { kind: 'path', d: 'M197,134L200,26H205L208,134Z', fill: 'shell' },
    { kind: 'path', d: 'M212,134Q224,106 221,84H245Q242,106 254,134Z', fill: 'rangeBand' },
    { kind: 'rect', x: 0, y: 134, width: 256, height: 5, radius: 2.5, fill: 'shell' },
  ],
};

const GANTT_BARS = [
  [0, 52, 'success'],
  [52, 66, 'primary'],
  [52, 40, 'rangeBand'],
  [118, 54, 'primary'],
  [172, 28, 'primary'],
] as const;

export const GANTT_DRAWING: Drawing = {
  width: 200,
  height: 116,
  description: 'A Gantt chart',
  shapes: GANTT_BARS.flatMap(([x, width, fill], index): Shape[] => {
    const row = { kind: 'rect', y: 25 * index, height: 16, radius: 5 } as const;
    return [
      { ...row, x: 0, width: 200, fill: 'surfaceMuted' },
      { ...row, x, width, fill },
    ];
  }),
};
