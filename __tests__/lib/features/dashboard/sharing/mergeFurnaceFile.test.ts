import { z } from 'zod';
import { failEachWrite } from '@/__tests__/support/failEachWrite';
import { createTestDevice, dumpTables } from '@/__tests__/support/testDevice';
import {
  addCast,
  createFile,
  createPhonePair,
  crossFiles,
  FURNACE_BURDEN,
  FURNACE_ID,
  handOver,
  mergeFile,
  patchRecord,
  readFurnace,
} from '@/__tests__/support/testPhone';
import { archiveLogs } from '@/lib/features/system/backup/archiveLogs';
import { deleteRecord, findRecord, readFurnaceRecord, saveRecord } from '@/lib/storage/records';
import { readAuthorNames } from '@/lib/storage/syncedRecords';
import { FURNACES_TABLE } from '@/lib/storage/tables/furnace/furnaces';
import { MATERIALS_TABLE } from '@/lib/storage/tables/furnace/materials';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';
import { INCIDENTS_TABLE } from '@/lib/storage/tables/operations/incidents';
import { SHIFT_SETTINGS_TABLE } from '@/lib/storage/tables/operations/shiftSettings';
import { updatePreferences } from '@/lib/storage/tables/system/preferences';

const NOW_MS = Date.parse('2027-03-10T14:00:00.000Z');
const formatTime = (time) => `2027-03-10T${time}:00.000Z`;
const advanceClock = (durationMs = 1000) => Date.now.mockReturnValue(Date.now() + durationMs);
const findCast = ({ connection }, id = 'cast') => findRecord(connection, CASTS_TABLE, id);
const seedCast = (connection) =>
  addCast(connection, formatTime('10:00'), formatTime('12:00'), { id: 'cast' });

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW_MS));
afterEach(() => jest.restoreAllMocks());

it('copies a furnace to an empty phone', async () => {
  const [sender, receiver] = await createPhonePair(seedCast);

  expect(await readFurnace(receiver)).toEqual(await readFurnace(sender));
});

it('preserves the weight from one phone and the corrected time from another', async () => {
  const [first, second] = await createPhonePair(seedCast);
  await patchRecord(first, CASTS_TABLE, 'cast', { ironT: 412 });
  await patchRecord(second, CASTS_TABLE, 'cast', { closedAt: formatTime('12:10') });

  await crossFiles(first, second);

  expect(await findCast(first)).toMatchObject({ ironT: 412, closedAt: formatTime('12:10') });
});

it('preserves the silicon from one phone and the temperature from another in one analysis', async () => {
  const sample = { id: 'sample', furnaceId: FURNACE_ID, at: formatTime('11:00'), values: {} };
  const [first, second] = await createPhonePair((connection) =>
    saveRecord(connection, CAST_SAMPLES_TABLE, sample),
  );
  await patchRecord(first, CAST_SAMPLES_TABLE, 'sample', { values: { siPct: 0.45 } });
  await patchRecord(second, CAST_SAMPLES_TABLE, 'sample', { values: { temperatureC: 1490 } });

  await crossFiles(first, second);

  expect((await readFurnace(second)).cast_samples[0].values).toEqual({ siPct: 0.45, temperatureC: 1490 });
});

it('prefers a correction to the value that it corrects, from a clock that is a year ahead', async () => {
  const [first, second] = await createPhonePair(seedCast);
  advanceClock(365 * 86_400_000);
  await patchRecord(first, CASTS_TABLE, 'cast', { ironT: 4120 });
  await handOver(first, second);
  Date.now.mockReturnValue(NOW_MS);
  await patchRecord(second, CASTS_TABLE, 'cast', { ironT: 412 });

  await crossFiles(first, second);

  expect((await findCast(first)).ironT).toBe(412);
});

