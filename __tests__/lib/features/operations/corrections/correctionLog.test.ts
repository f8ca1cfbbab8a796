import { COLD_FURNACE, createCorrectionDevice, WET_COKE } from '@/__tests__/support/correctionRecords';
import { selectUnits } from '@/__tests__/support/displayUnits';
import { getLogTime } from '@/__tests__/support/logRecords';
import { toIsoString } from '@/lib/display/clockTime';
import { formatTime } from '@/lib/display/formatDate';
import { convertEntries, resolveConverterBasis } from '@/lib/features/operations/corrections/converters';
import {
  formatCorrectionInstruction,
  resolveCorrectionOrder,
  resolveStoredOrder,
} from '@/lib/features/operations/corrections/correctionInstruction';
import {
  listCorrectionReminders,
  readCorrectionReminders,
} from '@/lib/features/operations/corrections/correctionReminders';
import { summarizeDescending } from '@/lib/features/operations/corrections/describeCorrection';
import { readCorrectionFindings } from '@/lib/features/operations/corrections/readCorrectionFindings';
import {
  deleteCorrection,
  recordCorrection,
  saveCorrection,
} from '@/lib/features/operations/corrections/saveCorrection';
import { readBurdenAt } from '@/lib/features/operations/days/summarizeBurden';
import { correctionKindSchema } from '@/lib/storage/tables/operations/correctionKind';
import { PRODUCTION_RATES_TABLE } from '@/lib/storage/tables/operations/productionRates';

let device;
beforeEach(async () => {
  device = await createCorrectionDevice();
});

const readTracks = async (time) => (await device.readContext(time)).tracks;
const readArrival = async (time) => formatTime((await readTracks(time))[0].arrivalMs);
const readCoke = async () => (await device.readContext()).coke;

async function readInstruction(request, time) {
  const { log, nowMs } = await device.readContext(time);
  const { correction } = (await device.readOutcome(request, time)).value;
  return formatCorrectionInstruction(
    resolveCorrectionOrder(correction, log, nowMs),
    'BF 2',
    nowMs,
  ).replaceAll('\u00A0', ' ');
}

async function readReminders(time) {
  const { furnaceBurden, log, nowMs } = await device.readContext(time);
  return listCorrectionReminders(furnaceBurden, log, nowMs).map(({ atMs, title, body }) =>
    `${formatTime(atMs)} ${title}. ${body}`.replaceAll('\u00A0', ' '),
  );
}

describe('the arrival of a correction of 10:00', () => {
  beforeEach(() => device.applyRequest(COLD_FURNACE));

  it('is 6.02 h later', async () => {
    expect(await readArrival('11:00')).toBe('16:01');
  });

  it('follows an hour off blast', async () => {
    await device.addDelay(13, '11:00', 1, 'tuyere');

    expect(await readArrival('13:00')).toBe('17:01');
  });

  it('follows half the production rate', async () => {
    const at = toIsoString(getLogTime(13, '14:00'));
    await device.addRecord(PRODUCTION_RATES_TABLE, { at, enteredAt: at, productionTph: 5000 / 48 });

    expect(await readArrival('14:30')).toBe('18:02');
  });

  it.each([
    ['11:00', expect.stringMatching(/^\+340\skg coke reaches the tuyeres from 16:01$/)],
    ['18:00', expect.stringMatching(/is at the tuyeres$/)],
    ['23:00', null],
  ])('is summarized at %s', async (time, expectedSummary) => {
    const { log, nowMs } = await device.readContext(time);

    expect(summarizeDescending(log, nowMs).summary).toEqual(expectedSummary);
  });
});

