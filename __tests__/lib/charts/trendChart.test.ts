import { buildTrendChart, buildTrendFrame, findTouchedPoint } from '@/lib/charts/buildTrendChart';
import { buildTrendSparkline } from '@/lib/charts/buildTrendSparkline';
import { decimateTrendPoints } from '@/lib/charts/trendModel';
import {
  createCustomTrendRange,
  createTrendRange,
  formatTrendRange,
  panTrendRange,
  stepTrendRange,
} from '@/lib/charts/trendRange';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';

const JANUARY = createTrendRange('month', new Date(2027, 0, 31).getTime());

function createHourlyPoints(count, getValue = (index) => 1490 + (index % 7)) {
  return Array.from({ length: count }, (_, index) => ({
    atMs: JANUARY.startMs + index * MS_PER_HOUR,
    value: getValue(index),
  }));
}

function createTrend(points, overrides = {}) {
  return {
    label: 'Temperature',
    unit: '°C' as const,
    decimals: 0,
    points,
    maxGapMs: 4 * MS_PER_HOUR,
    ...overrides,
  };
}

const listTexts = (drawing) => drawing.shapes.filter(({ kind }) => kind === 'text').map(({ text }) => text);

describe('decimateTrendPoints', () => {
  it('returns at most two points per column', () => {
    const [segment] = decimateTrendPoints(createHourlyPoints(15_000), 50 * MS_PER_HOUR, Infinity);

    expect(segment.length).toBeLessThanOrEqual(602);
  });

  it('retains a single spike', () => {
    const points = createHourlyPoints(15_000, (index) => (index === 7777 ? 1400 : 1490));

    expect(decimateTrendPoints(points, 50 * MS_PER_HOUR, Infinity)[0]).toContain(points[7777]);
  });

  it('splits the line at a gap', () => {
    const points = createHourlyPoints(20).filter((_, index) => index < 5 || index >= 12);

    expect(decimateTrendPoints(points, 1, 4 * MS_PER_HOUR).map(({ length }) => length)).toEqual([5, 8]);
  });
});

describe('buildTrendChart', () => {
  it('fits the value axis to a line, without zero', () => {
    const { yScale } = buildTrendFrame(createTrend(createHourlyPoints(100)), JANUARY, 320);

    expect(yScale.domain()[0]).toBeGreaterThan(1480);
  });

  it('starts bars at zero', () => {
    const trend = createTrend([{ atMs: JANUARY.startMs + MS_PER_DAY / 2, value: 4600 }], {
      isDaily: true,
      hasBars: true,
    });

    expect(buildTrendFrame(trend, JANUARY, 320).yScale.domain()[0]).toBe(0);
  });

  it('labels a month by its weeks', () => {
    expect(listTexts(buildTrendChart(createTrend(createHourlyPoints(100)), JANUARY, 324))).toEqual(
      expect.arrayContaining(['1 Jan', '8 Jan', '15 Jan', '22 Jan']),
    );
  });

  it('states that a range has no values', () => {
    expect(buildTrendChart(createTrend([]), JANUARY, 320).description).toBe(
      'Trend of Temperature, January 2027: no values',
    );
  });

  it('draws a sparkline of one point with finite coordinates', () => {
    expect(JSON.stringify(buildTrendSparkline(createTrend(createHourlyPoints(1)), 80))).not.toMatch(
      /NaN|null/,
    );
  });
});

describe('findTouchedPoint', () => {
  it('prefers a spike at the height of the touch', () => {
    const points = createHourlyPoints(700, (index) => (index === 350 ? 1400 : 1490));
    const frame = buildTrendFrame(createTrend(points), JANUARY, 320);

    const touch = { x: (frame.plotWidth * 356) / 744, y: frame.yScale(1405) };

    expect(findTouchedPoint(points, frame, touch)).toBe(points[350]);
  });
});

describe('trend ranges', () => {
  it('steps from one calendar month to the next', () => {
    expect(formatTrendRange(stepTrendRange(JANUARY, 1))).toBe('February 2027');
  });

  it('pans no further than today', () => {
    const range = panTrendRange(JANUARY, 20, new Date(2027, 1, 3, 10).getTime());

    expect(formatTrendRange(range)).toBe('4 Jan – 3 Feb 2027');
  });

  it('orders the dates of a custom range', () => {
    const range = createCustomTrendRange(new Date(2027, 0, 9).getTime(), new Date(2026, 11, 30).getTime());

    expect(formatTrendRange(range)).toBe('30 Dec 2026 – 9 Jan 2027');
  });
});
