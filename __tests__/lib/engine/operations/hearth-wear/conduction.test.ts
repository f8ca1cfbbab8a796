import { BOTTOM_POINT, createWearReading, LONE_POINT, WALL_POINT } from '@/__tests__/support/wearModels';
import {
  analyzeWearReading,
  validateThermocoupleReadings,
} from '@/lib/engine/operations/hearth-wear/analyzeWearReading';
import {
  calculateColdFaceTemperature,
  calculateIsothermDepth,
  calculateSkullThickness,
} from '@/lib/engine/operations/hearth-wear/conduction';
import { calculateGradeLimits } from '@/lib/engine/operations/hearth-wear/wearLimits';

function createUniformLining(k0, radiusM = null) {
  return { radiusM, layers: [{ k0, k1: 0, endDepthM: 2 }] };
}

function analyzeInMm(point, coldC, hotC, fields = {}) {
  const { estimateM, lowBoundM, fluxWPerM2 } = analyzeWearReading(
    point,
    createWearReading(0, coldC, hotC, fields),
  ).isotherm;
  return { estimateMm: 1000 * estimateM, lowBoundMm: 1000 * lowBoundM, fluxWPerM2 };
}

it.each([
  ['a wall pair', WALL_POINT, 300, 490, {}, [16_730, 803, 551]],
  ['a lone sensor with a stave flux', LONE_POINT, null, 490, { staveFluxKwPerM2: 17 }, [17_000, 794, 523]],
  ['a bottom pair whose isotherm is in the cup', BOTTOM_POINT, 300, 540, {}, [6566, 2070, 1711]],
])('returns the flux, estimate and low bound of %s', (_, point, coldC, hotC, fields, expected) => {
  const { fluxWPerM2, estimateMm, lowBoundMm } = analyzeInMm(point, coldC, hotC, fields);

  expect([fluxWPerM2, estimateMm, lowBoundMm].map(Math.round)).toEqual(expected);
});

it('suggests an unworn wall of 1,329 mm from the cooled pair alone', () => {
  expect(analyzeInMm(WALL_POINT, 150, 240)).toMatchObject({
    estimateMm: expect.closeTo(1329, 0),
    fluxWPerM2: expect.closeTo(7458, 0),
  });
});

it('returns 134 mm of skull on a face worn to 803 mm', () => {
  const sensor = { depthM: 0.25, temperatureC: 240 };

  expect(1000 * calculateSkullThickness(WALL_POINT.lining, sensor, 7458, 0.803)).toBeCloseTo(134, 0);
});

it('returns a cold face of 170 °C for the wall pair', () => {
  expect(
    calculateColdFaceTemperature(WALL_POINT.lining, { depthM: 0.1, temperatureC: 300 }, 16_730),
  ).toBeCloseTo(170, 0);
});

it.each([
  ['sensor errors of 3 °C', WALL_POINT, 297, 493, 18],
  ['depth errors of 5 mm', { ...WALL_POINT, coldDepthM: 0.105, hotDepthM: 0.245 }, 300, 490, 40],
])('moves the estimate with %s', (_, point, coldC, hotC, expectedMm) => {
  expect(
    analyzeInMm(WALL_POINT, 300, 490).estimateMm - analyzeInMm(point, coldC, hotC).estimateMm,
  ).toBeCloseTo(expectedMm, 0);
});

it('moves the estimate by 106 mm with a 20 % lower conductivity beyond the hot sensor', () => {
  const getDepthMm = (factor) =>
    1000 * calculateIsothermDepth(WALL_POINT.lining, { depthM: 0.25, temperatureC: 490 }, 16_730, factor);

  expect(getDepthMm(1) - getDepthMm(0.8)).toBeCloseTo(106, 0);
});

it.each([
  ['a hotter hot sensor', WALL_POINT, 300, 520, {}],
  ['a colder cold sensor', WALL_POINT, 270, 490, {}],
  ['a shallower hot sensor', { ...WALL_POINT, hotDepthM: 0.22 }, 300, 490, {}],
  ['a deeper cold sensor', { ...WALL_POINT, coldDepthM: 0.12 }, 300, 490, {}],
  ['a smaller radius', { ...WALL_POINT, lining: { ...WALL_POINT.lining, radiusM: 3 } }, 300, 490, {}],
  ['a stave flux far above that of the pair', WALL_POINT, 300, 490, { staveFluxKwPerM2: 25 }],
])('lowers the low bound with %s', (_, point, coldC, hotC, fields) => {
  expect(analyzeInMm(point, coldC, hotC, fields).lowBoundMm).toBeLessThan(550);
});