describe('a correction on top of running extra coke', () => {
  beforeEach(() => device.applyRequest(COLD_FURNACE));

  it('includes the extra coke in the weight for wet coke', async () => {
    expect(await readInstruction(WET_COKE, '11:00')).toContain('Coke: 16,340 → 17,220 (+880)');
  });

  it.each([
    [WET_COKE, 'Then charge Coke 16,880 kg'],
    [{ kind: 'injectionLoss' }, 'Then charge Coke 21,660 kg'],
  ])('states the weight that follows the extra coke for %j', async (request, expectedText) => {
    expect(await readInstruction(request, '11:00')).toContain(expectedText);
  });

  it('returns to the wet weight once the extra coke is in', async () => {
    await device.applyRequest(WET_COKE, '11:00');

    expect(await readReminders('11:00')).toEqual([
      expect.stringMatching(/^16:0\d .*Go back to Coke 16,880 kg/),
    ]);
  });

  it('replaces the extra coke for the same cause', async () => {
    expect(await readInstruction({ kind: 'coldFurnace', inputs: { temperatureC: 1455 } }, '11:00')).toContain(
      'Coke: 16,340 → 16,670',
    );
  });

  it('restores the end of the first when the second is deleted', async () => {
    await deleteCorrection(device.connection, await device.applyRequest(COLD_FURNACE, '11:00'));

    expect(await readTracks('12:00')).toMatchObject([{ isRunning: true }]);
  });
});

describe('an instruction that is sent again', () => {
  async function readRepeat(correction, time) {
    const { log, burden, nowMs } = await device.readContext(time);
    const order = resolveStoredOrder(correction, log, burden.materials, nowMs);
    return formatCorrectionInstruction(order, 'BF 2', nowMs).replaceAll('\u00A0', ' ');
  }

  it('includes a later change of the burden', async () => {
    const correction = await device.applyRequest(COLD_FURNACE);
    await device.applyRequest(WET_COKE, '11:00');

    expect(await readRepeat(correction, '12:00')).toMatch(/Coke 17,220 kg.*\n.*go back to Coke 16,880 kg/);
  });

  it('includes a later correction that is running', async () => {
    const correction = await device.applyRequest(WET_COKE);
    await device.applyRequest({ kind: 'injectionLoss' }, '11:00');

    expect(await readRepeat(correction, '12:00')).toContain('Charge Coke 22,850 kg');
  });

  it('omits an earlier correction that has ended', async () => {
    await device.applyRequest(COLD_FURNACE);
    const correction = await device.applyRequest(WET_COKE, '11:00');

    expect(await readRepeat(correction, '18:00')).toContain('Charge Coke 16,880 kg from');
  });

  it('states since when it is in force', async () => {
    const correction = await device.applyRequest({ kind: 'injectionLoss' });

    expect(await readRepeat(correction, '11:00')).toContain('In force since 10:00');
  });
});

describe('lost coal', () => {
  it('lists oxygen, air, extra coke and the new weights in that order', async () => {
    expect(await readInstruction({ kind: 'injectionLoss' }, '10:00')).toMatch(
      /1\. Stop the oxygen.\n2\. Reduce the air in steps to 76 %.*\n3\. Charge 176.4 t .*\n4\. Charge Coke 21,660 kg.*until further notice/,
    );
  });

  it('rounds the air flow in US units', async () => {
    selectUnits('us');

    expect(await readInstruction({ kind: 'injectionLoss' }, '10:00')).toMatch(/about \d{3},000 scfm/);
  });

  it('runs on after its expected end, as overdue', async () => {
    await device.applyRequest({ kind: 'injectionLoss', inputs: { remainingH: 2 } });
    const { log, nowMs } = await device.readContext('23:00');

    expect(summarizeDescending(log, nowMs)).toMatchObject({ isOverdue: true, tracks: [{ isRunning: true }] });
  });

  it('schedules the cut and the return of the coal around the corrected burden', async () => {
    const correction = await device.applyRequest({ kind: 'injectionLoss', inputs: { remainingH: 2 } });
    await saveCorrection(device.connection, { ...correction, endedAt: toIsoString(getLogTime(13, '12:00')) });

    expect(await readReminders('12:00')).toEqual([
      expect.stringMatching(/^16:01 Cut the coal/),
      expect.stringMatching(/^18:01 Restore the coal/),
    ]);
  });
});

