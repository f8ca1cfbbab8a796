import { applyEdits, enterCastEnd, enterRate, enterTapped } from '@/__tests__/support/hearthEdits';
import {
  createHearthLog,
  createTestCast,
  DRY_CAST,
  evaluateLog,
  getTimeMs,
  getTimestamp,
  LARGE_FURNACE,
} from '@/__tests__/support/shiftRecords';
import { describeHearth, findTappedMassWarning } from '@/lib/features/operations/hearth/hearthAdvice';
import {
  createEditStamp,
  findLastCastEndError,
  pauseHearth,
} from '@/lib/features/operations/hearth/hearthEntries';

function getStoredIronT(log, time, day = 10) {
  const { level, settings } = evaluateLog(log, getTimeMs(time, day));
  return Math.round(level.ironLevelM * 7 * settings.porosity * (Math.PI / 4) * settings.diameterM ** 2);
}

describe('typed readings', () => {
  it.each([
    ['before', [enterRate(80, '14:00'), enterCastEnd('13:00', '14:00')]],
    ['after', [enterCastEnd('13:00', '14:00'), enterRate(80, '14:00')]],
  ])('applies a rate typed just %s the last cast end from that cast', (_, edits) => {
    expect(getStoredIronT(applyEdits(edits), '14:00')).toBe(80);
  });

  it('does not lower the level when the rate is cut later', () => {
    const log = applyEdits([enterCastEnd('13:00', '13:00'), enterRate(80, '13:00'), enterRate(20, '14:00')]);

    expect(getStoredIronT(log, '14:30')).toBe(90);
  });

  it('does not backdate a reduced rate that is typed with the last cast end', () => {
    const log = applyEdits([enterRate(80, '12:00'), enterCastEnd('13:00', '14:00'), enterRate(20, '14:00')]);

    expect(getStoredIronT(log, '14:00')).toBe(80);
  });

  it('applies the correction of a mistyped rate from the last cast end', () => {
    const log = applyEdits(
      [enterCastEnd('13:00', '14:00'), enterRate(8, '14:00'), enterRate(80, '14:03')],
      createHearthLog({ rates: [] }),
    );

    expect(getStoredIronT(log, '14:03')).toBe(84);
  });

  it('preserves the rate of a reading when its cast end is corrected later', () => {
    const log = applyEdits([
      enterCastEnd('13:20', '14:00'),
      enterRate(80, '14:00'),
      enterCastEnd('13:10', '14:10'),
    ]);

    expect(getStoredIronT(log, '14:10')).toBe(80);
  });

  it('does not backdate an earlier reduction from the default rate', () => {
    const log = applyEdits([enterRate(20, '13:30'), enterCastEnd('13:00', '14:00')]);

    expect(getStoredIronT(log, '14:00')).toBe(40);
  });

  it.each([
    [20, '08:00', { tone: 'amber', label: 'Check rate' }],
    [20, '09:00', { tone: 'green', label: 'Normal' }],
    [45, '08:00', { tone: 'green', label: 'Normal' }],
  ])('classifies %d t/h entered at %s as %j at 12:10', (productionTph, time, expectedLabel) => {
    const log = applyEdits([enterRate(productionTph, time)], createHearthLog({ casts: [DRY_CAST] }));

    expect(evaluateLog(log, getTimeMs('12:10')).statusLabel).toEqual(expectedLabel);
  });

  it('stores the digits of one number as one rate', () => {
    const log = applyEdits(
      [enterRate(8, '14:00:00'), enterRate(80, '14:00:02')],
      createHearthLog({ rates: [] }),
    );

    expect(log.rates.map((rate) => rate.productionTph)).toEqual([80]);
  });

  it('preserves a tapped mass that was typed before the first cast end', () => {
    expect(
      getStoredIronT(applyEdits([enterTapped(25, '14:00'), enterCastEnd('13:00', '14:00')]), '14:00'),
    ).toBe(35);
  });

  it('clears a tapped mass at a new cast end', () => {
    const log = applyEdits([
      enterCastEnd('12:00', '12:00'),
      enterTapped(50, '13:30'),
      enterCastEnd('13:00', '14:00'),
    ]);

    expect(getStoredIronT(log, '14:00')).toBe(60);
  });

  it('warns of a tapped mass above production', () => {
    const log = applyEdits([enterCastEnd('13:00', '14:00'), enterTapped(500, '14:00')]);

    expect(findTappedMassWarning(evaluateLog(log, getTimeMs('14:00')))).toMatch(/only 60\st is counted/);
  });

  it('returns no green on a tapped mass above production', () => {
    const log = applyEdits([enterCastEnd('13:00', '14:00'), enterTapped(500, '14:00')]);

    expect(evaluateLog(log, getTimeMs('14:00')).status).toBe('amber');
  });

  it('counts across midnight', () => {
    expect(getStoredIronT(applyEdits([enterCastEnd('23:30', '23:45')]), '00:30', 11)).toBe(60);
  });

  it('returns red, not stale, for a cast end of 6 h ago that is typed now', () => {
    expect(evaluateLog(applyEdits([enterCastEnd('08:00', '14:00')]), getTimeMs('14:00')).status).toBe('red');
  });

  it.each([
    ['14:30', [], /is in the future/],
    ['11:30', [DRY_CAST], /later dry cast, closed at 12:00/],
    ['13:30', [createTestCast({ opened: '13:00' })], /Taphole 1 is still open/],
  ])(
    'rejects a last cast end of %s that contradicts the clock or the log',
    (time, casts, expectedMessage) => {
      expect(findLastCastEndError(createHearthLog({ casts }), getTimeMs(time), getTimeMs('14:00'))).toMatch(
        expectedMessage,
      );
    },
  );
});

