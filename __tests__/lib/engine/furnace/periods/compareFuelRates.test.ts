import { buildRecord } from '@/lib/core/records';
import { CAUSES, compareFuelRates } from '@/lib/engine/furnace/periods/compareFuelRates';
import { COEFFICIENT_DEFAULTS } from '@/lib/features/furnace/periods/periodInputs';

const EMPTY_PERIOD = { ...buildRecord(CAUSES, () => null), cokeKgPerThm: 400 };

function comparePeriods(base, compared) {
  return compareFuelRates(
    { ...EMPTY_PERIOD, ...base },
    { ...EMPTY_PERIOD, ...compared },
    COEFFICIENT_DEFAULTS,
  );
}

it.each([
  ['blastTemperatureC', 1100, 1200, -9],
  ['blastHumidityGPerNm3', 15, 25, 6],
  ['coalKgPerThm', 150, 160, -9],
  ['hotMetalSiPct', 0.5, 0.6, 4],
  ['oxygenEnrichmentPct', 3, 4, 1],
  ['slagKgPerThm', 300, 310, 0.5],
  ['topPressureKpa', 200, 210, -1.2],
])('follows the rule of thumb for %s from %d to %d', (cause, baseValue, comparedValue, expectedKg) => {
  expect(comparePeriods({ [cause]: baseValue }, { [cause]: comparedValue }).explainedKgPerThm).toBeCloseTo(
    expectedKg,
    9,
  );
});

it('returns what the causes do not explain as the remainder', () => {
  const result = comparePeriods({ coalKgPerThm: 150 }, { coalKgPerThm: 140, cokeKgPerThm: 415 });

  expect(result.unexplainedKgPerThm).toBeCloseTo(15 - 9, 9);
});

it('ranks causes by magnitude, whatever their sign', () => {
  const { effects } = comparePeriods(
    { coalKgPerThm: 150, blastTemperatureC: 1100, blastHumidityGPerNm3: 10 },
    { coalKgPerThm: 149, blastTemperatureC: 1200, blastHumidityGPerNm3: 20 },
  );

  expect(effects.map((effect) => effect.cause)).toEqual([
    'blastTemperatureC',
    'blastHumidityGPerNm3',
    'coalKgPerThm',
  ]);
});

it('does not count the slag from extra coke ash again', () => {
  const result = comparePeriods({ cokeAshPct: 12, slagKgPerThm: 300 }, { cokeAshPct: 13, slagKgPerThm: 304 });

  expect(result.explainedKgPerThm).toBeCloseTo(COEFFICIENT_DEFAULTS.cokeAshPct, 9);
});

it('does not credit the slag that extra silicon removes', () => {
  const result = comparePeriods(
    { hotMetalSiPct: 0.5, slagKgPerThm: 300 },
    { hotMetalSiPct: 0.6, slagKgPerThm: 300 - 2.139 },
  );

  expect(result.explainedKgPerThm).toBeCloseTo(COEFFICIENT_DEFAULTS.hotMetalSiPct, 9);
});

it('omits a cause that only one period has', () => {
  expect(comparePeriods({ coalKgPerThm: 150 }, {}).effects).toEqual([]);
});