it('clears a value that was cleared on the other phone', async () => {
  const [first, second] = await createPhonePair((connection) =>
    addCast(connection, formatTime('10:00'), null, { id: 'cast', ironT: 412 }),
  );
  await patchRecord(second, CASTS_TABLE, 'cast', { ironT: null });

  await crossFiles(first, second);

  expect((await findCast(first)).ironT).toBeNull();
});

it('preserves a setting when another phone later saves its first settings with the default', async () => {
  const [first, second] = await createPhonePair();
  const settings = await readFurnaceRecord(first.connection, SHIFT_SETTINGS_TABLE, FURNACE_ID);
  await saveRecord(first.connection, SHIFT_SETTINGS_TABLE, { ...settings, shiftLengthH: 12 });
  advanceClock();
  await saveRecord(second.connection, SHIFT_SETTINGS_TABLE, { ...settings, alertLeadMin: 20 });

  await crossFiles(first, second);

  expect((await readFurnace(first)).shift_settings).toMatchObject([{ shiftLengthH: 12, alertLeadMin: 20 }]);
});

describe('a deletion', () => {
  it('overrides a later edit', async () => {
    const [first, second] = await createPhonePair(seedCast);
    await deleteRecord(first.connection, CASTS_TABLE, 'cast');
    advanceClock();
    await patchRecord(second, CASTS_TABLE, 'cast', { ironT: 412 });

    await crossFiles(first, second);

    expect([await findCast(first), await findCast(second)]).toEqual([null, null]);
  });

  it('restores the other phone’s edit when it is undone', async () => {
    const [first, second] = await createPhonePair(seedCast);
    const cast = await findCast(first);
    await deleteRecord(first.connection, CASTS_TABLE, 'cast');
    await patchRecord(second, CASTS_TABLE, 'cast', { ironT: 412 });
    await handOver(first, second);

    await saveRecord(first.connection, CASTS_TABLE, cast);
    await handOver(first, second);

    expect((await findCast(second)).ironT).toBe(412);
  });

  it.each([true, false])(
    'preserves its values out of a day that is entered again (deletion received: %s)',
    async (isReceived) => {
      const [first, second] = await createPhonePair();
      const day = { id: `${FURNACE_ID}/2027-03-09`, furnaceId: FURNACE_ID, day: '2027-03-09' };
      await saveRecord(first.connection, DAY_RECORDS_TABLE, { ...day, values: { cokeT: 9999 } });
      await deleteRecord(first.connection, DAY_RECORDS_TABLE, day.id);
      if (isReceived) await handOver(first, second);
      advanceClock();
      await saveRecord(second.connection, DAY_RECORDS_TABLE, { ...day, values: { outputT: 5020 } });

      await handOver(second, first);

      expect((await readFurnace(first)).day_records).toMatchObject([
        { values: { cokeT: null, outputT: 5020 } },
      ]);
    },
  );
});

it('relinks an incident when a removed furnace is received again', async () => {
  const incident = {
    id: 'incident',
    furnaceId: FURNACE_ID,
    actionPlanId: 'hanging',
    title: 'Hanging',
    stepTexts: [],
    note: '',
    startedAt: formatTime('10:00'),
    closedAt: null,
  };
  const [sender, receiver] = await createPhonePair((connection) =>
    saveRecord(connection, INCIDENTS_TABLE, incident),
  );
  await deleteRecord(receiver.connection, FURNACES_TABLE, FURNACE_ID);

  await handOver(sender, receiver);

  expect(await readFurnace(receiver)).toEqual(await readFurnace(sender));
});

it('forwards a field of a later release through an edit on an older phone', async () => {
  const laterTable = {
    ...CASTS_TABLE,
    schema: CASTS_TABLE.schema.extend({ clayKg: z.number().nullable().default(null) }),
  };
  const [later, older] = await createPhonePair(seedCast);
  await patchRecord(later, laterTable, 'cast', { clayKg: 180 });
  await handOver(later, older);
  await patchRecord(older, CASTS_TABLE, 'cast', { ironT: 412 });

  await handOver(older, later);

  expect(await findRecord(later.connection, laterTable, 'cast')).toMatchObject({ clayKg: 180, ironT: 412 });
});

