import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { calculateDescentTime, listPaceIntervals } from '@/lib/engine/operations/corrections/descentPace';
import { addBlastTime } from '@/lib/engine/operations/delays/summarizeDelays';

const createDelay = (startMs, endMs, flowFraction) => ({ startMs, endMs, flowFraction });
const calculateArrival = (steps, delays, nowMs = 0) =>
  addBlastTime(0, 60, listPaceIntervals(steps, delays, nowMs));

it.each([
  ['at the reference rate', [], [], 60],
  ['after a stop of 10', [], [createDelay(20, 30, 0)], 70],
  ['at half the rate from 20', [{ atMs: 20, fraction: 0.5 }], [], 100],
  ['at twice the rate from 20', [{ atMs: 20, fraction: 2 }], [], 40],
  [
    'at half the blast and half the earlier rate',
    [{ atMs: 0, fraction: 0.5 }],
    [createDelay(20, 60, 0.5)],
    140,
  ],
  [
    'at a rate entered for the reduced blast',
    [{ atMs: 20, fraction: 0.5 }],
    [createDelay(20, 200, 0.5)],
    100,
  ],
])('returns the end of a descent of 60 %s', (_pace, steps, delays, expectedMs) => {
  expect(calculateArrival(steps, delays)).toBeCloseTo(expectedMs);
});

it('counts a rate of 0 only until now', () => {
  expect(calculateArrival([{ atMs: 20, fraction: 0 }], [], 50)).toBe(90);
});

it('returns the whole descent at the arrival time', () => {
  const time = fc.integer({ min: 0, max: 100 });
  const fraction = fc.integer({ min: 0, max: 20 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(time, fraction, time, time, time, (atMs, rateFraction, startMs, lengthMs, nowMs) => {
      const pace = listPaceIntervals(
        [{ atMs, fraction: rateFraction }],
        [createDelay(startMs, startMs + lengthMs, 0)],
        nowMs,
      );

      expect(calculateDescentTime({ startMs: 0, endMs: addBlastTime(0, 60, pace) }, pace)).toBeCloseTo(60);
    }),
    PROPERTY_OPTIONS,
  );
});
