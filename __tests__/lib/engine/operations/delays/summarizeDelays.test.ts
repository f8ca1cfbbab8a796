import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { MS_PER_HOUR } from '@/lib/core/constants';
import {
  addBlastTime,
  addDelaySummaries,
  calculateUtilization,
  getLostHours,
  overrideBlastOffHours,
  summarizeDelays,
} from '@/lib/engine/operations/delays/summarizeDelays';

const DAY = { startMs: 0, endMs: 24 * MS_PER_HOUR };

function createInterval(startH, endH, cause = 'tuyere', flowFraction = 0) {
  return {
    startMs: startH * MS_PER_HOUR,
    endMs: endH * MS_PER_HOUR,
    cause,
    flowFraction,
    isBlastOff: flowFraction === 0,
  };
}

it('counts only the part of a delay that is inside the period', () => {
  expect(summarizeDelays([createInterval(22, 27)], DAY).blastOffH).toBe(2);
});

it('counts a stop that two phones logged once', () => {
  expect(summarizeDelays([createInterval(2, 4), createInterval(2.5, 4.5)], DAY).blastOffH).toBe(2.5);
});

it('replaces reduced blast with the stop inside it', () => {
  expect(
    summarizeDelays([createInterval(0, 6, 'stoves', 0.5), createInterval(2, 4)], DAY).lostHoursByCause,
  ).toEqual({ stoves: 2, tuyere: 2 });
});

it('attributes entered hours beyond the log to the cause "other"', () => {
  expect(overrideBlastOffHours([createInterval(2, 4)], DAY, 5).lostHoursByCause).toEqual({
    tuyere: 2,
    other: 3,
  });
});

it('shortens each stop when fewer hours are entered', () => {
  expect(overrideBlastOffHours([createInterval(2, 4), createInterval(6, 8, 'ladles')], DAY, 1)).toMatchObject(
    { blastOffH: 1, externalOffH: 0.5 },
  );
});

it('returns no utilization for a day of planned stop', () => {
  expect(calculateUtilization(summarizeDelays([createInterval(0, 24, 'planned')], DAY))).toBeNull();
});

it('splits any delays between two periods without losing hours', () => {
  let lossCount = 0;
  const interval = fc
    .tuple(fc.nat(30), fc.nat(10), fc.constantFrom(0, 0.4, 0.9))
    .map(([startH, hours, fraction]) => createInterval(startH, startH + hours, 'other', fraction));
  fc.assert(
    fc.property(fc.array(interval, { maxLength: 6 }), fc.nat(24), (intervals, splitH) => {
      const halves = [
        { ...DAY, endMs: splitH * MS_PER_HOUR },
        { ...DAY, startMs: splitH * MS_PER_HOUR },
      ];
      const lostH = getLostHours(summarizeDelays(intervals, DAY));
      if (lostH > 0) lossCount += 1;
      expect(
        getLostHours(addDelaySummaries(halves.map((half) => summarizeDelays(intervals, half)))),
      ).toBeCloseTo(lostH, 9);
    }),
    PROPERTY_OPTIONS,
  );
  expect(lossCount).toBeGreaterThan(50);
});

it.each([
  ['a stop', [createInterval(2, 5)], 9],
  ['half blast', [createInterval(2, 6, 'other', 0.5)], 8],
  ['half blast that outlasts it', [createInterval(4, 20, 'other', 0.5)], 8],
  ['a stop after its end', [createInterval(7, 9)], 6],
])('extends 6 h on blast through %s', (_, slowdowns, expectedH) => {
  expect(addBlastTime(0, 6 * MS_PER_HOUR, slowdowns) / MS_PER_HOUR).toBe(expectedH);
});
