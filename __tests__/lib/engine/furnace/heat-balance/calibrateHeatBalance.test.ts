import fc from 'fast-check';
import { EXAMPLE_C } from '@/__tests__/fixtures/fuelExamples';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { calculateHeatBalance } from '@/lib/engine/furnace/heat-balance/calculateHeatBalance';
import { calibrateHeatBalance } from '@/lib/engine/furnace/heat-balance/calibrateHeatBalance';

function solveCalibrated(measured) {
  const parameters = calibrateHeatBalance(EXAMPLE_C, measured).value;
  return calculateHeatBalance({ ...EXAMPLE_C, conditions: { ...EXAMPLE_C.conditions, ...parameters } }).value;
}

it.each([
  ['coUtilizationPct', fc.integer({ min: 40, max: 51 })],
  ['airNm3PerThm', fc.integer({ min: 900, max: 1200 })],
])('reproduces a point that is measured with %s', (gasKey, gasArbitrary) => {
  fc.assert(
    fc.property(
      fc.integer({ min: 350, max: 450 }),
      gasArbitrary,
      fc.integer({ min: 90, max: 300 }),
      (cokeKgPerThm, gasValue, topGasTemperatureC) => {
        expect(
          solveCalibrated({ cokeKgPerThm, gas: { [gasKey]: gasValue }, topGasTemperatureC }),
        ).toMatchObject({
          cokeKgPerThm: expect.closeTo(cokeKgPerThm, 4),
          [gasKey]: expect.closeTo(gasValue, 4),
          topGasTemperatureC: expect.closeTo(topGasTemperatureC, 4),
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('recovers the parameters of example C from its results', () => {
  const measured = {
    cokeKgPerThm: 383.1,
    gas: { coUtilizationPct: (100 * 21.25) / (24.55 + 21.25) },
    topGasTemperatureC: 186,
  };

  expect(calibrateHeatBalance(EXAMPLE_C, measured).value).toEqual({
    shaftEfficiencyPct: expect.closeTo(90, 0),
    lowerHeatLossMjPerThm: expect.closeTo(400, -1),
    upperHeatLossMjPerThm: expect.closeTo(200, -1),
  });
});

it.each([
  ['tooMuchGasReduction', 65],
  ['tooLittleGasReduction', 15],
])('fails with %s at a utilization of %d per cent', (error, coUtilizationPct) => {
  const measured = { cokeKgPerThm: 420, gas: { coUtilizationPct }, topGasTemperatureC: null };

  expect(calibrateHeatBalance(EXAMPLE_C, measured)).toEqual({ isOk: false, error });
});
