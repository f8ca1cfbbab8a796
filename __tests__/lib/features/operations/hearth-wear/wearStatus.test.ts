import fc from 'fast-check';
import { countRows } from '@/__tests__/support/createTestDatabase';
import { PROPERTY_OPTIONS } from '@/__tests__/support/propertyOptions';
import {
  createFurnaceDatabase,
  createWallPoint,
  EXAMPLE_WALL,
  getTimeAgo,
  NOW_MS,
  seedPastHigh,
  seedWall,
  seedWearRound,
} from '@/__tests__/support/roundRecords';
import { createPhonePair, crossFiles, FURNACE_BURDEN } from '@/__tests__/support/testPhone';
import { MS_PER_HOUR } from '@/lib/core/constants';
import { DELAY_CAUSES } from '@/lib/engine/operations/delays/delayCauses';
import { duplicateFurnace } from '@/lib/features/furnace/burden/addFurnace';
import { ACTION_PLANS } from '@/lib/features/operations/action-plans/actionPlans';
import { evaluateWear } from '@/lib/features/operations/hearth-wear/evaluateWear';
import {
  correctWearRound,
  readWearRecords,
  updateHistoryIndex,
  withIndexUpdate,
} from '@/lib/features/operations/hearth-wear/wearRecords';
import { readWearSection, readWearStatus } from '@/lib/features/operations/hearth-wear/wearStatus';
import { archiveLogs } from '@/lib/features/system/backup/archiveLogs';
import { createId } from '@/lib/storage/createId';
import { saveRecord } from '@/lib/storage/records';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { DELAYS_TABLE } from '@/lib/storage/tables/operations/delays';
import { WEAR_EVENTS_TABLE } from '@/lib/storage/tables/operations/wearRounds';
import { updateWearSettings, WEAR_POINTS_TABLE } from '@/lib/storage/tables/operations/wearSetup';

let connection;
let furnace;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  ({ connection, furnace } = await createFurnaceDatabase());
});
afterEach(() => jest.restoreAllMocks());

async function readPoints() {
  return evaluateWear(await readWearRecords(connection, furnace, NOW_MS), NOW_MS).points;
}

async function readCarbon() {
  return (await readPoints())[0].condition.remaining?.carbonMm;
}

function readStatus() {
  return readWearStatus(connection, furnace, NOW_MS);
}

function seedEvent(kind, ageH, fields) {
  return saveRecord(connection, WEAR_EVENTS_TABLE, {
    id: createId(),
    furnaceId: furnace.id,
    kind,
    at: getTimeAgo(ageH),
    note: 'Checked',
    pointKeys: ['A'],
    ...fields,
  });
}

function updateIndex() {
  return updateHistoryIndex(connection, furnace);
}

it('returns no status for a furnace that never started the tool', async () => {
  expect(await readStatus()).toBeNull();
});

