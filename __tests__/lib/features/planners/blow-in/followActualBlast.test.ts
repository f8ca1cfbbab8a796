import { evaluateBlowIn, matchFinding } from '@/__tests__/fixtures/planExamples';
import { createBaseline, followActualBlast } from '@/lib/features/planners/blow-in/blowInBaseline';
import { buildBlowInReport } from '@/lib/features/planners/blow-in/buildBlowInReport';

function evaluateStartedPlan(actualBlastByHour) {
  const { plan, basis, values, result } = evaluateBlowIn();
  const baseline = createBaseline(plan, basis, values, result, '2027-03-10T06:00:00.000Z');
  return evaluateBlowIn({ baseline, actualBlastByHour });
}

it('delays every cast by a stop of two hours', () => {
  const { plan, result } = evaluateStartedPlan({ 3: 0, 4: 0 });

  const delaysH = followActualBlast(plan, result).casts.map(
    (cast, index) => cast.timeH.value - result.casts[index].timeH.value,
  );

  expect(delaysH).toEqual(result.casts.map(() => expect.closeTo(2, 3)));
});

it('prints the forecast time of the first cast in the report', () => {
  const evaluation = evaluateStartedPlan({ 3: 0, 4: 0 });
  const { plan, basis, result } = evaluation;

  const { sections } = buildBlowInReport(plan, basis, evaluation, result);

  expect(sections.find(({ title }) => title.startsWith('First casts')).rows[0][1]).toBe(
    (result.firstCastH + 2).toFixed(1),
  );
});

it('returns red for an actual blast of three times rated', () => {
  expect(evaluateStartedPlan({ 2: 11_000 }).findings.timeline).toContainEqual(matchFinding('red', 'Hour 2'));
});
