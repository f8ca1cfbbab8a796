import { createOverride, evaluateBlowDown, evaluateBlowIn } from '@/__tests__/fixtures/planExamples';
import { buildBlowDownTimeline } from '@/lib/features/planners/blow-down/blowDownTimeline';
import { buildBlowInTimeline, listHoldPoints } from '@/lib/features/planners/blow-in/blowInTimeline';
import { formatClockTime } from '@/lib/features/planners/common/planTime';

function listActions(buildTimeline, { plan, values, result }) {
  return buildTimeline({ ...plan, values }, result).flatMap((entry) => entry.actions);
}

it.each([
  [/^Connect the gas/, 'Only with O₂ below 0.6\u00A0% and a passed gas test.'],
  [/^Open \d/, 'Only after a dry, hot cast.'],
])('states the blow-in action %s with its condition', (titlePattern, expectedDetail) => {
  const actions = listActions(buildBlowInTimeline, evaluateBlowIn()).filter(({ title }) =>
    titlePattern.test(title),
  );

  expect(new Set(actions.map((action) => action.detail))).toEqual(new Set([expectedDetail]));
});

it('moves the gas test past a planned stop', () => {
  const { plan, values, result } = evaluateBlowIn({ overrides: [createOverride('blastNm3min', 4, 0)] });

  const { actions } = buildBlowInTimeline({ ...plan, values }, result)[5];

  expect(actions.map((action) => action.title)).toContain('Connect the gas if it passes');
});

it('states the start of coal as a condition', () => {
  const { plan, values, result, basis } = evaluateBlowIn();

  expect(listHoldPoints({ ...plan, values }, result, basis)[2].detail).toMatch(/^Only with blast above 950/);
});

it('shuts the sprays before a stop in the middle of a blow-down', () => {
  const example = evaluateBlowDown({ overrides: [createOverride('blastNm3min', 6, 0)] });

  const titles = listActions(buildBlowDownTimeline, example).map((action) => action.title);

  expect(titles.join('|')).toContain('Shut and isolate the sprays first|Blast off');
});

it('counts a clock time back across midnight', () => {
  expect(formatClockTime(new Date(2027, 2, 10, 4, 0).toISOString(), -5.25)).toBe('9 Mar 22:45');
});
