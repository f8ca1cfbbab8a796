import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { applyEdits, enterCastEnd } from '@/__tests__/support/hearthEdits';
import {
  createHearthLog,
  createTestCast,
  DRY_CAST,
  getTimeMs,
  getTimestamp,
  SMALL_FURNACE,
} from '@/__tests__/support/shiftRecords';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { getCastWeight } from '@/lib/features/operations/casts/castWeights';
import { buildHandoverReport } from '@/lib/features/operations/handover/buildHandoverReport';
import { readShiftRecords } from '@/lib/features/operations/handover/readShiftRecords';
import { listCastTotals, summarizeShift } from '@/lib/features/operations/handover/summarizeShift';
import { resolveHearthSettings } from '@/lib/features/operations/hearth/resolveHearthSettings';
import { findShift } from '@/lib/features/operations/shifts/shifts';
import { renderReportText } from '@/lib/reports/renderReportText';
import { GUIDANCE_NOTE } from '@/lib/reports/report';
import { saveRecord, saveRecords } from '@/lib/storage/records';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { INCIDENTS_TABLE } from '@/lib/storage/tables/operations/incidents';
import { TAPHOLE_LOGS_TABLE } from '@/lib/storage/tables/operations/tapholeLogs';
import { TUYERE_ROUNDS_TABLE } from '@/lib/storage/tables/operations/tuyereRounds';

const { furnace } = SMALL_FURNACE;
const MORNING_SHIFT = { startMs: getTimeMs('06:00'), endMs: getTimeMs('14:00') };
let records;
let text;

beforeAll(async () => {
  const { connection } = await createTestDatabase();
  const entry = { id: 'first', furnaceId: furnace.id, note: '', at: getTimestamp('13:00') };
  await addFurnace(connection, SMALL_FURNACE);
  await saveRecords(connection, CASTS_TABLE, [
    createTestCast({ opened: '04:00', closed: '05:00', ironT: 999 }),
    { ...DRY_CAST, ironT: 120 },
    createTestCast({ opened: '13:50', closed: '14:40', isDry: true, ironT: 150 }),
  ]);
  await saveRecords(connection, TUYERE_ROUNDS_TABLE, [
    { ...entry, observations: { 7: 'leaking' } },
    { ...entry, id: 'second', observations: { 7: 'bright' }, at: getTimestamp('15:00') },
  ]);
  await saveRecord(connection, TAPHOLE_LOGS_TABLE, {
    ...entry,
    tapholeNo: 1,
    lengthM: 1.7,
    drillTimeMin: 9,
    targetLengthM: 2,
  });
  await saveRecord(connection, INCIDENTS_TABLE, {
    ...entry,
    actionPlanId: 'slip',
    title: 'Slip',
    stepTexts: ['First', 'Second'],
    doneAtByStep: { 0: getTimestamp('13:00'), 1: getTimestamp('14:30') },
    note: 'Written at the close',
    startedAt: entry.at,
    closedAt: getTimestamp('15:00'),
  });
  records = await readShiftRecords(connection, SMALL_FURNACE, MORNING_SHIFT);
  const summary = summarizeShift(SMALL_FURNACE, MORNING_SHIFT, records, getTimeMs('18:00'));
  text = renderReportText(buildHandoverReport(summary, 'Ladle 14 is out.')).replaceAll('\u00A0', ' ');
});

it.each([
  ['the note', 'Ladle 14 is out.'],
  ['only the iron of casts that closed in the shift', 'Casts: 1 · 1 dry\nIron: 120 t\n'],
  ['a cast that closed later as open', 'Opened: 13:50 · State: Open'],
  ['the hearth as it was at the end of the shift', '[RED] Reduce blast'],
  ['a leak that was cleared later', '[RED] Tuyere 7 is leaking'],
  ['the taphole against the target of its day', '[AMBER] Taphole 1: Short. The length is 85 %'],
  ['an incident that closed later as open', 'still open, 1 of 2 done'],
  ['the guidance note', GUIDANCE_NOTE],
])('reports %s', (_, expectedText) => {
  expect(text).toContain(expectedText);
});