describe('cast log', () => {
  const settings = { ironFlowTPerMin: 2 };
  const createLog = (castFields) =>
    createHearthLog({ settings, casts: [DRY_CAST, createTestCast(castFields)] });

  it('estimates an unweighed cast as flow × duration', () => {
    expect(getStoredIronT(createLog({ opened: '13:00', closed: '13:30' }), '13:30')).toBe(90 - 60);
  });

  it('replaces the estimate with an entered weight', () => {
    expect(getStoredIronT(createLog({ opened: '13:00', closed: '13:30', ironT: 40 }), '13:30')).toBe(90 - 40);
  });

  it('stops draining through an open cast at its timeout', () => {
    // The slag of the first 35 min runs at twice its production rate, so it is out at 13:09.
    expect(getStoredIronT(createLog({ opened: '12:30', slag: '12:35' }), '13:39')).toBe(30);
  });

  it('returns amber while an overdue cast is unconfirmed', () => {
    const { statusLabel } = evaluateLog(createLog({ opened: '12:30', slag: '12:35' }), getTimeMs('13:15'));

    expect(statusLabel).toEqual({ tone: 'amber', label: 'Still casting?' });
  });

  it.each([
    ['an empty hearth', '13:30', { tone: 'amber', label: 'Not dry' }],
    ['a remainder', '12:45', { tone: 'green', label: 'Normal' }],
  ])('classifies a cast that was not dry and adds up to %s', (_, closed, expectedLabel) => {
    const log = createLog({ opened: '12:30', slag: '12:35', closed });

    expect(evaluateLog(log, getTimeMs(closed)).statusLabel).toEqual(expectedLabel);
  });

  it('drains a 5,500 m³ furnace through one taphole at the default flow', () => {
    const furnace = { ...LARGE_FURNACE.furnace, innerVolumeM3: 5500 };
    const log = createHearthLog({ casts: [DRY_CAST, createTestCast({ opened: '12:10', slag: '12:15' })] });

    expect(evaluateLog(log, getTimeMs('12:30'), { ...LARGE_FURNACE, furnace }).level.isRising).toBe(false);
  });

  it('queries an overdue cast instead of giving a drilling time', () => {
    const evaluation = evaluateLog(createLog({ opened: '12:30', slag: '12:35' }), getTimeMs('13:15'));

    expect(describeHearth(evaluation)).toMatch(
      /higher than shown\. Confirm the cast, or set when it closed\.$/,
    );
  });

  it('resumes a long cast that is confirmed', () => {
    const log = createLog({ opened: '12:30', slag: '12:35', confirmedAt: getTimestamp('14:00') });

    expect(evaluateLog(log, getTimeMs('14:10')).statusLabel).toEqual({ tone: 'green', label: 'Casting' });
  });

  it('advises a second taphole after 60 min without slag', () => {
    const cast = createTestCast({ opened: '12:05', confirmedAt: getTimestamp('12:55') });
    const log = createHearthLog({ casts: [DRY_CAST, cast] });

    expect(describeHearth(evaluateLog(log, getTimeMs('13:00'), LARGE_FURNACE))).toMatch(
      /No slag has run for 1\sh.*second taphole/,
    );
  });
});

