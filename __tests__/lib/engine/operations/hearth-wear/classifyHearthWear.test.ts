import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import {
  BOTTOM_POINT,
  createPastHigh,
  createWearReading,
  LONE_POINT,
  START_MS,
  WALL_POINT,
} from '@/__tests__/support/wearModels';
import { MS_PER_DAY, MS_PER_HOUR } from '@/lib/core/constants';
import { classifyHearthWear } from '@/lib/engine/operations/hearth-wear/classifyHearthWear';
import { EMPTY_WEAR_HISTORY, extendWearHistory } from '@/lib/engine/operations/hearth-wear/wearHistory';
import {
  calculateGradeLimits,
  WALL_LIMITS,
  WEAR_LEVELS,
} from '@/lib/engine/operations/hearth-wear/wearLimits';

const LIMITS = {
  ...WALL_LIMITS,
  ...calculateGradeLimits({ radiusM: 6.4, layers: WALL_POINT.lining.layers.slice(0, 1) }),
};
const MILD_HIGH = createPastHigh(230, 370);
const STEADY = [createWearReading(0, 150, 240), createWearReading(1, 151, 242)];

function classifyReadings(readings, { point = WALL_POINT, ageH = 0, lastRoundMs = 0, ...record } = {}) {
  const sortedReadings = [...readings].sort((first, second) => first.atMs - second.atMs);
  const nowMs = sortedReadings.at(-1).atMs + ageH * MS_PER_HOUR;
  const history = extendWearHistory(point, EMPTY_WEAR_HISTORY, sortedReadings, nowMs);
  return classifyHearthWear(point, history, {
    limits: LIMITS,
    record: { startMs: null, measurements: [], ...record },
    lastRoundMs,
    nowMs,
  });
}

function listAlarms(readings, options) {
  return classifyReadings(readings, options).alarms.map(({ kind, level }) => `${kind} ${level}`);
}

it('is green on steady readings with a mild past high', () => {
  expect(classifyReadings([MILD_HIGH, ...STEADY]).status).toBe('green');
});

it('preserves 550 mm under 134 mm of skull after the example pair cools', () => {
  expect(classifyReadings([createPastHigh(300, 490), STEADY[0]])).toMatchObject({
    status: 'amber',
    remaining: { carbonMm: 550, wornFaceM: expect.closeTo(0.803, 3) },
    skullM: expect.closeTo(0.134, 3),
  });
});

it('rounds the example bottom down to 1,710 mm', () => {
  expect(classifyReadings([createWearReading(0, 300, 540)], { point: BOTTOM_POINT }).remaining.carbonMm).toBe(
    1710,
  );
});

it('never exceeds the as-built carbon', () => {
  expect(classifyReadings([createWearReading(0, 60, 85)]).remaining).toMatchObject({
    carbonMm: 1200,
    wornFaceM: 1.5,
  });
});

it('never exceeds a measured thickness', () => {
  const measurements = [{ atMs: START_MS, carbonM: 0.385 }];

  expect(classifyReadings([MILD_HIGH, ...STEADY], { measurements })).toMatchObject({
    status: 'red',
    remaining: { carbonMm: 380, source: 'measurement' },
  });
});

it('displays no carbon without a usable reading', () => {
  expect(classifyReadings([createWearReading(0, 0, 0)]).remaining).toBeNull();
});

describe('history', () => {
  it.each([
    ['no past high', STEADY, {}],
    ['a past high without its cold sensor', [createPastHigh(null, 370), ...STEADY], {}],
    ['a gap of eight days after the past high', [MILD_HIGH, ...STEADY, createWearReading(9, 150, 240)], {}],
    ['a blow-in a month before the first reading', STEADY, { startMs: START_MS - 30 * MS_PER_DAY }],
    [
      'a blow-in that earlier readings contradict',
      [createWearReading(-60, 150, 245), ...STEADY],
      { startMs: START_MS },
    ],
  ])('is incomplete with %s', (_, readings, options) => {
    expect(classifyReadings(readings, options).isHistoryComplete).toBe(false);
  });

  it('is complete when the readings start with the lining', () => {
    expect(classifyReadings(STEADY, { startMs: START_MS }).isHistoryComplete).toBe(true);
  });
});