it('returns no level for a running shift with an entry later than the clock', () => {
  const { hearth } = summarizeShift(SMALL_FURNACE, MORNING_SHIFT, records, getTimeMs('12:10'));

  expect(hearth.unknownReason).toBe('futureEntry');
});

it.each([
  [{ shiftStartMinute: 360, shiftLengthH: 8 }, '22:00', '06:00'],
  [{ shiftStartMinute: 1170, shiftLengthH: 12 }, '19:30', '07:30'],
])('finds the night shift of the pattern %j across midnight', (pattern, start, end) => {
  expect(
    findShift({ timeZone: furnace.timeZone, initialTimes: pattern, changes: [] }, getTimeMs('01:00', 11)),
  ).toEqual({
    startMs: getTimeMs(start),
    endMs: getTimeMs(end, 11),
  });
});

it('reports a cast that is past its timeout as unconfirmed', () => {
  const casts = [DRY_CAST, createTestCast({ opened: '12:30', slag: '12:35' })];
  const openRecords = { ...records, hearthLog: { ...records.hearthLog, casts } };

  const summary = summarizeShift(SMALL_FURNACE, MORNING_SHIFT, openRecords, getTimeMs('13:30'));

  expect(renderReportText(buildHandoverReport(summary, ''), new Date())).toMatch(
    /Taphole 1 is unconfirmed[^]*Still open\?/,
  );
});

it('omits an incident note that was written after the shift', () => {
  expect(text).not.toContain('Written at the close');
});

describe('an ended shift', () => {
  function summarizeLog(hearthLog, furnaceBurden = SMALL_FURNACE) {
    return summarizeShift(furnaceBurden, MORNING_SHIFT, { ...records, hearthLog }, getTimeMs('23:00'));
  }
  const getTotal = (summary, label) => listCastTotals(summary).find((figure) => figure.label === label);
  const nextCast = createTestCast({ opened: '12:40', closed: '13:30', isDry: true });

  it('excludes the cast that opens at its end', () => {
    expect(summarizeLog(createHearthLog({ casts: [createTestCast({ opened: '14:00' })] })).casts).toEqual([]);
  });

  it('does not estimate a cast across a gap in the log', () => {
    const casts = [createTestCast({ opened: '01:00', closed: '02:00', isDry: true }), DRY_CAST];

    expect(getTotal(summarizeLog(createHearthLog({ casts })), 'Iron')).toMatchObject({
      value: '–',
      note: '1 not weighed',
    });
  });

  it('estimates the slag of a dry cast whose slag start was not logged', () => {
    const { hearth } = summarizeLog(createHearthLog({ casts: [DRY_CAST, nextCast] }));

    expect(getCastWeight(nextCast, 'slag', hearth)).toBeCloseTo((90 * hearth.settings.slagKgPerThm) / 1000);
  });

  it('uses a rate that was backdated into it later', () => {
    const log = createHearthLog({ casts: [DRY_CAST, nextCast] });
    const rate = {
      ...log.rates[0],
      id: 'late',
      productionTph: 30,
      at: getTimestamp('12:00'),
      enteredAt: getTimestamp('15:00'),
    };

    expect(
      getCastWeight(nextCast, 'iron', summarizeLog({ ...log, rates: [...log.rates, rate] }).hearth),
    ).toBeCloseTo(45);
  });

  it('preserves its total when a dry time is typed in a later shift', () => {
    const log = applyEdits(
      [enterCastEnd('12:00', '12:05'), enterCastEnd('20:00', '20:05')],
      createHearthLog({ casts: [nextCast] }),
    );

    expect(getTotal(summarizeLog(log), 'Iron').value).toBe('90');
  });

  it('preserves its level when the hearth is configured differently later', () => {
    const { settings } = createHearthLog();
    const log = createHearthLog({
      casts: [{ ...DRY_CAST, hearth: resolveHearthSettings(SMALL_FURNACE, settings) }],
    });
    const editedFurnace = { ...SMALL_FURNACE, furnace: { ...furnace, hearthPorosity: 0.45 } };

    expect(summarizeLog(log, editedFurnace).hearth.level).toEqual(summarizeLog(log).hearth.level);
  });
});
