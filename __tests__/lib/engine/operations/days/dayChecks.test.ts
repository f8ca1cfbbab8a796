import { MS_PER_HOUR } from '@/lib/core/constants';
import { detectHydrogenRise } from '@/lib/engine/operations/days/detectHydrogenRise';
import {
  calculateEnrichment,
  calculateOxygenBlown,
  calculateRecentRate,
  estimateOutputFromBlast,
} from '@/lib/engine/operations/days/outputRates';

describe('calculateRecentRate', () => {
  const day = { outputT: 4800, onBlastH: 24 };

  it('divides the summed output by the summed hours on blast', () => {
    expect(calculateRecentRate([day, day, { outputT: 3000, onBlastH: 12 }])).toBe(210);
  });

  it('returns null for two days', () => {
    expect(calculateRecentRate([day, day])).toBeNull();
  });

  it('excludes a day with an unlogged stop', () => {
    expect(calculateRecentRate([day, day, day, { outputT: 900, onBlastH: 24 }])).toBe(200);
  });
});

describe('output from blast', () => {
  it('returns the oxygen of the air and of the enrichment', () => {
    const enrichmentPct = calculateEnrichment(4000, 12_000);

    expect(calculateOxygenBlown(4000, enrichmentPct, 24)).toBeCloseTo(
      24 * (0.21 * 240_000 + 0.995 * 12_000),
      3,
    );
  });

  it('scales the recent output by the oxygen blown', () => {
    expect(
      estimateOutputFromBlast(1_100_000, Array(3).fill({ outputT: 4000, oxygenNm3: 1_000_000 })),
    ).toBeCloseTo(4400, 6);
  });
});

describe('detectHydrogenRise', () => {
  const history = [24, 48, 72].map((ageH) => ({
    atMs: -ageH * MS_PER_HOUR,
    h2Pct: 3.5,
    injectedKgPerThm: 6,
  }));
  const detectRise = (h2Pct, injectedKgPerThm = 6, readings = history) =>
    detectHydrogenRise({ atMs: 0, h2Pct, injectedKgPerThm }, readings);

  it('reports a rise of 0.9 points', () => {
    expect(detectRise(4.4)).toEqual({ h2Pct: 4.4, baselinePct: 3.5 });
  });

  it('accepts a rise of 0.8 points', () => {
    expect(detectRise(4.3)).toBeNull();
  });

  it('accepts a rise that added injection explains', () => {
    expect(detectRise(5.5, 11)).toBeNull();
  });

  it('reports a rise beyond what added injection explains', () => {
    expect(detectRise(5.5, 6.5)).not.toBeNull();
  });

  it('reports a rise when the injection is unknown', () => {
    expect(detectRise(4.4, null)).not.toBeNull();
  });

  it('excludes the last 6 h from the baseline', () => {
    const lateReadings = [1, 2, 3, 4].map((ageH) => ({
      atMs: -ageH * MS_PER_HOUR,
      h2Pct: 4.4,
      injectedKgPerThm: 6,
    }));

    expect(detectRise(4.4, 6, [...history, ...lateReadings])).not.toBeNull();
  });
});
