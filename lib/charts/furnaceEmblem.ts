import type { Drawing } from './drawing';

/** The furnace illustration of the app icon, the splash screen and Home. */
export const FURNACE_EMBLEM: Drawing = {
  width: 120,
  height: 192,
  description: 'Blast furnace',
  shapes: [
    { kind: 'path', d: 'M24,4V22L39,36M96,4V22L81,36', stroke: 'steel', strokeWidth: 6 },
    { kind: 'path', d: 'M8,140V153H22M112,140V153H98', stroke: 'steel', strokeWidth: 4 },
    { kind: 'circle', x: 8, y: 138, radius: 7.5, fill: 'steel' },
    { kind: 'circle', x: 112, y: 138, radius: 7.5, fill: 'steel' },
    {
      kind: 'path',
      d: 'M44,3H76L66,18L85,32L104,120V132L98,156V184H106V192H14V184H22V156L16,132V120L35,32L54,18Z',
      fill: 'shell',
    },
    { kind: 'path', d: 'M41,53Q60,66 79,53M37,72Q60,85 83,72', stroke: 'steel', strokeWidth: 5.5 },
    { kind: 'path', d: 'M33,92Q60,105 87,92', stroke: 'ore', strokeWidth: 5.5 },
    { kind: 'path', d: 'M29,112Q60,125 91,112', stroke: 'hotMetal', strokeWidth: 5.5 },
    { kind: 'rect', x: 30, y: 158, width: 60, height: 24, radius: 4, fill: 'hotMetalGradient' },
  ],
};
