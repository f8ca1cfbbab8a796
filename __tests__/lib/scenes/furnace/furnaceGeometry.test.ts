import { createCharging, createInterior } from '@/__tests__/fixtures/chargingExamples';
import { listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { listScenarioLabels } from '@/lib/features/furnace/interior/interiorCamera';
import { createLayerCounter } from '@/lib/scenes/furnace/charging/buildBurdenSection';
import { createChuteStream } from '@/lib/scenes/furnace/charging/buildDistributor';
import { getChargeProgress, getStockState } from '@/lib/scenes/furnace/charging/chargingSequence';
import { createOreMask } from '@/lib/scenes/furnace/charging/textures';
import { listTuyereAzimuths } from '@/lib/scenes/furnace/interior/buildBlastSystem';
import { buildInterior } from '@/lib/scenes/furnace/interior/buildInterior';
import { createInteriorLayout } from '@/lib/scenes/furnace/interior/interiorLayout';
import { SCENARIO_IDS } from '@/lib/scenes/furnace/interior/scenarioLayout';

const SAMPLE_TIMES_S = [0, 0.7, 3.3, 6.4, 100];

function createLayout(options = {}, levels = null) {
  return createInteriorLayout(createInterior(options, levels).model);
}

function sampleLayer(layer) {
  if (!layer.geometry)
    return SAMPLE_TIMES_S.map((timeS) => layer.getParticle(timeS % 1, [0, 0.5, 0.99], timeS));
  const positionSum = layer.geometry
    .getAttribute('position')
    .array.reduce((total, value) => total + value, 0);
  return [positionSum, ...SAMPLE_TIMES_S.map((timeS) => layer.getState?.(timeS))];
}

describe.each([100, 7000])('at %d m³', (innerVolumeM3) => {
  it.each(SCENARIO_IDS)('builds %s from finite numbers', (scenarioId) => {
    const { model } = createInterior({ innerVolumeM3 });

    const { layers } = buildInterior(createInteriorLayout(model), scenarioId);

    expect(listNonFinitePaths([layers.map(sampleLayer), listScenarioLabels(model, scenarioId)])).toEqual([]);
  });
});

it('draws the liquids from the hearth level down', () => {
  const { layers } = buildInterior(createLayout({}, { ironLevelM: 1.35, slagLayerM: 1.31 }), null);
  const { geometry } = layers.find((layer) => layer.id === 'liquids');

  geometry.computeBoundingBox();

  expect(geometry.boundingBox.max.y).toBeCloseTo(2.66);
});

it('raises the cohesive zone on the axis with center coke', () => {
  expect(createLayout().getMeltingY(0)).toBeGreaterThan(
    createLayout({ presetId: 'noCenterCoke' }).getMeltingY(0),
  );
});

it('fits as many layers into the furnace as its volume holds charges', () => {
  const layout = createLayout();
  const { coke, ore } = createCharging().mixes;

  const chargeCount = createLayerCounter(layout, layout.distribution)(0.7, 0);

  expect(chargeCount).toBeCloseTo(2200 / (coke.volumeM3 + ore.volumeM3), 0);
});

it('spaces tuyeres by the real tuyere count', () => {
  const [first, second] = listTuyereAzimuths(24);

  expect(second - first).toBe(15);
});

it('renders the ore mask opaque over the ore fraction of a charge', () => {
  const greenValues = createOreMask({
    chargeThicknessM: 1,
    radiiM: [1],
    batchLayers: [
      { material: 'coke', thicknessM: [0.75] },
      { material: 'ore', thicknessM: [0.25] },
    ],
  }).image.data.filter((_, index) => index % 4 === 1);

  expect(greenValues.filter((value) => value === 255).length / greenValues.length).toBe(0.25);
});

it('ends the drawn stream at the calculated landing radius', () => {
  const layout = createLayout();
  const [landing] = createCharging().landings;

  const stream = createChuteStream(layout, layout.top.chuteLengthM, landing, () => layout.stockY);

  expect(stream.getParticle(1, [0.5, 0.5, 0.5], 0)).toMatchObject({
    x: expect.closeTo(landing.radiusM),
    y: expect.closeTo(layout.stockY),
  });
});

it('positions the chute on each ring for its number of turns', () => {
  const landings = [
    { material: 'coke', turns: 2 },
    { material: 'ore', turns: 3 },
  ];

  const ringIndexes = [0, 1, 2, 3, 4, 5].map((turn) => getChargeProgress(landings, 'coke', turn).ringIndex);

  expect(ringIndexes).toEqual([0, 0, 1, 1, 1, 0]);
});

it('lowers the stock by one charge over the whole matrix', () => {
  const { distribution, landings } = createCharging();

  const { descent } = getStockState(distribution.value, { ringIndex: landings.length - 1, ringFraction: 1 });

  expect(descent).toBeCloseTo(1);
});
