import type { Drawing, Shape } from '@/lib/charts/drawing';
import type { ColorName } from '@/lib/display/tokens';

const ROW_COLORS: ColorName[] = ['ore', 'steel', 'slag'];

function buildBar(x: number, y: number, width: number, fill: ColorName): Shape {
  return { kind: 'rect', x, y, width, height: 5, radius: 2.5, fill };
}

function buildReportPage(): Shape[] {
  const rows = [58, 76, 92, 108, 124].flatMap((y, rowIndex) => {
    const fill = rowIndex === 0 ? 'primary' : 'rangeBand';
    return [buildBar(16, y, 22, fill), ...[46, 64, 82].map((x) => buildBar(x, y, 12, fill))];
  });
  return [
    {
      kind: 'path',
      d: 'M12,2H80L108,30V134q0,10 -10,10H12q-10,0 -10,-10V12q0,-10 10,-10Z',
      fill: 'surface',
      stroke: 'inputBorder',
      strokeWidth: 1.5,
    },
    {
      kind: 'path',
      d: 'M80,2V22q0,8 8,8H108Z',
      fill: 'surfaceMuted',
      stroke: 'inputBorder',
      strokeWidth: 1.5,
    },
    buildBar(16, 20, 46, 'textSecondary'),
    buildBar(16, 32, 30, 'rangeBand'),
    { kind: 'rect', x: 10, y: 52, width: 90, height: 17, radius: 4, fill: 'primarySurface' },
    ...rows,
  ];
}

function buildMaterialCard(color: ColorName, index: number): Shape[] {
  const y = 12 + index * 43;
  return [
    {
      kind: 'rect',
      x: 150,
      y,
      width: 102,
      height: 36,
      radius: 10,
      fill: 'surface',
      stroke: 'border',
      strokeWidth: 1.5,
    },
    { kind: 'circle', x: 166, y: y + 18, radius: 7, fill: color },
    buildBar(180, y + 10, 26, 'textSecondary'),
    buildBar(180, y + 21, 38, 'rangeBand'),
    { kind: 'rect', x: 227, y: y + 10, width: 16, height: 16, radius: 5, fill: 'primary' },
    { kind: 'path', d: `M231,${y + 18}l3,3l5,-6`, stroke: 'onPrimary', strokeWidth: 2 },
  ];
}

export const IMPORT_DRAWING: Drawing = {
  width: 254,
  height: 146,
  description: 'A table in a report becomes a list of checked values',
  shapes: [
    ...buildReportPage(),
    { kind: 'path', d: 'M118,73H140m-8,-8l8,8l-8,8', stroke: 'primary', strokeWidth: 2.5 },
    ...ROW_COLORS.flatMap(buildMaterialCard),
  ],
};
