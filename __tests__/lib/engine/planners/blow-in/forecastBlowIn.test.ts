import { forecastBlowIn } from '@/lib/engine/planners/blow-in/forecastBlowIn';

const PLAN = { blastNm3min: [1000, 1100, 1200, 1300, 1400, 1500], firstSlagH: 2.5, firstCastH: 4.5 };

it('forecasts the plan while nothing is logged', () => {
  expect(forecastBlowIn(PLAN, []).firstCastH).toBeCloseTo(4.5, 9);
});

it('delays the first cast by the length of a stop', () => {
  expect(forecastBlowIn(PLAN, [1000, 0, 0]).firstCastH).toBeCloseTo(6.5, 9);
});

it('advances the first cast by an hour when one hour blew the volume of two', () => {
  expect(forecastBlowIn(PLAN, [2100]).firstCastH).toBeCloseTo(3.5, 9);
});

it('uses the planned blast for an hour without an entry', () => {
  expect(forecastBlowIn(PLAN, [null, null, 1200]).firstCastH).toBeCloseTo(4.5, 9);
});

it('does not move an event when the stop comes after it', () => {
  expect(forecastBlowIn(PLAN, [1000, 1100, 1200, 0]).firstSlagH).toBeCloseTo(2.5, 9);
});

it('counts a planned stop once when it is logged', () => {
  const plan = { ...PLAN, blastNm3min: [1000, 0, 1200, 1300, 1400, 1500] };

  expect(forecastBlowIn(plan, [1000, 0]).firstCastH).toBeCloseTo(4.5, 9);
});

it('counts a planned stop once when the blast before it fell short', () => {
  const plan = { ...PLAN, blastNm3min: [1000, 0, 1000, 1000, 1000, 1000] };

  expect(forecastBlowIn(plan, [900, 0]).firstCastH).toBeCloseTo(4.6, 9);
});
