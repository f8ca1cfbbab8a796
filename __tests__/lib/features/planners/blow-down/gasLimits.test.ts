import { createGasReading, evaluateBlowDown, matchFinding } from '@/__tests__/fixtures/planExamples';
import { listGasAdvice } from '@/lib/features/planners/blow-down/gasLimits';

function listAdvice(...gasReadings) {
  const { plan, gasBands } = evaluateBlowDown({ gasReadings });
  return listGasAdvice(plan, gasBands);
}

it.each([
  [{ hydrogenPct: 6 }, 'amber', 'leave the gas network'],
  [{ hydrogenPct: 11.96 }, 'red', 'Vent the gas'],
  [{ hydrogenPct: 15 }, 'red', 'controlled stop'],
  [{ oxygenPct: 0.6 }, 'amber', 'explosion warning'],
  [{ oxygenPct: 1 }, 'red', 'controlled stop'],
  [{ topTempC: 400 }, 'amber', 'Reduce the blast'],
  [{ topTempC: 401 }, 'red', 'Reduce the blast'],
  [{ topTempC: 199 }, 'red', 'Water is reaching the bed'],
])('returns %j in %s with "%s"', (values, tone, expectedText) => {
  expect(listAdvice(createGasReading('02:00', values))).toEqual([matchFinding(tone, expectedText)]);
});

it('accepts a reading just inside every limit', () => {
  expect(listAdvice(createGasReading('02:00', { hydrogenPct: 5.9, oxygenPct: 0.59, topTempC: 350 }))).toEqual(
    [],
  );
});

it('keeps a red O2 in force when a later reading omits O2', () => {
  const findings = listAdvice(
    createGasReading('02:00', { oxygenPct: 1.2 }),
    createGasReading('02:30', { hydrogenPct: 3 }),
  );

  expect(findings).toEqual([matchFinding('red', 'O₂')]);
});

it('orders by the time of a reading and not by the order of entry', () => {
  const findings = listAdvice(
    createGasReading('03:00', { oxygenPct: 1.2 }),
    createGasReading('02:00', { oxygenPct: 0.1 }),
  );

  expect(findings).toEqual([matchFinding('red', 'O₂')]);
});

it('classifies a lost purge as red', () => {
  expect(evaluateBlowDown({ lostSystems: ['purge'] }).findings.timeline).toEqual([
    matchFinding('red', 'Purge lost'),
  ]);
});