it('preserves the name of a record’s creator through an edit on another phone', async () => {
  const [, second] = await createPhonePair(async (connection) => {
    await updatePreferences(connection, { userName: 'A shift' });
    await seedCast(connection);
  });
  await updatePreferences(second.connection, { userName: 'B shift' });

  await patchRecord(second, CASTS_TABLE, 'cast', { ironT: 412 });

  expect(await readAuthorNames(second.connection, CASTS_TABLE, ['cast'])).toEqual({ cast: 'A shift' });
});

describe('the same cast on two phones', () => {
  async function logTwice(firstTimes, secondTimes, secondFields = {}) {
    const [first, second] = await createPhonePair();
    await addCast(first.connection, ...firstTimes.map((time) => time && formatTime(time)), {
      id: 'a',
      slagT: 120,
    });
    advanceClock();
    await addCast(second.connection, ...secondTimes.map((time) => time && formatTime(time)), {
      id: 'b',
      ...secondFields,
    });
    return [first, second];
  }

  it.each([
    ['nearly equal times', ['10:00', '12:00'], ['10:03', '12:02'], 1],
    ['one still open', ['10:00', null], ['10:03', '12:02'], 1],
    ['both still open', ['10:00', null], ['10:10', null], 1],
    ['a late opening time', ['10:00', '12:00'], ['10:45', '12:00'], 1],
    ['consecutive casts with a small overlap', ['10:00', '12:05'], ['12:00', '13:50'], 2],
    ['a close that was never logged before the next cast', ['10:00', null], ['12:30', '13:50'], 2],
  ])('with %s, %j and %j, leaves %d', async (_description, firstTimes, secondTimes, expectedCount) => {
    const [first, second] = await logTwice(firstTimes, secondTimes);

    await handOver(second, first);

    expect((await readFurnace(first)).casts).toHaveLength(expectedCount);
  });

  it('remains two casts on different tapholes', async () => {
    const [first, second] = await logTwice(['10:00', '12:00'], ['10:00', '12:00'], { tapholeNo: 2 });

    await handOver(second, first);

    expect((await readFurnace(first)).casts).toHaveLength(2);
  });

  it('contains the values of both on both phones after crossed files', async () => {
    const phones = await logTwice(['10:00', null], ['10:03', '12:02'], { ironT: 412 });

    await crossFiles(...phones);

    for (const phone of phones)
      expect((await readFurnace(phone)).casts).toMatchObject([
        { id: 'a', closedAt: formatTime('12:02'), ironT: 412, slagT: 120 },
      ]);
  });

  it('merges a weight that is entered on the duplicate after another phone combined it', async () => {
    const [first, second] = await logTwice(['10:00', '12:00'], ['10:03', '12:02']);
    await handOver(second, first);
    await patchRecord(second, CASTS_TABLE, 'b', { ironT: 412 });

    await handOver(first, second);

    expect((await readFurnace(second)).casts).toMatchObject([{ id: 'a', ironT: 412 }]);
  });

  it('preserves the analyses of the duplicate', async () => {
    const [first, second] = await logTwice(['10:00', '12:00'], ['10:03', '12:02']);
    await saveRecord(second.connection, CAST_SAMPLES_TABLE, {
      id: 'sample',
      furnaceId: FURNACE_ID,
      at: formatTime('11:00'),
      castId: 'b',
    });

    await handOver(second, first);

    expect((await readFurnace(first)).cast_samples).toMatchObject([{ castId: 'a' }]);
  });

  it('does not combine overlapping casts that one phone created', async () => {
    const [, receiver] = await createPhonePair(async (connection) => {
      await seedCast(connection);
      await addCast(connection, formatTime('10:05'), formatTime('12:00'));
    });

    expect((await readFurnace(receiver)).casts).toHaveLength(2);
  });
});

