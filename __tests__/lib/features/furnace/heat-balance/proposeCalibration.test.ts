import fc from 'fast-check';
import { patchMaterials } from '@/__tests__/fixtures/fuelExamples';
import { createInputsArbitrary, listNonFinitePaths } from '@/__tests__/support/inputArbitraries';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { createSampleFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { listBlastAdvice } from '@/lib/features/furnace/heat-balance/blastAdvice';
import { buildBaselineTable } from '@/lib/features/furnace/heat-balance/blastFigures';
import {
  MEASUREMENT_INPUTS,
  PERIOD_CONDITION_INPUTS,
} from '@/lib/features/furnace/heat-balance/calibrationInputs';
import { evaluateBlast } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import {
  applyCalibration,
  listCalibrationAdvice,
  proposeCalibration,
} from '@/lib/features/furnace/heat-balance/proposeCalibration';
import { getSavedMeasurements } from '@/lib/features/furnace/periods/evaluateComparison';
import { createBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';
import { periodValuesSchema } from '@/lib/storage/tables/furnace/operatingPeriods';

const sample = createSampleFurnace();
const MEASUREMENTS = { cokeKgPerThm: 395, coUtilizationPct: 47, topGasTemperatureC: 150 };

function createSettings(period) {
  const settings = createBlastSettings(sample.furnace.id);
  return { ...settings, measuredPeriod: { ...settings.measuredPeriod, ...period } };
}

function calibrateSample(period) {
  const settings = createSettings(period);
  return applyCalibration(settings, proposeCalibration(sample, settings).value, '2027-01-05T08:00:00.000Z');
}

function listChangedLabels(furnaceBurden, settings) {
  return buildBaselineTable(settings.baseline, evaluateBlast(furnaceBurden, settings).value).rows.map(
    ([label]) => label,
  );
}

it('proposes nothing without a gas measurement', () => {
  expect(proposeCalibration(sample, createSettings({ cokeKgPerThm: 395 }))).toBeNull();
});

it('reproduces the measured period, with its own blast conditions', () => {
  const settings = calibrateSample({ ...MEASUREMENTS, blastTemperatureC: 1120, oxygenEnrichmentPct: 5 });

  expect(evaluateBlast(sample, settings).value.result).toMatchObject({
    cokeKgPerThm: expect.closeTo(395, 4),
    coUtilizationPct: expect.closeTo(47, 4),
    topGasTemperatureC: expect.closeTo(150, 4),
  });
});

it('displays no change from a new baseline', () => {
  expect(listChangedLabels(sample, calibrateSample(MEASUREMENTS))).toEqual([]);
});

it('predicts about 9 kg less coke at 10 kg more coal than the period had', () => {
  const settings = calibrateSample({ ...MEASUREMENTS, coalKgPerThm: 140 });

  expect(evaluateBlast(sample, settings).value.result.cokeKgPerThm).toBeCloseTo(395 - 9, 0);
});

it('advises no change of coke at a baseline whose coke rate differs from the burden', () => {
  expect(listBlastAdvice(evaluateBlast(sample, calibrateSample(MEASUREMENTS)).value)).toEqual([]);
});

it('converts 9 kg/t of dry coke to 380 kg of wet coke in a charge of 40.27 t', () => {
  const settings = calibrateSample({ ...MEASUREMENTS, coalKgPerThm: 140 });

  expect(listBlastAdvice(evaluateBlast(sample, settings).value).at(-1).text).toMatch(/380\skg less wet coke/);
});

it('displays the change that follows from a new burden', () => {
  const burden = patchMaterials(sample, 'dolomite', { chargeKg: 2000 });

  expect(listChangedLabels(burden, calibrateSample(MEASUREMENTS))).toEqual(
    expect.arrayContaining(['Coke, kg/t', 'Flux, kg/t', 'Slag, kg/t']),
  );
});

it('prefers CO utilization to the blast meter', () => {
  const withMeter = proposeCalibration(sample, createSettings({ ...MEASUREMENTS, airNm3min: 5000 }));

  expect(withMeter).toEqual(proposeCalibration(sample, createSettings(MEASUREMENTS)));
});

it('reports a blast meter that disagrees with the gas analysis', () => {
  const settings = createSettings({ ...MEASUREMENTS, airNm3min: 5000 });

  expect(listCalibrationAdvice(proposeCalibration(sample, settings).value, settings.measuredPeriod)).toEqual([
    { tone: 'amber', text: expect.stringMatching(/meter reads .* above/) },
  ]);
});

it.each([
  [{ coUtilizationPct: 56 }, /CO utilisation is too high/],
  [{ cokeKgPerThm: 300 }, /coke rate is too low/],
  [{ topGasTemperatureC: 600 }, /Top gas temperature is too high/],
])('reports the likely input of the impossible measurement %j', (measurement, expectedMessage) => {
  expect(proposeCalibration(sample, createSettings({ ...MEASUREMENTS, ...measurement })).error).toMatch(
    expectedMessage,
  );
});

it('returns no non-finite number across the input ranges', () => {
  fc.assert(
    fc.property(createInputsArbitrary({ ...MEASUREMENT_INPUTS, ...PERIOD_CONDITION_INPUTS }), (period) => {
      const settings = createSettings({
        ...period,
        cokeKgPerThm: period.cokeKgPerThm ?? 395,
        airNm3min: period.airNm3min ?? 3800,
      });

      expect(listNonFinitePaths(proposeCalibration(sample, settings))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('fits a second calibration at the coal rate of that time', () => {
  const sample = createSampleFurnace();
  function calibrateAt(furnaceBurden, baseSettings, cokeKgPerThm) {
    const settings = {
      ...baseSettings,
      measuredPeriod: { ...baseSettings.measuredPeriod, cokeKgPerThm, coUtilizationPct: 47 },
    };
    return applyCalibration(
      settings,
      proposeCalibration(furnaceBurden, settings).value,
      '2027-01-01T00:00:00.000Z',
    );
  }
  const moreCoal = {
    ...sample,
    burden: { ...sample.burden, inputs: { ...sample.burden.inputs, coalKgPerThm: 170 } },
  };

  const settings = calibrateAt(
    moreCoal,
    calibrateAt(sample, createBlastSettings(sample.furnace.id), 395),
    380,
  );

  expect(evaluateBlast(moreCoal, settings).value.result.cokeKgPerThm).toBeCloseTo(380, 0);
});

it('loads no field that a saved period does not hold', () => {
  expect(getSavedMeasurements(periodValuesSchema.parse({ cokeKgPerThm: 380 }))).not.toHaveProperty(
    'airNm3min',
  );
});
