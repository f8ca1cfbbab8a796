import {
  createHearthLog,
  createTestCast,
  DRY_CAST,
  getTimeMs,
  SMALL_FURNACE,
} from '@/__tests__/support/shiftRecords';
import { formatTime } from '@/lib/display/formatDate';
import { listHearthAlerts } from '@/lib/features/operations/hearth/hearthAlerts';

/** Lists the alerts at 60 t/h, where the clock limits come first: amber at 13:00 and red at 13:30. */
function listAlertsAt(time, settings = {}) {
  return listHearthAlerts(
    SMALL_FURNACE,
    createHearthLog({ casts: [DRY_CAST], settings }),
    getTimeMs(time),
  ).filter(({ atMs }) => atMs > getTimeMs(time));
}

it.each([
  ['12:00', ['amber 12:45', 'red 13:15', 'red 13:30']],
  ['12:50', ['amber 13:00', 'red 13:15', 'red 13:30']],
  ['13:20', ['red 13:30']],
  ['13:30', []],
  ['18:00', []],
])('schedules at %s the alerts %j', (time, expectedAlerts) => {
  expect(listAlertsAt(time).map(({ limit, atMs }) => `${limit} ${formatTime(atMs)}`)).toEqual(expectedAlerts);
});

it('follows the warning time', () => {
  expect(formatTime(listAlertsAt('12:00', { alertLeadMin: 25 })[0].atMs)).toBe('12:35');
});

it('names the furnace and says that the alert is an estimate', () => {
  expect(listAlertsAt('12:00')[0].body).toMatch(/^BF 1: .*estimate/);
});

it('alerts when an open cast reaches its timeout', () => {
  const log = createHearthLog({ casts: [DRY_CAST, createTestCast({ opened: '12:30', slag: '12:35' })] });

  expect(listHearthAlerts(SMALL_FURNACE, log, getTimeMs('12:35'))[0]).toMatchObject({
    title: 'Is taphole 1 still casting?',
    atMs: getTimeMs('13:05'),
  });
});

it('preserves the level alerts when the clock is set back before the last entry', () => {
  const settings = { slagKgPerThm: 900 };

  expect(listAlertsAt('11:58', settings)).toEqual(listAlertsAt('12:00', settings));
});
