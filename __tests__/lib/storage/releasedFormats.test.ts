import { countRows } from '@/__tests__/support/createTestDatabase';
import { createFixtureDevice, readFormatFixture } from '@/__tests__/support/formatFixtures';
import {
  copyThroughFile,
  createTestDevice,
  dumpTables,
  runFileRestore,
} from '@/__tests__/support/testDevice';
import { mergeFile, readFurnace } from '@/__tests__/support/testPhone';
import { deriveBackupKeys } from '@/lib/backup/recoveryCode';
import { listBackupTables } from '@/lib/backup/snapshot';
import { evaluateBurden } from '@/lib/features/furnace/burden/evaluateBurden';
import { evaluateBlowDownPlan } from '@/lib/features/planners/blow-down/evaluateBlowDownPlan';
import { evaluateBlowInPlan } from '@/lib/features/planners/blow-in/evaluateBlowInPlan';
import { findPlanFurnace, resolvePlanBasis } from '@/lib/features/planners/common/planBasis';
import { evaluateFootprint } from '@/lib/features/plants/carbon/evaluateFootprint';
import { resolveCarbonCase } from '@/lib/features/plants/carbon/resolveCarbonCase';
import { evaluatePlantCase } from '@/lib/features/plants/cases/evaluatePlantCase';
import { evaluateRepairPlan } from '@/lib/features/projects/repairs/evaluateRepairPlan';
import { evaluateProject } from '@/lib/features/projects/studies/evaluateProject';
import { countUnreadableRecords } from '@/lib/features/system/backup/summarizeContents';
import { listReadableRecords, listRecords } from '@/lib/storage/records';
import { ALL_TABLES } from '@/lib/storage/tables/allTables';
import { findFurnaceBurden } from '@/lib/storage/tables/furnace/burdens';
import { findPlan, PLANS_TABLE } from '@/lib/storage/tables/planners/plans';
import { CARBON_CASES_TABLE } from '@/lib/storage/tables/plants/carbonCases';
import { PLANT_CASES_TABLE } from '@/lib/storage/tables/plants/plantCases';
import { PROJECTS_TABLE } from '@/lib/storage/tables/projects/projects';
import { REPAIR_PLANS_TABLE } from '@/lib/storage/tables/projects/repairPlans';
import { findBackupMeta } from '@/lib/storage/tables/system/backupMeta';
import { findCurrentEntitlement } from '@/lib/storage/tables/system/entitlements';
import { readPreferences } from '@/lib/storage/tables/system/preferences';
import { listQueuedRequests } from '@/lib/storage/tables/system/requestQueue';

const RELEASED_VERSIONS = [1, 2];

async function evaluatePlan({ id }, connection) {
  const plan = await findPlan(connection, id);
  const basis = resolvePlanBasis(await findPlanFurnace(connection, plan.furnaceId), plan.baseline).value;
  return (plan.kind === 'blowIn' ? evaluateBlowInPlan(plan, basis) : evaluateBlowDownPlan(plan, basis))
    .outcome;
}

describe.each(RELEASED_VERSIONS)('format version %d', (formatVersion) => {
  const fixture = readFormatFixture(formatVersion);
  let device;
  let connection;

  beforeEach(async () => {
    device = await createFixtureDevice(formatVersion);
    connection = device.connection;
  });

  it('preserves the row count of every table that still exists', async () => {
    const { tuyere_logs: _tuyereLogCount, ...expectedCounts } = fixture.rowCounts;
    const rowCounts = {};
    for (const name of Object.keys(expectedCounts)) rowCounts[name] = await countRows(connection, name);

    expect(rowCounts).toEqual(expectedCounts);
  });

  it('has no unreadable record', async () => {
    expect(await countUnreadableRecords(connection, ALL_TABLES)).toBe(0);
  });

  // A schema strips unknown keys, so a field that is renamed without a migration still parses.
  it('reads every stored field', async () => {
    expect.hasAssertions();
    const rowsByTable = await dumpTables(device);
    for (const table of listBackupTables(ALL_TABLES)) {
      for (const record of (await listReadableRecords(connection, table)).records) {
        const row = rowsByTable[table.name].find(({ id }) => id === record.id);

        expect(record).toMatchObject(JSON.parse(row.data));
      }
    }
  });

  it('preserves Premium unlocked', async () => {
    expect(await findCurrentEntitlement(connection)).toMatchObject({ premium: true });
  });

  it('preserves the device id of its recovery code', async () => {
    expect((await findBackupMeta(connection)).deviceId).toBe(deriveBackupKeys(fixture.recoveryCode).deviceId);
  });

  it('reads every queued request', async () => {
    expect(await listQueuedRequests(connection)).toHaveLength(fixture.rowCounts.request_queue);
  });

  it('evaluates the burden of the selected furnace to the same slag rate', async () => {
    const { selectedFurnaceId } = await readPreferences(connection);

    const { result } = evaluateBurden(await findFurnaceBurden(connection, selectedFurnaceId)).value;

    expect(result.slagKgPerThm).toBeCloseTo(fixture.slagKgPerThm, 1);
  });

  it.each([
    { table: PLANS_TABLE, evaluateRecord: evaluatePlan },
    { table: PLANT_CASES_TABLE, evaluateRecord: (record) => evaluatePlantCase(record) },
    {
      table: CARBON_CASES_TABLE,
      evaluateRecord: (record) => evaluateFootprint(resolveCarbonCase(record).site),
    },
    { table: PROJECTS_TABLE, evaluateRecord: (record) => evaluateProject(record) },
    { table: REPAIR_PLANS_TABLE, evaluateRecord: (record) => evaluateRepairPlan(record).schedule },
  ])('evaluates every record of $table.name', async ({ table, evaluateRecord }) => {
    const records = await listRecords(connection, table);

    const outcomes = await Promise.all(records.map((record) => evaluateRecord(record, connection)));

    expect(outcomes).toMatchObject(Array(fixture.rowCounts[table.name]).fill({ isOk: true }));
  });

  it('restores its backup file to the rows of its database', async () => {
    const target = await createTestDevice();

    await runFileRestore(target, fixture.backupFile, fixture.recoveryCode);

    expect(await dumpTables(target)).toEqual(await dumpTables(device));
  });

  it('preserves all user data through a new backup and restore', async () => {
    const { target } = await copyThroughFile(device);

    expect(await dumpTables(target)).toEqual(await dumpTables(device));
  });
});

it('merges the furnace file of format 2 into the records that it was made from', async () => {
  const { sentFurnaceId, furnaceFile } = readFormatFixture(2);
  const [sender, receiver] = [await createFixtureDevice(2), await createTestDevice()];

  await mergeFile(receiver, furnaceFile);

  expect(await readFurnace(receiver, sentFurnaceId)).toEqual(await readFurnace(sender, sentFurnaceId));
});
