import type { Drawing, Shape } from '@/lib/charts/drawing';

const SIZE = { width: 160, height: 112 };
const GROUND: Shape = { kind: 'line', x1: 4, y1: 108, x2: 156, y2: 108, stroke: 'steel', strokeWidth: 4 };

const SINTER_EMBLEM: Drawing = {
  ...SIZE,
  description: 'Sinter strand',
  shapes: [
    { kind: 'path', d: 'M137,6H149L152,108H134Z', fill: 'shell' },
    { kind: 'path', d: 'M138,20H148', stroke: 'steel', strokeWidth: 4 },
    { kind: 'path', d: 'M28,96H134', stroke: 'steel', strokeWidth: 6 },
    ...[16, 42, 68, 94].map((x): Shape => ({ kind: 'path', d: `M${x},74h24l-8,20h-8Z`, fill: 'steel' })),
    { kind: 'path', d: 'M6,14H38L27,42H17Z', fill: 'shell' },
    { kind: 'path', d: 'M10,14Q22,0 34,14Z', fill: 'ore' },
    { kind: 'rect', x: 42, y: 26, width: 26, height: 16, radius: 4, fill: 'shell' },
    { kind: 'rect', x: 47, y: 35, width: 16, height: 11, radius: 2, fill: 'hotMetalGradient' },
    { kind: 'rect', x: 12, y: 46, width: 110, height: 16, radius: 3, fill: 'ore' },
    { kind: 'path', d: 'M55,49L117,59', stroke: 'hotMetalBright', strokeWidth: 3.5 },
    { kind: 'rect', x: 6, y: 62, width: 122, height: 14, radius: 7, fill: 'shell' },
    ...[14, 40, 67, 94, 120].map((x): Shape => ({ kind: 'circle', x, y: 69, radius: 3, fill: 'steel' })),
    GROUND,
  ],
};

const COKE_EMBLEM: Drawing = {
  ...SIZE,
  description: 'Coke oven battery',
  shapes: [
    { kind: 'path', d: 'M11,6H23L26,108H8Z', fill: 'shell' },
    { kind: 'path', d: 'M12,20H22', stroke: 'steel', strokeWidth: 4 },
    { kind: 'path', d: 'M46,46V32H150M65,46V32M84,46V32', stroke: 'steel', strokeWidth: 4 },
    { kind: 'path', d: 'M102,18H140L130,46H112Z', fill: 'shell' },
    { kind: 'path', d: 'M106,18Q121,2 136,18Z', fill: 'steel' },
    { kind: 'rect', x: 32, y: 44, width: 122, height: 64, radius: 5, fill: 'shell' },
    ...[0, 1, 2, 3, 4, 5].map((index): Shape => ({
      kind: 'rect',
      x: 41 + 19 * index,
      y: 55,
      width: 10,
      height: 42,
      radius: 3,
      fill: index === 1 || index === 4 ? 'hotMetalGradient' : 'steel',
    })),
    GROUND,
  ],
};

const PILE_PELLETS = [
  [107, 99],
  [120, 99],
  [133, 99],
  [146, 99],
  [113.5, 88],
  [126.5, 88],
  [139.5, 88],
  [120, 77],
  [133, 77],
];
/** Green balls grow as they roll outward from the center of the disc. */
const DISC_BALLS = Array.from({ length: 16 }, (_, index): Shape => {
  const angleRad = 2.9 * Math.sqrt(index + 1) + 1;
  const distance = 5 + 1.45 * index;
  return {
    kind: 'circle',
    x: 54 + distance * Math.cos(angleRad),
    y: 50 - distance * Math.sin(angleRad),
    radius: 1.8 + 0.18 * index,
    fill: 'ore',
  };
});

const PELLET_EMBLEM: Drawing = {
  ...SIZE,
  description: 'Balling disc',
  shapes: [
    { kind: 'path', d: 'M30,106L42,80M78,106L66,80M92,44L118,54', stroke: 'steel', strokeWidth: 6 },
    { kind: 'circle', x: 54, y: 50, radius: 44, fill: 'shell' },
    { kind: 'circle', x: 54, y: 50, radius: 35, stroke: 'steel', strokeWidth: 3 },
    ...DISC_BALLS,
    ...PILE_PELLETS.map(([x, y]): Shape => ({ kind: 'circle', x, y, radius: 6, fill: 'ore' })),
    { kind: 'circle', x: 126.5, y: 66, radius: 6, fill: 'hotMetalGradient' },
    GROUND,
  ],
};

export const PLANT_EMBLEMS = { sinter: SINTER_EMBLEM, coke: COKE_EMBLEM, pellet: PELLET_EMBLEM };

export const CARBON_EMBLEM: Drawing = {
  ...SIZE,
  description: 'Works with a cloud of carbon dioxide',
  shapes: [
    {
      kind: 'path',
      d: 'M78,56a16,16 0 0 1 0,-32a26,26 0 0 1 49,-5a19,19 0 1 1 8,37Z',
      fill: 'primarySurface',
    },
    {
      kind: 'text',
      x: 107,
      y: 44,
      text: 'CO₂',
      color: 'primary',
      fontSize: 23,
      isBold: true,
      anchor: 'middle',
    },
    { kind: 'path', d: 'M27,36Q30,22 52,26', stroke: 'steel', strokeWidth: 4 },
    { kind: 'path', d: 'M20,44H33L36,84L66,68V84L96,68V84L126,68V84H146V108H16Z', fill: 'shell' },
    ...[46, 72, 98].map((x): Shape => ({
      kind: 'rect',
      x,
      y: 90,
      width: 14,
      height: 9,
      radius: 2,
      fill: 'steel',
    })),
    { kind: 'rect', x: 124, y: 90, width: 14, height: 9, radius: 2, fill: 'hotMetalGradient' },
    GROUND,
  ],
};
