import fc from 'fast-check';
import { createLogDevice, getLogTime } from '@/__tests__/support/logRecords';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import {
  createHearthLog,
  createTestCast,
  DRY_CAST,
  evaluateLog,
  getTimeMs,
  getTimestamp,
  SMALL_FURNACE,
} from '@/__tests__/support/shiftRecords';
import { confirmDelay, createDelay, findDelayError } from '@/lib/features/operations/delays/delays';
import { listHearthAlerts } from '@/lib/features/operations/hearth/hearthAlerts';
import { readHearthLog } from '@/lib/features/operations/hearth/hearthLog';

function createStop(started, { ended = null, confirmed = ended, ...fields } = {}) {
  const delay = {
    ...createDelay('furnace', { cause: 'tuyere', kind: 'off', normalFlowNm3min: null }, getTimeMs(started)),
    endedAt: ended && getTimestamp(ended),
    ...fields,
  };
  return confirmed ? confirmDelay(delay, getTimeMs(confirmed)) : delay;
}

/** The hearth is dry at 12:00, and makes 60 t/h. */
function evaluateAt(time, delays, casts = []) {
  return evaluateLog(createHearthLog({ casts: [DRY_CAST, ...casts], delays }), getTimeMs(time));
}

const getStoredIron = (...parameters) => Math.round(evaluateAt(...parameters).level.ironStoredT);

it('counts no production while the blast is off', () => {
  expect(getStoredIron('12:50', [createStop('12:10')])).toBe(10);
});

it('returns amber on an empty hearth while the blast is off', () => {
  expect(evaluateAt('12:05', [createStop('12:00')]).statusLabel).toEqual({
    tone: 'amber',
    label: 'Blast off',
  });
});

it('restores the rate and the green status when the stop ends', () => {
  expect(evaluateAt('13:00', [createStop('12:10', { ended: '12:50' })])).toMatchObject({
    status: 'green',
    level: { ironStoredT: expect.closeTo(20) },
  });
});

it('counts production from the last confirmation once that is an hour old', () => {
  expect(getStoredIron('13:40', [createStop('12:10', { confirmed: '12:40' })])).toBe(70);
});

it('counts production again when a cast opens', () => {
  expect(getStoredIron('12:30', [createStop('12:10')], [createTestCast({ opened: '12:30' })])).toBe(30);
});

it('restores the stop when it is confirmed in the minute of that cast', () => {
  expect(
    evaluateAt('12:30', [createStop('12:10', { confirmed: '12:30' })], [createTestCast({ opened: '12:30' })])
      .stop.doubt,
  ).toBeNull();
});

it('requires no answer during ten hours of a stop with an entered end', () => {
  const evaluation = evaluateAt('22:00', [createStop('12:10', { ended: '23:00', confirmed: '12:10' })]);

  expect(evaluation).toMatchObject({
    statusLabel: { label: 'Blast off' },
    stop: { doubt: null },
    level: { ironStoredT: expect.closeTo(10) },
  });
});

it('marks a stop with an entered end as unconfirmed when a cast opens', () => {
  expect(
    evaluateAt(
      '15:00',
      [createStop('12:10', { ended: '23:00', confirmed: '12:10' })],
      [createTestCast({ opened: '14:50' })],
    ).stop.doubt,
  ).toBe('castOpened');
});

it('preserves the full rate on reduced blast', () => {
  expect(getStoredIron('12:50', [createStop('12:10', { kind: 'reduced' })])).toBe(50);
});

it('remains red when the blast comes off on a full hearth', () => {
  expect(evaluateAt('13:50', [createStop('13:40')]).status).toBe('red');
});

it('never returns green while a stop has no end', () => {
  let levelCount = 0;
  const toTime = (minutes) => `${12 + Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  fc.assert(
    fc.property(fc.nat(90), fc.nat(200), fc.nat(200), (startMin, confirmMin, ageMin) => {
      const stop = createStop(toTime(startMin), { confirmed: toTime(startMin + confirmMin) });
      const { status, level } = evaluateAt(toTime(startMin + confirmMin + ageMin), [stop]);
      if (level) levelCount += 1;
      expect(['amber', 'red']).toContain(status);
    }),
    PROPERTY_OPTIONS,
  );
  expect(levelCount).toBeGreaterThan(60);
});

describe('alerts during a stop', () => {
  const alerts = listHearthAlerts(
    SMALL_FURNACE,
    createHearthLog({ casts: [DRY_CAST], delays: [createStop('12:05')] }),
    getTimeMs('12:05'),
  );

  it('start with the question at its timeout', () => {
    expect(alerts[0]).toMatchObject({ title: 'Is the blast still off?', atMs: getTimeMs('13:05') });
  });

  it('reach red when a furnace that never stopped would', () => {
    const runningAlerts = listHearthAlerts(
      SMALL_FURNACE,
      createHearthLog({ casts: [DRY_CAST] }),
      getTimeMs('12:05'),
    );

    expect(alerts.at(-1).atMs).toBe(runningAlerts.at(-1).atMs);
  });
});

describe('the recent output', () => {
  it('returns a green hearth without an entered rate', () => {
    const evaluation = evaluateLog(
      createHearthLog({ casts: [DRY_CAST], rates: [], recentOutputTph: 72 }),
      getTimeMs('12:10'),
    );

    expect(evaluation).toMatchObject({ status: 'green', level: { productionTph: 72 } });
  });

  it('prefers an entered rate', () => {
    expect(
      evaluateLog(createHearthLog({ casts: [DRY_CAST], recentOutputTph: 72 }), getTimeMs('12:10')).level
        .productionTph,
    ).toBe(60);
  });

  it.each([
    [[9, 10, 11], 209],
    [[10, 11], null],
    [[4, 10, 11], null],
  ])('of days %j is %s t/h on the 12th', async (days, expectedTph) => {
    const log = await createLogDevice();
    for (const day of days) await log.addDay(day, { outputT: 4800 });
    await log.addDelay(10, '10:00', 3, 'tuyere');

    expect(
      (await readHearthLog(log.connection, log.furnaceId, getLogTime(12, '10:00'))).recentOutputTph,
    ).toBe(expectedTph);
  });
});

it('rejects a delay that overlaps another', async () => {
  const log = await createLogDevice();
  const stored = await log.addDelay(12, '10:00', 2, 'tuyere');
  const overlapping = {
    ...stored,
    id: 'other',
    startedAt: new Date(getLogTime(12, '11:00')).toISOString(),
    endedAt: null,
  };

  expect(await findDelayError(log.connection, overlapping, getLogTime(12, '13:00'))).toMatchObject({
    field: 'startedAt',
  });
});
