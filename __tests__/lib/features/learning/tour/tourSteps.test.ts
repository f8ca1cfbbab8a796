import { listRoutePatterns } from '@/__tests__/support/listRoutePatterns';
import { createTourModels } from '@/lib/features/learning/tour/createTourModels';
import { estimateCaptionDuration } from '@/lib/features/learning/tour/tourPlayback';
import { TOUR_STEPS } from '@/lib/features/learning/tour/tourSteps';

it.each(TOUR_STEPS)('links "$title" to an existing route', ({ tool }) => {
  expect(listRoutePatterns()).toContain(tool.route);
});

it('contains a plot for every facility that a step shows', () => {
  const facilityTypes = TOUR_STEPS.flatMap(({ scene }) => scene.facilityType ?? []);

  expect(createTourModels().layout.plots.map((plot) => plot.type)).toEqual(
    expect.arrayContaining(facilityTypes),
  );
});

it('contains at most three minutes of captions', () => {
  expect(estimateCaptionDuration(TOUR_STEPS.flatMap((step) => step.sentences).join(' '))).toBeLessThanOrEqual(
    180_000,
  );
});
