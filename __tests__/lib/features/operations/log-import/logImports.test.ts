import fc from 'fast-check';
import { createTestDatabase } from '@/__tests__/support/createTestDatabase';
import { createLogContext, readLogFile } from '@/__tests__/support/importLogs';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import { addFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { createStartingBurden } from '@/lib/features/furnace/burden/createBurden';
import { createCast } from '@/lib/features/operations/casts/casts';
import {
  countLogImport,
  saveLogImport,
  undoLogImport,
} from '@/lib/features/operations/log-import/logImports';
import { runTransaction } from '@/lib/storage/database';
import { listRecords, saveRecord } from '@/lib/storage/records';
import { CASTS_TABLE } from '@/lib/storage/tables/operations/casts';
import { CAST_SAMPLES_TABLE } from '@/lib/storage/tables/operations/castSamples';
import { createDayRecord, DAY_RECORDS_TABLE } from '@/lib/storage/tables/operations/dayRecords';
import { LADLE_WEIGHTS_TABLE } from '@/lib/storage/tables/operations/ladleWeights';
import { LOG_IMPORTS_TABLE } from '@/lib/storage/tables/operations/logImports';

const CASTS =
  'Date,Cast,Taphole,Opened,Closed,Iron,Si\n2026-02-13,11,1,08:00,09:30,400,0.5\n2026-02-13,12,2,10:00,11:30,410,0.4';
const LADLES = 'Date,Time,Cast,Net\n2026-02-13,08:30,11,200\n2026-02-13,,11,200\n2026-02-13,10:30,12,210';
const SAMPLES = 'Time,Cast,Si,Temp\n2026-02-13 08:30,11,0.5,1490\n2026-02-13 08:30,11,0.6,1495';
const DAYS = 'Date,Production,Coke rate\n2026-02-13,3000,350\n2026-02-14,3100,355';
const FILES = Object.entries({ CASTS, LADLES, SAMPLES, DAYS });

let connection;
let context;

beforeEach(async () => {
  ({ connection } = await createTestDatabase());
  context = createLogContext();
  await addFurnace(connection, createStartingBurden(context.furnace));
});

async function importLog(content, onProgress) {
  const reading = await readLogFile(content, { context });
  return runTransaction(connection, () => saveLogImport(connection, context, 'log.csv', reading, onProgress));
}

async function readStoredLog() {
  const [casts, samples, weights, days, imports] = await Promise.all(
    [CASTS_TABLE, CAST_SAMPLES_TABLE, LADLE_WEIGHTS_TABLE, DAY_RECORDS_TABLE, LOG_IMPORTS_TABLE].map(
      (table) => listRecords(connection, table, 'ORDER BY id'),
    ),
  );
  return { casts, samples, weights, days, imports };
}

function saveDay(day, values) {
  const record = createDayRecord(context.furnace.id, day);
  return saveRecord(connection, DAY_RECORDS_TABLE, { ...record, values: { ...record.values, ...values } });
}

function saveOwnCast() {
  const cast = {
    ...createCast(context.furnace.id, 1, Date.parse('2026-02-13T08:05+05:30')),
    closedAt: '2026-02-13T04:00:00.000Z',
  };
  return saveRecord(connection, CASTS_TABLE, cast);
}

it('links the sample of a cast to it', async () => {
  await importLog(CASTS);

  const { casts, samples } = await readStoredLog();
  expect(samples.map(({ castId }) => castId)).toEqual(casts.map(({ id }) => id));
});

it('stores no cast, which would feed the hearth, for weights without times', async () => {
  await importLog(LADLES);

  expect(await readStoredLog()).toMatchObject({ casts: [], weights: [{}, {}, {}] });
});

describe.each(FILES)('%s', (_name, content) => {
  it('adds nothing the second time', async () => {
    await importLog(content);

    const { added } = await countLogImport(
      connection,
      context.furnace.id,
      await readLogFile(content, { context }),
    );

    expect(added).toEqual({ casts: 0, samples: 0, weights: 0, days: 0 });
  });

  it('is removed wholly by Undo', async () => {
    const emptyLog = await readStoredLog();

    await undoLogImport(connection, (await importLog(content)).id);

    expect(await readStoredLog()).toEqual(emptyLog);
  });

  it('is not stored when it is canceled at the last step', async () => {
    const emptyLog = await readStoredLog();
    const cancelAtEnd = ({ fraction }) =>
      fraction === 1 ? Promise.reject(new Error('Canceled')) : Promise.resolve();

    await expect(importLog(content, cancelAtEnd)).rejects.toThrow('Canceled');

    expect(await readStoredLog()).toEqual(emptyLog);
  });

  it('is new to another furnace', async () => {
    const { counts } = await importLog(content);
    context = createLogContext();
    await addFurnace(connection, createStartingBurden(context.furnace));

    expect((await importLog(content)).counts).toEqual(counts);
  });
});

it('stores each row once from any two overlapping parts of a log', async () => {
  const rows = Array.from(
    { length: 30 },
    (_, index) => `2026-02-13 ${10 + Math.floor(index / 3)}:${index % 3}0,${Math.floor(index / 4)},200,0.5`,
  );
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 30 }), fc.nat(29), async (endIndex, overlapCount) => {
      const parts = [rows.slice(0, endIndex), rows.slice(Math.min(29, Math.max(0, endIndex - overlapCount)))];
      const imports = [];
      for (const part of parts) imports.push(await importLog(['Time,Cast,Net,Si', ...part].join('\n')));

      const { samples, weights } = await readStoredLog();
      for (const { id } of imports) await undoLogImport(connection, id);

      expect([samples.length, weights.length]).toEqual([30, 30]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});

it('adds only the values that a later file has beyond the stored sample', async () => {
  await importLog('Time,Cast,Si\n2026-02-13 08:30,11,0.5');

  await importLog('Time,Cast,Si,S\n2026-02-13 08:30,11,0.5,0.03');

  expect((await readStoredLog()).samples.map(({ values }) => values)).toEqual([
    { siPct: 0.5 },
    { sPct: 0.03 },
  ]);
});

it('preserves a correction of an imported sample when the file is imported again', async () => {
  await importLog(SAMPLES);
  const [sample] = (await readStoredLog()).samples;
  await saveRecord(connection, CAST_SAMPLES_TABLE, { ...sample, values: { ...sample.values, siPct: 0.45 } });

  await importLog(SAMPLES);

  expect((await readStoredLog()).samples.map(({ values }) => values.siPct)).toEqual([0.45, 0.6]);
});

it('does not add a ladle again once the file has its time', async () => {
  await importLog(LADLES);

  expect((await importLog(LADLES.replace(',,11', ',09:10,11'))).counts.weights).toBe(0);
});

it('does not add the weight of a cast whose ladles are stored', async () => {
  await importLog(LADLES);

  expect(
    (await importLog('Date,Cast,Cast weight\n2026-02-13,11,400\n2026-02-13,13,390')).counts.weights,
  ).toBe(1);
});

describe('a cast that the user logged', () => {
  beforeEach(saveOwnCast);

  it('gains the number and the weight from the file', async () => {
    await importLog(CASTS);

    expect((await readStoredLog()).casts.filter(({ importId }) => !importId)).toMatchObject([
      { openedAt: '2026-02-13T02:35:00.000Z', castNo: '11', ironT: 400 },
    ]);
  });

  it('is as it was after Undo', async () => {
    const oldLog = await readStoredLog();

    await undoLogImport(connection, (await importLog(CASTS)).id);

    expect(await readStoredLog()).toEqual(oldLog);
  });
});

describe('a day that the user entered', () => {
  it('preserves its values and gains the missing ones', async () => {
    await saveDay('2026-02-13', { outputT: 2950 });

    await importLog(DAYS);

    expect((await readStoredLog()).days[0].values).toMatchObject({ outputT: 2950, cokeKgPerThm: 350 });
  });

  it('gains no rate for a fuel that it has in tonnes', async () => {
    await saveDay('2026-02-13', { cokeT: 1100 });

    await importLog(DAYS);

    expect((await readStoredLog()).days[0].values.cokeKgPerThm).toBeNull();
  });

  it('is as it was after Undo', async () => {
    await saveDay('2026-02-13', { outputT: 2950 });
    const oldLog = await readStoredLog();

    await undoLogImport(connection, (await importLog(DAYS)).id);

    expect(await readStoredLog()).toEqual(oldLog);
  });
});

it('preserves the values of a later import when an earlier one of the same days is undone', async () => {
  const { id } = await importLog(DAYS);
  await importLog('Date,HBT\n2026-02-13,1180');

  await undoLogImport(connection, id);

  expect((await readStoredLog()).days).toMatchObject([
    { values: { outputT: null, blastTemperatureC: 1180 } },
  ]);
});