describe('a wall that was worn to 550 mm and has cooled', () => {
  let pastHigh;

  beforeEach(async () => {
    await seedWall(connection, furnace);
    pastHigh = await seedPastHigh(connection, furnace, { A: [300, 490] });
    await seedWearRound(connection, furnace, 1, { A: [150, 240] });
    await updateIndex();
  });

  it('is amber with the hot spot plan', async () => {
    expect((await readStatus()).findings).toMatchObject([
      {
        tone: 'amber',
        actionPlanIds: ['hearth-hot-spot'],
        route: `/furnace/${furnace.id}/hearth-wear/point?key=A`,
      },
    ]);
  });

  it('displays the same carbon for depths that are measured from the shell', async () => {
    await updateWearSettings(connection, furnace.id, (settings) => ({
      ...settings,
      wall: { ...EXAMPLE_WALL, datumOffsetMm: 300 },
    }));
    await saveRecord(
      connection,
      WEAR_POINTS_TABLE,
      createWallPoint(furnace, 'A', { coldDepthMm: 400, hotDepthMm: 550 }),
    );

    expect(await readCarbon()).toBe(550);
  });

  it('is bounded by a thinner as-built carbon at the point', async () => {
    await saveRecord(connection, WEAR_POINTS_TABLE, createWallPoint(furnace, 'A', { carbonMm: 450 }));

    expect(await readCarbon()).toBe(450);
  });

  it('rises to the thickness of a recorded repair', async () => {
    await seedEvent('repair', 48, { carbonMm: 700 });

    expect(await readCarbon()).toBe(700);
  });

  it('ignores a repair that is dated after the clock', async () => {
    await seedEvent('repair', -48, { carbonMm: null });

    expect(await readCarbon()).toBe(550);
  });

  it('drops its history when the past high is excluded', async () => {
    await seedEvent('exclusion', 5000, { until: getTimeAgo(5000), sensors: 'all' });

    expect((await readStatus()).statusLabel).toEqual({ tone: 'amber', label: 'History missing' });
  });

  it('follows a corrected past high', async () => {
    await correctWearRound(connection, pastHigh, { ...pastHigh, readings: { A: [300, 590] } }, 'Misread');

    expect(await readCarbon()).toBe(410);
  });

  it('follows an old reading that arrives without an index update', async () => {
    await seedWearRound(connection, furnace, 3000, { A: [300, 590] });

    expect(await readCarbon()).toBe(410);
  });

  it('preserves its readings when the logs are archived', async () => {
    await archiveLogs(connection, ALL_TABLES, getTimeAgo(0));

    expect(await countRows(connection, 'wear_readings')).toBe(2);
  });

  it('copies the points and no reading to a duplicate furnace', async () => {
    const copy = await duplicateFurnace(connection, ALL_TABLES, furnace.id);

    expect(await readWearStatus(connection, copy, NOW_MS)).toMatchObject({
      statusLabel: { label: 'Not read' },
      summary: '',
    });
  });

  it('displays no skull within two days of a logged stop', async () => {
    await saveRecord(connection, DELAYS_TABLE, {
      id: createId(),
      furnaceId: furnace.id,
      cause: DELAY_CAUSES[0],
      kind: 'off',
      startedAt: getTimeAgo(50),
      endedAt: getTimeAgo(40),
      confirmedAt: getTimeAgo(40),
    });

    expect((await readPoints())[0].condition.skullM).toBeNull();
  });

  it('reaches the stop level on a danger sign, with plans that exist', async () => {
    await seedEvent('signs', 0.5, { signs: ['redShell'] });
    await seedWearRound(connection, furnace, 0, { A: [700, 1200] });
    const { statusLabel, findings } = await readStatus();

    expect(statusLabel.label).toBe('Stop level');
    expect(ACTION_PLANS.map(({ id }) => id)).toEqual(
      expect.arrayContaining(findings.flatMap(({ actionPlanIds }) => actionPlanIds)),
    );
  });

  it('omits a later reading from the section of a past shift', async () => {
    await seedWearRound(connection, furnace, 0.2, { A: [300, 590] });
    const range = { startMs: NOW_MS - 8 * MS_PER_HOUR, endMs: NOW_MS - MS_PER_HOUR / 2 };

    expect((await readWearSection(connection, furnace, range, NOW_MS)).items[0].text).toMatch(
      /^Watch\. 550\smm/,
    );
  });
});

describe('a sound point', () => {
  beforeEach(async () => {
    await seedWall(connection, furnace);
    await seedPastHigh(connection, furnace, { A: [230, 370] });
    await seedWearRound(connection, furnace, 1, { A: [150, 240] });
  });

  it('is green', async () => {
    expect((await readStatus()).statusLabel.tone).toBe('green');
  });

  it('is not green on typical limits', async () => {
    await updateWearSettings(connection, furnace.id, (settings) => ({ ...settings, isConfirmed: false }));

    expect((await readStatus()).statusLabel.tone).toBe('neutral');
  });

  it('does not make the hearth green beside a point that was never read', async () => {
    await saveRecord(connection, WEAR_POINTS_TABLE, createWallPoint(furnace, 'B', { angleDeg: 90 }));

    expect((await readStatus()).statusLabel.tone).toBe('neutral');
  });

  it.each([
    ['wallCarbonAmberMm', 800],
    ['wallFluxAmberKwPerM2', 5],
    ['coldFaceAmberC', 60],
  ])('becomes amber with the plant’s own %s', async (key, value) => {
    await updateWearSettings(connection, furnace.id, (settings) => ({
      ...settings,
      inputs: { ...settings.inputs, [key]: value },
    }));

    expect((await readStatus()).statusLabel.label).toBe('Watch');
  });
});

