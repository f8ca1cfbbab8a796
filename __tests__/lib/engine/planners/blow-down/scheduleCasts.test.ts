import fc from 'fast-check';
import { createOverride, evaluateBlowDown } from '@/__tests__/fixtures/planExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { sumBy } from '@/lib/core/arithmetic';
import { isCastDry } from '@/lib/engine/planners/blow-down/scheduleCasts';

function planCasts(...overrides) {
  return evaluateBlowDown({ overrides }).result?.casts;
}

function sumIron(casts) {
  return sumBy(casts, (cast) => cast.ironT) + casts.at(-1).remainder.ironT;
}

const REGULAR_CASTS = planCasts();
const DELAYED_CASTS = planCasts(createOverride('castOpenH', 2, REGULAR_CASTS[1].openH.value + 0.5));

it('runs a delayed cast until it is dry', () => {
  expect(isCastDry(DELAYED_CASTS[1])).toBe(true);
});

it('moves the cast that follows a delayed one', () => {
  expect(DELAYED_CASTS[2].openH.value).toBeGreaterThan(REGULAR_CASTS[2].openH.value);
});

it('conserves iron for any valid opening time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 0, max: 160 }), (castNumber, tenths) => {
      const casts = planCasts(createOverride('castOpenH', castNumber, tenths / 10));
      fc.pre(casts !== undefined);

      expect(sumIron(casts)).toBeCloseTo(sumIron(REGULAR_CASTS), 6);
    }),
    PROPERTY_OPTIONS,
  );
});

it('extends an early last cast until blast off', () => {
  const { castNumber, openH, closeH } = REGULAR_CASTS.at(-1);

  expect(planCasts(createOverride('castOpenH', castNumber, openH.value - 1)).at(-1).closeH).toBe(closeH);
});

it('adds iron that one cast does not tap to the next', () => {
  const casts = planCasts(createOverride('castIronT', 1, REGULAR_CASTS[0].ironT - 20));

  expect(casts[1].ironT).toBeCloseTo(REGULAR_CASTS[1].ironT + 20, 6);
});

it('counts ladles for the entered iron', () => {
  const overrides = [createOverride('castIronT', 1, 950)];

  expect(evaluateBlowDown({ inputs: { ladleCapacityT: 100 }, overrides }).result.casts[0].ladleCount).toBe(
    10,
  );
});

it('taps no more than 1 t/min × 120 min in a cast of 2 h', () => {
  const inputs = { ironFlowTPerMin: 1, castIntervalH: 2 };

  expect(evaluateBlowDown({ purpose: 'tuyere', inputs }).result.casts[0].ironT).toBeCloseTo(120, 6);
});

it('dries the hearth of a 6,000 m³ furnace at every cast before a stop', () => {
  const { casts } = evaluateBlowDown({ purpose: 'tuyere', furnace: { innerVolumeM3: 6000 } }).result;

  expect(casts.map(isCastDry)).toEqual([true, true, true]);
});
