import { readFileSync } from 'node:fs';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { calculateMean } from '@/lib/core/statistics';
import { FORECAST_CAST_COUNT, forecastNextCast } from '@/lib/engine/operations/analyses/forecastNextCast';

const SILICON = [0.52, 0.48, 0.55, 0.61, 0.5, 0.46, 0.53, 0.58, 0.49, 0.44, 0.36, 0.31];
const TEMPERATURES = [1494, 1490, 1497, 1503, 1492, 1487, 1495, 1500, 1491, 1484, 1475, 1468];
const EXAMPLE = SILICON.map((siPct, index) => ({
  atMs: 2 * index * MS_PER_HOUR,
  siPct,
  temperatureC: TEMPERATURES[index],
}));

describe('the worked example', () => {
  it('returns 0.384 % of silicon', () => {
    expect(forecastNextCast(EXAMPLE).siPct.center).toBeCloseTo(0.384, 3);
  });

  it('returns 1,476 °C', () => {
    expect(forecastNextCast(EXAMPLE).temperatureC.center).toBeCloseTo(1476, 0);
  });

  it('returns no range before 24 errors are known', () => {
    expect(forecastNextCast(EXAMPLE).siPct.halfWidth).toBeNull();
  });

  it('returns nothing for 11 casts', () => {
    expect(forecastNextCast(EXAMPLE.slice(1))).toEqual({ siPct: null, temperatureC: null });
  });

  it.each([
    ['siPct', 'siPct', 0.05, 0.03],
    ['siPct', 'temperatureC', 0.05, 1],
    ['temperatureC', 'temperatureC', 10, 5],
  ])('propagates a rise in the last %s into the expected %s', (inputKey, resultKey, rise, expectedRise) => {
    const last = EXAMPLE.at(-1);
    const raised = [...EXAMPLE.slice(0, -1), { ...last, [inputKey]: last[inputKey] + rise }];

    expect(
      forecastNextCast(raised)[resultKey].center - forecastNextCast(EXAMPLE)[resultKey].center,
    ).toBeCloseTo(expectedRise, 6);
  });
});

// The data's credit is in zsmk-silicon.md.
describe('1,000 analyses of a working furnace', () => {
  const samples = readFileSync('__tests__/fixtures/zsmk-silicon.csv', 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(','))
    .map(([time, si]) => ({
      atMs: Date.parse(`${time.replace(' ', 'T')}Z`),
      siPct: Number(si),
      temperatureC: null,
    }));
  const outcomes = samples.slice(1).flatMap((next, index) => {
    const forecast = forecastNextCast(
      samples.slice(Math.max(0, index + 1 - FORECAST_CAST_COUNT), index + 1),
    ).siPct;
    if (!forecast || next.atMs - samples[index].atMs > 4 * MS_PER_HOUR) return [];
    return {
      ...forecast,
      error: Math.abs(next.siPct - forecast.center),
      naiveError: Math.abs(next.siPct - samples[index].siPct),
    };
  });
  const hasHeld = ({ error, halfWidth }) => error <= halfWidth + 1e-9;

  it('returns 982 forecasts', () => {
    expect(outcomes).toHaveLength(982);
  });

  it('returns a mean absolute error of 0.0483', () => {
    expect(calculateMean(outcomes.map(({ error }) => error))).toBeCloseTo(0.0483, 4);
  });

  it('compares with 0.0520 for repeating the last cast', () => {
    expect(calculateMean(outcomes.map(({ naiveError }) => naiveError))).toBeCloseTo(0.052, 4);
  });

  it('returns a range that holds 80 % of the time', () => {
    const ranged = outcomes.filter(({ halfWidth }) => halfWidth !== null);

    expect(ranged.filter(hasHeld).length / ranged.length).toBeCloseTo(0.8, 2);
  });

  it('counts how often its own last 100 ranges held', () => {
    expect(forecastNextCast(samples).siPct).toMatchObject({
      testedCount: 100,
      heldCount: outcomes.slice(-100).filter(hasHeld).length,
    });
  });
});