it.each([
  ['taphole', { levelM: -0.8 }],
  ['corner', { levelM: -2.4, angleDeg: 90 }],
])('marks a point near the %s', async (risk, inputs) => {
  await seedWall(connection, furnace, [createWallPoint(furnace, 'A', inputs)]);

  expect((await readPoints())[0].nearbyRisks).toEqual([risk]);
});

it('marks neighboring levels that differ by over 25 %', async () => {
  await seedWall(connection, furnace, [
    createWallPoint(furnace, 'A', { levelM: 1.2 }),
    createWallPoint(furnace, 'B', { levelM: 2 }),
  ]);
  await seedWearRound(connection, furnace, 1, { A: [300, 490], B: [150, 240] });

  expect((await readPoints()).map(({ nearbyRisks }) => nearbyRisks)).toEqual([['neighbor'], ['neighbor']]);
});

it('returns the same histories with an index as without, whatever is written after it', async () => {
  const temperature = fc.option(fc.integer({ min: 20, max: 700 }), { freq: 10 });
  const ageH = fc.integer({ min: -20, max: 1200 }).map((hour) => hour + 0.5);
  const round = fc.tuple(ageH, temperature, temperature, fc.integer({ min: 0, max: 1400 }));
  const step = fc.oneof(
    {
      weight: 6,
      arbitrary: round.map(
        ([age, coldC, hotC, offsetMin]) =>
          () =>
            seedWearRound(connection, furnace, age, { A: [coldC, hotC, null, null, offsetMin] }),
      ),
    },
    { weight: 3, arbitrary: fc.constant(updateIndex) },
    fc.constant(() =>
      connection.runAsync('DELETE FROM wear_readings WHERE at = (SELECT min(at) FROM wear_readings)', []),
    ),
    ageH.map((age) => () => seedEvent('exclusion', age, { until: getTimeAgo(age - 100), sensors: 'hot' })),
    fc
      .integer({ min: 160, max: 400 })
      .map(
        (hotDepthMm) => () =>
          saveRecord(connection, WEAR_POINTS_TABLE, createWallPoint(furnace, 'A', { hotDepthMm })),
      ),
  );
  const readHistories = async () => (await readWearRecords(connection, furnace, NOW_MS)).histories;
  let indexedCount = 0;
  await seedWall(connection, furnace);

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 25 }), async (steps) => {
      await connection.execAsync('DELETE FROM wear_readings; DELETE FROM wear_events;');
      for (const runStep of steps) await runStep();
      const histories = await readHistories();
      indexedCount += Number(steps.at(-1) === updateIndex);
      await updateWearSettings(connection, furnace.id, (settings) => ({ ...settings, historyIndex: null }));

      expect(histories).toEqual(await readHistories());
    }),
    PROPERTY_OPTIONS,
  );

  expect(indexedCount).toBeGreaterThan(10);
});

it('preserves the thinner of two corrections that two phones make to one round', async () => {
  furnace = FURNACE_BURDEN.furnace;
  let pastHigh;
  const phones = await createPhonePair(async (sender) => {
    await seedWall(sender, furnace);
    pastHigh = await seedPastHigh(sender, furnace, { A: [300, 490] });
  });
  for (const [index, hotC] of [590, 400].entries())
    await withIndexUpdate(furnace, (owner) =>
      correctWearRound(owner, pastHigh, { ...pastHigh, readings: { A: [300, hotC] } }, 'Misread'),
    )(phones[index].connection);
  await crossFiles(...phones);
  connection = phones[1].connection;

  expect(await readCarbon()).toBe(410);
});
