import { MS_PER_HOUR } from '@/lib/core/constants';
import { QUADRANTS } from '@/lib/engine/operations/cooling/coolingZones';
import { assessQuadrantAsymmetry, findWallPatterns } from '@/lib/engine/operations/cooling/findWallPatterns';

const NORMAL = [28, 26, 27, 30];

/** `rounds` are oldest first, each with its age in hours and four fluxes. */
function listPatterns(rounds) {
  return findWallPatterns(
    QUADRANTS.map((quadrant, index) => ({
      zone: 'belly',
      quadrant,
      areaM2: 10,
      samples: rounds.map(([ageH, fluxes]) => ({
        atMs: -ageH * MS_PER_HOUR,
        loadKw: 10 * fluxes[index],
        isUpperEnd: false,
      })),
    })),
  );
}

function createDailyRounds(lastDays, normalDayCount = 30) {
  const days = [...Array(normalDayCount).fill(NORMAL), ...lastDays];
  return days.map((fluxes, index) => [24 * (days.length - 1 - index), fluxes]);
}

it('returns 0.43 for the third of 28, 26, 12 and 30', () => {
  expect(assessQuadrantAsymmetry([28, 26, 12, 30])[2]).toBeCloseTo(0.43, 2);
});

it('finds nothing on an even wall', () => {
  expect(listPatterns(createDailyRounds([]))).toEqual([]);
});

it('finds a hot quadrant in a single round', () => {
  expect(listPatterns([[0, [28, 45, 27, 30]]])).toMatchObject([{ kind: 'hotQuadrant', quadrant: 'east' }]);
});

it.each([
  ['coldQuadrant', [28, 26, 12, 30]],
  ['workingWall', [45, 42, 43, 48]],
  ['inactiveWall', [14, 13, 13, 15]],
])('finds %s on the third day and not on the second', (kind, fluxes) => {
  const kindsByDay = [2, 3].map((dayCount) =>
    listPatterns(createDailyRounds(Array(dayCount).fill(fluxes))).map((pattern) => pattern.kind),
  );

  expect(kindsByDay).toEqual([[], [kind]]);
});

it('compares with no median of fewer than seven days', () => {
  expect(listPatterns(createDailyRounds(Array(3).fill([45, 42, 43, 48]), 6))).toEqual([]);
});

it('finds a spike that fades within hours', () => {
  const rounds = [...createDailyRounds([]).slice(0, -1), [4, [28, 26, 70, 30]], [0, NORMAL]];

  expect(listPatterns(rounds)).toMatchObject([{ kind: 'spike', quadrant: 'south' }]);
});
