import { resolveTestCase } from '@/__tests__/fixtures/carbonExamples';
import { MEASURE_KEYS } from '@/lib/engine/plants/carbon/applyMeasures';
import { createDefaultModelSource } from '@/lib/features/plants/carbon/createFurnaceModel';
import { rankMeasures } from '@/lib/features/plants/carbon/rankMeasures';

function rankCase(fields = {}) {
  return rankMeasures(resolveTestCase(fields), createDefaultModelSource()).value;
}

function getEffect(key, fields = {}) {
  return rankCase(fields).measures.find((measure) => measure.key === key).effect;
}

function combineMeasures(...keys) {
  return rankCase({ excludedMeasures: MEASURE_KEYS.filter((key) => !keys.includes(key)) }).combinedEffect
    .value;
}

it('ranks the largest saving first', () => {
  const changes = rankCase().measures.map(({ effect }) => effect.value.footprintKgPerT);

  expect(changes).toEqual([...changes].sort((first, second) => first - second));
});

it('re-ranks when an amount changes', () => {
  expect(rankCase({ measures: { breezeCutKgPerT: 25 } }).measures[0].key).toBe('breezeCutKgPerT');
});

it('saves the 6.1 kg of coke that the heat balance gives for 50 °C', () => {
  const effect = getEffect('blastTemperatureRiseC', {
    factors: { cokeCarbonPct: 86, injectedCoalCarbonPct: 81 },
  });

  expect(effect.value.savedCokeKgPerThm).toBeCloseTo(6.1, 1);
});

it.each([
  ['turbineKwhPerThm', -30 * 0.71],
  ['dryQuenchingPct', -0.42 * 125],
  ['coolerRecoveryPct', -1.2 * 24],
])('lowers the footprint and not the CBAM figure with %s', (key, expectedKgPerT) => {
  expect(getEffect(key).value).toMatchObject({
    footprintKgPerT: expect.closeTo(expectedKgPerT, 6),
    cbamKgPerT: 0,
  });
});

it('barely changes the CBAM figure with more injected coal', () => {
  expect(Math.abs(getEffect('extraCoalKgPerThm').value.cbamKgPerT)).toBeLessThan(5);
});

it('recalculates a combination instead of adding its effects', () => {
  // 179.8 kWh falls to (179.8 − 30) × 0.8, whereas the two savings add up to 65.96 kWh.
  expect(combineMeasures('turbineKwhPerThm', 'cleanPowerPct').footprintKgPerT).toBeCloseTo(-59.96 * 0.71, 6);
});

it('returns no combined change when every measure is excluded', () => {
  expect(combineMeasures().footprintKgPerT).toBe(0);
});

it('offers no dry quenching to a case that buys its coke', () => {
  expect(rankCase({ boughtPlants: ['coke'] }).measures.map((measure) => measure.key)).not.toContain(
    'dryQuenchingPct',
  );
});

it('ranks coke savings for a works that burns all its top gas in its own plants', () => {
  const inputs = { coke: { furnaceGas: 1000 }, bf: { gasExported: 420 } };

  expect(getEffect('blastTemperatureRiseC', { inputs }).value.footprintKgPerT).toBeLessThan(0);
});

it('rejects an amount that saves more coke than the furnace uses', () => {
  const fields = { inputs: { bf: { coke: 10, charcoal: 400 } }, measures: { hydrogenKgPerThm: 20 } };

  expect(getEffect('hydrogenKgPerThm', fields).error).toMatch(/Use smaller amounts/);
});

it.each([
  ['humidityCutGPerNm3', 40, 'smaller humidity cut'],
  ['siliconCutPct', 0.5, 'Silicon cannot stay below'],
])('rejects %s of %d', (key, amount, expectedText) => {
  expect(getEffect(key, { measures: { [key]: amount } }).error).toContain(expectedText);
});
