import {
  calculateCokeCapacity,
  calculateGrateArea,
  calculateOvenCount,
  calculatePelletCapacity,
  calculateSinterCapacity,
  calculateStrandArea,
} from '@/lib/engine/plants/cases/plantCapacity';

const RINL_OVENS = { dryChargeT: 32, cycleH: 17, yieldFraction: 0.76, furnaceCokePct: 90 };

it.each([
  [378, 1.22, 3.64e6],
  [312, 1.15, 2.85e6],
])(
  'returns the published capacity of the %d m² RINL sinter machine within 0.5 %%',
  (areaM2, productivityTPerM2H, publishedTpy) => {
    expect(
      calculateSinterCapacity(areaM2, { productivityTPerM2H, operatingDays: 330 }) / publishedTpy,
    ).toBeCloseTo(1, 2);
  },
);

it('returns the published 2.6 Mt/y of the 342 m² Zhaofeng grate', () => {
  expect(calculatePelletCapacity(342, { grateFactorTPerM2D: 23, operatingDays: 330 }) / 1e6).toBeCloseTo(
    2.6,
    2,
  );
});

it('returns the published 3.70 Mt/y of the 335 RINL ovens within 2.5 %', () => {
  expect(Math.abs(calculateCokeCapacity(335, RINL_OVENS) / 3.7e6 - 1)).toBeLessThan(0.025);
});

it('sizes a 136 m² strand for 1.344 Mt/y', () => {
  expect(calculateStrandArea(1.344e6, { productivityTPerM2H: 1.25, operatingDays: 330 })).toBeCloseTo(136, 0);
});

it('sizes a 36 m² grate for 0.3 Mt/y', () => {
  expect(calculateGrateArea(0.3e6, { grateFactorTPerM2D: 25, operatingDays: 330 })).toBeCloseTo(36, 0);
});

it('rounds the 35.5 ovens for 0.4 Mt/y up', () => {
  expect(calculateOvenCount(0.4e6, RINL_OVENS)).toBe(36);
});
