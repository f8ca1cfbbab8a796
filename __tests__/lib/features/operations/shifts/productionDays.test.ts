import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { MS_PER_HOUR } from '@/lib/core/constants';
import {
  findProductionDay,
  formatFurnaceTime,
  listProductionDays,
} from '@/lib/features/operations/shifts/productionDays';

const BERLIN = {
  timeZone: 'Europe/Berlin',
  initialTimes: { shiftStartMinute: 360, shiftLengthH: 8 },
  changes: [],
};
const YEAR = { firstDay: '2027-01-01', lastDay: '2027-12-31' };
const findDay = (calendar, timestamp) => findProductionDay(calendar, Date.parse(timestamp)).day;

it('counts the hours before the first shift in the day before', () => {
  expect(findDay(BERLIN, '2027-01-13T05:59+01:00')).toBe('2027-01-12');
});

it('names a day by its end when the furnace does', () => {
  const calendar = {
    ...BERLIN,
    initialTimes: { shiftStartMinute: 1320, shiftLengthH: 8, isDayNamedByEnd: true },
  };

  expect(findDay(calendar, '2027-01-12T22:40+01:00')).toBe('2027-01-13');
});

it('returns days of 23 and 25 hours when the clocks change', () => {
  const unusualDays = listProductionDays(BERLIN, YEAR)
    .map(({ day, startMs, endMs }) => [day, (endMs - startMs) / MS_PER_HOUR])
    .filter(([, hours]) => hours !== 24);

  expect(unusualDays).toEqual([
    ['2027-03-27', 23],
    ['2027-10-30', 25],
  ]);
});

it.each(['America/Santiago', 'Australia/Lord_Howe', 'Africa/Casablanca'])(
  'starts every day of a year at 06:00 in %s',
  (timeZone) => {
    const starts = listProductionDays({ ...BERLIN, timeZone }, YEAR).map(({ startMs }) =>
      formatFurnaceTime(startMs, timeZone),
    );

    expect([...new Set(starts)]).toEqual(['06:00']);
  },
);

describe('any change of the shift times', () => {
  const times = fc.record({
    shiftStartMinute: fc.nat(47).map((count) => 30 * count),
    shiftLengthH: fc.constant(8),
    isDayNamedByEnd: fc.boolean(),
  });
  const changeTime = fc.nat(96).map((count) => Date.parse('2027-03-26T00:00Z') + count * MS_PER_HOUR);
  const createCalendars = (initialTimes, changedTimes, changedMs) => [
    { ...BERLIN, initialTimes },
    { ...BERLIN, initialTimes, changes: [{ ...changedTimes, changedAt: new Date(changedMs).toISOString() }] },
  ];

  it('preserves the day of every past time', () => {
    fc.assert(
      fc.property(times, times, changeTime, fc.nat(48), (initialTimes, changedTimes, changedMs, ageH) => {
        const [before, after] = createCalendars(initialTimes, changedTimes, changedMs).map(
          (calendar) => findProductionDay(calendar, changedMs - ageH * MS_PER_HOUR).day,
        );
        expect(after).toBe(before);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns no gap and no overlap between days', () => {
    fc.assert(
      fc.property(times, times, changeTime, (initialTimes, changedTimes, changedMs) => {
        const days = listProductionDays(createCalendars(initialTimes, changedTimes, changedMs)[1], {
          firstDay: '2027-03-22',
          lastDay: '2027-04-05',
        });
        expect(days.slice(1).map(({ startMs }) => startMs)).toEqual(
          days.slice(0, -1).map(({ endMs }) => endMs),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
