import { MS_PER_HOUR } from '@/lib/core/constants';
import { classifyWaterLoop } from '@/lib/engine/operations/cooling/classifyWaterLoop';
import { calculateLeakCokeRate, calculateLeakRate } from '@/lib/engine/operations/cooling/leakBalance';

const LOOP = { volumeM3: 400, tankAreaM2: 3, normalLossKgPerH: 0 };

function createReading(hour, makeUpTotalM3, fields = {}) {
  const flags = { isRestart: false, isBlastOff: false, hasLeakSigns: false };
  return {
    atMs: hour * MS_PER_HOUR,
    levelM: 1.5,
    temperatureC: 38,
    makeUpTotalM3,
    drainedM3: 0,
    ...flags,
    ...fields,
  };
}

function classifyReadings(readings, loop = LOOP) {
  return classifyWaterLoop(loop, readings, readings.at(-1).atMs);
}

function createSteadyLeak(leakKgPerH, intervalH, intervalCount) {
  return Array.from({ length: intervalCount + 1 }, (_, index) =>
    createReading(index * intervalH, (index * intervalH * leakKgPerH) / 997),
  );
}

const EXAMPLE = [createReading(0, 0), createReading(8, 1.2, { temperatureC: 41 })];

it('drops 200 ± 17 kg/h while warming by 3 °C and taking 1.2 m³ in 8 h', () => {
  expect(calculateLeakRate(LOOP, EXAMPLE)).toMatchObject({
    lossKgPerH: expect.closeTo(200, 0),
    uncertaintyKgPerH: expect.closeTo(17, 0),
  });
});

it('drops nothing when cooling by 3 °C drops the level 137 mm', () => {
  const readings = [createReading(0, 0, { temperatureC: 41 }), createReading(8, 0, { levelM: 1.5 - 0.137 })];

  expect(calculateLeakRate(LOOP, readings).lossKgPerH).toBeCloseTo(0, 0);
});

it('costs 0.9 kg/t of coke for 200 kg/h at 4,950 t/d', () => {
  expect(calculateLeakCokeRate(200, 4950)).toBeCloseTo(0.9, 1);
});

it.each([
  ['a lower level', { levelM: 1.4 }, 1],
  ['warmer water', { temperatureC: 43 }, 1],
  ['more make-up', { makeUpTotalM3: 2 }, 1],
  ['drained water', { drainedM3: 0.5 }, -1],
])('moves the loss with %s', (_, fields, sign) => {
  const { lossKgPerH } = calculateLeakRate(LOOP, [EXAMPLE[0], { ...EXAMPLE[1], ...fields }]);

  expect(Math.sign(lossKgPerH - calculateLeakRate(LOOP, EXAMPLE).lossKgPerH)).toBe(sign);
});

it.each([
  ['amber', 'loss', EXAMPLE],
  ['red', 'rate', createSteadyLeak(520, 2, 1)],
  ['red', 'accumulated', createSteadyLeak(200, 8, 3)],
  ['red', 'blastOff', [EXAMPLE[0], { ...EXAMPLE[1], isBlastOff: true }]],
  ['red', 'signs', [createReading(0, 0, { hasLeakSigns: true })]],
  ['amber', 'gain', [createReading(0, 0), createReading(8, 0, { levelM: 1.7 })]],
])('is %s for the reason %s', (status, reason, readings) => {
  const condition = classifyReadings(readings);

  expect([condition.status, condition.reasons[0]]).toEqual([status, reason]);
});

it('subtracts the normal loss', () => {
  expect(classifyReadings(EXAMPLE, { ...LOOP, normalLossKgPerH: 190 }).status).toBe('green');
});

it('is not green when the interval is too short to detect 250 kg/h', () => {
  expect(classifyReadings(createSteadyLeak(0, 1, 1))).toMatchObject({
    status: null,
    balance: { outcome: 'tooShort' },
  });
});

it('detects a slow leak that hourly intervals cannot resolve', () => {
  expect(classifyReadings(createSteadyLeak(60, 1, 10)).status).toBe('amber');
});

it('preserves red after a restart until a new balance exists', () => {
  expect(
    classifyReadings([...createSteadyLeak(600, 2, 1), createReading(3, 0, { isRestart: true })]).status,
  ).toBe('red');
});

it('clears red on the first tight balance after a restart', () => {
  const readings = [
    ...createSteadyLeak(600, 2, 1),
    createReading(3, 0, { isRestart: true }),
    createReading(11, 0),
  ];

  expect(classifyReadings(readings).status).toBe('green');
});

it('is not green outside the range of the density fit', () => {
  const readings = [0, 8].map((hour) => createReading(hour, 0, { temperatureC: 80 }));

  expect(classifyReadings(readings).status).toBeNull();
});

it('is not green over 24 h after its last reading', () => {
  expect(classifyWaterLoop(LOOP, createSteadyLeak(0, 8, 1), 33 * MS_PER_HOUR).status).toBeNull();
});