it.each([
  ['newHigh amber', [createWearReading(0, 229, 368), createWearReading(1, 231, 372)]],
  ['dailyRiseC amber', [STEADY[0], createWearReading(1, 165, 265)]],
  ['dailyRiseC red', [STEADY[0], createWearReading(1, 185, 295)]],
  ['dailyRiseC red', [STEADY[0], createWearReading(0.5, 170, 270), createWearReading(1, 185, 295)]],
  ['shellC red', [createWearReading(0, 150, 240, { shellC: 125 }), STEADY[1]]],
  ['fluxKwPerM2 stop', [createWearReading(0, 150, 240, { staveFluxKwPerM2: 40 })]],
  ['coldFaceC amber', [createWearReading(0, 340, 400)]],
  ['molten stop', [createWearReading(0, 700, 1150)]],
  ['lostAfterRise red', [STEADY[0], createWearReading(1, 158, 255), createWearReading(2, 160, null)]],
  ['airGap amber', [...STEADY, createWearReading(40, 200, 288)]],
])('raises %s', (alarm, readings) => {
  expect(listAlarms([MILD_HIGH, ...readings])).toContain(alarm);
});

it('is red when a rising point is left out of the next rounds', () => {
  const readings = [MILD_HIGH, STEADY[0], createWearReading(1, 158, 255)];

  expect(classifyReadings(readings, { ageH: 25, lastRoundMs: START_MS + 2 * MS_PER_DAY }).status).toBe('red');
});

it('preserves a sensor that was lost after a rise red for weeks', () => {
  const deadReadings = Array.from({ length: 20 }, (_, day) =>
    createWearReading(day + 2, 160 + (day % 2), null),
  );

  expect(
    classifyReadings([MILD_HIGH, STEADY[0], createWearReading(1, 158, 255), ...deadReadings]).status,
  ).toBe('red');
});

it.each([
  ['unchanged', [0, 1, 2, 3].map((day) => createWearReading(day, 150 + day, 240))],
  ['jump', [createWearReading(0, 200, 320), STEADY[1]]],
  ['fluxMismatch', [createWearReading(0, 150, 240, { staveFluxKwPerM2: 4 })]],
])('is not green with the fault %s', (fault, readings) => {
  expect(classifyReadings([MILD_HIGH, ...readings])).toMatchObject({ status: null, faults: [fault] });
});

it('is not green while the hot sensor rises over 10 °C a day', () => {
  expect(classifyReadings([MILD_HIGH, STEADY[0], createWearReading(1, 158, 252)])).toMatchObject({
    status: null,
    isChanging: true,
  });
});

it.each([24.1, -1])('is not green %f h after the last reading', (ageH) => {
  expect(classifyReadings([MILD_HIGH, ...STEADY], { ageH }).status).toBeNull();
});

it('preserves red while the point is unread', () => {
  expect(classifyReadings([MILD_HIGH, STEADY[0], createWearReading(1, 185, 295)], { ageH: 500 }).status).toBe(
    'red',
  );
});

it('displays no skull near a stop', () => {
  expect(
    classifyReadings([createPastHigh(300, 490), createWearReading(0, 150, 240, { isNearStop: true })]).skullM,
  ).toBeNull();
});

