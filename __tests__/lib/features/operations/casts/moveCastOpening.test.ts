import { createTestCast } from '@/__tests__/support/shiftRecords';
import { moveCastOpening } from '@/lib/features/operations/casts/casts';

const getDate = (day, time) => new Date(`2027-03-${day}T${time}:00`);
const getTimestamp = (day, time) => getDate(day, time).toISOString();
const createCast = (fields) => ({ ...createTestCast({ opened: '10:00' }), ...fields });

it('returns yesterday for a late evening time that is picked after midnight', () => {
  const cast = createCast({ openedAt: getTimestamp(11, '00:40') });

  expect(moveCastOpening(cast, getDate(11, '22:50'), getDate(11, '00:40').getTime())).toEqual({
    openedAt: getTimestamp(10, '22:50'),
  });
});

it('returns today for a time that is an hour ahead, which validation then rejects', () => {
  const cast = createCast({ openedAt: getTimestamp(11, '14:00') });

  expect(moveCastOpening(cast, getDate(11, '15:00'), getDate(11, '14:00').getTime())).toEqual({
    openedAt: getTimestamp(11, '15:00'),
  });
});

it('moves the closing time with the date of the opening', () => {
  const cast = createCast({ openedAt: getTimestamp(12, '22:50'), closedAt: getTimestamp(13, '00:30') });

  expect(moveCastOpening(cast, getDate(10, '22:50'), getDate(13, '08:00').getTime())).toEqual({
    openedAt: getTimestamp(10, '22:50'),
    closedAt: getTimestamp(11, '00:30'),
  });
});
