import { getTimeMs, getTimestamp } from '@/__tests__/support/shiftRecords';
import { findTuyereAt } from '@/lib/features/operations/tuyeres/buildTuyereDrawing';
import { evaluateTuyeres } from '@/lib/features/operations/tuyeres/evaluateTuyeres';
import { listTuyereAdvice } from '@/lib/features/operations/tuyeres/tuyereAdvice';
import { createBrightRound, findObservationTimeError } from '@/lib/features/operations/tuyeres/tuyereRound';

/** Evaluates 12 tuyeres that were seen at 12:00, bright except for `observationByNumber`. */
function evaluateRound(observationByNumber, time = '12:00', tuyereCount = 12) {
  const logs = Array.from({ length: 12 }, (_, index) => ({
    tuyereNo: index + 1,
    observation: observationByNumber[index + 1] ?? 'bright',
    at: getTimestamp('12:00'),
  }));
  return evaluateTuyeres(logs, tuyereCount, getTimeMs(time));
}

it.each([
  [{}, 'green'],
  [{ 3: 'plugged' }, 'green'],
  [{ 3: 'dark' }, 'amber'],
  [{ 3: 'blocked' }, 'amber'],
  [{ 2: 'dark', 5: 'dark', 8: 'dark' }, 'amber'],
  [{ 2: 'dark', 5: 'dark', 8: 'dark', 11: 'dark' }, 'red'],
  [{ 3: 'dark', 4: 'dark' }, 'red'],
  [{ 1: 'dark', 12: 'dark' }, 'red'],
  [{ 3: 'flooded' }, 'red'],
  [{ 3: 'leaking' }, 'red'],
])('classifies the exceptions %j as %s', (observationByNumber, expectedTone) => {
  expect(evaluateRound(observationByNumber).statusLabel.tone).toBe(expectedTone);
});

it('returns no green once a round is stale', () => {
  expect(evaluateRound({}, '16:01').statusLabel).toEqual({ tone: 'neutral', label: 'Round due' });
});

it('returns no green while a tuyere is unchecked', () => {
  expect(evaluateRound({}, '12:00', 14).statusLabel).toEqual({ tone: 'neutral', label: '2 not checked' });
});

it('returns red for an old leak', () => {
  expect(evaluateRound({ 3: 'leaking' }, '23:00').statusLabel.tone).toBe('red');
});

it('excludes every marked tuyere from a bright round', () => {
  const { tuyeres } = evaluateRound(
    { 1: 'leaking', 2: 'flooded', 3: 'plugged', 4: 'dark', 5: 'blocked' },
    '12:00',
    6,
  );

  expect(createBrightRound('furnace', tuyeres).observations).toEqual({ 6: 'bright' });
});

it.each([
  ['11:55', /later observation, at 12:00/],
  ['12:30', /in the future/],
])('rejects an observation dated %s at 12:10', (time, expectedMessage) => {
  expect(
    findObservationTimeError(getTimeMs(time), { at: getTimestamp('12:00') }, getTimeMs('12:10')),
  ).toMatch(expectedMessage);
});

it('links flooding to the plans for a full and a chilled hearth', () => {
  expect(listTuyereAdvice(evaluateRound({ 3: 'flooded' }))[0].actionPlanIds).toEqual([
    'taphole-will-not-open',
    'chilled-hearth',
  ]);
});

it.each([
  [{ x: 148, y: 30 }, 1],
  [{ x: 270, y: 150 }, 4],
  [{ x: 30, y: 150 }, 10],
  [{ x: 150, y: 140 }, null],
])('maps a tap at %j to tuyere %s', (point, expectedTuyereNo) => {
  expect(findTuyereAt(point, 12, 300)).toBe(expectedTuyereNo);
});
