import { createGasReading, evaluateBlowDown, matchFinding } from '@/__tests__/fixtures/planExamples';
import { listCurrentGasAdvice, listGasFigures } from '@/lib/features/planners/blow-down/currentGas';

const SAFE_READING = createGasReading('02:00', { hydrogenPct: 3, oxygenPct: 0.1, topTempC: 330 });

function getTimeMs(time) {
  return Date.parse(createGasReading(time).at);
}

/** Returns the tones of H2, O2 and top temperature at `time`. */
function listTones(time, planFields) {
  const { plan, gasBands } = evaluateBlowDown({ gasReadings: [SAFE_READING], ...planFields });
  return listGasFigures(plan, gasBands, getTimeMs(time)).map((figure) => figure.status?.tone);
}

function listAdvice(time, gasReadings) {
  const { plan, gasBands } = evaluateBlowDown({ gasReadings });
  return listCurrentGasAdvice(plan, gasBands, getTimeMs(time));
}

it('keeps a safe reading green for 30 minutes', () => {
  expect(listTones('02:30')).toEqual(['green', 'green', 'green']);
});

it('classifies a safe reading as amber after 30 minutes', () => {
  expect(listTones('02:31')).toEqual(['amber', 'amber', 'amber']);
});

it('treats a reading with a future time as stale', () => {
  expect(listTones('01:00')).toEqual(['amber', 'amber', 'amber']);
});

it('displays a reading that was entered after the clock was set back', () => {
  const reading = createGasReading('01:00', { oxygenPct: 1.2 });
  const gasReadings = [SAFE_READING, { ...reading, enteredAt: reading.at }];

  expect(listTones('02:10', { gasReadings })[1]).toBe('red');
});

it('keeps a stale red reading red', () => {
  expect(listTones('09:00', { gasReadings: [{ ...SAFE_READING, oxygenPct: 1.2 }] })[1]).toBe('red');
});

it('does not refresh a quantity that the latest reading omits', () => {
  const gasReadings = [SAFE_READING, createGasReading('03:00', { hydrogenPct: 4 })];

  expect(listTones('03:00', { gasReadings })).toEqual(['green', 'amber', 'amber']);
});

it('displays H2 and O2 in red while the analyser is lost', () => {
  expect(listTones('02:00', { lostSystems: ['analyser'] })).toEqual(['red', 'red', 'green']);
});

it('displays a top temperature above the bag filter limit in amber', () => {
  expect(listTones('02:00', { options: { hasBagFilter: true } })[2]).toBe('amber');
});

it('prompts for a quantity that the log has never had', () => {
  expect(listAdvice('02:00', [{ ...SAFE_READING, oxygenPct: null }])).toEqual([
    matchFinding('amber', 'O₂: no reading'),
  ]);
});

it('returns no advice before the first reading', () => {
  expect(listAdvice('02:00', [])).toEqual([]);
});