describe('the burden', () => {
  it('stores the weight and moisture of a lasting correction', async () => {
    await device.applyRequest(WET_COKE);

    expect(await readCoke()).toMatchObject({ chargeKg: 16_880, moisture: 9 });
  });

  it('is unchanged by a temporary correction', async () => {
    await device.applyRequest(COLD_FURNACE);

    expect((await readCoke()).chargeKg).toBe(16_000);
  });

  it('returns the earlier coal rate for the time before a lasting cut', async () => {
    await device.applyRequest({ kind: 'hotFurnace' });
    const { furnaceBurden } = await device.readContext();

    expect((await readBurdenAt(device.connection, furnaceBurden, getLogTime(13, '09:00'))).coalKgPerThm).toBe(
      150,
    );
  });

  it('follows an edit of its last correction', async () => {
    const correction = await device.applyRequest(WET_COKE);

    await saveCorrection(device.connection, {
      ...correction,
      weights: [{ ...correction.weights[0], newKg: 16_900 }],
    });

    expect((await readCoke()).chargeKg).toBe(16_900);
  });

  it('reverts when its last correction is deleted', async () => {
    await deleteCorrection(device.connection, await device.applyRequest(WET_COKE));

    expect(await readCoke()).toMatchObject({ chargeKg: 16_000, moisture: 4 });
  });

  it('is unchanged when a superseded correction is deleted', async () => {
    const first = await device.applyRequest(WET_COKE, '08:00');
    await device.applyRequest({ kind: 'wetMaterial', inputs: { newMoisturePct: 7 } });

    await deleteCorrection(device.connection, first);

    expect(await readCoke()).toMatchObject({ chargeKg: 16_520, moisture: 7 });
  });
});

describe('readCorrectionFindings', () => {
  async function readTexts(startTime, endTime) {
    const period = { startMs: getLogTime(13, startTime), endMs: getLogTime(13, endTime) };
    const section = await readCorrectionFindings(
      device.connection,
      device.furnaceBurden.furnace,
      period,
      period.endMs,
      'Asia/Kolkata',
    );
    return section.items.map(({ text }) => text);
  }

  it('lists a correction of an earlier shift that is still descending, on the given clock', async () => {
    await device.applyRequest(COLD_FURNACE, '05:00');

    expect(await readTexts('06:00', '14:00')).toEqual([
      expect.stringMatching(/^Cold furnace: .* until 16:3\d/),
    ]);
  });

  it('lists a stop burden that starts in the next shift', async () => {
    await device.applyRequest({ kind: 'shortStop' }, '13:00');

    expect(await readTexts('06:00', '14:00')).toEqual([expect.stringContaining('To be charged from')]);
  });

  it('omits a correction of a later shift', async () => {
    await device.applyRequest(COLD_FURNACE, '15:00');

    expect(await readTexts('06:00', '14:00')).toEqual([]);
  });
});

describe('convertEntries', () => {
  it.each([
    [{ chargesPerHour: 5.5 }, { outputTpd: expect.closeTo(5316, 0) }],
    [{ injectionTph: 28 }, { injectionKgPerThm: expect.closeTo(132.4, 1) }],
    [{ airNm3min: 3656.5 / 2 }, { outputTpd: expect.closeTo(2500, 0) }],
    [{}, { chargesPerHour: expect.closeTo(5.173, 3), injectionTph: expect.closeTo(31.73, 2) }],
  ])('converts %j', async (entries, expectedValues) => {
    expect(convertEntries(resolveConverterBasis(await device.readContext()), entries)).toMatchObject(
      expectedValues,
    );
  });
});

it.each([
  [false, 1],
  [true, 0],
])('returns, with isSample %s, %s reminders', async (isSample, expectedCount) => {
  const { connection, furnaceId } = await createCorrectionDevice({ isSample });
  await recordCorrection(connection, furnaceId, COLD_FURNACE, Date.now());

  expect(await readCorrectionReminders(connection)).toHaveLength(expectedCount);
});

it.each(correctionKindSchema.options)(
  'formats the %s correction without a metric unit in US units',
  async (kind) => {
    selectUnits('us');
    const request = kind === 'wetMaterial' ? WET_COKE : { kind };
    const { explanation, advice } = (await device.readOutcome(request)).value;

    const texts = [await readInstruction(request, '10:00'), explanation, ...advice.map(({ text }) => text)];

    expect(texts.join(' ')).not.toMatch(/kg|°C|Nm³|\d\st\b/);
  },
);