describe('properties', () => {
  const pointArbitrary = fc.constantFrom(WALL_POINT, BOTTOM_POINT, LONE_POINT);
  const anyTemperature = fc.option(fc.integer({ min: 0, max: 1400 }), { freq: 8 });
  const anyReading = fc
    .tuple(
      fc.integer({ min: -400, max: 400 }),
      anyTemperature,
      anyTemperature,
      fc.option(fc.integer({ min: 0, max: 60 }), { freq: 2 }),
    )
    .map(([hour, coldC, hotC, staveFluxKwPerM2]) =>
      createWearReading(hour / 24, coldC, hotC, { staveFluxKwPerM2 }),
    );
  /** Daily readings of a working pair that never rises. */
  const soundReadings = (maxColdC) =>
    fc
      .tuple(fc.integer({ min: 110, max: maxColdC }), fc.integer({ min: 1, max: 12 }))
      .map(([coldC, dayCount]) =>
        Array.from({ length: dayCount }, (_, day) =>
          createWearReading(day, coldC - day, Math.round(1.6 * coldC) - day),
        ),
      );
  const failSensor = fc.constantFrom(
    () => ({ hotC: null }),
    () => ({ hotC: 0 }),
    () => ({ coldC: null }),
    () => ({ coldC: 0 }),
    ({ coldC }) => ({ hotC: coldC + 5 }),
    ({ coldC, hotC }) => ({ coldC: hotC, hotC: coldC }),
    ({ hotC }) => ({ hotC: hotC - 50 }),
  );
  const getRank = ({ level }) => WEAR_LEVELS.indexOf(level);

  function appendFailure(readings, failure) {
    const last = readings.at(-1);
    return [...readings, { ...last, ...failure(last), atMs: last.atMs + MS_PER_DAY }];
  }

  it('never raises the remaining carbon with an added reading', () => {
    let resultCount = 0;
    fc.assert(
      fc.property(
        pointArbitrary,
        fc.array(anyReading, { minLength: 1, maxLength: 6 }),
        anyReading,
        (point, readings, added) => {
          const before = classifyReadings(readings, { point }).remaining;
          if (!before) return;
          resultCount += Number(before.carbonMm > 0);
          expect(classifyReadings([...readings, added], { point }).remaining.carbonMm).toBeLessThanOrEqual(
            before.carbonMm,
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 400 },
    );

    expect(resultCount).toBeGreaterThan(100);
  });

  it('never raises the remaining carbon with a failed sensor', () => {
    fc.assert(
      fc.property(soundReadings(600), failSensor, (readings, failure) => {
        expect(classifyReadings(appendFailure(readings, failure)).remaining.carbonMm).toBeLessThanOrEqual(
          classifyReadings(readings).remaining.carbonMm,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never is green with a failed sensor', () => {
    let greenCount = 0;
    fc.assert(
      fc.property(soundReadings(220), failSensor, (readings, failure) => {
        greenCount += Number(classifyReadings([MILD_HIGH, ...readings]).status === 'green');
        expect(classifyReadings([MILD_HIGH, ...appendFailure(readings, failure)]).status).not.toBe('green');
      }),
      PROPERTY_OPTIONS,
    );

    expect(greenCount).toBeGreaterThan(80);
  });

  it('never lowers the level with a failed sensor', () => {
    let alarmCount = 0;
    fc.assert(
      fc.property(soundReadings(600), failSensor, (readings, failure) => {
        const rank = getRank(classifyReadings(readings));
        alarmCount += Number(rank >= 0);
        expect(getRank(classifyReadings(appendFailure(readings, failure)))).toBeGreaterThanOrEqual(rank);
      }),
      PROPERTY_OPTIONS,
    );

    expect(alarmCount).toBeGreaterThan(40);
  });

  it('never is green with an incomplete history', () => {
    let greenCount = 0;
    fc.assert(
      fc.property(soundReadings(220), (readings) => {
        greenCount += Number(classifyReadings([MILD_HIGH, ...readings]).status === 'green');
        expect(classifyReadings(readings).status).not.toBe('green');
      }),
      PROPERTY_OPTIONS,
    );

    expect(greenCount).toBeGreaterThan(80);
  });

  it('builds the same history reading by reading as at once', () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        fc.uniqueArray(anyReading, { selector: ({ atMs }) => atMs, minLength: 5, maxLength: 40 }),
        (point, readings) => {
          const extendHistory = (history, added) => extendWearHistory(point, history, added, Infinity);
          readings.sort((first, second) => first.atMs - second.atMs);

          expect(
            readings.reduce((history, reading) => extendHistory(history, [reading]), EMPTY_WEAR_HISTORY),
          ).toEqual(extendHistory(EMPTY_WEAR_HISTORY, readings));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
