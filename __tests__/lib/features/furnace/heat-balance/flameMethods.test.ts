import { createBurden, evaluateDefaultBlast } from '@/__tests__/fixtures/chemistryExamples';
import { formatNumber } from '@/lib/display/formatNumber';
import { listBlastAdvice } from '@/lib/features/furnace/heat-balance/blastAdvice';
import { buildBaselineTable } from '@/lib/features/furnace/heat-balance/blastFigures';
import { evaluateBlast } from '@/lib/features/furnace/heat-balance/evaluateBlast';
import { evaluateBlastPair } from '@/lib/features/furnace/heat-balance/evaluateBlastPair';
import { proposeCalibration } from '@/lib/features/furnace/heat-balance/proposeCalibration';
import { createBlastSettings } from '@/lib/storage/tables/furnace/blastSettings';

const coalFurnace = createBurden();
const gasFurnace = {
  ...coalFurnace,
  burden: { ...coalFurnace.burden, inputs: { ...coalFurnace.burden.inputs, naturalGasKgPerThm: 30 } },
};
const settings = createBlastSettings(coalFurnace.furnace.id);

function calibrateFurnace(furnaceBurden, measurements) {
  return proposeCalibration(furnaceBurden, {
    ...settings,
    measuredPeriod: { ...settings.measuredPeriod, ...measurements },
  });
}

it.each([
  [coalFurnace, 'Flame', 2050],
  [gasFurnace, 'Raceway', 1950],
])('checks the flame against the band of its method', (furnaceBurden, label, greenMin) => {
  expect(evaluateBlast(furnaceBurden, settings).value.checks.flame).toMatchObject({
    label,
    band: { greenMin },
  });
});

it('uses the raceway balance for the current furnace when a trial adds gas', () => {
  const { currentEvaluation } = evaluateBlastPair(gasFurnace, settings, {
    furnaceBurden: coalFurnace,
    blastSettings: settings,
  });

  expect(currentEvaluation.result.flameTemperatureC).toBeCloseTo(2172, -1);
});

describe('a baseline on coal, after gas is added', () => {
  const baseline = calibrateFurnace(coalFurnace, { cokeKgPerThm: 395, coUtilizationPct: 47 }).value;
  const findFlameRow = (anyBaseline) =>
    buildBaselineTable(
      anyBaseline,
      evaluateBlast(gasFurnace, { ...settings, baseline: anyBaseline }).value,
    ).rows.find(([label]) => /^(Flame|Raceway)/.test(label));

  it('compares the two raceway temperatures', () => {
    expect(findFlameRow(baseline)[1]).toBe(formatNumber(baseline.operation.racewayTemperatureC, 0));
  });

  it('has no flame row when it was stored without a raceway temperature', () => {
    const operation = { ...baseline.operation, flameMethod: undefined, racewayTemperatureC: undefined };

    expect(findFlameRow({ ...baseline, operation })).toBeUndefined();
  });
});

it('reproduces the measured coke rate of a period with its own gas rate', () => {
  const baseline = calibrateFurnace(coalFurnace, {
    cokeKgPerThm: 365,
    coUtilizationPct: 47,
    naturalGasKgPerThm: 30,
  }).value;

  expect(evaluateBlast(gasFurnace, { ...settings, baseline }).value.result.cokeKgPerThm).toBeCloseTo(365, 3);
});

it('does not calibrate a charcoal furnace on CO utilization', () => {
  expect(
    calibrateFurnace(createBurden({ kind: 'charcoal' }), { cokeKgPerThm: 640, coUtilizationPct: 45 }),
  ).toBeNull();
});

it('has no bosh gas check until a limit is entered', () => {
  expect(evaluateBlast(coalFurnace, settings).value.checks.boshGas).toBeNull();
});

it('checks the bosh gas index against an entered limit', () => {
  const bands = { ...settings.bands, boshGasIndexMaxMPerMin: 80 };

  expect(evaluateBlast(coalFurnace, { ...settings, bands }).value.checks.boshGas.band).toEqual({
    greenMax: 80,
  });
});

it('queries hot metal carbon above saturation', () => {
  const advice = listBlastAdvice(evaluateDefaultBlast(createBurden({ inputs: { hotMetalCPct: 5.2 } })).value);

  expect(advice.at(-1).text).toMatch(/saturates this iron/);
});
