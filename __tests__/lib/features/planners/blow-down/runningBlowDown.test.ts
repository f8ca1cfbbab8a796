import {
  createGasReading,
  createPlanFurnace,
  createTestPlan,
  evaluateBlowDown,
  WITHOUT_ORE,
} from '@/__tests__/fixtures/planExamples';
import { startBlowDown } from '@/lib/features/planners/blow-down/blowDownBaseline';
import { listRestartFigures } from '@/lib/features/planners/blow-down/blowDownFigures';
import { buildBlowDownReport } from '@/lib/features/planners/blow-down/buildBlowDownReport';
import { evaluateBlowDownPlan } from '@/lib/features/planners/blow-down/evaluateBlowDownPlan';
import { resolvePlanBasis } from '@/lib/features/planners/common/planBasis';
import { summarizePlan } from '@/lib/features/planners/plans/summarizePlan';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
const SAFE_VALUES = { hydrogenPct: 3, oxygenPct: 0.2, topTempC: 330 };

it('retains its coke rate when the furnace’s burden changes after the start', () => {
  const { plan, basis, result } = evaluateBlowDown();
  const started = startBlowDown(plan, basis, '2027-03-10T00:00:00.000Z');

  const laterBasis = resolvePlanBasis(createPlanFurnace(WITHOUT_ORE), started.baseline).value;

  expect(evaluateBlowDownPlan(started, laterBasis, NOW_MS).outcome.value.charge.cokeKgPerThm).toEqual(
    result.charge.cokeKgPerThm,
  );
});

it('does not advise more spray while the response to O₂ shuts the sprays', () => {
  const { findings } = evaluateBlowDown({
    gasReadings: [createGasReading('11:50', { ...SAFE_VALUES, oxygenPct: 1.5, topTempC: 420 })],
  });

  expect(findings.timeline.map(({ text }) => text)).toEqual([
    expect.stringContaining('shut the sprays'),
    expect.stringContaining('Do not add spray'),
  ]);
});

it.each([
  ['a valid burden', {}],
  ['no ore in the burden', WITHOUT_ORE],
])('lists H₂ of 16 %% as a gas alarm with %s', (_name, furnaceFields) => {
  const furnace = createPlanFurnace(furnaceFields);
  const plan = createTestPlan(furnace, 'blowDown', {
    gasReadings: [createGasReading('11:50', { hydrogenPct: 16 })],
  });

  expect(summarizePlan(plan, furnace, NOW_MS).status).toEqual({ tone: 'red', label: 'Gas alarm' });
});

it('opens the report with amber when the readings are 3 h old', () => {
  const evaluation = evaluateBlowDown({
    state: 'ready',
    gasReadings: [createGasReading('09:00', SAFE_VALUES)],
  });

  const report = buildBlowDownReport(evaluation.plan, evaluation.basis, evaluation, evaluation.result);

  expect([report.subject, report.sections[1].items[0].tone]).toEqual(['BF 2 · Check gas', 'amber']);
});

it('returns half to 2.5 times the restart time after a stop of 126 h', () => {
  const { result } = evaluateBlowDown({ purpose: 'tuyere', inputs: { stopHours: 126 } });

  expect(listRestartFigures(result.restart, 126)[0]).toMatchObject({
    value: '25',
    note: 'expect 13–63\u00A0h',
  });
});
