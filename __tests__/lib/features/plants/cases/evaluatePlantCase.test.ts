import fc from 'fast-check';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { buildFlowDiagram } from '@/lib/charts/buildFlowDiagram';
import { sumBy } from '@/lib/core/arithmetic';
import { COKE_INPUTS } from '@/lib/features/plants/cases/cokeInputs';
import { createBlendMaterial, createPlantCase } from '@/lib/features/plants/cases/createPlantCase';
import {
  evaluateCokeCase,
  evaluatePelletCase,
  evaluatePlantCase,
  evaluateSinterCase,
} from '@/lib/features/plants/cases/evaluatePlantCase';
import { PELLET_INPUTS } from '@/lib/features/plants/cases/pelletInputs';
import { COAL_INPUTS, FEED_INPUTS } from '@/lib/features/plants/cases/plantMaterialInputs';
import { normalizeBlend } from '@/lib/features/plants/cases/plantMaterials';
import { listPlantAdvice } from '@/lib/features/plants/cases/plantResults';
import { SINTER_INPUTS } from '@/lib/features/plants/cases/sinterInputs';
import { PLANTS } from '@/lib/storage/tables/plants/plantCases';

/** Returns the default case of `plant` with `inputs`, and with `materialFields` in its first material. */
function createTestCase(plant, inputs = {}, materialFields = {}) {
  const plantCase = createPlantCase(plant, 'Case');
  const [firstMaterial, ...otherMaterials] = plantCase.blend;
  return {
    ...plantCase,
    inputs: { ...plantCase.inputs, ...inputs },
    blend: [{ ...firstMaterial, ...materialFields }, ...otherMaterials],
  };
}

function listAdvice(plantCase) {
  return listPlantAdvice(evaluatePlantCase(plantCase).value);
}

it.each(PLANTS)('returns no advice for the default %s case', (plant) => {
  expect(listAdvice(createTestCase(plant))).toEqual([]);
});

it.each(PLANTS)('conserves mass at every stage of the %s flow diagram', (plant) => {
  const { rows, links } = evaluatePlantCase(createTestCase(plant, { returnFinesPct: 0 })).value.flowDiagram;
  const sumFlow = (end, id) =>
    sumBy(
      links.filter((link) => link[end] === id),
      (link) => link.value,
    );

  const imbalances = rows
    .flat()
    .filter(({ kind }) => kind === 'process')
    .map(({ id }) => sumFlow('targetId', id) - sumFlow('sourceId', id));

  expect(imbalances).toEqual([expect.closeTo(0, 6), expect.closeTo(0, 6)]);
});

it('names the total of an incomplete blend', () => {
  expect(evaluatePlantCase(createTestCase('coke', {}, { sharePct: 55 })).error).toMatch(
    /^The blend totals 95\.0\s%/,
  );
});

it.each([
  [{ fe: 95 }, /^Ore fines: .* add up to 106\.3/],
  [{ c: 10 }, /^Ore fines: carbon burns off/],
  [{ feo: 90 }, /^Ore fines: its FeO holds more iron/],
])('names the material with the impossible analysis %j', (fields, expected) => {
  expect(evaluatePlantCase(createTestCase('sinter', {}, fields)).error).toMatch(expected);
});

it('reports a basicity target below that of the unfluxed mix in red', () => {
  expect(listAdvice(createTestCase('sinter', {}, { fe: 50, cao: 14 }))[0]).toEqual({
    tone: 'red',
    text: expect.stringMatching(/^Target unreachable/),
  });
});

it.each([
  [0.3, 0],
  [0.31, 1],
  [0.79, 1],
  [0.8, 0],
])('assigns pellets of B2 %d a count of %d swelling warnings', (targetB2, expectedCount) => {
  expect(
    listAdvice(createTestCase('pellet', { targetB2 })).filter(({ text }) => text.includes('swell')),
  ).toHaveLength(expectedCount);
});

it('defaults to the magnetite fuel figures for a magnetite blend', () => {
  const plantCase = {
    ...createTestCase('pellet'),
    blend: [{ ...createBlendMaterial('magnetite', []), sharePct: 100 }],
  };

  expect(evaluatePelletCase(plantCase).value.inputs).toMatchObject({ heatGjPerT: 0.45, solidFuelKgPerT: 0 });
});

it.each([
  ['hematite', 0.45, /^This is little heat/],
  ['magnetite', 1.15, /^Heat use is high/],
])('warns when a %s blend is fired with %d GJ/t', (type, heatGjPerT, expectedText) => {
  const blend = [{ ...createBlendMaterial(type, []), sharePct: 100 }];

  expect(listAdvice({ ...createTestCase('pellet', { heatGjPerT }), blend })).toContainEqual({
    tone: 'amber',
    text: expect.stringMatching(expectedText),
  });
});

it('warns that a dry sinter mix overstates the output', () => {
  expect(listAdvice(createTestCase('sinter', { mixMoisturePct: 5 }))).toEqual([
    { tone: 'amber', text: expect.stringMatching(/^A mix this dry/) },
  ]);
});

it('checks coke against the entered specification', () => {
  expect(listAdvice(createTestCase('coke', { maxAshPct: 11 }))).toEqual([
    { tone: 'amber', text: expect.stringMatching(/^Ash is above/) },
  ]);
});

it('scales three equal shares to exactly 100 %', () => {
  const plantCase = createTestCase('coke');
  const blend = plantCase.blend.map((coal) => ({ ...coal, sharePct: 20 }));

  expect(normalizeBlend({ ...plantCase, blend }).map((coal) => coal.sharePct)).toEqual([33.34, 33.33, 33.33]);
});

it.each([
  ['sinter', SINTER_INPUTS, FEED_INPUTS, evaluateSinterCase],
  ['coke', COKE_INPUTS, COAL_INPUTS, evaluateCokeCase],
  ['pellet', PELLET_INPUTS, FEED_INPUTS, evaluatePelletCase],
])(
  'returns only finite numbers across the %s input ranges',
  (plant, definitions, materialDefinitions, evaluateBalance) => {
    fc.assert(
      fc.property(
        createInputsArbitrary(definitions),
        createInputsArbitrary(materialDefinitions),
        (inputs, materialFields) => {
          const plantCase = createTestCase(plant, inputs, materialFields);
          const results = evaluatePlantCase(plantCase);
          const drawing = results.isOk && buildFlowDiagram(results.value.flowDiagram, 300);

          expect(listNonFinitePaths([evaluateBalance(plantCase), results, drawing])).toEqual([]);
          fc.pre(results.isOk);
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);
