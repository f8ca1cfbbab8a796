import { estimateExtraCoke } from '@/lib/engine/operations/corrections/estimateExtraCoke';
import { convertRateToWetWeight } from '@/lib/engine/operations/corrections/shiftFormulas';

const RULE = {
  targetSiPct: 0.6,
  targetTemperatureC: 1490,
  cokeStepKgPerThm: 4,
  siStepPct: 0.1,
  temperatureStepC: 10,
};

const estimateRate = (siPct, temperatureC, rule = {}) =>
  estimateExtraCoke({ siPct, temperatureC }, { ...RULE, ...rule })?.kgPerThm ?? null;

it('returns 8 kg/t for silicon 0.2 % below its target', () => {
  expect(estimateRate(0.4, 1490)).toBeCloseTo(8);
});

it('converts 8 kg/t to 336 kg a charge, or 10.5 t over the charges in transit', () => {
  const perChargeKg = convertRateToWetWeight(8, 40.27, 4);

  expect([perChargeKg, (perChargeKg * 31.15) / 1000]).toEqual([
    expect.closeTo(336, 0),
    expect.closeTo(10.5, 1),
  ]);
});

it('returns the larger of the amounts for silicon and temperature', () => {
  expect(estimateExtraCoke({ siPct: 0.4, temperatureC: 1460 }, RULE)).toEqual({
    kgPerThm: 12,
    basis: 'temperatureC',
  });
});

it('returns one step while silicon and temperature have not fallen', () => {
  expect(estimateExtraCoke({ siPct: 0.7, temperatureC: 1500 }, RULE)).toEqual({
    kgPerThm: 4,
    basis: 'minimum',
  });
});

it.each([
  ['over 0.4 % below the target Si', 0.59, 1490, { targetSiPct: 1 }],
  ['over 60 °C below the target', 0.6, 1429, {}],
  ['below half the target Si', 0.29, 1490, {}],
])('returns null %s', (_limit, siPct, temperatureC, rule) => {
  expect(estimateRate(siPct, temperatureC, rule)).toBeNull();
});

it('returns an amount exactly at the limits', () => {
  expect(estimateRate(0.4, 1430, { targetSiPct: 0.8 })).toBeCloseTo(24);
});

it.each([
  ['targetSiPct', 0.7],
  ['targetTemperatureC', 1500],
  ['cokeStepKgPerThm', 5],
  ['siStepPct', 0.05],
  ['temperatureStepC', 5],
])('increases with %s set to %s', (key, value) => {
  expect(estimateRate(0.4, 1470, { [key]: value })).toBeGreaterThan(estimateRate(0.4, 1470));
});
