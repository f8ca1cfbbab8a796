import { evaluateTestProject } from '@/__tests__/support/projectBuilders';
import { sumAreaHa } from '@/lib/engine/projects/studies/calculateSiteLayout';

const TOLERANCE_M = 1e-6;

/** Every 0.1 Mt/y from 0.1 to 30, with the plants chosen automatically, all built, and none built. */
const PLANS = [null, 'make', 'buy'].flatMap((choice) =>
  Array.from(
    { length: 300 },
    (_, index) =>
      evaluateTestProject({
        capacityMtpa: (index + 1) / 10,
        sourcing: { sinter: choice, pellet: choice, coke: choice },
      }).plan,
  ),
);

function listRectangles({ plots, roads, railways, greenBelt }) {
  return [...plots, ...roads, ...railways, ...greenBelt];
}

function isOverlapping(first, second) {
  const overlapWidth = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const overlapDepth = Math.min(first.y + first.depth, second.y + second.depth) - Math.max(first.y, second.y);
  return overlapWidth > TOLERANCE_M && overlapDepth > TOLERANCE_M;
}

it('has no overlap from 0.1 to 30 Mt/y', () => {
  const overlaps = PLANS.flatMap(({ layout }) => {
    const rectangles = listRectangles(layout.value);
    return rectangles.filter((first, index) =>
      rectangles.slice(index + 1).some((second) => isOverlapping(first, second)),
    );
  });

  expect(overlaps).toEqual([]);
});

it('keeps everything inside the boundary', () => {
  const outside = PLANS.flatMap(({ layout: { value } }) =>
    listRectangles(value).filter(
      ({ x, y, width, depth }) =>
        Math.min(x, y, value.widthM - x - width, value.depthM - y - depth) < -TOLERANCE_M,
    ),
  );

  expect(outside).toEqual([]);
});

it('covers exactly the site area', () => {
  for (const { layout, landHa } of PLANS)
    expect(sumAreaHa(listRectangles(layout.value))).toBeCloseTo(landHa.value, 6);
});

it('draws an overridden plot at its area', () => {
  const { layout } = evaluateTestProject({ facilities: [{ type: 'sinterPlant', areaHa: 25 }] });

  expect(sumAreaHa(layout.value.plots.filter(({ type }) => type === 'sinterPlant'))).toBeCloseTo(25, 6);
});

it('places the yard, the plants and the furnace in flow order', () => {
  const flowOrder = ['rawMaterialYard', 'sinterPlant', 'blastFurnace', 'gasCleaning'];
  const plots = evaluateTestProject().layout.value.plots.filter(({ type }) => flowOrder.includes(type));

  expect(plots.sort((first, second) => first.y - second.y).map(({ type }) => type)).toEqual(flowOrder);
});

it('fits on the area that it asks for when the site is too small', () => {
  const [, minAreaText] = evaluateTestProject({ landHa: 100 }).layout.error.match(/at least (\d+)/);

  expect(evaluateTestProject({ landHa: Number(minAreaText) }).layout.isOk).toBe(true);
});