describe('unknown levels', () => {
  it.each([
    ['empty', [], '14:00', 'neutral'],
    ['stale', [DRY_CAST], '16:01', 'amber'],
    ['unfollowed', [{ ...DRY_CAST, importId: 'import' }], '16:01', 'neutral'],
    ['noDryCast', [createTestCast({ opened: '13:55' })], '14:00', 'amber'],
    ['noDryCast', [DRY_CAST, createTestCast({ opened: '20:00' })], '20:05', 'amber'],
    ['noDryCast', [createTestCast({ opened: '11:00', closed: '12:00' })], '13:30', 'red'],
    ['futureEntry', [DRY_CAST], '11:30', 'amber'],
  ])('reports %s without a level (case %#)', (unknownReason, casts, time, tone) => {
    expect(evaluateLog(createHearthLog({ casts }), getTimeMs(time))).toMatchObject({
      level: null,
      unknownReason,
      statusLabel: { tone },
    });
  });

  it('returns the age of a stale reading', () => {
    expect(describeHearth(evaluateLog(createHearthLog({ casts: [DRY_CAST] }), getTimeMs('17:20')))).toMatch(
      /5\sh 20\smin ago/,
    );
  });

  it('returns no level while a rate is later than the clock', () => {
    const log = applyEdits([enterRate(80, '13:00')], createHearthLog({ casts: [DRY_CAST] }));

    expect(evaluateLog(log, getTimeMs('12:30')).unknownReason).toBe('futureEntry');
  });

  it('replaces every rate that is later than the clock with a new one', () => {
    const edits = [enterRate(20, '12:40'), enterRate(30, '12:50'), enterRate(80, '12:10')];
    const log = applyEdits(edits, createHearthLog({ casts: [DRY_CAST] }));

    expect(evaluateLog(log, getTimeMs('12:45')).level.productionTph).toBe(80);
  });

  it('drops a tapped mass that is later than the clock at a new cast end', () => {
    const log = applyEdits([
      enterCastEnd('13:00', '14:00'),
      enterTapped(50, '14:00'),
      enterCastEnd('12:30', '13:00'),
    ]);

    expect(getStoredIronT(log, '14:00')).toBe(90);
  });

  it('remains stale after a rate edit', () => {
    const log = applyEdits([enterRate(70, '20:00')], createHearthLog({ casts: [DRY_CAST] }));

    expect(evaluateLog(log, getTimeMs('20:00')).unknownReason).toBe('stale');
  });
});

describe('the production rate', () => {
  const evaluateRates = (edits, time) =>
    evaluateLog(applyEdits(edits, createHearthLog({ casts: [DRY_CAST], rates: [] })), getTimeMs(time))
      .statusLabel;

  it('never returns green while it is typical', () => {
    expect(evaluateRates([], '12:10')).toEqual({ tone: 'amber', label: 'Enter production' });
  });

  it('returns green once a rate covers the time since the dry cast', () => {
    expect(evaluateRates([enterRate(70, '12:10')], '12:10').tone).toBe('green');
  });

  it('returns no green when a first, lower rate starts after the dry cast', () => {
    expect(evaluateRates([enterRate(40, '12:10')], '12:10').tone).toBe('amber');
  });
});

describe('a typed tapped total', () => {
  const wetCast = createTestCast({ opened: '12:40', slag: '12:45', closed: '13:20' });
  const typedLog = applyEdits([enterTapped(80, '13:25')], createHearthLog({ casts: [DRY_CAST, wetCast] }));
  const getTappedT = (log) => Math.round(evaluateLog(log, getTimeMs('13:30')).level.ironTappedT);

  it('replaces the estimate of the cast log', () => {
    expect(getTappedT(typedLog)).toBe(80);
  });

  it('yields to a later correction of the cast', () => {
    expect(getTappedT({ ...typedLog, casts: [DRY_CAST, { ...wetCast, ironT: 30 }] })).toBe(30);
  });

  it('yields to the deletion of the cast', () => {
    expect(getTappedT({ ...typedLog, casts: [DRY_CAST] })).toBe(0);
  });

  it('survives a one-minute correction of the dry time', () => {
    const log = applyEdits([
      enterCastEnd('12:00', '12:30'),
      enterTapped(40, '13:00'),
      enterCastEnd('12:01', '13:20'),
    ]);

    expect(getTappedT(log)).toBe(40);
  });
});

describe('a hearth without entries for four hours', () => {
  const pausedLog = pauseHearth(
    createHearthLog({ casts: [DRY_CAST] }),
    'stopped',
    createEditStamp(getTimeMs('17:00')),
  );

  it('returns neutral once the furnace is marked as stopped', () => {
    expect(evaluateLog(pausedLog, getTimeMs('17:00')).statusLabel).toEqual({
      tone: 'neutral',
      label: 'Stopped',
    });
  });

  it('returns amber again after the next gap', () => {
    const log = applyEdits([enterCastEnd('18:00', '18:00')], pausedLog);

    expect(evaluateLog(log, getTimeMs('23:00')).status).toBe('amber');
  });
});

it('persists each typed dry time as its own entry', () => {
  const log = applyEdits([enterCastEnd('08:00', '08:10'), enterCastEnd('10:00', '10:10')]);

  expect(log.entries.map(({ at }) => at)).toEqual([getTimestamp('08:00'), getTimestamp('10:00')]);
});
