import { EXAMPLE_A } from '@/__tests__/fixtures/burdenExamples';
import { EXAMPLE_C } from '@/__tests__/fixtures/fuelExamples';
import { getEffectSign, listIneffectiveKeys } from '@/__tests__/support/sensitivity';
import { calculateBurden } from '@/lib/engine/furnace/burden/calculateBurden';
import { calculateSlagProperties } from '@/lib/engine/furnace/burden/calculateSlagProperties';
import { solveBurdenFlux } from '@/lib/engine/furnace/flux/solveBurdenFlux';
import { calculateHeatBalance } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';

describe('the mass balance', () => {
  const [sinter, ...otherMaterials] = EXAMPLE_A.materials;

  it.each([
    ['fe', 'cokeKgPerThm', -1],
    ['chargeKg', 'cokeKgPerThm', -1],
    ['sio2', 'slagKgPerThm', 1],
    ['al2o3', 'slagKgPerThm', 1],
    ['cao', 'slagKgPerThm', 1],
    ['mgo', 'slagKgPerThm', 1],
  ])('responds to a higher sinter %s in %s with sign %d', (key, resultKey, expectedSign) => {
    const calculateResult = (material) =>
      calculateBurden({ ...EXAMPLE_A, materials: [material, ...otherMaterials] }).value[resultKey];

    expect(getEffectSign(sinter, key, calculateResult)).toBe(expectedSign);
  });

  it.each([
    ['coalKgPerThm', 1],
    ['otherSlagPct', 1],
    ['hotMetalSiPct', -1],
  ])('responds to a higher %s in the slag rate with sign %d', (key, expectedSign) => {
    const calculateSlagRate = (inputs) => calculateBurden(inputs).value.slagKgPerThm;

    expect(getEffectSign(EXAMPLE_A, key, calculateSlagRate)).toBe(expectedSign);
  });
});

it.each([
  ['sio2', 1],
  ['al2o3', 1],
  ['cao', -1],
  ['mgo', -1],
])('responds to more %s in the slag viscosity with sign %d', (key, expectedSign) => {
  const calculateViscosity = (slag) => calculateSlagProperties(slag).viscosityPaS;

  expect(getEffectSign({ cao: 38, sio2: 36, al2o3: 17, mgo: 9 }, key, calculateViscosity)).toBe(expectedSign);
});

it.each([
  ['b2', 'limestone', 1],
  ['mgoPct', 'dolomite', 1],
  ['al2o3CeilingPct', 'quartzite', -1],
])('responds to a higher flux target %s in %s with sign %d', (key, fluxId, expectedSign) => {
  const calculateFlux = (targets) =>
    solveBurdenFlux(EXAMPLE_A, EXAMPLE_A.materials.slice(4), targets).value[fluxId];

  expect(getEffectSign({ b2: 1.1, mgoPct: 8, al2o3CeilingPct: 17 }, key, calculateFlux)).toBe(expectedSign);
});

describe('the heat balance', () => {
  const calculateBalance = (conditions) => calculateHeatBalance({ ...EXAMPLE_C, conditions });

  it('depends on every condition', () => {
    expect(listIneffectiveKeys(EXAMPLE_C.conditions, calculateBalance)).toEqual([]);
  });

  it.each([
    ['blastTemperatureC', 'cokeKgPerThm', -1],
    ['blastTemperatureC', 'flameTemperatureC', 1],
    ['blastHumidityGPerNm3', 'cokeKgPerThm', 1],
    ['blastHumidityGPerNm3', 'flameTemperatureC', -1],
    ['oxygenEnrichmentPct', 'flameTemperatureC', 1],
    ['oxygenEnrichmentPct', 'topGasTemperatureC', -1],
    ['hotMetalTemperatureC', 'cokeKgPerThm', 1],
    ['shaftEfficiencyPct', 'cokeKgPerThm', -1],
    ['lowerHeatLossMjPerThm', 'cokeKgPerThm', 1],
    ['upperHeatLossMjPerThm', 'topGasTemperatureC', -1],
    ['coalMoisturePct', 'cokeKgPerThm', 1],
  ])('responds to a higher %s in %s with sign %d', (key, resultKey, expectedSign) => {
    const calculateResult = (conditions) => calculateBalance(conditions).value[resultKey];

    expect(getEffectSign(EXAMPLE_C.conditions, key, calculateResult)).toBe(expectedSign);
  });
});
