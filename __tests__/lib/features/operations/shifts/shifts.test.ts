import { findShift } from '@/lib/features/operations/shifts/shifts';

const BERLIN = {
  timeZone: 'Europe/Berlin',
  initialTimes: { shiftStartMinute: 360, shiftLengthH: 8 },
  changes: [],
};
const CHANGED = {
  ...BERLIN,
  changes: [{ changedAt: '2027-01-12T09:00:00.000Z', shiftStartMinute: 420, shiftLengthH: 12 }],
};

function findShiftTimes(calendar, timestamp) {
  const { startMs, endMs } = findShift(calendar, Date.parse(timestamp));
  return [startMs, endMs].map((timeMs) => new Date(timeMs).toISOString().slice(5, 16));
}

it('follows the time zone of the furnace', () => {
  expect(findShiftTimes({ ...BERLIN, timeZone: 'Asia/Kolkata' }, '2027-01-12T03:00Z')).toEqual([
    '01-12T00:30',
    '01-12T08:30',
  ]);
});

it('returns a nine-hour night shift when summer time ends', () => {
  expect(findShiftTimes(BERLIN, '2027-10-31T01:00Z')).toEqual(['10-30T20:00', '10-31T05:00']);
});

it('preserves the times of a shift that ended before they were changed', () => {
  expect(findShiftTimes(CHANGED, '2027-01-11T09:00Z')).toEqual(findShiftTimes(BERLIN, '2027-01-11T09:00Z'));
});

it('preserves the start of the shift in which the times were changed', () => {
  expect(findShiftTimes(CHANGED, '2027-01-12T10:00Z')).toEqual(['01-12T05:00', '01-12T18:00']);
});
