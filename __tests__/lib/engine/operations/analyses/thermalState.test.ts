import { EXAMPLE_A } from '@/__tests__/fixtures/burdenExamples';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { calculateBurdenTransit } from '@/lib/engine/operations/analyses/calculateBurdenTransit';
import { calculateUsualRange, classifyThermalState } from '@/lib/engine/operations/analyses/thermalState';

const LIMITS = {
  siPct: { min: 0.3, max: 0.7 },
  temperatureC: { min: 1470, max: 1520 },
  redTemperatureC: 1430,
};
/** A history with a usual range of about 0.42 to 0.58 % and 1,482 to 1,498 °C. It ends on a median cast. */
const HISTORY = Array.from({ length: 105 }, (_, index) => [
  0.4 + ((index + 11) % 21) / 100,
  1480 + ((index + 11) % 21),
]);

function classifyCasts(casts, { history = HISTORY, ageH = 0 } = {}) {
  const samples = [...history, ...casts].map(([siPct, temperatureC], index) => ({
    atMs: 2 * index * MS_PER_HOUR,
    siPct,
    temperatureC,
  }));
  return classifyThermalState(samples, LIMITS, samples.at(-1).atMs + ageH * MS_PER_HOUR);
}

describe('calculateUsualRange', () => {
  it('interpolates the 10th and 90th percentiles of the last 100 values', () => {
    const values = [9999, ...Array.from({ length: 100 }, (_, index) => index + 1)];

    expect(calculateUsualRange(values)).toEqual({
      min: expect.closeTo(10.9),
      median: 50.5,
      max: expect.closeTo(90.1),
    });
  });

  it('returns null for 23 values', () => {
    expect(calculateUsualRange(Array(23).fill(0.5))).toBeNull();
  });
});

it.each([
  ['a usual cast', [[0.5, 1490]], 'normal'],
  ['one cast that is low in silicon alone', [[0.35, 1490]], 'normal'],
  ['a cast that is low in both', [[0.35, 1475]], 'cold'],
  [
    'a usual temperature without silicon after a cold cast',
    [
      [0.35, 1475],
      [null, 1490],
    ],
    'cold',
  ],
  [
    'a usual cast after a cold one',
    [
      [0.35, 1475],
      [0.5, 1490],
    ],
    'normal',
  ],
  [
    'two casts that are each low in one',
    [
      [0.35, 1490],
      [0.5, 1475],
    ],
    'cold',
  ],
  ['silicon under half the median', [[0.24, 1490]], 'cold'],
  ['a cast that is high in both', [[0.65, 1505]], 'hot'],
  [
    'two casts that are each high in one',
    [
      [0.5, 1505],
      [0.65, 1490],
    ],
    'hot',
  ],
  ['silicon over twice the median', [[1.05, 1490]], 'hot'],
  ['1,429 °C', [[0.5, 1429]], 'chilled'],
  ['1,430 °C', [[0.5, 1430]], 'normal'],
  [
    'silicon that arrives without a temperature after a chilled cast',
    [
      [0.5, 1420],
      [0.5, null],
    ],
    'chilled',
  ],
  [
    'a temperature that arrives before silicon after a very low silicon',
    [
      [0.2, 1490],
      [null, 1490],
    ],
    'cold',
  ],
])('classifies %s', (_, casts, expectedState) => {
  expect(classifyCasts(casts).state).toBe(expectedState);
});

it.each([
  [[0.5, 1490], 'stale'],
  [[0.65, 1505], 'stale'],
  [[0.35, 1475], 'cold'],
  [[0.5, 1420], 'chilled'],
])('classifies %j after more than 4 h as %s', (cast, expectedState) => {
  expect(classifyCasts([cast], { ageH: 4.1 }).state).toBe(expectedState);
});

it('returns no normal state for a cast that is later than the clock', () => {
  expect(classifyCasts([[0.5, 1490]], { ageH: -1 }).state).toBe('stale');
});

it('uses the specification with 23 earlier casts', () => {
  expect(classifyCasts([[0.35, 1475]], { history: HISTORY.slice(-23) })).toMatchObject({
    state: 'normal',
    usualRanges: { siPct: { min: 0.3, isFromHistory: false } },
  });
});

it('returns 31.2 charges and 6.02 h for the example charge at 5,000 t/d', () => {
  const transit = calculateBurdenTransit(
    { materials: EXAMPLE_A.materials, hotMetalT: 40.27 },
    1870,
    5000 / 24,
  );

  expect(transit).toEqual({ chargeCount: expect.closeTo(31.15, 1), transitH: expect.closeTo(6.02, 2) });
});
