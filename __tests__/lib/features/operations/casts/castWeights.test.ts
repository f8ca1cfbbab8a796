import {
  createHearthLog,
  createTestCast,
  DRY_CAST,
  evaluateLog,
  getTimeMs,
} from '@/__tests__/support/shiftRecords';
import { sumBy } from '@/lib/core/arithmetic';
import { formatCastWeight, getCastWeight } from '@/lib/features/operations/casts/castWeights';

const settings = { ironFlowTPerMin: 2 };

it.each([
  ['runs empty', [{ opened: '12:10', closed: '13:30', isDry: true }]],
  ['is dry before the estimate is', [{ opened: '13:20', closed: '13:30', isDry: true }]],
  [
    'has overlapping casts',
    [
      { opened: '12:30', closed: '13:10', tapholeNo: 2 },
      { opened: '13:00', closed: '13:30', isDry: true },
    ],
  ],
])('estimates weights that add up to production when the hearth %s', (_, castFields) => {
  const casts = castFields.map(createTestCast);
  const evaluation = evaluateLog(
    createHearthLog({ settings, casts: [DRY_CAST, ...casts] }),
    getTimeMs('14:00'),
  );

  expect(sumBy(casts, (cast) => getCastWeight(cast, 'iron', evaluation))).toBeCloseTo(90);
});

it('limits an estimated weight to production after the log turns stale', () => {
  const cast = createTestCast({ opened: '12:10', closed: '13:30', isDry: true });
  const log = createHearthLog({ settings, casts: [DRY_CAST, cast] });

  expect(getCastWeight(cast, 'iron', evaluateLog(log, getTimeMs('20:00')))).toBeCloseTo(90);
});

it('returns no estimated weight for a cast before the balance window', () => {
  const evaluation = evaluateLog(createHearthLog(), getTimeMs('12:00', 13));

  expect(formatCastWeight(DRY_CAST, 'iron', evaluation)).toBe('not weighed');
});
