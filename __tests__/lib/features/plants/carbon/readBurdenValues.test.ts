import { resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import { createBurden } from '@/__tests__/fixtures/chemistryExamples';
import { calculateCbamGoods } from '@/lib/engine/plants/carbon/calculateCbamGoods';
import { createDefaultModelSource } from '@/lib/features/plants/carbon/createFurnaceModel';
import { evaluateFootprint } from '@/lib/features/plants/carbon/evaluateFootprint';
import { deriveLinkedValues, findLinkedUpdate } from '@/lib/features/plants/carbon/linkedValues';
import { rankMeasures } from '@/lib/features/plants/carbon/rankMeasures';

function linkBurden(options) {
  return deriveLinkedValues({ furnaceBurden: createBurden(options), plantCases: [] }).value;
}

function resolveSite(options) {
  return resolveTestCase({ plant: 'bf', defaultsSource: 'linked', linkedValues: linkBurden(options) }).site;
}

const calculateFootprint = (options) => evaluateFootprint(resolveSite(options)).value.tco2PerT;

it.each([
  ['naturalGasKgPerThm', 0.7214],
  ['cokeOvenGasKgPerThm', 0.4973],
  ['hydrogenKgPerThm', 0],
  ['oilKgPerThm', 0.867],
  ['tarKgPerThm', 0.91],
])('adds the carbon of 30 kg/t of %s to the footprint', (key, carbonFraction) => {
  expect(calculateFootprint({ inputs: { [key]: 30 } }) - calculateFootprint()).toBeCloseTo(
    (0.03 * carbonFraction * 44) / 12,
    2.5,
  );
});

it('adds the carbon of natural gas to the CBAM figure', () => {
  const calculateSee = (options) =>
    calculateCbamGoods(resolveSite(options), { directSee: 0, indirectSee: 0, defaultValueSee: 0 })[0]
      .emissions.directSee;

  expect(calculateSee({ inputs: { naturalGasKgPerThm: 30 } }) - calculateSee()).toBeCloseTo(
    0.03 * 0.7214 * 3.664,
    3,
  );
});

it('links charcoal with its total carbon, and no coke', () => {
  const { rates, factors } = linkBurden({ kind: 'charcoal' });

  expect([rates.bf.coke, rates.bf.charcoal, factors.bf.charcoalCarbonPct]).toEqual([0, 631, 82.1]);
});

it('offers an update after an injectant stops', () => {
  const stored = linkBurden({ inputs: { oilKgPerThm: 30 } });

  expect(
    findLinkedUpdate(stored, { furnaceBurden: createBurden(), plantCases: [] }).rates.bf,
  ).not.toHaveProperty('fuelOil');
});

it('saves as much coke with hydrogen as the heat balance', () => {
  const ranking = rankMeasures(resolveTestCase({ plant: 'bf' }), createDefaultModelSource()).value;

  expect(
    ranking.measures.find(({ key }) => key === 'hydrogenKgPerThm').effect.value.savedCokeKgPerThm / 5,
  ).toBeCloseTo(2.35, 1);
});