describe('a replaced burden', () => {
  const material = FURNACE_BURDEN.materials[0];

  async function replaceBurden() {
    const [sender, first] = await createPhonePair((connection) =>
      patchRecord({ connection }, MATERIALS_TABLE, material.id, { chargeKg: 30_000 }),
    );
    const second = await createTestDevice();
    await handOver(sender, second);
    await patchRecord(sender, MATERIALS_TABLE, material.id, { chargeKg: 32_000 });
    await handOver(sender, first);
    await handOver(sender, second);
    return [first, second];
  }

  it('is kept as a recipe', async () => {
    const [phone] = await replaceBurden();

    const [recipe] = (await readFurnace(phone)).recipes;
    expect(recipe.entered.materials[0].chargeKg).toBe(30_000);
  });

  it('is one recipe on the phones that each replaced it', async () => {
    const [first, second] = await replaceBurden();

    await crossFiles(first, second);

    expect((await readFurnace(first)).recipes).toHaveLength(1);
  });

  it('is not kept when only a material’s name changed', async () => {
    const [sender, receiver] = await createPhonePair();
    await patchRecord(sender, MATERIALS_TABLE, material.id, { name: 'Own sinter' });

    await handOver(sender, receiver);

    expect((await readFurnace(receiver)).recipes).toEqual([]);
  });
});

describe('an archived record', () => {
  async function archiveOnReceiver() {
    const [sender, receiver] = await createPhonePair(async (connection) => {
      await addCast(connection, '2025-01-01T10:00:00.000Z', '2025-01-01T12:00:00.000Z', { id: 'old' });
      await seedCast(connection);
    });
    await receiver.database.write((connection) =>
      archiveLogs(connection, receiver.tables, '2026-01-01T00:00:00.000Z'),
    );
    return [await createFile(sender), receiver];
  }

  it('is omitted, and is neither missing nor deleted', async () => {
    const [file, receiver] = await archiveOnReceiver();

    const result = await mergeFile(receiver, file);

    expect([await findCast(receiver, 'old'), result.archivedCount, result.missingCount]).toEqual([
      null,
      1,
      0,
    ]);
  });

  it('returns when the user asks', async () => {
    const [file, receiver] = await archiveOnReceiver();

    await mergeFile(receiver, file, { shouldRestoreArchived: true });

    expect(await findCast(receiver, 'old')).not.toBeNull();
  });

  it('returns with a furnace that was removed', async () => {
    const [file, receiver] = await archiveOnReceiver();
    await deleteRecord(receiver.connection, FURNACES_TABLE, FURNACE_ID);

    await mergeFile(receiver, file);

    expect(await findCast(receiver, 'old')).not.toBeNull();
  });
});

it.each([false, true])(
  'changes all or nothing when any one write fails (later writes fail too: %s)',
  async (isPersistent) => {
    const [sender, receiver] = await createPhonePair(seedCast);
    await deleteRecord(sender.connection, CASTS_TABLE, 'cast');
    await patchRecord(sender, MATERIALS_TABLE, FURNACE_BURDEN.materials[0].id, { chargeKg: 32_000 });
    await addCast(sender.connection, formatTime('12:30'), formatTime('13:50'), { id: 'a' });
    await addCast(receiver.connection, formatTime('12:32'), null, { id: 'b' });
    const file = await createFile(sender);
    const readState = async () => ({
      tables: await dumpTables(receiver),
      syncRecords: await receiver.connection.getAllAsync('SELECT * FROM sync_records', []),
      syncState: await receiver.connection.getAllAsync('SELECT * FROM sync_state', []),
    });
    const oldState = await readState();

    const outcomes = await failEachWrite(receiver, {
      runOperation: () => mergeFile(receiver, file),
      readState,
      isPersistent,
    });

    expect(outcomes).toMatchObject([
      { isRejected: true, state: oldState },
      {
        isRejected: false,
        state: { tables: { casts: [{ id: 'a' }], recipes: [{ furnace_id: FURNACE_ID }] } },
      },
    ]);
  },
);
