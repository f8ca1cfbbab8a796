import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import {
  createHearthLog,
  createTestCast,
  DRY_CAST,
  evaluateLog,
  getTimeMs,
  getTimestamp,
  LARGE_FURNACE,
  SMALL_FURNACE,
} from '@/__tests__/support/shiftRecords';
import { formatTime } from '@/lib/display/formatDate';
import { getCastLabel } from '@/lib/features/operations/casts/casts';

const MINUTE_MS = 60_000;

/** The hearth is dry at 12:00. */
function evaluateCast(cast, nowMs, furnaceBurden, settings = {}) {
  return evaluateLog(createHearthLog({ casts: [DRY_CAST, cast], settings, rates: [] }), nowMs, furnaceBurden);
}

function getTimeout(castFields, furnaceBurden, settings = {}) {
  const { openCasts } = evaluateCast(createTestCast(castFields), getTimeMs('14:00'), furnaceBurden, settings);
  return formatTime(openCasts[0].timeoutMs);
}

it('times out when the cast should have emptied the hearth', () => {
  // 40 t at 12:40, draining at 2 − 1 t/min. The slag is out before the iron.
  const settings = { ironFlowTPerMin: 2, slagFlowTPerMin: 1 };

  expect(getTimeout({ opened: '12:40', slag: '12:40' }, SMALL_FURNACE, settings)).toBe('13:20');
});

it('times out when a close at the last entry would be red', () => {
  // Several tapholes are red after 60 min closed. At 200 kg/t of slag, the level is red later.
  const settings = { slagKgPerThm: 200, ironFlowTPerMin: 6.3 };

  expect(getTimeout({ opened: '12:03', slag: '12:05' }, LARGE_FURNACE, settings)).toBe('13:05');
});

it('runs for 15 min after an entry on a full hearth', () => {
  expect(getTimeout({ opened: '13:30' }, LARGE_FURNACE)).toBe('13:45');
});

it('runs for 30 min after a confirmation on an empty hearth', () => {
  const castFields = { opened: '12:10', slag: '12:15', confirmedAt: getTimestamp('13:00') };

  expect(getTimeout(castFields, SMALL_FURNACE)).toBe('13:30');
});

it('times out at the longest usual cast while the level is unknown', () => {
  const log = createHearthLog({ casts: [createTestCast({ opened: '12:00' })] });

  expect(evaluateLog(log, getTimeMs('12:10')).openCasts[0].timeoutMs).toBe(getTimeMs('13:20'));
});

it('labels an overdue cast as unconfirmed', () => {
  const cast = createTestCast({ opened: '12:10', slag: '12:15' });

  expect(getCastLabel(cast, evaluateCast(cast, getTimeMs('13:15'), LARGE_FURNACE)).label).toBe('Still open?');
});

it('never returns green when an unlogged close would be red, from 15 min after the last entry', () => {
  const delays = [fc.nat(70), fc.nat(40), fc.nat(60), fc.nat(140)];
  fc.assert(
    fc.property(
      fc.constantFrom(SMALL_FURNACE, LARGE_FURNACE),
      ...delays,
      (furnaceBurden, openMin, slagMin, closeMin, waitMin) => {
        const openedMs = getTimeMs('12:00') + openMin * MINUTE_MS;
        const slagMs = openedMs + slagMin * MINUTE_MS;
        const closedMs = slagMs + closeMin * MINUTE_MS;
        const nowMs = Math.max(closedMs, slagMs + 15 * MINUTE_MS) + waitMin * MINUTE_MS;
        const openCast = createTestCast({ opened: formatTime(openedMs), slag: formatTime(slagMs) });
        const closedCast = { ...openCast, closedAt: new Date(closedMs).toISOString() };

        const statuses = [openCast, closedCast].map(
          (cast) => evaluateCast(cast, nowMs, furnaceBurden).status,
        );

        expect(statuses).not.toEqual(['green', 'red']);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