it('lowers the low bound of a lone sensor with colder water', () => {
  expect(analyzeInMm(LONE_POINT, null, 490, { waterC: 20 }).lowBoundMm).toBeLessThan(
    analyzeInMm(LONE_POINT, null, 490).lowBoundMm,
  );
});

it.each([
  [8, [12.3, 17.5, 22.1], [182, 245, 300]],
  [15, [20.6, 28.2, 34.3], [282, 373, 446]],
  [20, [25.6, 34.1, 40.7], [342, 444, 524]],
])('derives the flux and cold-face limits of k %i', (k0, fluxes, temperatures) => {
  const { fluxKwPerM2, coldFaceC } = calculateGradeLimits(createUniformLining(k0, 6));

  expect([Object.values(fluxKwPerM2), Object.values(coldFaceC)]).toEqual([fluxes, temperatures]);
});

describe('a flat 600 mm wall of k 15', () => {
  const point = { ...WALL_POINT, lining: createUniformLining(15) };

  /** Returns the steady sensor temperatures for the resistances in m²·K/W outside and inside the carbon's cold face. */
  function calculateTemperatures(coolerResistance, liningResistance) {
    const fluxWPerM2 = (1150 - 35) / (coolerResistance + liningResistance);
    return [0.1, 0.25].map((depthM) => 35 + fluxWPerM2 * (coolerResistance + depthM / 15));
  }

  it('reads 1,250 mm, with a low bound of 776, behind 100 mm of brittle carbon', () => {
    expect(analyzeInMm(point, ...calculateTemperatures(0.012, 0.5 / 15 + 0.1 / 2))).toMatchObject({
      estimateMm: expect.closeTo(1250, 0),
      lowBoundMm: expect.closeTo(776, 0),
    });
  });

  it('still reads 600 mm with an air gap that cuts the flux to 14.5 kW/m²', () => {
    expect(analyzeInMm(point, ...calculateTemperatures(0.037, 0.04))).toMatchObject({
      estimateMm: expect.closeTo(600, 0),
      fluxWPerM2: expect.closeTo(14_500, -2),
    });
  });

  it('reads 681 mm with a hot sensor that is 30 °C low', () => {
    const [coldC, hotC] = calculateTemperatures(0.012, 0.04);

    expect(analyzeInMm(point, coldC, hotC - 30).estimateMm).toBeCloseTo(681, 0);
  });
});

describe('a refused pair', () => {
  it.each([
    ['tooClose', { ...WALL_POINT, coldDepthM: 0.21 }, 400, 490],
    ['smallDifference', WALL_POINT, 475, 490],
    ['reversed', WALL_POINT, 490, 300],
    ['differentLayers', { ...WALL_POINT, hotDepthM: 1.25 }, 100, 700],
    ['coldBelowWater', WALL_POINT, 20, 490],
    ['hotBelowWater', WALL_POINT, 300, 0],
  ])('has the fault %s', (fault, point, coldC, hotC) => {
    expect(validateThermocoupleReadings(point, createWearReading(0, coldC, hotC))).toBe(fault);
  });

  it('returns the thinner result of its two lone sensors', () => {
    const loneColdPoint = { ...LONE_POINT, hotDepthM: 0.1 };

    expect(analyzeInMm(WALL_POINT, 475, 490).lowBoundMm).toBe(
      analyzeInMm(loneColdPoint, null, 475).lowBoundMm,
    );
  });
});

it.each([
  ['the cold sensor’s depth', WALL_POINT, 700, 100],
  ['zero without a cold sensor', LONE_POINT, null, 0],
  ['zero with a failed cold sensor', WALL_POINT, 0, 0],
])('returns %s at 1,150 °C', (_, point, coldC, expectedMm) => {
  expect(analyzeInMm(point, coldC, 1150).lowBoundMm).toBe(expectedMm);
});
